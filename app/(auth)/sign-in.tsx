import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { PhoneForm } from "@/components/auth/PhoneForm";
import { SignUpLink } from "@/components/auth/SignUpLink";
import { StageStairs } from "@/components/auth/StageStairs";
import { FormScreen } from "@/components/layout/Screen";
import { LanguageSwitch } from "@/components/settings/LanguageSwitch";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { Logo } from "@/components/ui/Logo";
import { spacing } from "@/constants/theme";

/** On a shorter screen the illustration would push the form out of view. */
const MIN_ILLUSTRATED_HEIGHT = 720;

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <FormScreen>
      <FormScrollView>
        <View style={styles.language}>
          <LanguageSwitch />
        </View>
        <Column gap="lg" style={styles.content}>
          <Row gap="md">
            <Logo size={60} />
            <AppText role="heading" variant="title">
              {t("auth.appName")}
            </AppText>
          </Row>
          <AppText variant="display" maxFontSizeMultiplier={1}>
            {t("auth.tagline")}
          </AppText>
          {height >= MIN_ILLUSTRATED_HEIGHT && <StageStairs />}
          <PhoneForm />
        </Column>
        <SignUpLink />
      </FormScrollView>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: "flex-end", width: 156, marginTop: spacing.md },
  content: { flexGrow: 1, justifyContent: "center" },
});
