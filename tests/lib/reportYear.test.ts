import { getReportYear } from "@/lib/reportYear";

test.each([
  ["2027-01-01T00:00+05:30", 0, false, { year: 2027, startMonth: 1, label: "2027" }],
  ["2027-03-31T23:59+05:30", 0, true, { year: 2026, startMonth: 4, label: "2026–27" }],
  ["2027-04-01T00:00+05:30", 0, true, { year: 2027, startMonth: 4, label: "2027–28" }],
  ["2027-04-01T00:00+05:30", -2, true, { year: 2025, startMonth: 4, label: "2025–26" }],
])(
  "at %s with yearOffset %i and isFinancial %s the year is %j",
  (now, yearOffset, isFinancial, expected) => {
    expect(getReportYear(new Date(now), yearOffset, isFinancial)).toEqual(expected);
  },
);
