import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { colors, statusColors } from "@/constants/theme";
import { useIsManager } from "@/context/MemberContext";
import { useIsOnline } from "@/hooks/useNetwork";
import type { ApplicationStatus, StatusSummary } from "@/lib/api/types";
import { STATUS_ICONS } from "@/lib/statuses";

export function FirstApplicationPrompt(): ReactNode {
  const { t } = useTranslation();
  const isManager = useIsManager();
  return (
    <EmptyState
      icon="documents-outline"
      title={t("pipeline.firstTitle")}
      message={t("pipeline.firstMessage")}
    >
      <Button
        icon="add"
        label={t("application.new")}
        onPress={() => router.navigate("/applications/new")}
      />
      {isManager && (
        <Button
          variant="secondary"
          icon="grid-outline"
          label={t("pipeline.importFromExcel")}
          onPress={() => router.navigate("/import")}
        />
      )}
    </EmptyState>
  );
}

interface EmptyStatusTabProps {
  status: ApplicationStatus;
  summaries: StatusSummary[] | undefined;
  isFiltered: boolean;
  onSelectStatus: (status: ApplicationStatus) => void;
  onClearFilters: () => void;
}

export function EmptyStatusTab({
  status,
  summaries,
  isFiltered,
  onSelectStatus,
  onClearFilters,
}: EmptyStatusTabProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const otherTab = summaries?.find(
    (summary) => summary.status !== status && summary.applicationCount > 0,
  );
  const otherTabButton = otherTab && (
    <Button
      variant={isFiltered ? "primary" : "secondary"}
      label={t("pipeline.showOtherStatus", {
        total: otherTab.applicationCount,
        status: t(`statuses.${otherTab.status}`),
      })}
      onPress={() => onSelectStatus(otherTab.status)}
    />
  );

  if (!isFiltered) {
    return (
      <EmptyState
        icon={`${STATUS_ICONS[status]}-outline`}
        color={statusColors[status]}
        title={t("pipeline.emptyTitle")}
        message={t(`pipeline.emptyMessages.${status}`)}
      >
        {otherTabButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      isCompact
      icon="search-outline"
      color={colors.neutral}
      title={
        otherTab
          ? t("pipeline.noMatchesInStatus", { status: t(`statuses.${status}`) })
          : t("common.noMatches")
      }
      message={isOnline ? t("filters.noMatchesHint") : t("offline.searchHint")}
    >
      {otherTabButton}
      <Button variant="secondary" label={t("filters.clear")} onPress={onClearFilters} />
    </EmptyState>
  );
}
