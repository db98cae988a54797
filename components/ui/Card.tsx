import { LinearGradient } from "expo-linear-gradient";
import { Children, isValidElement, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { colors, radii, shadows, spacing, summaryGradient } from "@/constants/theme";

import { Touchable, type TouchableProps } from "./Touchable";

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.card, style]} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactNode {
  return <Touchable {...touchableProps} style={[styles.card, style]} />;
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Card>
  );
}

/** The dark card that holds a screen's key figures. */
export function SummaryCard({ children }: PropsWithChildren): ReactNode {
  return (
    <LinearGradient
      colors={summaryGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.summary}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  list: { paddingVertical: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.controlBackground },
  summary: { padding: 18, borderRadius: radii.summary },
});
