import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/form/TextField";
import { FormSheet } from "@/components/ui/FormSheet";
import { useSheet } from "@/context/SheetContext";
import { useSubmit } from "@/hooks/useSubmit";
import { useEnqueueChange } from "@/hooks/useWriteQueue";
import { showSuccessToast } from "@/lib/stores/toastStore";
import type { ApplicationReference } from "@/lib/stores/writeQueueStore";
import { noteSchema } from "@/lib/validation/followUpForms";

export function NoteSheet({ application }: { application: ApplicationReference }): ReactNode {
  const { t } = useTranslation();
  const { close } = useSheet();
  const enqueueChange = useEnqueueChange();
  const form = useForm({ resolver: zodResolver(noteSchema), defaultValues: { text: "" } });
  const submission = useSubmit(form, ({ text }) => {
    enqueueChange(application, { kind: "addNote", text, callOutcome: null });
    showSuccessToast(t("timeline.noteAdded"));
    close();
  });

  return (
    <FormSheet
      title={t("timeline.addNote")}
      subtitle={application.borrowerName}
      submitLabel={t("common.save")}
      submission={submission}
      isDirty={form.formState.isDirty}
    >
      <TextField
        control={form.control}
        name="text"
        label={t("fields.note")}
        placeholder={t("timeline.notePlaceholder")}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
