import { replaceEqualDeep } from "@tanstack/react-query";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CallButton, WhatsAppButton } from "@/components/calls/ContactButtons";
import { NextFollowUpBadge } from "@/components/followUps/NextFollowUpBadge";
import { AppText, Caption } from "@/components/ui/AppText";
import { TouchableCard } from "@/components/ui/Card";
import { Column, Fill, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { colors, spacing } from "@/constants/theme";
import { useNow } from "@/hooks/useNow";
import type { ApplicationRow } from "@/lib/api/types";
import { formatLoan } from "@/lib/format/application";
import { formatRupees } from "@/lib/format/money";
import { getFirstName, joinParts } from "@/lib/format/text";
import { formatAge } from "@/lib/format/time";
import { openApplication } from "@/lib/navigation";

function ApplicationCardContent({ row }: { row: ApplicationRow }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <TouchableCard
      accessible={false}
      role="listitem"
      onPress={() => openApplication(row.id)}
      style={styles.card}
    >
      <Column accessible role="button" style={styles.summary}>
        <Row>
          <Fill>
            <AppText variant="name" numberOfLines={1}>
              {row.borrowerName}
            </AppText>
          </Fill>
          <AppText variant="name" weight="bold">
            {formatRupees(row.displayAmount)}
          </AppText>
        </Row>
        <Row style={styles.captions}>
          <Fill>
            <Caption numberOfLines={2}>{formatLoan(row, t)}</Caption>
          </Fill>
          <Caption numberOfLines={2} style={styles.activity}>
            {joinParts(getFirstName(row.assigneeName), formatAge(row.lastActivityAt, now, t))}
          </Caption>
        </Row>
        {row.holdReason && (
          <Row gap="xs">
            <Icon name="pause-circle" size={15} color={colors.neutral} />
            <Caption variant="label">{t(`holdReasons.${row.holdReason}`)}</Caption>
          </Row>
        )}
      </Column>
      <Row>
        <Row style={styles.followUp}>
          <NextFollowUpBadge application={row} />
        </Row>
        <WhatsAppButton application={row} />
        <CallButton application={row} />
      </Row>
    </TouchableCard>
  );
}

/** Compares by value, because a refetch that moves one row gives the rows after it new objects. */
export const ApplicationCard = memo(
  ApplicationCardContent,
  (previous, next) => replaceEqualDeep(previous.row, next.row) === previous.row,
);

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: 14, paddingBottom: 10 },
  summary: { gap: 2 },
  captions: { alignItems: "flex-start" },
  activity: { maxWidth: "50%", textAlign: "right" },
  followUp: { flex: 1 },
});
