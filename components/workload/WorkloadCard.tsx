import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Caption } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { TouchableCard } from "@/components/ui/Card";
import { Fill, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { colors, radii, spacing, statusColors } from "@/constants/theme";
import type { MemberWorkload } from "@/lib/api/types";

interface WorkloadCardProps {
  workload: MemberWorkload;
  /** The busiest member's count, whose bar has the full width. */
  maxOpenCount: number;
}

export function WorkloadCard({ workload, maxOpenCount }: WorkloadCardProps): ReactNode {
  const { t } = useTranslation();
  const { memberId, name, openCount, statusCounts } = workload;
  const nonZeroCounts = statusCounts.filter(({ applicationCount }) => applicationCount > 0);

  return (
    <TouchableCard onPress={() => router.navigate(`/team/${memberId}`)} style={styles.card}>
      <Row>
        <Avatar name={name} />
        <Fill>
          <AppText variant="name" numberOfLines={1}>
            {name}
          </AppText>
          <Caption>{t("workload.openCount", { total: openCount })}</Caption>
        </Fill>
        <WorkloadBadge workload={workload} />
        <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
      </Row>
      {openCount > 0 && (
        <>
          <View style={[styles.bar, { width: `${(100 * openCount) / maxOpenCount}%` }]}>
            {nonZeroCounts.map(({ status, applicationCount }) => (
              <View
                key={status}
                style={{ flex: applicationCount, backgroundColor: statusColors[status] }}
              />
            ))}
          </View>
          <Row gap="xs" style={styles.legend}>
            {statusCounts.map(({ status, applicationCount }) => (
              <Row key={status} gap="xs">
                <Caption weight="bold" color={statusColors[status]}>
                  {applicationCount}
                </Caption>
                <Caption>{t(`statuses.${status}`)}</Caption>
              </Row>
            ))}
          </Row>
        </>
      )}
    </TouchableCard>
  );
}

function WorkloadBadge({
  workload: { active, overdueFollowUpCount },
}: {
  workload: MemberWorkload;
}): ReactNode {
  const { t } = useTranslation();
  if (!active) return <Badge label={t("common.deactivated")} />;
  if (overdueFollowUpCount === 0)
    return <Badge label={t("workload.onTime")} color={colors.success} />;
  return (
    <Badge
      label={t("workload.overdueCount", { total: overdueFollowUpCount })}
      color={colors.danger}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  bar: {
    flexDirection: "row",
    gap: 2,
    minWidth: spacing.lg,
    height: 8,
    borderRadius: radii.pill,
    overflow: "hidden",
  },
  legend: { flexWrap: "wrap", justifyContent: "space-between" },
});
