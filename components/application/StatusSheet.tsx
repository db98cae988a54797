import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AmountField } from "@/components/form/AmountField";
import { ChipSelect } from "@/components/form/ChipSelect";
import { ControlledField } from "@/components/form/ControlledField";
import { DateSelect } from "@/components/form/DateSelect";
import { TextField } from "@/components/form/TextField";
import type { FormFieldProps } from "@/components/form/useFormField";
import { FormSheet } from "@/components/ui/FormSheet";
import { Notice } from "@/components/ui/Notice";
import { useSheet } from "@/context/SheetContext";
import { useApplicationWrites } from "@/hooks/useApplication";
import { useSubmit } from "@/hooks/useSubmit";
import type { Application } from "@/lib/api/types";
import { formatRupees } from "@/lib/format/money";
import { HOLD_REASONS } from "@/lib/statuses";
import { showSuccessToast } from "@/lib/stores/toastStore";
import {
  createStatusSchema,
  getStatusInput,
  isUnusuallyHighSanction,
  type StatusInput,
} from "@/lib/validation/statusForm";

import { StatusOptions } from "./StatusOptions";

export function StatusSheet({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const { close } = useSheet();
  const { changeStatus } = useApplicationWrites();
  const form = useForm({
    resolver: zodResolver(createStatusSchema(application)),
    defaultValues: getStatusInput(application),
  });
  const { control } = form;
  const status = useWatch({ control, name: "status" }) ?? application.status;
  const isRevert = application.status === "disbursed";

  const submission = useSubmit(form, async (change) => {
    await changeStatus(application.id, change);
    showSuccessToast(t("status.changed"));
    close();
  });

  return (
    <FormSheet
      title={isRevert ? t("status.revert") : t("status.change")}
      subtitle={t("status.current", {
        name: application.borrowerName,
        status: t(`statuses.${application.status}`),
      })}
      submitLabel={t("status.markAs", { status: t(`statuses.${status}`) })}
      submission={submission}
      isDirty={form.formState.isDirty}
    >
      <StatusOptions
        statuses={application.allowedStatuses}
        selectedStatus={status}
        onSelect={(newStatus) => form.setValue("status", newStatus)}
      />
      {isRevert && <Notice message={t("status.revertWarning")} />}
      {status === "sanctioned" && !isRevert && (
        <SanctionFields control={control} application={application} />
      )}
      {status === "disbursed" && <DisbursementFields control={control} application={application} />}
      {status === "on_hold" && (
        <ControlledField
          control={control}
          name="holdReason"
          label={t("common.optional", { label: t("fields.holdReason") })}
          renderControl={(choice) => (
            <ChipSelect
              {...choice}
              options={HOLD_REASONS.map((value) => ({ value, label: t(`holdReasons.${value}`) }))}
            />
          )}
        />
      )}
      <TextField
        control={control}
        name="note"
        label={isRevert ? t("fields.note") : t("common.optional", { label: t("fields.note") })}
        placeholder={
          status === "sanctioned" && !isRevert
            ? t("status.sanctionNotePlaceholder")
            : t("status.notePlaceholder")
        }
        returnKeyType="done"
      />
    </FormSheet>
  );
}

interface StatusFieldsProps extends Pick<FormFieldProps<StatusInput>, "control"> {
  application: Application;
}

function SanctionFields({ control, application }: StatusFieldsProps): ReactNode {
  const { t } = useTranslation();
  const amountText = useWatch({ control, name: "amountSanctioned" }) ?? "";
  const amount = formatRupees(application.amountRequested);
  return (
    <>
      <AmountField
        control={control}
        name="amountSanctioned"
        label={t("fields.amountSanctioned")}
        hint={t("status.requestedHint", { amount })}
      />
      {isUnusuallyHighSanction(amountText, application.amountRequested) && (
        <Notice message={t("status.highSanction", { amount })} />
      )}
    </>
  );
}

function DisbursementFields({ control, application }: StatusFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AmountField
        control={control}
        name="amountDisbursed"
        label={t("fields.amountDisbursed")}
        hint={t("status.sanctionedHint", { amount: formatRupees(application.displayAmount) })}
      />
      <ControlledField
        control={control}
        name="disbursedOn"
        label={t("fields.disbursedOn")}
        renderControl={(choice) => <DateSelect {...choice} />}
      />
    </>
  );
}
