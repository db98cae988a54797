import { getDueGroup, isLateToday } from "@/lib/followUps/dueGroups";

// In UTC it is still 8 February.
const NOW = new Date("2027-02-09T00:45:00+05:30");

test.each([
  ["2027-02-08T23:30:00+05:30", "overdue"],
  ["2027-02-08T18:30:00Z", "today"],
  ["2027-02-09T10:00:00+05:30", "today"],
  ["2027-02-09T23:59:59+05:30", "today"],
  ["2027-02-10T02:00:00+05:30", "upcoming"],
])("at 00:45 IST on 9 February, %s is %s", (dueAt, expected) => {
  expect(getDueGroup(dueAt, NOW)).toBe(expected);
});

test.each([
  ["2027-02-08T23:30:00+05:30", false],
  ["2027-02-09T00:44:00+05:30", true],
  ["2027-02-09T00:46:00+05:30", false],
])("isLateToday(%s) is %s", (dueAt, expected) => {
  expect(isLateToday(dueAt, NOW)).toBe(expected);
});
