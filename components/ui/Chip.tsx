import { selectionAsync } from "expo-haptics";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "@/constants/theme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  function handlePress(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      hitSlop={2}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="control" color={isSelected ? colors.onPrimary : colors.text} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <View role="radiogroup" style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  chip: {
    flexGrow: 1,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: 44,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
