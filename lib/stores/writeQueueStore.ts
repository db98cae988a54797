import type { ApiErrorCode } from "@/lib/api/ApiError";
import type { ApplicationRow, CallOutcome, FollowUp } from "@/lib/api/types";

import { createPersistedStore } from "./createPersistedStore";

/** What a queued item needs to know of its application to be shown without the server. */
export type ApplicationReference = Pick<
  ApplicationRow,
  "id" | "borrowerName" | "borrowerPhone" | "assigneeId"
>;

export interface NoteChange {
  kind: "addNote";
  text: string | null;
  callOutcome: CallOutcome | null;
}

export interface FollowUpChange {
  kind: "createFollowUp" | "rescheduleFollowUp" | "completeFollowUp";
  followUpId: string;
  dueAt: string;
  purpose: string;
}

export type QueuedChange = NoteChange | FollowUpChange;

export type QueuedWrite = QueuedChange & {
  /** For a note, also the id of its Activity, which makes a replay idempotent. */
  id: string;
  memberId: string;
  memberName: string;
  createdAt: string;
  application: ApplicationReference;
};

export type RefusedWrite = QueuedWrite & { errorCode: ApiErrorCode };

interface WriteQueueState {
  /** Unsent writes of every member who has used this phone, oldest first. */
  writes: QueuedWrite[];
  /** Writes that the server refused, kept until their author dismisses them. */
  refusedWrites: RefusedWrite[];
}

export const useWriteQueueStore = createPersistedStore<WriteQueueState>("writeQueue", {
  writes: [],
  refusedWrites: [],
});

export function getApplicationReference(followUp: FollowUp): ApplicationReference {
  const { applicationId, borrowerName, borrowerPhone, assigneeId } = followUp;
  return { id: applicationId, borrowerName, borrowerPhone, assigneeId };
}

/** Queues `write` at once. Rejects if it could not also be saved to the phone's storage. */
export async function appendWrite(write: QueuedWrite): Promise<void> {
  await useWriteQueueStore.setState(({ writes }) => ({ writes: [...writes, write] }));
}

export function findNextWrite(memberId: string): QueuedWrite | undefined {
  return useWriteQueueStore.getState().writes.find((write) => write.memberId === memberId);
}

export function markWriteRefused(write: QueuedWrite, errorCode: ApiErrorCode): void {
  useWriteQueueStore.setState(({ writes, refusedWrites }) => ({
    writes: writes.filter(({ id }) => id !== write.id),
    refusedWrites: [...refusedWrites, { ...write, errorCode }],
  }));
}

export function removeWrite(id: string): void {
  keepWrites((write) => write.id !== id);
}

export function removeMemberWrites(memberId: string): void {
  keepWrites((write) => write.memberId !== memberId);
}

function keepWrites(predicate: (write: QueuedWrite) => boolean): void {
  useWriteQueueStore.setState(({ writes, refusedWrites }) => ({
    writes: writes.filter(predicate),
    refusedWrites: refusedWrites.filter(predicate),
  }));
}
