import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ScreenContent, ScreenToolbar } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { Caption } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { FilterButton } from "@/components/ui/FilterButton";
import { Fill, Row } from "@/components/ui/Flex";
import { ErrorNotice, Notice } from "@/components/ui/Notice";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { TextLink } from "@/components/ui/TextLink";
import { MAX_REASSIGNMENT_COUNT } from "@/constants/limits";
import { colors, shadows, spacing } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useUnattendedDays } from "@/hooks/useOrganisation";
import { useUnattended } from "@/hooks/useReports";
import type { UnattendedFilters } from "@/lib/api/types";
import { openSheet } from "@/lib/stores/sheetStore";

import { ReassignSheet } from "./ReassignSheet";
import { UnattendedCard } from "./UnattendedCard";
import { UnattendedFilterSheet } from "./UnattendedFilterSheet";

export function UnattendedList(): ReactNode {
  const { t } = useTranslation();
  const unattendedDays = useUnattendedDays();
  const [filters, setFilters] = useState<UnattendedFilters>({});
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { rows, query, loadReassignableRows } = useUnattended(filters);
  // A row that has left the list since it was selected is no longer reassigned.
  const selectedRows = rows.filter(({ id }) => selectedIds.includes(id));
  const filterCount = Object.keys(filters).length;

  const clearSelection = () => setSelectedIds([]);
  const fullSelection = useAction(async () =>
    setSelectedIds((await loadReassignableRows()).map(({ id }) => id)),
  );
  const toggleRow = useCallback((id: string) => {
    setSelectedIds((ids) =>
      ids.includes(id)
        ? ids.filter((other) => other !== id)
        : [...ids, id].slice(0, MAX_REASSIGNMENT_COUNT),
    );
  }, []);

  function applyFilters(newFilters: UnattendedFilters): void {
    setFilters(newFilters);
    clearSelection();
  }

  function renderEmptyContent(): ReactNode {
    if (!query.data)
      return <QueryFallback error={query.error} skeletonHeights={[68, 68, 68, 68]} />;
    if (filterCount === 0)
      return (
        <EmptyState
          icon="checkmark-done"
          color={colors.success}
          title={t("unattended.emptyTitle")}
          message={t("unattended.emptyMessage")}
        />
      );
    return (
      <EmptyState
        icon="search-outline"
        color={colors.neutral}
        title={t("common.noMatches")}
        message={t("unattended.noMatchesHint")}
      >
        <Button variant="secondary" label={t("filters.clear")} onPress={() => applyFilters({})} />
      </EmptyState>
    );
  }

  return (
    <>
      <ScreenToolbar>
        <Row gap="md">
          <Fill>
            {unattendedDays !== undefined && (
              <Caption>{t("unattended.rule", { count: unattendedDays })}</Caption>
            )}
          </Fill>
          {selectedRows.length > 0 && (
            <TextLink label={t("unattended.clearSelection")} onPress={clearSelection} />
          )}
          {selectedRows.length === 0 && rows.length > 0 && (
            <TextLink
              label={fullSelection.isPending ? t("common.loading") : t("unattended.selectAll")}
              onPress={fullSelection.run}
            />
          )}
          <FilterButton
            activeCount={filterCount}
            onPress={() =>
              openSheet(<UnattendedFilterSheet initialFilters={filters} onApply={applyFilters} />)
            }
          />
        </Row>
        <ErrorNotice error={fullSelection.error} />
        {selectedRows.length === MAX_REASSIGNMENT_COUNT && (
          <Notice message={t("unattended.selectionLimit", { total: MAX_REASSIGNMENT_COUNT })} />
        )}
      </ScreenToolbar>
      {rows.length > 0 ? (
        <ScreenList
          data={rows}
          renderItem={({ item }) => (
            <UnattendedCard
              row={item}
              isSelected={selectedIds.includes(item.id)}
              onToggle={toggleRow}
            />
          )}
          pagedQuery={query}
          scrollResetKey={JSON.stringify(filters)}
        />
      ) : (
        <ScreenContent>{renderEmptyContent()}</ScreenContent>
      )}
      {selectedRows.length > 0 && (
        <Button
          icon="swap-horizontal"
          label={t("reassign.selected", { count: selectedRows.length })}
          onPress={() =>
            openSheet(<ReassignSheet applications={selectedRows} onReassigned={clearSelection} />)
          }
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    boxShadow: shadows.floating,
  },
});
