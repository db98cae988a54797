import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { colors } from "@/constants/theme";
import { useIsOnline, usePullToRefresh } from "@/hooks/useNetwork";
import { formatError } from "@/lib/format/errors";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Skeleton } from "./Skeleton";

interface QueryFallbackProps {
  error: Error | null;
  skeletonHeights: number[];
  isCompact?: boolean;
}

/** Stands in for a query that has no data: it is loading, offline or failed. */
export function QueryFallback({
  error,
  skeletonHeights,
  isCompact,
}: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { refreshing, onRefresh } = usePullToRefresh();
  if (isOnline && !error) return <Skeleton cardHeights={skeletonHeights} />;

  return (
    <EmptyState
      icon={isOnline ? "alert-circle-outline" : "cloud-offline-outline"}
      color={isOnline ? colors.danger : colors.neutral}
      title={isOnline ? t("common.loadFailed") : t("offline.notCachedTitle")}
      message={isOnline ? formatError(error, t) : t("offline.notCachedMessage")}
      isCompact={isCompact}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={t("common.retry")}
        isPending={refreshing}
        onPress={onRefresh}
      />
    </EmptyState>
  );
}
