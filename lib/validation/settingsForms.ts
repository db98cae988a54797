import { z } from "zod";

import { MAX_UNATTENDED_DAYS } from "@/constants/limits";

import { nameField } from "./fields";
import { convertToAsciiDigits } from "./parsers";

export const nameSchema = z.object({ name: nameField });

export const thresholdSchema = z.object({
  unattendedDays: z
    .string()
    .transform((text) => Number(convertToAsciiDigits(text)))
    .refine(
      (days) => Number.isInteger(days) && days >= 1 && days <= MAX_UNATTENDED_DAYS,
      "invalid_days",
    ),
});
