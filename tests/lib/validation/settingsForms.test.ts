import { thresholdSchema } from "@/lib/validation/settingsForms";

import { getErrorCode } from "../support/validation";

test.each([
  ["1", 1],
  [" ७ ", 7],
  ["365", 365],
])("the threshold %p is %i days", (text, expected) => {
  expect(thresholdSchema.parse({ unattendedDays: text })).toEqual({ unattendedDays: expected });
});

test.each(["", "0", "2.5", "366", "three"])("the threshold %p is refused", (text) => {
  expect(getErrorCode(thresholdSchema, { unattendedDays: text })).toBe("invalid_days");
});
