import type { FollowUp } from "@/lib/api/types";
import { clearReminders, syncReminders } from "@/lib/followUps/reminders";
import { i18n } from "@/lib/i18n";
import { createFollowUp, getTimestamp, NOW } from "@/tests/support/factories";
import { createFakeReminders } from "@/tests/support/fakeDevice";

let service: ReturnType<typeof createFakeReminders>;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  service = createFakeReminders();
});

function runSync(followUps: FollowUp[], language = "en") {
  return syncReminders(service, followUps, i18n.getFixedT(language));
}

async function getScheduledIds() {
  return (await service.getScheduledReminders()).map(({ id }) => id).sort();
}

function createFollowUps(count: number, firstMinute: number) {
  return Array.from({ length: count }, (_item, index) => firstMinute + index).map((minute) =>
    createFollowUp({ id: `minute-${minute}`, dueAt: getTimestamp(minute) }),
  );
}

test("a new follow-up gets a reminder with its borrower and purpose", async () => {
  await runSync([createFollowUp()]);

  expect(await service.getScheduledReminders()).toEqual([
    {
      id: "follow-up-1",
      applicationId: "application-1",
      dueAt: "2027-02-09T05:30:00.000Z",
      title: "Follow up with Sunita Verma",
      body: "Collect salary slips",
    },
  ]);
});

test("a follow-up that was reassigned, completed or deleted loses its reminder", async () => {
  await runSync([createFollowUp(), createFollowUp({ id: "remaining" })]);

  await runSync([createFollowUp({ id: "remaining" })]);

  expect(await getScheduledIds()).toEqual(["remaining"]);
});

test("a rescheduled follow-up has one reminder, at the new time", async () => {
  await runSync([createFollowUp()]);

  await runSync([createFollowUp({ dueAt: "2027-02-10T05:30:00Z" })]);

  expect(await service.getScheduledReminders()).toMatchObject([
    { dueAt: "2027-02-10T05:30:00.000Z" },
  ]);
});

test("the same time in the server's notation is not scheduled again", async () => {
  await runSync([createFollowUp()]);

  await runSync([createFollowUp({ dueAt: "2027-02-09T11:00:00+05:30" })]);

  expect(service.scheduleReminder).toHaveBeenCalledTimes(1);
});

test("of 91 future follow-ups the earliest 60 are scheduled, however many are overdue", async () => {
  const overdueFollowUps = createFollowUps(70, -500);
  const futureFollowUps = createFollowUps(90, 100);
  const newFollowUp = createFollowUp({ dueAt: getTimestamp(5) });
  await runSync([...overdueFollowUps, ...futureFollowUps]);

  await runSync([...overdueFollowUps, newFollowUp, ...futureFollowUps]);

  const expectedIds = [newFollowUp, ...futureFollowUps.slice(0, 59)].map(({ id }) => id);
  expect(await getScheduledIds()).toEqual(expectedIds);
});

test("a change of language rewrites the reminders", async () => {
  await runSync([createFollowUp()]);

  await runSync([createFollowUp()], "hi");

  expect(await service.getScheduledReminders()).toMatchObject([
    { title: expect.stringMatching(/\p{Script=Devanagari}/u) },
  ]);
});

describe("a reminder that Android has delayed past its time", () => {
  beforeEach(async () => {
    await runSync([createFollowUp()]);
    jest.setSystemTime(new Date(getTimestamp(62)));
  });

  test("stays scheduled", async () => {
    await runSync([createFollowUp()]);

    expect(await getScheduledIds()).toEqual(["follow-up-1"]);
  });

  test("is cancelled once its follow-up is done", async () => {
    await runSync([]);

    expect(await getScheduledIds()).toEqual([]);
  });
});

test("clearing during a sync leaves no reminder", async () => {
  await Promise.all([runSync(createFollowUps(10, 100)), clearReminders(service)]);

  expect(await getScheduledIds()).toEqual([]);
});

test("a failed sync does not block the next", async () => {
  service.scheduleReminder.mockRejectedValueOnce(new Error("scheduling failed"));
  await expect(runSync([createFollowUp()])).rejects.toThrow("scheduling failed");

  await runSync([createFollowUp()]);

  expect(await getScheduledIds()).toEqual(["follow-up-1"]);
});
