import { differenceInDays } from "date-fns/differenceInDays";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText, Caption } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Fill } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { CheckMark } from "@/components/ui/ListRow";
import { Touchable } from "@/components/ui/Touchable";
import { colors, spacing } from "@/constants/theme";
import { useNow } from "@/hooks/useNow";
import type { UnattendedRow } from "@/lib/api/types";
import { formatRupees } from "@/lib/format/money";
import { getFirstName, joinParts } from "@/lib/format/text";
import { openApplication } from "@/lib/navigation";

const SEVERE_IDLE_DAY_COUNT = 7;

interface UnattendedCardProps {
  row: UnattendedRow;
  isSelected: boolean;
  onToggle: (id: string) => void;
}

export const UnattendedCard = memo(function UnattendedCard({
  row,
  isSelected,
  onToggle,
}: UnattendedCardProps): ReactNode {
  const { t } = useTranslation();
  const idleDayCount = differenceInDays(useNow(), row.lastActivityAt);
  const idleLabel = t("time.dayCount", { count: idleDayCount });
  const isDeactivated = row.reason === "assignee_deactivated";

  return (
    <Card role="listitem" style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onToggle(row.id)}
        style={styles.summary}
      >
        <CheckMark isChecked={isSelected} />
        <Fill>
          <AppText variant="name" numberOfLines={1}>
            {row.borrowerName}
          </AppText>
          <Caption>
            {joinParts(
              formatRupees(row.displayAmount),
              t(`statuses.${row.status}`),
              getFirstName(row.assigneeName),
            )}
          </Caption>
          {isDeactivated && (
            <Caption variant="label" color={colors.danger}>
              {t("unattended.assigneeDeactivated")}
            </Caption>
          )}
        </Fill>
      </Touchable>
      <Touchable
        aria-label={joinParts(t("unattended.open", { name: row.borrowerName }), idleLabel)}
        onPress={() => openApplication(row.id)}
        style={styles.link}
      >
        {!isDeactivated && (
          <Badge
            label={idleLabel}
            color={idleDayCount >= SEVERE_IDLE_DAY_COUNT ? colors.danger : colors.warning}
          />
        )}
        <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.primary },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  link: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 2,
    minWidth: 48,
    paddingHorizontal: spacing.sm,
  },
});
