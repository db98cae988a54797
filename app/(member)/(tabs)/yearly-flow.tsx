import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { TabHeader } from "@/components/layout/Header";
import { Screen, ScreenContent } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { FlowChart } from "@/components/yearlyFlow/FlowChart";
import { YearSelector } from "@/components/yearlyFlow/YearSelector";
import { YearTotals } from "@/components/yearlyFlow/YearTotals";
import { useNow } from "@/hooks/useNow";
import { useYearlyFlow } from "@/hooks/useReports";
import { getReportYear } from "@/lib/reportYear";
import { usePreferenceStore } from "@/lib/stores/preferenceStore";

export default function YearlyFlowScreen(): ReactNode {
  const { t } = useTranslation();
  const [yearOffset, setYearOffset] = useState(0);
  const usesFinancialYear = usePreferenceStore((state) => state.usesFinancialYear);
  const { year, startMonth, label } = getReportYear(useNow(), yearOffset, usesFinancialYear);
  const { data: flow, error } = useYearlyFlow(year, startMonth);

  function renderReport(): ReactNode {
    if (!flow) return <QueryFallback error={error} skeletonHeights={[88, 480]} />;
    if (flow.createdCount + flow.disbursedCount === 0) {
      return (
        <EmptyState
          icon="stats-chart-outline"
          title={t("yearlyFlow.emptyTitle")}
          message={t("yearlyFlow.emptyMessage", { year: label })}
        >
          <Button
            variant="secondary"
            label={t("yearlyFlow.showPreviousYear")}
            onPress={() => setYearOffset(yearOffset - 1)}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <YearTotals flow={flow} />
        <FlowChart months={flow.months} />
      </>
    );
  }

  return (
    <Screen>
      <TabHeader title={t("tabs.yearlyFlow")}>
        <YearSelector
          label={label}
          hasNext={yearOffset < 0}
          onStep={(step) => setYearOffset(yearOffset + step)}
        />
      </TabHeader>
      <ScreenContent>
        <SegmentedControl
          segments={[
            { value: false, label: t("yearlyFlow.calendarYear") },
            { value: true, label: t("yearlyFlow.financialYear") },
          ]}
          selectedValue={usesFinancialYear}
          onSelect={(value) => usePreferenceStore.setState({ usesFinancialYear: value })}
        />
        {renderReport()}
      </ScreenContent>
    </Screen>
  );
}
