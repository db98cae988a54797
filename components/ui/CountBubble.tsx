import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "@/constants/theme";

import { AppText } from "./AppText";

const MAX_SHOWN_COUNT = 99;

/** A count on the top right corner of its parent, whose label must state the count too. */
export function CountBubble({ count, color }: { count: number; color: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.bubble, { backgroundColor: color }]}>
      <AppText variant="tab" color={colors.onPrimary} maxFontSizeMultiplier={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: "absolute",
    top: -spacing.xs,
    right: -spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    minWidth: 19,
    height: 19,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
});
