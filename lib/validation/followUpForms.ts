import { z } from "zod";

import { MAX_PURPOSE_LENGTH } from "@/constants/limits";
import type { CallOutcome } from "@/lib/api/types";

import { choiceField, noteField, optionalNoteField } from "./fields";

export const CALL_OUTCOMES = [
  "spoke",
  "no_answer",
  "busy",
  "switched_off",
] as const satisfies CallOutcome[];

/** The value of a time field when the member chooses to schedule nothing. */
export const NO_FOLLOW_UP = "none";

const dueAtField = choiceField.refine(
  (dueAt) => dueAt === NO_FOLLOW_UP || Date.parse(dueAt) > Date.now(),
  "time_in_past",
);

export const noteSchema = z.object({ text: noteField });

export const followUpSchema = z.object({
  dueAt: dueAtField,
  purpose: z.string().trim().max(MAX_PURPOSE_LENGTH, "purpose_too_long"),
});

export const callSchema = z.object({
  outcome: z.enum(CALL_OUTCOMES, "choice_required"),
  dueAt: dueAtField,
  note: optionalNoteField,
});
