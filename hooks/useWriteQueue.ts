import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/shallow";

import { useMember } from "@/context/MemberContext";
import { showErrorToast } from "@/lib/stores/toastStore";
import {
  appendWrite,
  type ApplicationReference,
  type QueuedChange,
  type QueuedWrite,
  type RefusedWrite,
  useWriteQueueStore,
} from "@/lib/stores/writeQueueStore";

/** Returns the member's unsent writes: all of them, or those of one application. */
export function useQueuedWrites(applicationId?: string): QueuedWrite[] {
  const member = useMember();
  return useWriteQueueStore(
    useShallow(({ writes }) =>
      writes.filter(
        ({ memberId, application }) =>
          memberId === member.id && (!applicationId || application.id === applicationId),
      ),
    ),
  );
}

export function useRefusedWrites(): RefusedWrite[] {
  const member = useMember();
  return useWriteQueueStore(
    useShallow(({ refusedWrites }) =>
      refusedWrites.filter(({ memberId }) => memberId === member.id),
    ),
  );
}

/** Whether the activity or follow-up with `id` has a write that is not yet sent. */
export function useIsQueued(id: string): boolean {
  const member = useMember();
  return useWriteQueueStore(({ writes }) =>
    writes.some(
      (write) =>
        write.memberId === member.id &&
        (write.id === id || (write.kind !== "addNote" && write.followUpId === id)),
    ),
  );
}

/** Returns a function that queues a change. Changes take the queue online too. */
export function useEnqueueChange(): (
  application: ApplicationReference,
  change: QueuedChange,
) => void {
  const { t } = useTranslation();
  const member = useMember();
  return ({ id, borrowerName, borrowerPhone, assigneeId }, change) => {
    appendWrite({
      ...change,
      id: randomUUID(),
      memberId: member.id,
      memberName: member.name,
      createdAt: new Date().toISOString(),
      application: { id, borrowerName, borrowerPhone, assigneeId },
    }).catch(() => showErrorToast(t("offline.notStored")));
  };
}
