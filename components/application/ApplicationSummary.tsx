import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Caption } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { SummaryCard } from "@/components/ui/Card";
import { Fill, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { colors, radii, spacing, statusColors } from "@/constants/theme";
import type { ApplicationRow, ApplicationStatus } from "@/lib/api/types";
import { formatLoan } from "@/lib/format/application";
import { formatRupees } from "@/lib/format/money";
import { STAGES } from "@/lib/statuses";

export function ApplicationSummary({ application }: { application: ApplicationRow }): ReactNode {
  const { t } = useTranslation();
  const { status, holdReason } = application;
  return (
    <SummaryCard>
      <Row>
        <Fill>
          <Caption color={colors.onPrimarySecondary} numberOfLines={2}>
            {formatLoan(application, t)}
          </Caption>
        </Fill>
        <View accessible aria-label={`${t("fields.status")}: ${t(`statuses.${status}`)}`}>
          <Badge label={t(`statuses.${status}`)} color={statusColors[status]} />
        </View>
      </Row>
      <AppText variant="display" color={colors.onPrimary} numberOfLines={1} adjustsFontSizeToFit>
        {formatRupees(application.displayAmount)}
      </AppText>
      {status === "on_hold" ? (
        <Row style={styles.footer}>
          <Icon name="pause-circle" color={colors.accent} />
          <Fill>
            <AppText color={colors.onPrimarySecondary}>
              {holdReason ? t(`holdReasons.${holdReason}`) : t("application.noHoldReason")}
            </AppText>
          </Fill>
        </Row>
      ) : (
        <StageProgress status={status} />
      )}
    </SummaryCard>
  );
}

function StageProgress({ status }: { status: Exclude<ApplicationStatus, "on_hold"> }): ReactNode {
  const { t } = useTranslation();
  const currentIndex = STAGES.indexOf(status);

  function getStageColor(index: number): string {
    if (index === currentIndex) return colors.accent;
    return index < currentIndex ? colors.onPrimary : colors.onPrimaryTrack;
  }

  return (
    <Row aria-hidden gap="xs" style={styles.footer}>
      {STAGES.map((stage, index) => (
        <View key={stage} style={styles.stage}>
          <View style={[styles.stageBar, { backgroundColor: getStageColor(index) }]} />
          <AppText
            variant="tab"
            weight="regular"
            color={colors.onPrimarySecondary}
            maxFontSizeMultiplier={1}
            numberOfLines={1}
          >
            {t(`statuses.${stage}`)}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 10 },
  stage: { flexGrow: 1, gap: spacing.sm },
  stageBar: { minWidth: 52, height: 4, borderRadius: radii.pill },
});
