import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { colors, COMPACT_FONT_SCALE, radii, spacing, statusColors } from "@/constants/theme";
import type { ApplicationStatus, StatusSummary } from "@/lib/api/types";
import { groupDigits } from "@/lib/format/money";
import { STATUSES } from "@/lib/statuses";

interface StatusTabsProps {
  summaries: StatusSummary[] | undefined;
  selectedStatus: ApplicationStatus;
  onSelect: (status: ApplicationStatus) => void;
}

export function StatusTabs({ summaries, selectedStatus, onSelect }: StatusTabsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.tabs}
    >
      {STATUSES.map((status) => {
        const isSelected = status === selectedStatus;
        const summary = summaries?.find((candidate) => candidate.status === status);
        const count = summary ? groupDigits(summary.applicationCount) : "–";
        return (
          <Touchable
            key={status}
            role="tab"
            aria-selected={isSelected}
            aria-label={`${t(`statuses.${status}`)}, ${count}`}
            onPress={() => onSelect(status)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant="name"
              weight="bold"
              color={isSelected ? colors.onPrimary : statusColors[status]}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {count}
            </AppText>
            <AppText
              variant="tab"
              color={isSelected ? colors.onPrimary : colors.textSecondary}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t(`statuses.${status}`)}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Tabs that do not fit scroll to the edge of the screen.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  tabs: { flexGrow: 1, gap: 3, paddingHorizontal: spacing.lg },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: 42,
    minHeight: 55,
    paddingHorizontal: 2,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  selectedTab: { backgroundColor: colors.primary },
});
