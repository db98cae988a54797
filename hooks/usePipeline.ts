import {
  type InfiniteData,
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
} from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { useServices } from "@/context/ServicesContext";
import { listApplications, summariseApplications } from "@/lib/api/applications";
import type { ApiClient } from "@/lib/api/client";
import type {
  ApplicationFilters,
  ApplicationRow,
  ApplicationStatus,
  Page,
  StatusSummary,
} from "@/lib/api/types";
import { getPageItems, searchRows, summariseCachedRows } from "@/lib/offline/cachedRows";
import { getPagingOptions, TRANSIENT_QUERY_OPTIONS } from "@/lib/query/queryClient";
import { queryKeys } from "@/lib/query/queryKeys";
import { STATUSES } from "@/lib/statuses";

import { useIsOnline } from "./useNetwork";

interface PipelineData {
  rows: ApplicationRow[];
  summaries: StatusSummary[] | undefined;
  listQuery: UseInfiniteQueryResult<InfiniteData<Page<ApplicationRow>>>;
}

/** Returns the rows of one status tab and the counts of all. Offline, it searches the cache. */
export function usePipeline(
  status: ApplicationStatus,
  filters: ApplicationFilters,
  search: string | undefined,
): PipelineData {
  const { client, queryClient } = useServices();
  const isOnline = useIsOnline();
  const serverFilters = isOnline ? { ...filters, search } : filters;
  const offlineSearch = isOnline ? undefined : search;

  const listQuery = useInfiniteQuery({
    ...getListOptions(client, { ...serverFilters, status }),
    // The old rows stay while a new search loads, but never under another status tab.
    placeholderData: (data, query) =>
      isOnline && query?.queryKey[2].status === status ? data : undefined,
  });
  const summaryQuery = useQuery({
    ...getSummaryOptions(client, serverFilters),
    placeholderData: isOnline ? keepPreviousData : undefined,
  });

  const rows = useMemo(() => {
    const loadedRows = getPageItems(listQuery.data);
    return offlineSearch ? searchRows(loadedRows, offlineSearch) : loadedRows;
  }, [listQuery.data, offlineSearch]);
  const summaries = offlineSearch
    ? summariseCachedRows(queryClient, filters, offlineSearch)
    : summaryQuery.data;
  return { rows, summaries, listQuery };
}

export function useHasNoApplications(): boolean {
  const { client } = useServices();
  const { data } = useQuery(getSummaryOptions(client, {}));
  return data?.every(({ applicationCount }) => applicationCount === 0) ?? false;
}

/** Loads the first page of every status, so that each tab opens at once, and offline. */
export function usePipelinePrefetch(): void {
  const { client, queryClient } = useServices();
  useEffect(() => {
    for (const status of STATUSES) {
      void queryClient.prefetchInfiniteQuery(getListOptions(client, { status }));
    }
  }, [client, queryClient]);
}

function getListOptions(client: ApiClient, filters: ApplicationFilters) {
  return infiniteQueryOptions({
    queryKey: queryKeys.applicationList(filters),
    queryFn: ({ pageParam, signal }) =>
      listApplications(client, { ...filters, cursor: pageParam }, signal),
    ...getPagingOptions<Page<ApplicationRow>>(),
    ...(filters.search && TRANSIENT_QUERY_OPTIONS),
  });
}

function getSummaryOptions(client: ApiClient, filters: ApplicationFilters) {
  return queryOptions({
    queryKey: queryKeys.summary(filters),
    queryFn: ({ signal }) => summariseApplications(client, filters, signal),
    ...(filters.search && TRANSIENT_QUERY_OPTIONS),
  });
}
