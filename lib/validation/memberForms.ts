import { z } from "zod";

import type { Role } from "@/lib/api/types";

import { nameField } from "./fields";
import { INDIA_COUNTRY_CODE, parsePhone } from "./parsers";

export const ROLES = ["agent", "manager"] as const satisfies Role[];

const phoneField = z
  .object({ countryCode: z.string(), number: z.string() })
  .transform(({ countryCode, number }) => parsePhone(countryCode, number))
  .pipe(z.string("invalid_phone"));

export type PhoneInput = z.input<typeof phoneField>;

export const EMPTY_PHONE_INPUT: PhoneInput = { countryCode: INDIA_COUNTRY_CODE, number: "" };

export const signInSchema = z.object({ phone: phoneField });

export const memberSchema = z.object({ name: nameField, phone: phoneField, role: z.enum(ROLES) });
