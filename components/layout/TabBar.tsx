import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { CountBubble } from "@/components/ui/CountBubble";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { colors, COMPACT_FONT_SCALE, radii, spacing } from "@/constants/theme";
import { useDueFollowUps } from "@/hooks/useFollowUps";
import { useNow } from "@/hooks/useNow";
import { getDueGroup } from "@/lib/followUps/dueGroups";

const TABS = {
  index: { icon: "layers", labelKey: "tabs.pipeline" },
  due: { icon: "alarm", labelKey: "tabs.due" },
  workload: { icon: "people", labelKey: "tabs.workload" },
  "yearly-flow": { icon: "stats-chart", labelKey: "tabs.yearlyFlow" },
  settings: { icon: "settings", labelKey: "tabs.settings" },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { followUps } = useDueFollowUps();
  const dueCount = followUps.filter(({ dueAt }) => getDueGroup(dueAt, now) !== "upcoming").length;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const { icon, labelKey } = TABS[name as keyof typeof TABS];
        const isSelected = index === state.index;
        const count = name === "due" ? dueCount : 0;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? `${t(labelKey)}, ${count}` : t(labelKey)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            >
              {isSelected ? (
                <Icon name={icon} color={colors.onPrimary} />
              ) : (
                <Icon name={`${icon}-outline`} color={colors.textSecondary} />
              )}
              <CountBubble count={count} color={colors.danger} />
            </View>
            <AppText
              variant="tab"
              color={isSelected ? colors.text : colors.textSecondary}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: "center", gap: 3, paddingVertical: spacing.sm },
  indicator: {
    alignItems: "center",
    justifyContent: "center",
    width: 48,
    height: 30,
    borderRadius: radii.tile,
  },
  selectedIndicator: { backgroundColor: colors.primary },
});
