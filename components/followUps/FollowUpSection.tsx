import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { QueuedBadge } from "@/components/offline/QueuedBadge";
import { AppText, Caption } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column, Fill, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { colors, sizes } from "@/constants/theme";
import { useApplicationFollowUps } from "@/hooks/useFollowUps";
import { useNow } from "@/hooks/useNow";
import type { ApplicationRow, FollowUp } from "@/lib/api/types";
import { getDueColor } from "@/lib/followUps/dueGroups";
import { formatDayAndTime } from "@/lib/format/time";
import { openSheet } from "@/lib/stores/sheetStore";

import { NewFollowUpSheet } from "./FollowUpSheets";
import { useFollowUpActions } from "./useFollowUpActions";

export function FollowUpSection({ application }: { application: ApplicationRow }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { followUps, query } = useApplicationFollowUps(application.id);
  const doneFollowUps = followUps.filter(({ done }) => done).reverse();

  if (followUps.length === 0) {
    if (!query.data) return <QueryFallback isCompact error={query.error} skeletonHeights={[120]} />;
    return (
      <EmptyState
        isCompact
        icon="alarm-outline"
        title={t("followUps.emptyTitle")}
        message={t("followUps.emptyMessage")}
      >
        <Button
          variant="secondary"
          icon="add"
          label={t("followUps.add")}
          onPress={() => openSheet(<NewFollowUpSheet application={application} />)}
        />
      </EmptyState>
    );
  }

  return (
    <>
      {followUps.map(
        (followUp) => !followUp.done && <OpenFollowUpCard key={followUp.id} followUp={followUp} />,
      )}
      {doneFollowUps.length > 0 && (
        <ListCard>
          {doneFollowUps.map(({ id, purpose, dueAt, doneAt }) => (
            <ListRow
              key={id}
              icon="checkmark-done"
              iconColor={colors.success}
              title={purpose || t("followUps.singular")}
              subtitle={t("followUps.doneAt", { time: formatDayAndTime(doneAt ?? dueAt, now, t) })}
              trailing={<QueuedBadge id={id} />}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

function OpenFollowUpCard({ followUp }: { followUp: FollowUp }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { markDone, openRescheduleSheet } = useFollowUpActions(followUp);
  const color = getDueColor(followUp.dueAt, now);
  return (
    <Card>
      <Column>
        <Row>
          <IconTile icon="alarm" color={color} />
          <Fill>
            <AppText variant="strong">{followUp.purpose || t("followUps.singular")}</AppText>
            <Caption variant="label" color={color}>
              {formatDayAndTime(followUp.dueAt, now, t)}
            </Caption>
          </Fill>
          <QueuedBadge id={followUp.id} />
        </Row>
        <Row>
          <Button
            variant="secondary"
            label={t("followUps.reschedule")}
            onPress={openRescheduleSheet}
            style={styles.button}
          />
          <Button
            variant="success"
            icon="checkmark"
            label={t("common.done")}
            onPress={markDone}
            style={styles.button}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: sizes.touchTarget },
});
