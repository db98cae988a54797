import {
  partialMatchKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query";

import { queryKeys } from "./queryKeys";

const DEBOUNCE_MS = 150;
const MAX_DELAY_MS = 2_000;
const ALL_QUERIES_KEY: QueryKey = [];
const LIST_KEYS = [queryKeys.pipeline, queryKeys.dueFollowUps, queryKeys.reports];

/** Collects changes, so that a burst of writes and live events causes one refetch. */
export interface Invalidator {
  invalidateApplication(applicationId: string): void;
  invalidateAll(): void;
}

export function createInvalidator(queryClient: QueryClient): Invalidator {
  const pendingKeys = new Set<QueryKey>();
  let deadline: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRefetching = false;

  function addKeys(keys: QueryKey[]): void {
    keys.forEach((key) => pendingKeys.add(key));
    // On a slow network, a steady flow of events would otherwise cancel every refetch.
    if (isRefetching || pendingKeys.size === 0) return;
    deadline ??= Date.now() + MAX_DELAY_MS;
    clearTimeout(timer);
    timer = setTimeout(refetchPendingKeys, Math.min(DEBOUNCE_MS, deadline - Date.now()));
  }

  async function refetchPendingKeys(): Promise<void> {
    const keys = [...pendingKeys];
    const predicate = (query: Query) => keys.some((key) => partialMatchKey(query.queryKey, key));
    pendingKeys.clear();
    deadline = null;
    isRefetching = true;
    // Invalidation alone would reuse a first fetch in flight, which can predate the change.
    await queryClient.cancelQueries({ predicate, type: "active" });
    await queryClient.invalidateQueries({ predicate });
    isRefetching = false;
    addKeys([]);
  }

  return {
    invalidateApplication: (id) => addKeys([...LIST_KEYS, queryKeys.application(id)]),
    invalidateAll: () => addKeys([ALL_QUERIES_KEY]),
  };
}
