import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ControlledField } from "@/components/form/ControlledField";
import { TextField } from "@/components/form/TextField";
import { FormSheet } from "@/components/ui/FormSheet";
import { useSheet } from "@/context/SheetContext";
import { useFollowUpWrites } from "@/hooks/useFollowUps";
import { useSubmit } from "@/hooks/useSubmit";
import type { FollowUp } from "@/lib/api/types";
import { joinParts } from "@/lib/format/text";
import { formatDayAndTime } from "@/lib/format/time";
import { showSuccessToast } from "@/lib/stores/toastStore";
import type { ApplicationReference } from "@/lib/stores/writeQueueStore";
import { followUpSchema } from "@/lib/validation/followUpForms";

import { DueAtSelect } from "./DueAtSelect";

export function NewFollowUpSheet({
  application,
}: {
  application: ApplicationReference;
}): ReactNode {
  const { t } = useTranslation();
  const { createFollowUp } = useFollowUpWrites();
  return (
    <FollowUpSheet
      hasPurposeField
      title={t("followUps.schedule")}
      subtitle={application.borrowerName}
      onSave={(dueAt, purpose) => createFollowUp(application, dueAt, purpose)}
    />
  );
}

export function RescheduleSheet({ followUp }: { followUp: FollowUp }): ReactNode {
  const { t } = useTranslation();
  const { rescheduleFollowUp } = useFollowUpWrites();
  return (
    <FollowUpSheet
      title={t("followUps.reschedule")}
      subtitle={joinParts(followUp.borrowerName, followUp.purpose)}
      onSave={(dueAt) => rescheduleFollowUp(followUp, dueAt)}
    />
  );
}

interface FollowUpSheetProps {
  title: string;
  subtitle: string;
  hasPurposeField?: boolean;
  onSave: (dueAt: string, purpose: string) => void;
}

function FollowUpSheet({
  title,
  subtitle,
  hasPurposeField,
  onSave,
}: FollowUpSheetProps): ReactNode {
  const { t } = useTranslation();
  const { close } = useSheet();
  const form = useForm({
    resolver: zodResolver(followUpSchema),
    defaultValues: { dueAt: "", purpose: "" },
  });
  const submission = useSubmit(form, ({ dueAt, purpose }) => {
    onSave(dueAt, purpose);
    showSuccessToast(t("followUps.scheduled", { time: formatDayAndTime(dueAt, new Date(), t) }));
    close();
  });

  return (
    <FormSheet
      title={title}
      subtitle={subtitle}
      submitLabel={t("common.save")}
      submission={submission}
      isDirty={form.formState.dirtyFields.purpose === true}
    >
      <ControlledField
        control={form.control}
        name="dueAt"
        label={t("followUps.when")}
        renderControl={(choice) => <DueAtSelect {...choice} />}
      />
      {hasPurposeField && (
        <TextField
          control={form.control}
          name="purpose"
          label={t("common.optional", { label: t("followUps.purpose") })}
          placeholder={t("followUps.purposePlaceholder")}
          returnKeyType="done"
        />
      )}
    </FormSheet>
  );
}
