import { router } from "expo-router";
import { type ComponentType, type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FilterSheet } from "@/components/form/FilterSheet";
import { Screen, ScreenContent, ScreenToolbar } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { ExportRow } from "@/components/spreadsheets/ExportRow";
import { AppText, Caption } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/Card";
import { FilterButton } from "@/components/ui/FilterButton";
import { Fill, Row } from "@/components/ui/Flex";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { useIsManager } from "@/context/MemberContext";
import { useHasNoApplications, usePipeline } from "@/hooks/usePipeline";
import type {
  ApplicationFilters,
  ApplicationRow,
  ApplicationStatus,
  StatusSummary,
} from "@/lib/api/types";
import { formatCompactRupees } from "@/lib/format/money";
import { openSheet } from "@/lib/stores/sheetStore";

import { ApplicationCard } from "./ApplicationCard";
import { EmptyStatusTab, FirstApplicationPrompt } from "./PipelineEmptyState";
import { PipelineFilterFields } from "./PipelineFilterFields";
import { PipelineSearch } from "./PipelineSearch";
import { StatusTabs } from "./StatusTabs";

interface PipelineProps {
  title: string;
  Header: ComponentType<PropsWithChildren<{ title: string }>>;
  /** Limits the screen to one member's applications. */
  assigneeId?: string;
  initialStatus?: ApplicationStatus;
}

export function Pipeline({
  title,
  Header,
  assigneeId,
  initialStatus = "new",
}: PipelineProps): ReactNode {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const [status, setStatus] = useState(initialStatus);
  const [chosenFilters, setChosenFilters] = useState<ApplicationFilters>({});
  const [search, setSearch] = useState<string>();
  const [searchResetCount, setSearchResetCount] = useState(0);

  const fixedFilters = assigneeId ? { assigneeId } : {};
  const { rows, summaries, listQuery } = usePipeline(
    status,
    { ...chosenFilters, ...fixedFilters },
    search,
  );
  const filterCount = Object.keys(chosenFilters).length;
  const isFiltered = filterCount > 0 || search !== undefined;
  const isFirstUse = useHasNoApplications() && !assigneeId;

  function clearFilters(): void {
    setChosenFilters({});
    setSearch(undefined);
    setSearchResetCount(searchResetCount + 1);
  }

  function openFilterSheet(): void {
    openSheet(
      <FilterSheet
        initialFilters={chosenFilters}
        onApply={setChosenFilters}
        renderFields={(filters, changeFilters) => (
          <>
            <PipelineFilterFields
              filters={filters}
              hasAssigneeFilter={isManager && !assigneeId}
              onChange={changeFilters}
            />
            {isManager && (
              <ListCard>
                <ExportRow filters={{ ...filters, ...fixedFilters, status, search }} />
              </ListCard>
            )}
          </>
        )}
      />,
    );
  }

  function renderEmptyContent(): ReactNode {
    if (isFirstUse) return <FirstApplicationPrompt />;
    if (!listQuery.data || listQuery.isPlaceholderData)
      return <QueryFallback error={listQuery.error} skeletonHeights={[112, 112, 112, 112]} />;
    return (
      <EmptyStatusTab
        status={status}
        summaries={summaries}
        isFiltered={isFiltered}
        onSelectStatus={setStatus}
        onClearFilters={clearFilters}
      />
    );
  }

  return (
    <Screen>
      <Header title={title}>
        <StatusTotal summary={summaries?.find((summary) => summary.status === status)} />
      </Header>
      <ScreenToolbar>
        <StatusTabs summaries={summaries} selectedStatus={status} onSelect={setStatus} />
        {!isFirstUse && (
          <Row>
            <Fill>
              <PipelineSearch key={searchResetCount} onSearch={setSearch} />
            </Fill>
            <FilterButton activeCount={filterCount} onPress={openFilterSheet} />
          </Row>
        )}
      </ScreenToolbar>
      {rows.length > 0 ? (
        <ScreenList
          data={rows}
          renderItem={renderRow}
          pagedQuery={listQuery}
          scrollResetKey={JSON.stringify([status, chosenFilters, search])}
        />
      ) : (
        <ScreenContent hasFloatingButton>{renderEmptyContent()}</ScreenContent>
      )}
      {!isFirstUse && !assigneeId && (
        <FloatingButton
          label={t("application.new")}
          onPress={() => router.navigate("/applications/new")}
        />
      )}
    </Screen>
  );
}

function renderRow({ item }: { item: ApplicationRow }) {
  return <ApplicationCard row={item} />;
}

function StatusTotal({ summary }: { summary: StatusSummary | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!summary?.applicationCount) return null;
  return (
    <View accessible style={styles.total}>
      <Caption>{t(`statuses.${summary.status}`)}</Caption>
      <AppText variant="heading">{formatCompactRupees(summary.totalAmount, t)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: "flex-end" },
});
