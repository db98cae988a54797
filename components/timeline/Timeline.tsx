import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LoadMoreButton } from "@/components/layout/ScreenList";
import { QueuedBadge } from "@/components/offline/QueuedBadge";
import { AppText, Caption } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/Card";
import { Fill, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { useActivities } from "@/hooks/useActivities";
import { useNow } from "@/hooks/useNow";
import type { Activity, ApplicationRow } from "@/lib/api/types";
import { joinParts } from "@/lib/format/text";
import { formatDayAndTime } from "@/lib/format/time";

import { describeActivity } from "./describeActivity";

export function Timeline({ application }: { application: ApplicationRow }): ReactNode {
  const { activities, query } = useActivities(application.id);
  return (
    <>
      {activities.length > 0 && (
        <ListCard>
          {activities.map((activity) => (
            <ActivityRow key={activity.id} activity={activity} />
          ))}
        </ListCard>
      )}
      {query.data ? (
        <LoadMoreButton query={query} />
      ) : (
        <QueryFallback isCompact error={query.error} skeletonHeights={[62, 62, 62]} />
      )}
    </>
  );
}

function ActivityRow({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { icon, color, title, detail } = describeActivity(activity, t);
  return (
    <Row accessible style={styles.row}>
      <IconTile icon={icon} color={color} />
      <Fill>
        <AppText selectable variant="strong">
          {title}
        </AppText>
        {detail ? (
          <AppText selectable variant="control" weight="regular">
            {detail}
          </AppText>
        ) : null}
        <Row gap="xs" style={styles.footer}>
          <Caption style={styles.author}>
            {joinParts(activity.actorName, formatDayAndTime(activity.createdAt, now, t))}
          </Caption>
          <QueuedBadge id={activity.id} />
        </Row>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", gap: 10, paddingVertical: 11 },
  footer: { flexWrap: "wrap", justifyContent: "space-between" },
  author: { flexShrink: 1 },
});
