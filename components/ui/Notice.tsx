import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, getTint, radii, spacing } from "@/constants/theme";
import { formatError } from "@/lib/format/errors";

import { AppText } from "./AppText";
import { Row } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { type LinkAction, TextLink } from "./TextLink";
import { Touchable } from "./Touchable";

interface NoticeProps {
  message: string;
  icon?: IconName;
  color?: string;
  action?: LinkAction;
  onDismiss?: () => void;
}

export function Notice({
  message,
  icon = "warning-outline",
  color = colors.warning,
  action,
  onDismiss,
}: NoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: getTint(color) }]}
    >
      <Icon name={icon} size={18} color={color} />
      <View style={styles.content}>
        <AppText
          variant="control"
          weight="regular"
          color={color}
          numberOfLines={5}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && <TextLink {...action} color={color} />}
      </View>
      {onDismiss && (
        <Touchable aria-label={t("common.dismiss")} onPress={onDismiss} hitSlop={14}>
          <Icon name="close" color={color} />
        </Touchable>
      )}
    </Row>
  );
}

export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  return (
    error && (
      <Notice icon="alert-circle-outline" color={colors.danger} message={formatError(error, t)} />
    )
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radii.input },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.xs,
  },
  message: { flexShrink: 1 },
});
