import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii } from "@/constants/theme";

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBackground,
    overflow: "hidden",
  },
  bar: { height: "100%", backgroundColor: colors.info },
});
