import type { QueryClient } from "@tanstack/react-query";
import { isSameDay } from "date-fns/isSameDay";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText, Caption } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { colors, radii, spacing } from "@/constants/theme";
import { useServices } from "@/context/ServicesContext";
import { useNow } from "@/hooks/useNow";
import { useUnsentCount } from "@/hooks/useUnsentCount";
import { formatDayAndTime, formatTime } from "@/lib/format/time";
import { queryKeys } from "@/lib/query/queryKeys";

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const unsentCount = useUnsentCount();
  const syncedAt = getLastSyncTime(useServices().queryClient);
  const time =
    syncedAt &&
    (isSameDay(syncedAt, now) ? formatTime(syncedAt, t) : formatDayAndTime(syncedAt, now, t));

  return (
    <Row accessible aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color={colors.onPrimary} />
      <Row style={styles.message}>
        <AppText variant="label" color={colors.onPrimary}>
          {t("offline.title")}
        </AppText>
        {time ? (
          <Caption color={colors.onPrimary}>{t("offline.dataAsOf", { time })}</Caption>
        ) : null}
      </Row>
      {unsentCount > 0 && (
        <Caption color={colors.onPrimary}>
          {t("offline.queuedCount", { total: unsentCount })}
        </Caption>
      )}
    </Row>
  );
}

/** The status counts are refetched after every change, so their age is the cache's age. */
function getLastSyncTime(queryClient: QueryClient): string | undefined {
  const queries = queryClient.getQueryCache().findAll({ queryKey: queryKeys.summary({}) });
  const updatedAt = Math.max(0, ...queries.map(({ state }) => state.dataUpdatedAt));
  return updatedAt > 0 ? new Date(updatedAt).toISOString() : undefined;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 38,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.primary,
  },
  message: { flex: 1, flexWrap: "wrap", rowGap: 0 },
});
