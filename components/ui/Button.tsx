import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { colors, getTint, radii, sizes, spacing } from "@/constants/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { backgroundColor: colors.primary, color: colors.onPrimary },
  secondary: { backgroundColor: colors.controlBackground, color: colors.text },
  danger: { backgroundColor: colors.danger, color: colors.onPrimary },
  success: { backgroundColor: getTint(colors.success), color: colors.success },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isPending?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isPending = false,
  disabled = false,
  style,
}: ButtonProps): ReactNode {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isPending}
      aria-label={label}
      aria-busy={isPending}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled, style]}
    >
      {isPending ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText variant="button" color={color} isCentered numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
