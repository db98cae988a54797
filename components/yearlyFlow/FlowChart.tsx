import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Rect, Svg } from "react-native-svg";

import { AppText, Caption } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Fill, Row } from "@/components/ui/Flex";
import { colors, COMPACT_FONT_SCALE, durationsMs, spacing } from "@/constants/theme";
import type { Schemas } from "@/lib/api/types";
import { groupDigits } from "@/lib/format/money";
import { getMonthName } from "@/lib/format/time";

/** The longest bar leaves the rest of the row to its count. */
const MAX_BAR_PERCENT = 74;

type MonthFlow = Schemas["MonthFlow"];

export function FlowChart({ months }: { months: MonthFlow[] }): ReactNode {
  const { t } = useTranslation();
  const maxCount = Math.max(
    ...months.flatMap((month) => [month.createdCount, month.disbursedCount]),
  );
  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.legend}>
        <Badge icon="square" label={t("yearlyFlow.created")} color={colors.text} />
        <Badge icon="square" label={t("statuses.disbursed")} color={colors.success} />
        <Caption style={styles.shareHeading}>{t("yearlyFlow.share")}</Caption>
      </Row>
      {months.map((month) => (
        <MonthRow key={`${month.year}-${month.month}`} flow={month} maxCount={maxCount} />
      ))}
    </Card>
  );
}

function MonthRow({ flow, maxCount }: { flow: MonthFlow; maxCount: number }): ReactNode {
  const { t } = useTranslation();
  const { year, month, createdCount, disbursedCount, sharePercent } = flow;
  const isEmpty = createdCount + disbursedCount === 0;
  const share = sharePercent === null ? "" : `${sharePercent.toFixed(1)}%`;
  const counts = t("yearlyFlow.monthCounts", {
    month: getMonthName(month - 1, "long", t),
    year,
    createdCount,
    disbursedCount,
  });

  return (
    <Row
      accessible
      role="img"
      aria-label={share ? `${counts}, ${t("yearlyFlow.monthShare", { share })}` : counts}
      gap="xs"
      style={styles.monthRow}
    >
      <AppText
        color={colors.textSecondary}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        numberOfLines={1}
        style={styles.month}
      >
        {getMonthName(month - 1, "short", t)}
      </AppText>
      <Fill>
        {isEmpty ? (
          <View style={styles.emptyMark} />
        ) : (
          <>
            <Bar count={createdCount} maxCount={maxCount} color={colors.text} height={12} />
            <Bar count={disbursedCount} maxCount={maxCount} color={colors.success} height={6} />
          </>
        )}
      </Fill>
      <AppText
        variant={isEmpty ? "body" : "strong"}
        color={isEmpty ? colors.textSecondary : colors.text}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.share}
      >
        {share}
      </AppText>
    </Row>
  );
}

interface BarProps {
  count: number;
  maxCount: number;
  color: string;
  height: number;
}

function Bar({ count, maxCount, color, height }: BarProps): ReactNode {
  const growth = useSharedValue(0);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: growth.get() }] }));
  useEffect(
    () =>
      growth.set(withTiming(1, { duration: durationsMs.long, easing: Easing.out(Easing.cubic) })),
    [growth],
  );

  return (
    <View style={styles.barRow}>
      {count > 0 && (
        <Animated.View
          style={[styles.bar, { width: `${(MAX_BAR_PERCENT * count) / maxCount}%` }, growthStyle]}
        >
          <Svg width="100%" height={height}>
            <Rect width="100%" height={height} rx={3} fill={color} />
          </Svg>
        </Animated.View>
      )}
      <AppText
        variant="tab"
        weight={count > 0 ? "semibold" : "regular"}
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {groupDigits(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 14 },
  legend: { flexWrap: "wrap", marginBottom: spacing.xs },
  shareHeading: { marginLeft: "auto" },
  monthRow: { minHeight: 30 },
  emptyMark: { width: 12, height: 4, borderRadius: 2, backgroundColor: colors.border },
  month: { width: 46 },
  share: { width: 58, textAlign: "right" },
  barRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  bar: { minWidth: 3, transformOrigin: "left" },
});
