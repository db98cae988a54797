import {
  callSchema,
  followUpSchema,
  NO_FOLLOW_UP,
  noteSchema,
} from "@/lib/validation/followUpForms";
import { getTimestamp, NOW } from "@/tests/support/factories";

import { getErrorCode } from "../support/validation";

jest.useFakeTimers({ now: new Date(NOW) });

test.each([
  [0, "required"],
  [4_000, undefined],
  [4_001, "note_too_long"],
])("a note of %i characters has the error %s", (length, expectedCode) => {
  expect(getErrorCode(noteSchema, { text: "a".repeat(length) })).toBe(expectedCode);
});

test.each([
  ["choice_required", { dueAt: "", purpose: "" }],
  ["time_in_past", { dueAt: NOW, purpose: "" }],
  ["purpose_too_long", { dueAt: getTimestamp(1), purpose: "a".repeat(501) }],
])("a follow-up is refused as %s", (expectedCode, input) => {
  expect(getErrorCode(followUpSchema, input)).toBe(expectedCode);
});

test("a call needs neither a note nor a next follow-up", () => {
  const input = { outcome: "no_answer", dueAt: NO_FOLLOW_UP, note: "" };

  expect(callSchema.parse(input)).toEqual({ ...input, note: null });
});
