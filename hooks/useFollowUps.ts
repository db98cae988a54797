import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useMemo } from "react";

import { useMember } from "@/context/MemberContext";
import { useServices } from "@/context/ServicesContext";
import { listDueFollowUps, listFollowUps } from "@/lib/api/followUps";
import type { FollowUp } from "@/lib/api/types";
import { applyWritesToDueList, applyWritesToFollowUps } from "@/lib/offline/overlay";
import { queryKeys } from "@/lib/query/queryKeys";
import {
  type ApplicationReference,
  type FollowUpChange,
  getApplicationReference,
} from "@/lib/stores/writeQueueStore";

import { useRequestReminderPermission } from "./useReminderPermission";
import { useEnqueueChange, useQueuedWrites } from "./useWriteQueue";

interface FollowUpData {
  /** Earliest first, with queued changes applied. */
  followUps: FollowUp[];
  query: UseQueryResult<FollowUp[]>;
}

/** Returns the member's own open follow-ups. */
export function useDueFollowUps(): FollowUpData {
  const { client } = useServices();
  const memberId = useMember().id;
  const writes = useQueuedWrites();
  const query = useQuery({
    queryKey: queryKeys.dueFollowUps,
    queryFn: () => listDueFollowUps(client),
  });
  const followUps = useMemo(
    () => applyWritesToDueList(query.data ?? [], writes, memberId),
    [query.data, writes, memberId],
  );
  return { followUps, query };
}

export function useApplicationFollowUps(applicationId: string): FollowUpData {
  const { client, queryClient } = useServices();
  const writes = useQueuedWrites(applicationId);
  const query = useQuery({
    queryKey: queryKeys.followUps(applicationId),
    queryFn: () => listFollowUps(client, applicationId),
  });
  // The due list is always cached, so it serves an application that was never opened online.
  const storedFollowUps =
    query.data ??
    queryClient
      .getQueryData<FollowUp[]>(queryKeys.dueFollowUps)
      ?.filter((followUp) => followUp.applicationId === applicationId);
  return { followUps: applyWritesToFollowUps(storedFollowUps ?? [], writes), query };
}

interface FollowUpWrites {
  createFollowUp(application: ApplicationReference, dueAt: string, purpose: string): void;
  rescheduleFollowUp(followUp: FollowUp, dueAt: string): void;
  completeFollowUp(followUp: FollowUp): void;
}

export function useFollowUpWrites(): FollowUpWrites {
  const enqueueChange = useEnqueueChange();
  const requestReminderPermission = useRequestReminderPermission();

  function enqueueUpdate(kind: FollowUpChange["kind"], followUp: FollowUp): void {
    const { id: followUpId, dueAt, purpose } = followUp;
    enqueueChange(getApplicationReference(followUp), { kind, followUpId, dueAt, purpose });
  }

  return {
    createFollowUp(application, dueAt, purpose) {
      enqueueChange(application, {
        kind: "createFollowUp",
        followUpId: randomUUID(),
        dueAt,
        purpose,
      });
      void requestReminderPermission();
    },
    rescheduleFollowUp: (followUp, dueAt) =>
      enqueueUpdate("rescheduleFollowUp", { ...followUp, dueAt }),
    completeFollowUp: (followUp) => enqueueUpdate("completeFollowUp", followUp),
  };
}
