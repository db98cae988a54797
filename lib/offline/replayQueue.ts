import { isRefusal } from "@/lib/api/ApiError";
import { addNote } from "@/lib/api/applications";
import type { ApiClient } from "@/lib/api/client";
import { completeFollowUp, createFollowUp, rescheduleFollowUp } from "@/lib/api/followUps";
import type { AppServices } from "@/lib/appServices";
import { isOnline } from "@/lib/stores/networkStore";
import {
  findNextWrite,
  markWriteRefused,
  type QueuedWrite,
  removeWrite,
  useWriteQueueStore,
} from "@/lib/stores/writeQueueStore";

import { copyWriteToCache } from "./copyWriteToCache";
import { startRetryingTask } from "./retryingTask";

/** Sends the queued writes of `memberId` as they appear. Returns a function that stops it. */
export function startQueueReplay(services: AppServices, memberId: string): () => void {
  const task = startRetryingTask((signal) => replayQueue(services, memberId, signal));
  const unsubscribe = useWriteQueueStore.subscribe(task.trigger);
  return () => {
    unsubscribe();
    task.stop();
  };
}

/** Sends writes in order. Rejects at the first one that may succeed later, and leaves it queued. */
async function replayQueue(
  services: AppServices,
  memberId: string,
  signal: AbortSignal,
): Promise<void> {
  while (isOnline() && !signal.aborted) {
    const write = findNextWrite(memberId);
    if (!write) return;
    try {
      await sendWrite(services.client, write, signal);
      copyWriteToCache(services.queryClient, write);
      removeWrite(write.id);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      markWriteRefused(write, error.code);
    }
    services.invalidator.invalidateApplication(write.application.id);
  }
}

function sendWrite(client: ApiClient, write: QueuedWrite, signal: AbortSignal): Promise<unknown> {
  if (write.kind === "addNote") {
    const { id, text, callOutcome } = write;
    return addNote(client, write.application.id, { id, text, callOutcome }, signal);
  }
  const { followUpId: id, dueAt, purpose } = write;
  switch (write.kind) {
    case "createFollowUp":
      return createFollowUp(client, write.application.id, { id, dueAt, purpose }, signal);
    case "rescheduleFollowUp":
      return rescheduleFollowUp(client, id, { dueAt }, signal);
    case "completeFollowUp":
      return completeFollowUp(client, id, signal);
  }
}
