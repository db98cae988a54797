import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export interface LinkAction {
  label: string;
  onPress: () => void;
}

export function TextLink({ label, onPress, color }: LinkAction & { color?: string }): ReactNode {
  return (
    <Touchable onPress={() => onPress()} hitSlop={spacing.lg}>
      <AppText variant="strong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { textDecorationLine: "underline" },
});
