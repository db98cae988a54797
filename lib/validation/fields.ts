/** Field schemas. Their messages are codes, which are translated like the server's. */

import { z } from "zod";

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "@/constants/limits";
import type { FieldErrorCode } from "@/lib/api/types";

import { parseAmount, parseIndianMobile, removeSeparators } from "./parsers";

export type ValidationCode =
  | FieldErrorCode
  | "choice_required"
  | "invalid_amount"
  | "invalid_days"
  | "note_too_long"
  | "purpose_too_long"
  | "sanction_too_large"
  | "time_in_past";

const trimmedText = z.string().trim();
const requiredText = trimmedText.min(1, "required");

function convertBlankToNull(text: string): string | null {
  return text || null;
}

/** Does as the server does, so that a saved name compares equal to the one that was sent. */
function normaliseName(name: string): string {
  return name.normalize().replace(/\s+/g, " ");
}

export const nameField = requiredText.max(MAX_NAME_LENGTH, "too_long").transform(normaliseName);

export const optionalNameField = trimmedText
  .max(MAX_NAME_LENGTH, "too_long")
  .transform(normaliseName)
  .transform(convertBlankToNull);

export const noteField = requiredText.max(MAX_NOTE_LENGTH, "note_too_long");

export const optionalNoteField = trimmedText
  .max(MAX_NOTE_LENGTH, "note_too_long")
  .transform(convertBlankToNull);

export const choiceField = z.string().min(1, "choice_required");

export const optionalField = z.string().transform(convertBlankToNull);

export const mobileField = requiredText
  .transform(parseIndianMobile)
  .pipe(z.string("invalid_phone"));

export const optionalEmailField = trimmedText.transform(convertBlankToNull).pipe(
  z
    .email({ pattern: z.regexes.unicodeEmail, error: "invalid_email" })
    .regex(/@.+\..+$/, "invalid_email")
    .nullable(),
);

export const optionalPanField = trimmedText
  .transform((text) => convertBlankToNull(removeSeparators(text).toUpperCase()))
  .pipe(
    z
      .string()
      .regex(/^[A-Z]{5}\d{4}[A-Z]$/, "invalid_pan")
      .nullable(),
  );

export function createAmountField(
  maxAmount: number,
  tooLargeCode: ValidationCode,
): z.ZodType<string, string> {
  return requiredText.transform(parseAmount).pipe(
    z
      .string("invalid_amount")
      .refine((amount) => Number(amount) > 0, "amount_not_positive")
      .refine((amount) => Number(amount) <= maxAmount, tooLargeCode),
  );
}
