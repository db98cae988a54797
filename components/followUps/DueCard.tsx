import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { CallButton } from "@/components/calls/ContactButtons";
import { QueuedBadge } from "@/components/offline/QueuedBadge";
import { AppText, Caption } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Icon, type IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet";
import { Touchable } from "@/components/ui/Touchable";
import { colors, durationsMs, radii, shadows, spacing } from "@/constants/theme";
import { useNow } from "@/hooks/useNow";
import type { FollowUp } from "@/lib/api/types";
import { getDueColor, getDueGroup, isLateToday } from "@/lib/followUps/dueGroups";
import { joinParts } from "@/lib/format/text";
import { formatDayAndTime, formatTime } from "@/lib/format/time";
import { openApplication } from "@/lib/navigation";
import { openSheet } from "@/lib/stores/sheetStore";
import { getApplicationReference } from "@/lib/stores/writeQueueStore";

import { useFollowUpActions } from "./useFollowUpActions";

const SWIPE_ACTION_WIDTH = 104;

export function DueCard({ followUp }: { followUp: FollowUp }): ReactNode {
  const { t } = useTranslation();
  const { markDone, openRescheduleSheet } = useFollowUpActions(followUp);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const visibility = useSharedValue(1);
  const exitStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ scale: 0.9 + visibility.get() / 10 }],
  }));

  function fadeOutAndMarkDone(): void {
    visibility.set(withTiming(0, { duration: durationsMs.short }));
    setTimeout(markDone, durationsMs.short);
  }

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === SwipeDirection.RIGHT) return fadeOutAndMarkDone();
    swipeableRef.current?.close();
    openRescheduleSheet();
  }

  function openMenu(): void {
    const items: MenuItem[] = [
      {
        title: t("followUps.markDone"),
        icon: "checkmark-circle",
        iconColor: colors.success,
        onPress: fadeOutAndMarkDone,
      },
      {
        title: t("followUps.reschedule"),
        icon: "time",
        iconColor: colors.info,
        onPress: openRescheduleSheet,
      },
    ];
    openSheet(
      <MenuSheet title={followUp.borrowerName} subtitle={followUp.purpose} items={items} />,
    );
  }

  return (
    <Animated.View role="listitem" style={[styles.shadow, exitStyle]}>
      <Swipeable
        ref={swipeableRef}
        leftThreshold={SWIPE_ACTION_WIDTH}
        rightThreshold={SWIPE_ACTION_WIDTH}
        overshootLeft={false}
        overshootRight={false}
        onSwipeableWillOpen={handleSwipe}
        renderLeftActions={() => (
          <SwipeAction icon="checkmark-circle" label={t("common.done")} color={colors.success} />
        )}
        renderRightActions={() => (
          <SwipeAction icon="time" label={t("followUps.reschedule")} color={colors.info} />
        )}
        containerStyle={styles.swipeable}
      >
        <Card style={styles.card}>
          <Touchable
            onPress={() => openApplication(followUp.applicationId)}
            hitSlop={{ top: spacing.md, bottom: spacing.md }}
            style={styles.summary}
          >
            <DueSummary followUp={followUp} />
          </Touchable>
          <IconButton
            icon="ellipsis-vertical"
            color={colors.textSecondary}
            label={t("followUps.actionsFor", { name: followUp.borrowerName })}
            onPress={openMenu}
          />
          <CallButton application={getApplicationReference(followUp)} followUpId={followUp.id} />
        </Card>
      </Swipeable>
    </Animated.View>
  );
}

function DueSummary({
  followUp: { id, borrowerName, dueAt, purpose },
}: {
  followUp: FollowUp;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const time =
    getDueGroup(dueAt, now) === "today" ? formatTime(dueAt, t) : formatDayAndTime(dueAt, now, t);
  return (
    <>
      <AppText variant="name" numberOfLines={1}>
        {borrowerName}
      </AppText>
      <Row style={styles.details}>
        <Caption variant="label" color={getDueColor(dueAt, now)}>
          {joinParts(time, isLateToday(dueAt, now) && t("due.late"))}
        </Caption>
        {purpose ? (
          <Caption numberOfLines={2} style={styles.purpose}>
            {purpose}
          </Caption>
        ) : null}
        <QueuedBadge id={id} />
      </Row>
    </>
  );
}

function SwipeAction({
  icon,
  label,
  color,
}: {
  icon: IconName;
  label: string;
  color: string;
}): ReactNode {
  return (
    <View aria-hidden style={styles.action}>
      <View style={[styles.actionBackground, { backgroundColor: color }]} />
      <Icon name={icon} size={24} color={colors.onPrimary} />
      <AppText variant="control" color={colors.onPrimary} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.card, boxShadow: shadows.card },
  swipeable: { borderRadius: radii.card },
  card: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: 68 },
  summary: { flex: 1, gap: 2 },
  details: { flexWrap: "wrap", columnGap: 6, rowGap: 2 },
  purpose: { flexShrink: 1 },
  action: { alignItems: "center", justifyContent: "center", width: SWIPE_ACTION_WIDTH },
  // Extends under the card's rounded corners.
  actionBackground: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -radii.card,
    right: -radii.card,
  },
});
