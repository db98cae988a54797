import { openBrowserAsync } from "expo-web-browser";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Flex";
import { TextLink } from "@/components/ui/TextLink";
import { colors, spacing } from "@/constants/theme";
import { useServices } from "@/context/ServicesContext";

export function SignUpLink(): ReactNode {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const insets = useSafeAreaInsets();
  return (
    <Row gap="xs" style={[styles.row, { marginBottom: insets.bottom }]}>
      <AppText color={colors.textSecondary}>{t("auth.newOrganisation")}</AppText>
      <TextLink
        label={t("auth.createOnWebsite")}
        onPress={() => openBrowserAsync(`${apiUrl}/signup`)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", justifyContent: "center", paddingVertical: spacing.lg },
});
