import { formatWriteContent } from "@/lib/format/queuedWrite";
import { i18n } from "@/lib/i18n";
import { createFollowUpWrite, createNoteWrite } from "@/tests/support/factories";

test.each([
  ["Will visit on Monday", createNoteWrite()],
  ["Spoke · Will visit on Monday", createNoteWrite({ callOutcome: "spoke" })],
  [
    "New follow-up · 9 Feb 2027, 11:00 am · Collect salary slips",
    createFollowUpWrite("createFollowUp"),
  ],
])("all that the member entered is shown: %s", (expected, write) => {
  expect(formatWriteContent(write, i18n.t)).toBe(expected);
});
