import { getTimePresets } from "@/lib/followUps/timePresets";

function parseIst(dateAndTime: string) {
  return new Date(`${dateAndTime}+05:30`);
}

test.each([
  ["2027-02-09T06:00", "nextOpening", "2027-02-09T09:30"],
  ["2027-02-09T07:30", "inTwoHours", "2027-02-09T09:30"],
  ["2027-02-09T10:03", "inTwoHours", "2027-02-09T12:05"],
  ["2027-02-09T17:00", "inTwoHours", "2027-02-09T19:00"],
  ["2027-02-09T17:05", "nextOpening", "2027-02-10T09:30"],
  ["2027-02-09T23:00", "nextOpening", "2027-02-10T09:30"],
])("at %s the first preset is %s, %s", (now, kind, dueAt) => {
  expect(getTimePresets(parseIst(now))[0]).toEqual({ kind, dueAt: parseIst(dueAt) });
});

test("the later presets are at 11:00 tomorrow and in three days", () => {
  expect(getTimePresets(parseIst("2026-12-31T18:20")).slice(1)).toEqual([
    { kind: "tomorrow", dueAt: parseIst("2027-01-01T11:00") },
    { kind: "inThreeDays", dueAt: parseIst("2027-01-03T11:00") },
  ]);
});

test("at every minute of a day, all presets are in the future and within calling hours", () => {
  const times = Array.from({ length: 24 * 60 }, (_item, minute) => new Date(2027, 1, 9, 0, minute));

  const invalidPresets = times.flatMap((now) =>
    getTimePresets(now).filter(({ dueAt }) => {
      const hour = dueAt.getHours() + dueAt.getMinutes() / 60;
      return dueAt <= now || hour < 9.5 || hour > 19;
    }),
  );

  expect(invalidPresets).toEqual([]);
});
