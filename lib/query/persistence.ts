import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  type DehydratedState,
  type InfiniteData,
  partialMatchKey,
  type Query,
  type QueryClient,
} from "@tanstack/react-query";
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";

import { MAX_CACHE_BYTES } from "@/constants/limits";
import { isRefusal } from "@/lib/api/ApiError";

import { queryKeys } from "./queryKeys";

type StoredQuery = DehydratedState["queries"][number];

const MAX_STORED_PAGE_COUNT = 3;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: "sopan.cache",
  serialize: serializeCache,
});

/** Loads the stored cache, or discards it if it belongs to another member. */
export function restoreCache(queryClient: QueryClient, memberId: string): Promise<void> {
  return persistQueryClientRestore({ queryClient, persister, buster: memberId, maxAge: Infinity });
}

export function startCachePersistence(queryClient: QueryClient, memberId: string): () => void {
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: memberId,
    dehydrateOptions: { shouldDehydrateQuery: shouldStoreQuery },
  });
}

export async function clearCache(queryClient: QueryClient): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}

/** Data outlives a failed refetch, but not a refusal: the member may no longer see it. */
function shouldStoreQuery({ state, meta }: Query): boolean {
  return state.data !== undefined && !meta?.isTransient && !isRefusal(state.error);
}

/** Keeps the most useful queries that fit in `MAX_CACHE_BYTES`. */
function serializeCache(client: PersistedClient): string {
  const encoder = new TextEncoder();
  const rankedQueries = client.clientState.queries
    .map(trimQuery)
    .sort(
      (a, b) => getPriority(b) - getPriority(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    );

  const queries: StoredQuery[] = [];
  let totalBytes = 0;
  for (const query of rankedQueries) {
    const sizeBytes = encoder.encode(JSON.stringify(query)).length;
    if (totalBytes + sizeBytes > MAX_CACHE_BYTES) continue;
    totalBytes += sizeBytes;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function getPriority({ queryKey }: StoredQuery): number {
  if (partialMatchKey(queryKey, queryKeys.dueFollowUps)) return 2;
  return partialMatchKey(queryKey, queryKeys.applications) ? 0 : 1;
}

function trimQuery(query: StoredQuery): StoredQuery {
  const data = isPagedData(query.state.data)
    ? {
        pages: query.state.data.pages.slice(0, MAX_STORED_PAGE_COUNT),
        pageParams: query.state.data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
      }
    : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: "success", error: null, fetchFailureReason: null },
  };
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data;
}
