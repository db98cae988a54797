import { z } from "zod";

import { MAX_SANCTIONED_AMOUNT, SANCTION_WARNING_RATIO } from "@/constants/limits";
import type { Application, ApplicationStatus, HoldReason, Schemas } from "@/lib/api/types";
import { formatAmount } from "@/lib/format/money";
import { formatIsoDate } from "@/lib/format/time";
import { HOLD_REASONS } from "@/lib/statuses";

import { createAmountField, noteField, optionalNoteField } from "./fields";
import { parseAmount } from "./parsers";

export interface StatusInput {
  status?: ApplicationStatus;
  note: string;
  holdReason?: HoldReason | null;
  amountSanctioned?: string;
  amountDisbursed?: string;
  disbursedOn?: string;
}

export function getStatusInput(application: Application): StatusInput {
  const amountSanctioned = formatAmount(application.amountSanctioned ?? "");
  return {
    status: application.allowedStatuses[0],
    note: "",
    holdReason: null,
    amountSanctioned,
    amountDisbursed: amountSanctioned,
    disbursedOn: formatIsoDate(new Date()),
  };
}

/** The schema validates and outputs only the fields that the chosen status takes. */
export function createStatusSchema(
  application: Application,
): z.ZodType<Schemas["StatusChange"], StatusInput> {
  if (application.status === "disbursed") {
    return z.object({ status: z.literal("sanctioned"), note: noteField });
  }
  const base = z.object({ note: optionalNoteField });
  return z.discriminatedUnion("status", [
    base.extend({ status: z.literal("in_progress") }),
    base.extend({ status: z.literal("on_hold"), holdReason: z.enum(HOLD_REASONS).nullable() }),
    base.extend({
      status: z.literal("sanctioned"),
      amountSanctioned: createAmountField(MAX_SANCTIONED_AMOUNT, "sanction_too_large"),
    }),
    base.extend({
      status: z.literal("disbursed"),
      amountDisbursed: createAmountField(Number(application.amountSanctioned), "above_sanctioned"),
      disbursedOn: z.string().refine((date) => date <= formatIsoDate(new Date()), "date_in_future"),
    }),
  ]);
}

export function isUnusuallyHighSanction(amountText: string, amountRequested: string): boolean {
  return Number(parseAmount(amountText)) > Number(amountRequested) * SANCTION_WARNING_RATIO;
}
