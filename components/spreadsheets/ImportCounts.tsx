import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText, Caption } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { colors, spacing } from "@/constants/theme";
import type { ImportPreview } from "@/lib/api/types";
import { groupDigits } from "@/lib/format/money";

export function ImportCounts({ preview }: { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      <CountCard label={t("import.ready")} count={preview.validRowCount} color={colors.success} />
      <CountCard
        label={t("import.alreadyHere")}
        count={preview.duplicateRowNumbers.length}
        color={colors.neutral}
      />
      <CountCard label={t("import.needFix")} count={preview.errorRowCount} color={colors.danger} />
    </Row>
  );
}

function CountCard({
  label,
  count,
  color,
}: {
  label: string;
  count: number;
  color: string;
}): ReactNode {
  return (
    <Card accessible aria-label={`${label}: ${count}`} style={styles.card}>
      <AppText
        variant="title"
        color={count > 0 ? color : colors.neutral}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {groupDigits(count)}
      </AppText>
      <Caption>{label}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  card: { flex: 1, paddingRight: spacing.xs },
});
