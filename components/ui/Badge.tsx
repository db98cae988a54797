import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, getTint, radii, spacing } from "@/constants/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface BadgeProps {
  label: string;
  color?: string;
  icon?: IconName;
}

export function Badge({ label, color = colors.neutral, icon }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(color) }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.shrinking}>
        {label}
      </AppText>
    </View>
  );
}

interface BadgeButtonProps extends BadgeProps {
  onPress: () => void;
  accessibilityLabel?: string;
}

export function BadgeButton({
  onPress,
  accessibilityLabel,
  ...badge
}: BadgeButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? badge.label}
      onPress={onPress}
      hitSlop={spacing.md}
      style={styles.shrinking}
    >
      <Badge {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 25,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
  },
  shrinking: { flexShrink: 1 },
});
