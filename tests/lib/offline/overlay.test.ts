import {
  applyWritesToActivities,
  applyWritesToDueList,
  applyWritesToFollowUps,
  applyWritesToNextFollowUp,
} from "@/lib/offline/overlay";
import {
  createActivity,
  createFollowUp,
  createFollowUpWrite,
  createNoteWrite,
  getTimestamp,
  NOW,
} from "@/tests/support/factories";

const creation = createFollowUpWrite("createFollowUp");
const rescheduling = createFollowUpWrite("rescheduleFollowUp", { dueAt: getTimestamp(180) });
const completion = createFollowUpWrite("completeFollowUp");

describe("follow-ups", () => {
  test("a queued follow-up is listed", () => {
    expect(applyWritesToFollowUps([], [creation])).toEqual([createFollowUp()]);
  });

  test("a queued follow-up that the server already has is listed once", () => {
    expect(applyWritesToFollowUps([createFollowUp()], [creation])).toHaveLength(1);
  });

  test("a rescheduled follow-up is sorted by its new time", () => {
    const stored = [createFollowUp(), createFollowUp({ id: "other", dueAt: getTimestamp(120) })];

    expect(applyWritesToFollowUps(stored, [rescheduling])).toMatchObject([
      { id: "other" },
      { id: "follow-up-1" },
    ]);
  });

  test("several writes to one follow-up apply in order", () => {
    expect(applyWritesToFollowUps([], [creation, completion])).toMatchObject([
      { done: true, doneAt: NOW },
    ]);
  });

  test("a reschedule does not reopen a follow-up that was completed elsewhere", () => {
    const stored = [createFollowUp({ done: true, doneAt: NOW })];

    expect(applyWritesToFollowUps(stored, [rescheduling])).toEqual(stored);
  });
});

describe("due list", () => {
  test("a completed follow-up leaves it", () => {
    expect(applyWritesToDueList([createFollowUp()], [completion], "member-a")).toEqual([]);
  });

  test("a follow-up for another member's application stays out of it", () => {
    expect(applyWritesToDueList([], [creation], "manager")).toEqual([]);
  });
});

describe("next follow-up", () => {
  test.each([
    [30, "stored"],
    [90, "follow-up-1"],
  ])("with one stored in %i minutes and one queued in 60, it is %s", (minuteCount, expectedId) => {
    const stored = { id: "stored", dueAt: getTimestamp(minuteCount) };

    expect(applyWritesToNextFollowUp(stored, [creation])?.id).toBe(expectedId);
  });

  test("completing it leaves none", () => {
    expect(applyWritesToNextFollowUp({ id: "follow-up-1", dueAt: NOW }, [completion])).toBeNull();
  });
});

describe("timeline", () => {
  test("queued notes come first, newest first", () => {
    const writes = [createNoteWrite(), createNoteWrite({ id: "note-2" })];

    const activities = applyWritesToActivities([createActivity()], writes);

    expect(activities.map(({ id }) => id)).toEqual(["note-2", "note-1", "activity-1"]);
  });

  test("a note that the server already has appears once", () => {
    const stored = [createActivity({ id: "note-1" })];

    expect(applyWritesToActivities(stored, [createNoteWrite()])).toEqual(stored);
  });

  test("a completion that the server already has appears once", () => {
    const stored = [createActivity({ kind: "followup_done", toValue: "follow-up-1" })];

    expect(applyWritesToActivities(stored, [completion])).toEqual(stored);
  });

  test("of a follow-up's writes only the completion appears", () => {
    expect(applyWritesToActivities([], [creation, rescheduling, completion])).toMatchObject([
      { kind: "followup_done", text: "Collect salary slips" },
    ]);
  });
});
