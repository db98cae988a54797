import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/constants/theme";

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
}

export function Row({ gap = "sm", style, ...viewProps }: FlexProps): ReactNode {
  return <View {...viewProps} style={[styles.row, { gap: spacing[gap] }, style]} />;
}

export function Column({ gap = "md", style, ...viewProps }: FlexProps): ReactNode {
  return <View {...viewProps} style={[{ gap: spacing[gap] }, style]} />;
}

/** Takes the space that its siblings leave. */
export function Fill({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
});
