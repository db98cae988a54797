import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DueList } from "@/components/followUps/DueList";
import { TabHeader } from "@/components/layout/Header";
import { Screen, ScreenContent } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { colors } from "@/constants/theme";
import { useDueFollowUps } from "@/hooks/useFollowUps";
import { useNow } from "@/hooks/useNow";
import { formatLongDay } from "@/lib/format/time";

export default function DueScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { followUps, query } = useDueFollowUps();

  const emptyContent = query.data ? (
    <EmptyState
      icon="checkmark-done"
      color={colors.success}
      title={t("due.emptyTitle")}
      message={t("due.emptyMessage")}
    >
      <Button variant="secondary" label={t("pipeline.open")} onPress={() => router.navigate("/")} />
    </EmptyState>
  ) : (
    <QueryFallback error={query.error} skeletonHeights={[68, 68, 68, 68, 68]} />
  );

  return (
    <Screen>
      <TabHeader title={t("tabs.due")} overline={formatLongDay(now, t)} />
      {followUps.length > 0 ? (
        <DueList followUps={followUps} />
      ) : (
        <ScreenContent>{emptyContent}</ScreenContent>
      )}
    </Screen>
  );
}
