import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/components/ui/FormSheet";
import { useSheet } from "@/context/SheetContext";
import { useSubmit } from "@/hooks/useSubmit";
import { showSuccessToast } from "@/lib/stores/toastStore";
import { nameSchema } from "@/lib/validation/settingsForms";

import { TextField } from "./TextField";

interface NameSheetProps {
  title: string;
  initialName?: string;
  onSave: (name: string) => Promise<unknown>;
}

export function NameSheet({ title, initialName = "", onSave }: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  const { close } = useSheet();
  const form = useForm({ resolver: zodResolver(nameSchema), defaultValues: { name: initialName } });
  const submission = useSubmit(form, async ({ name }) => {
    await onSave(name);
    showSuccessToast(t("common.saved"));
    close();
  });

  return (
    <FormSheet
      title={title}
      submitLabel={t("common.save")}
      submission={submission}
      isDirty={form.formState.isDirty}
    >
      <TextField
        control={form.control}
        name="name"
        label={t("fields.name")}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submission.run()}
      />
    </FormSheet>
  );
}
