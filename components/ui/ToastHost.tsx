import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, durationsMs, radii, shadows, spacing } from "@/constants/theme";
import { hideToast, useToastStore } from "@/lib/stores/toastStore";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

const TOAST_KINDS = {
  success: { icon: "checkmark-circle", backgroundColor: colors.success, durationMs: 2_500 },
  error: { icon: "alert-circle", backgroundColor: colors.danger, durationMs: 5_000 },
} as const;

/** Sits over the header, where it hides neither the new content nor a sheet. */
export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { icon, backgroundColor } = TOAST_KINDS[toast.kind];
  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(durationsMs.short)}
      style={[styles.toast, { backgroundColor, top: insets.top + 10 }]}
    >
      <Icon name={icon} color={colors.onPrimary} />
      <AppText variant="strong" color={colors.onPrimary} style={styles.message}>
        {toast.message}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "92%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    boxShadow: shadows.floating,
    pointerEvents: "none",
  },
  message: { flexShrink: 1 },
});
