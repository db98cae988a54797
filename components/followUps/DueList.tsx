import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScreenList } from "@/components/layout/ScreenList";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Row } from "@/components/ui/Flex";
import { useNow } from "@/hooks/useNow";
import type { FollowUp } from "@/lib/api/types";
import {
  DUE_GROUP_COLORS,
  DUE_GROUPS,
  type DueGroup,
  getDueGroup,
} from "@/lib/followUps/dueGroups";

import { DueCard } from "./DueCard";
import { ReminderNotice } from "./ReminderNotice";

interface GroupHeading {
  id: DueGroup;
  count: number;
}

export function DueList({ followUps }: { followUps: FollowUp[] }): ReactNode {
  const now = useNow();
  const items = DUE_GROUPS.flatMap((group) => {
    const groupFollowUps = followUps.filter(({ dueAt }) => getDueGroup(dueAt, now) === group);
    return groupFollowUps.length > 0
      ? [{ id: group, count: groupFollowUps.length }, ...groupFollowUps]
      : [];
  });
  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      getItemType={(item) => ("count" in item ? "heading" : "card")}
      ListHeaderComponent={ReminderNotice}
    />
  );
}

function renderItem({ item }: { item: GroupHeading | FollowUp }) {
  // The key keeps a recycled cell from inheriting another card's swipe and fade.
  return "count" in item ? <DueHeading {...item} /> : <DueCard key={item.id} followUp={item} />;
}

function DueHeading({ id, count }: GroupHeading): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible role="heading" aria-label={`${t(`due.groups.${id}`)}, ${count}`}>
      <AppText variant="name">{t(`due.groups.${id}`)}</AppText>
      <Badge label={String(count)} color={DUE_GROUP_COLORS[id]} />
    </Row>
  );
}
