import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, StyleSheet, View } from "react-native";
import Animated, { useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { colors, radii, spacing } from "@/constants/theme";

import { Card } from "./Card";
import { Fill, Row } from "./Flex";

const PULSE_DURATION_MS = 800;

/** Pulsing placeholders, one card of each height in `cardHeights`. */
export function Skeleton({ cardHeights }: { cardHeights: number[] }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.list, { opacity }]}
    >
      {cardHeights.map((height, index) => (
        <Card key={index} style={[styles.card, { height }]}>
          <Row>
            <TextPlaceholder width="45%" />
            <Fill />
            <TextPlaceholder width="22%" />
          </Row>
          <TextPlaceholder width="62%" />
        </Card>
      ))}
    </Animated.View>
  );
}

function TextPlaceholder({ width }: { width: DimensionValue }): ReactNode {
  return <View style={[styles.placeholder, { width }]} />;
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { gap: 10, paddingTop: spacing.lg, overflow: "hidden" },
  placeholder: { height: 12, borderRadius: radii.pill, backgroundColor: colors.controlBackground },
});
