import { z } from "zod";

import { MAX_REQUESTED_AMOUNT } from "@/constants/limits";
import type { Application, Schemas } from "@/lib/api/types";
import { formatAmount } from "@/lib/format/money";
import { formatNationalPhone } from "@/lib/format/text";

import {
  choiceField,
  createAmountField,
  mobileField,
  nameField,
  optionalField,
  optionalEmailField,
  optionalNameField,
  optionalPanField,
} from "./fields";

export const applicationSchema = z.object({
  borrowerName: nameField,
  borrowerPhone: mobileField,
  pan: optionalPanField,
  amountRequested: createAmountField(MAX_REQUESTED_AMOUNT, "amount_too_large"),
  loanTypeId: choiceField,
  lenderId: optionalField,
  assigneeId: choiceField,
  city: optionalNameField,
  borrowerEmail: optionalEmailField,
  source: optionalNameField,
});

/** The amount for imported rows that have none. Blank removes it. */
export const defaultAmountSchema = z.object({
  amount: optionalField.pipe(applicationSchema.shape.amountRequested.nullable()),
});

export type ApplicationInput = z.input<typeof applicationSchema>;
export type ApplicationValues = z.output<typeof applicationSchema>;

export function getApplicationInput(
  application: Application | undefined,
  defaultAssigneeId: string,
): ApplicationInput {
  return {
    borrowerName: application?.borrowerName ?? "",
    borrowerPhone: formatNationalPhone(application?.borrowerPhone ?? ""),
    pan: application?.pan ?? "",
    amountRequested: formatAmount(application?.amountRequested ?? ""),
    loanTypeId: application?.loanTypeId ?? "",
    lenderId: application?.lenderId ?? "",
    assigneeId: application?.assigneeId ?? defaultAssigneeId,
    city: application?.city ?? "",
    borrowerEmail: application?.borrowerEmail ?? "",
    source: application?.source ?? "",
  };
}

/** An edit sends only these, so that it cannot undo a colleague's change to another field. */
export function getChangedValues(
  values: ApplicationValues,
  original: Application,
): Schemas["ApplicationUpdate"] {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== original[field as keyof ApplicationValues],
    ),
  );
}
