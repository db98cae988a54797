import { Redirect, router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CodeInput } from "@/components/auth/CodeInput";
import { ResendCode } from "@/components/auth/ResendCode";
import { BackButton } from "@/components/layout/Header";
import { FormScreen } from "@/components/layout/Screen";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { ErrorNotice } from "@/components/ui/Notice";
import { TextLink } from "@/components/ui/TextLink";
import { CODE_LENGTH } from "@/constants/limits";
import { colors, spacing } from "@/constants/theme";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { isRefusal } from "@/lib/api/ApiError";
import { formatPhone } from "@/lib/format/text";
import { goBack } from "@/lib/navigation";
import { signIn } from "@/lib/session";

export default function VerifyCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { phone } = useLocalSearchParams<{ phone: string }>();
  const services = useServices();
  const [code, setCode] = useState("");

  const verification = useAction(async (completeCode: string) => {
    try {
      await signIn(services, { phone, code: completeCode });
    } catch (error) {
      if (isRefusal(error) && error.code === "no_membership")
        return router.replace({ pathname: "/no-membership", params: { phone } });
      if (isRefusal(error)) setCode("");
      throw error;
    }
  });

  function changeCode(newCode: string): void {
    setCode(newCode);
    if (newCode !== code && newCode.length === CODE_LENGTH) verification.run(newCode);
  }

  if (!phone) return <Redirect href="/sign-in" />;
  return (
    <FormScreen>
      <FormScrollView contentStyle={styles.content}>
        <BackButton />
        <Column gap="sm">
          <AppText role="heading" variant="title">
            {t("auth.codeTitle")}
          </AppText>
          <Row gap="xs" style={styles.recipient}>
            <AppText
              color={colors.textSecondary}
            >{`${t("auth.sentTo", { phone: formatPhone(phone) })} ·`}</AppText>
            <TextLink label={t("common.change")} onPress={goBack} />
          </Row>
        </Column>
        <CodeInput
          code={code}
          isInvalid={isRefusal(verification.error) && code === ""}
          onChange={changeCode}
        />
        <ErrorNotice error={verification.error} />
        {code.length === CODE_LENGTH && (
          <Button
            label={t("auth.signIn")}
            isPending={verification.isPending}
            onPress={() => verification.run(code)}
          />
        )}
        <ResendCode phone={phone} />
      </FormScrollView>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.md },
  recipient: { flexWrap: "wrap" },
});
