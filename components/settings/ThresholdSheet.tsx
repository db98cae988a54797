import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/form/TextField";
import { FormSheet } from "@/components/ui/FormSheet";
import { useSheet } from "@/context/SheetContext";
import { useSaveUnattendedDays } from "@/hooks/useOrganisation";
import { useSubmit } from "@/hooks/useSubmit";
import { showSuccessToast } from "@/lib/stores/toastStore";
import { thresholdSchema } from "@/lib/validation/settingsForms";

export function ThresholdSheet({ initialDays }: { initialDays: number | undefined }): ReactNode {
  const { t } = useTranslation();
  const { close } = useSheet();
  const saveUnattendedDays = useSaveUnattendedDays();
  const form = useForm({
    resolver: zodResolver(thresholdSchema),
    defaultValues: { unattendedDays: String(initialDays ?? "") },
  });
  const submission = useSubmit(form, async ({ unattendedDays }) => {
    await saveUnattendedDays(unattendedDays);
    showSuccessToast(t("common.saved"));
    close();
  });

  return (
    <FormSheet
      title={t("settings.threshold")}
      submitLabel={t("common.save")}
      submission={submission}
      isDirty={form.formState.isDirty}
    >
      <TextField
        control={form.control}
        name="unattendedDays"
        label={t("settings.thresholdLabel")}
        hint={t("settings.thresholdHint")}
        keyboardType="number-pad"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submission.run()}
      />
    </FormSheet>
  );
}
