import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { FLOATING_BUTTON_CLEARANCE } from "@/components/ui/FloatingButton";
import { spacing } from "@/constants/theme";
import { useIsOnline, usePullToRefresh } from "@/hooks/useNetwork";

/** A row that moves to the top must come into view, where FlashList would keep it above. */
const VISIBLE_CONTENT_POSITION = { disabled: true };

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** Its next page loads as the end of the list nears. */
  pagedQuery?: UseInfiniteQueryResult;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

/** A screen's list of cards, with pull to refresh. */
export function ScreenList<Item extends { id: string }>({
  pagedQuery,
  scrollResetKey,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  // FlashList reports the end only once, and a refetch can block or cancel the page's request.
  const listEnd = `${scrollResetKey}:${listProps.data?.length}`;
  const [reachedEnd, setReachedEnd] = useState<string>();
  useEffect(() => {
    const canLoad =
      pagedQuery?.hasNextPage && pagedQuery.fetchStatus === "idle" && !pagedQuery.isError;
    if (canLoad && reachedEnd === listEnd) void pagedQuery.fetchNextPage({ cancelRefetch: false });
  }, [pagedQuery, reachedEnd, listEnd]);

  return (
    <FlashList
      ref={listRef}
      {...usePullToRefresh()}
      keyExtractor={getItemId}
      ItemSeparatorComponent={Separator}
      ListFooterComponent={pagedQuery && <LoadMoreButton query={pagedQuery} />}
      ListFooterComponentStyle={styles.footer}
      onEndReached={() => setReachedEnd(listEnd)}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

export function LoadMoreButton({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="secondary"
      label={isOnline ? t("common.showMore") : t("offline.moreWhenOnline")}
      disabled={!isOnline}
      isPending={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}

function getItemId({ id }: { id: string }): string {
  return id;
}

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  separator: { height: spacing.md },
  footer: { paddingTop: spacing.md },
});
