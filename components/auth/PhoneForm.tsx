import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PhoneField } from "@/components/form/PhoneField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { FieldGroup } from "@/components/ui/FormScrollView";
import { ErrorNotice } from "@/components/ui/Notice";
import { radii, spacing } from "@/constants/theme";
import { useServices } from "@/context/ServicesContext";
import { useSubmit } from "@/hooks/useSubmit";
import { requestCode } from "@/lib/api/auth";
import { EMPTY_PHONE_INPUT, signInSchema } from "@/lib/validation/memberForms";

export function PhoneForm(): ReactNode {
  const { t } = useTranslation();
  const { client } = useServices();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { phone: EMPTY_PHONE_INPUT },
  });
  const submission = useSubmit(form, async ({ phone }) => {
    await requestCode(client, phone);
    router.push({ pathname: "/verify-code", params: { phone } });
  });

  return (
    <FieldGroup>
      <Card style={styles.card}>
        <PhoneField
          control={form.control}
          name="phone"
          label={t("fields.borrowerPhone")}
          hint={t("auth.phoneHint")}
          autoComplete="tel"
          returnKeyType="send"
          onSubmitEditing={() => submission.run()}
        />
        <ErrorNotice error={submission.error} />
        <Button
          label={t("auth.sendCode")}
          isPending={submission.isPending}
          onPress={submission.run}
        />
      </Card>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    paddingHorizontal: 18,
    paddingVertical: 18,
    borderRadius: radii.summary,
  },
});
