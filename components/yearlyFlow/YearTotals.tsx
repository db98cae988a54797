import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Caption } from "@/components/ui/AppText";
import { SummaryCard } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { colors } from "@/constants/theme";
import type { YearlyFlow } from "@/lib/api/types";
import { formatCompactRupees, groupDigits } from "@/lib/format/money";

export function YearTotals({ flow }: { flow: YearlyFlow }): ReactNode {
  const { t } = useTranslation();
  return (
    <SummaryCard>
      <Row gap="md" style={styles.totals}>
        <Total label={t("yearlyFlow.created")} value={groupDigits(flow.createdCount)} />
        <Total label={t("statuses.disbursed")} value={groupDigits(flow.disbursedCount)} />
        <Total
          label={t("yearlyFlow.amountDisbursed")}
          value={formatCompactRupees(flow.disbursedAmount, t)}
        />
      </Row>
    </SummaryCard>
  );
}

function Total({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <AppText variant="title" color={colors.onPrimary}>
        {value}
      </AppText>
      <Caption color={colors.onPrimarySecondary}>{label}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexWrap: "wrap", alignItems: "flex-end", justifyContent: "space-between" },
});
