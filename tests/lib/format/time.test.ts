import {
  formatAge,
  formatCountdown,
  formatDate,
  formatDayAndTime,
  formatIsoDate,
  formatTime,
} from "@/lib/format/time";
import { i18n } from "@/lib/i18n";

const NOW = new Date("2027-02-09T10:00:00+05:30");

test("formatIsoDate uses the phone's day, not that of UTC", () => {
  expect(formatIsoDate(new Date("2026-12-31T19:00:00Z"))).toBe("2027-01-01");
});

test.each(["2027-01-07", "2027-01-06T18:30:00.123456Z"])(
  "formatDate(%s) is 7 Jan 2027",
  (value) => {
    expect(formatDate(value, i18n.t)).toBe("7 Jan 2027");
  },
);

test.each([
  ["00:05", "en", "12:05 am"],
  ["12:00", "en", "12:00 pm"],
  ["16:00", "en", "4:00 pm"],
  ["09:30", "hi", "सुबह 9:30"],
  ["16:00", "hi", "शाम 4:00"],
])("formatTime of %s in %s is %s", (time, language, expected) => {
  expect(formatTime(`2027-02-09T${time}+05:30`, i18n.getFixedT(language))).toBe(expected);
});

test.each([
  ["2026-12-31", "31 Dec 2026, 11:00 am"],
  ["2027-02-07", "7 Feb, 11:00 am"],
  ["2027-02-08", "Yesterday, 11:00 am"],
  ["2027-02-09", "Today, 11:00 am"],
  ["2027-02-10", "Tomorrow, 11:00 am"],
  ["2027-02-15", "Mon, 11:00 am"],
  ["2027-02-16", "16 Feb, 11:00 am"],
])("on 9 February, formatDayAndTime of %s is %s", (date, expected) => {
  expect(formatDayAndTime(`${date}T11:00+05:30`, NOW, i18n.t)).toBe(expected);
});

test.each([
  // The phone's clock can be behind the server's.
  ["2027-02-09T10:03", "just now"],
  ["2027-02-09T09:48", "12 min ago"],
  ["2027-02-09T07:30", "2 h ago"],
  ["2027-02-08T23:00", "yesterday"],
  ["2027-02-04T10:00", "5 days ago"],
  ["2027-01-02T10:00", "2 Jan"],
])("at 10:00 on 9 February, formatAge of %s is %s", (timestamp, expected) => {
  expect(formatAge(`${timestamp}+05:30`, NOW, i18n.t)).toBe(expected);
});

test.each([
  [60, "1:00"],
  [5, "0:05"],
])("formatCountdown(%i) is %s", (totalSeconds, expected) => {
  expect(formatCountdown(totalSeconds)).toBe(expected);
});
