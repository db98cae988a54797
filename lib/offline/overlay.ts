/** Applies queued writes to server data at render time, so that no refetch can hide them. */

import type { Activity, ApplicationRow, FollowUp } from "@/lib/api/types";
import type { QueuedWrite } from "@/lib/stores/writeQueueStore";

type NextFollowUp = ApplicationRow["nextFollowUp"];

/** Returns `followUps` as they will be after `writes`, earliest first. */
export function applyWritesToFollowUps(followUps: FollowUp[], writes: QueuedWrite[]): FollowUp[] {
  const followUpsById = new Map(followUps.map((followUp) => [followUp.id, followUp]));
  for (const write of writes) {
    if (write.kind === "addNote" || followUpsById.get(write.followUpId)?.done) continue;
    const done = write.kind === "completeFollowUp";
    followUpsById.set(write.followUpId, {
      id: write.followUpId,
      applicationId: write.application.id,
      assigneeId: write.application.assigneeId,
      borrowerName: write.application.borrowerName,
      borrowerPhone: write.application.borrowerPhone,
      dueAt: write.dueAt,
      purpose: write.purpose,
      done,
      doneAt: done ? write.createdAt : null,
    });
  }
  return [...followUpsById.values()].sort(compareDueAt);
}

/** A follow-up that a manager queues for another member's application is not on their own list. */
export function applyWritesToDueList(
  followUps: FollowUp[],
  writes: QueuedWrite[],
  memberId: string,
): FollowUp[] {
  return applyWritesToFollowUps(followUps, writes).filter(
    ({ done, assigneeId }) => !done && assigneeId === memberId,
  );
}

/** `writes` must belong to the application of `nextFollowUp`. */
export function applyWritesToNextFollowUp(
  nextFollowUp: NextFollowUp,
  writes: QueuedWrite[],
): NextFollowUp {
  const changedFollowUps = applyWritesToFollowUps([], writes);
  const candidates = changedFollowUps
    .filter(({ done }) => !done)
    .map(({ id, dueAt }) => ({ id, dueAt }));
  if (nextFollowUp && !changedFollowUps.some(({ id }) => id === nextFollowUp.id)) {
    candidates.push(nextFollowUp);
  }
  return candidates.sort(compareDueAt)[0] ?? null;
}

/** Returns `activities` (newest first) with those that `writes` will create. */
export function applyWritesToActivities(activities: Activity[], writes: QueuedWrite[]): Activity[] {
  const queuedActivities = writes
    .flatMap(buildActivities)
    .filter((queued) => !activities.some((stored) => isSameActivity(queued, stored)));
  return [...queuedActivities.reverse(), ...activities];
}

function buildActivities(write: QueuedWrite): Activity[] {
  const commonFields = {
    id: write.id,
    applicationId: write.application.id,
    actorId: write.memberId,
    actorName: write.memberName,
    createdAt: write.createdAt,
    fromValue: null,
    amount: null,
    disbursedOn: null,
    holdReason: null,
    assigneeName: null,
  };
  if (write.kind === "addNote") {
    return [{ ...commonFields, kind: "note", toValue: write.callOutcome, text: write.text }];
  }
  if (write.kind === "completeFollowUp") {
    return [
      { ...commonFields, kind: "followup_done", toValue: write.followUpId, text: write.purpose },
    ];
  }
  return [];
}

/** The server chooses the id of a completion's Activity, so those match by follow-up id. */
function isSameActivity(queued: Activity, stored: Activity): boolean {
  return queued.kind === "followup_done"
    ? queued.toValue === stored.toValue
    : queued.id === stored.id;
}

function compareDueAt(a: { dueAt: string }, b: { dueAt: string }): number {
  return Date.parse(a.dueAt) - Date.parse(b.dueAt);
}
