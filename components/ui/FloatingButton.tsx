import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { radii, shadows, sizes, spacing } from "@/constants/theme";

import { Button } from "./Button";

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.button + 2 * spacing.lg;

export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  return <Button icon="add" label={label} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    bottom: spacing.lg,
    alignSelf: "center",
    paddingHorizontal: 20,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
