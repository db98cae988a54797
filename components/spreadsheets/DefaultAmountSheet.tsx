import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AmountField } from "@/components/form/AmountField";
import { FormSheet } from "@/components/ui/FormSheet";
import { useSheet } from "@/context/SheetContext";
import { useSubmit } from "@/hooks/useSubmit";
import { formatAmount } from "@/lib/format/money";
import { defaultAmountSchema } from "@/lib/validation/applicationForm";

interface DefaultAmountSheetProps {
  initialAmount: string;
  onSave: (amount: string | null) => void;
}

export function DefaultAmountSheet({ initialAmount, onSave }: DefaultAmountSheetProps): ReactNode {
  const { t } = useTranslation();
  const { close } = useSheet();
  const form = useForm({
    resolver: zodResolver(defaultAmountSchema),
    defaultValues: { amount: formatAmount(initialAmount) },
  });
  const submission = useSubmit(form, ({ amount }) => {
    onSave(amount);
    close();
  });

  return (
    <FormSheet
      title={t("import.defaultAmount")}
      subtitle={t("import.defaultAmountHint")}
      submitLabel={t("common.save")}
      submission={submission}
      isDirty={form.formState.isDirty}
    >
      <AmountField
        control={form.control}
        name="amount"
        label={t("fields.amountRequested")}
        autoFocus
      />
    </FormSheet>
  );
}
