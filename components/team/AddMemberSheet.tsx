import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChipSelect } from "@/components/form/ChipSelect";
import { ControlledField } from "@/components/form/ControlledField";
import { PhoneField } from "@/components/form/PhoneField";
import { TextField } from "@/components/form/TextField";
import { Caption } from "@/components/ui/AppText";
import { FormSheet } from "@/components/ui/FormSheet";
import { useSheet } from "@/context/SheetContext";
import { useMemberWrites } from "@/hooks/useMembers";
import { useSubmit } from "@/hooks/useSubmit";
import { showSuccessToast } from "@/lib/stores/toastStore";
import { EMPTY_PHONE_INPUT, memberSchema, ROLES } from "@/lib/validation/memberForms";

export function AddMemberSheet(): ReactNode {
  const { t } = useTranslation();
  const { close } = useSheet();
  const { createMember } = useMemberWrites();
  const [id] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(memberSchema),
    defaultValues: { name: "", phone: EMPTY_PHONE_INPUT, role: "agent" as const },
  });
  const { control } = form;
  const role = useWatch({ control, name: "role" });
  const submission = useSubmit(form, async (values) => {
    await createMember({ id, ...values });
    showSuccessToast(t("team.added", { name: values.name }));
    close();
  });

  return (
    <FormSheet
      title={t("team.add")}
      submitLabel={t("team.addToTeam")}
      submission={submission}
      isDirty={form.formState.isDirty}
    >
      <TextField
        control={control}
        name="name"
        label={t("fields.name")}
        autoFocus
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("phone")}
      />
      <PhoneField
        control={control}
        name="phone"
        label={t("fields.borrowerPhone")}
        hint={t("team.phoneHint")}
        autoComplete="off"
        returnKeyType="done"
      />
      <ControlledField
        control={control}
        name="role"
        label={t("fields.role")}
        renderControl={(choice) => (
          <ChipSelect
            {...choice}
            options={ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
          />
        )}
      />
      <Caption>{t(`team.roleDescriptions.${role}`)}</Caption>
    </FormSheet>
  );
}
