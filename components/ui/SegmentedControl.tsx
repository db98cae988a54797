import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, COMPACT_FONT_SCALE, radii, shadows, spacing } from "@/constants/theme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={String(value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="control"
              color={isSelected ? colors.text : colors.textSecondary}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.controlBackground,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 40,
    paddingHorizontal: 2,
    borderRadius: radii.button - spacing.xs,
  },
  selected: { backgroundColor: colors.card, boxShadow: shadows.card },
});
