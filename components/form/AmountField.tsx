import type { ReactNode } from "react";
import { type FieldValues, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { formatAmountInWords } from "@/lib/format/money";
import { joinParts } from "@/lib/format/text";
import { formatAmountInput, parseAmount } from "@/lib/validation/parsers";

import { TextField, type TextFieldProps } from "./TextField";

export function AmountField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const amount = parseAmount(useWatch({ control: props.control, name: props.name }));
  return (
    <TextField
      {...props}
      prefix="₹"
      weight="semibold"
      keyboardType="decimal-pad"
      formatInput={formatAmountInput}
      hint={joinParts(amount && formatAmountInWords(amount, t), props.hint)}
    />
  );
}
