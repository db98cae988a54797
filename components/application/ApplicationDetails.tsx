import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/Card";
import { Fill, Row } from "@/components/ui/Flex";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { colors, spacing } from "@/constants/theme";
import { useApplication } from "@/hooks/useApplication";
import type { ApplicationRow } from "@/lib/api/types";
import { formatRupees } from "@/lib/format/money";
import { formatPhone } from "@/lib/format/text";
import { formatDate } from "@/lib/format/time";

export function ApplicationDetails({
  application: { id },
}: {
  application: ApplicationRow;
}): ReactNode {
  const { t } = useTranslation();
  const { data: application, error } = useApplication(id).query;
  if (!application) return <QueryFallback isCompact error={error} skeletonHeights={[220, 220]} />;

  const { amountSanctioned, amountDisbursed, disbursedOn } = application;
  return (
    <>
      <ListCard>
        <DetailRow label={t("fields.borrowerName")} value={application.borrowerName} />
        <DetailRow
          label={t("fields.borrowerPhone")}
          value={formatPhone(application.borrowerPhone)}
        />
        <DetailRow label={t("fields.borrowerEmail")} value={application.borrowerEmail} />
        <DetailRow label={t("fields.pan")} value={application.pan} />
        <DetailRow label={t("fields.city")} value={application.city} />
      </ListCard>
      <ListCard>
        <DetailRow label={t("fields.loanTypeId")} value={application.loanTypeName} />
        <DetailRow label={t("fields.lenderId")} value={application.lenderName} />
        <DetailRow
          label={t("fields.amountRequested")}
          value={formatRupees(application.amountRequested)}
        />
        {amountSanctioned && (
          <DetailRow label={t("fields.amountSanctioned")} value={formatRupees(amountSanctioned)} />
        )}
        {amountDisbursed && (
          <DetailRow label={t("fields.amountDisbursed")} value={formatRupees(amountDisbursed)} />
        )}
        {disbursedOn && (
          <DetailRow label={t("fields.disbursedOn")} value={formatDate(disbursedOn, t)} />
        )}
      </ListCard>
      <ListCard>
        <DetailRow label={t("fields.assigneeId")} value={application.assigneeName} />
        <DetailRow label={t("fields.source")} value={application.source} />
        <DetailRow label={t("fields.createdAt")} value={formatDate(application.createdAt, t)} />
      </ListCard>
    </>
  );
}

function DetailRow({ label, value }: { label: string; value: string | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible gap="md" style={styles.row}>
      <AppText color={colors.textSecondary} style={styles.label}>
        {label}
      </AppText>
      <Fill>
        {value ? (
          <AppText selectable variant="strong" style={styles.value}>
            {value}
          </AppText>
        ) : (
          <AppText color={colors.textSecondary} style={styles.value}>
            {t("common.notAdded")}
          </AppText>
        )}
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46, paddingVertical: spacing.sm },
  label: { maxWidth: "45%" },
  value: { textAlign: "right" },
});
