import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DueAtSelect } from "@/components/followUps/DueAtSelect";
import { ChipSelect } from "@/components/form/ChipSelect";
import { ControlledField } from "@/components/form/ControlledField";
import { TextField } from "@/components/form/TextField";
import { FormSheet } from "@/components/ui/FormSheet";
import { useSheet } from "@/context/SheetContext";
import { useApplicationFollowUps, useFollowUpWrites } from "@/hooks/useFollowUps";
import { useNow } from "@/hooks/useNow";
import { useSubmit } from "@/hooks/useSubmit";
import { useEnqueueChange } from "@/hooks/useWriteQueue";
import { getDueGroup } from "@/lib/followUps/dueGroups";
import { joinParts } from "@/lib/format/text";
import { showSuccessToast } from "@/lib/stores/toastStore";
import type { ApplicationReference } from "@/lib/stores/writeQueueStore";
import { CALL_OUTCOMES, callSchema, NO_FOLLOW_UP } from "@/lib/validation/followUpForms";

interface CallOutcomeSheetProps {
  application: ApplicationReference;
  /** The follow-up that the call completes. By default, the first that is due by today. */
  followUpId?: string;
}

export function CallOutcomeSheet({ application, followUpId }: CallOutcomeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { close } = useSheet();
  const now = useNow();
  const enqueueChange = useEnqueueChange();
  const { completeFollowUp, createFollowUp } = useFollowUpWrites();
  const dueFollowUp = useApplicationFollowUps(application.id).followUps.find(
    ({ id, done, dueAt }) =>
      !done && (followUpId ? id === followUpId : getDueGroup(dueAt, now) !== "upcoming"),
  );

  const form = useForm({
    resolver: zodResolver(callSchema),
    defaultValues: { dueAt: "", note: "" },
  });
  const { control } = form;
  const submission = useSubmit(form, ({ outcome, dueAt, note }) => {
    enqueueChange(application, { kind: "addNote", text: note, callOutcome: outcome });
    if (dueFollowUp) completeFollowUp(dueFollowUp);
    // If nobody answered, the reason for the call still stands.
    const purpose = outcome === "spoke" ? "" : (dueFollowUp?.purpose ?? "");
    if (dueAt !== NO_FOLLOW_UP) createFollowUp(application, dueAt, purpose);
    showSuccessToast(t("calls.recorded"));
    close();
  });

  return (
    <FormSheet
      title={t("calls.outcomeTitle")}
      subtitle={joinParts(application.borrowerName, dueFollowUp?.purpose)}
      submitLabel={t("common.save")}
      submission={submission}
      isDirty={form.formState.dirtyFields.note === true}
    >
      <ControlledField
        control={control}
        name="outcome"
        label={t("calls.outcome")}
        renderControl={(choice) => (
          <ChipSelect
            {...choice}
            options={CALL_OUTCOMES.map((value) => ({ value, label: t(`calls.outcomes.${value}`) }))}
          />
        )}
      />
      <ControlledField
        control={control}
        name="dueAt"
        label={t("followUps.next")}
        renderControl={(choice) => <DueAtSelect {...choice} allowsNone />}
      />
      <TextField
        control={control}
        name="note"
        label={t("common.optional", { label: t("fields.note") })}
        placeholder={t("calls.notePlaceholder")}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
