import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { MAX_PAGE_SIZE, MAX_REASSIGNMENT_COUNT } from "@/constants/limits";
import { useServices } from "@/context/ServicesContext";
import { getWorkload, getYearlyFlow, listUnattended, summariseUnattended } from "@/lib/api/reports";
import type {
  MemberWorkload,
  Page,
  UnattendedFilters,
  UnattendedRow,
  YearlyFlow,
} from "@/lib/api/types";
import { getPageItems } from "@/lib/offline/cachedRows";
import { getPagingOptions } from "@/lib/query/queryClient";
import { queryKeys } from "@/lib/query/queryKeys";

export function useWorkload(): UseQueryResult<MemberWorkload[]> {
  const { client } = useServices();
  return useQuery({ queryKey: queryKeys.workload, queryFn: () => getWorkload(client) });
}

export function useUnattendedCount(): number {
  const { client } = useServices();
  const { data } = useQuery({
    queryKey: queryKeys.unattendedSummary,
    queryFn: () => summariseUnattended(client),
  });
  return data?.applicationCount ?? 0;
}

interface UnattendedData {
  rows: UnattendedRow[];
  query: UseInfiniteQueryResult<InfiniteData<Page<UnattendedRow>>>;
  /** Loads and returns as many rows as one reassignment can take. */
  loadReassignableRows(): Promise<UnattendedRow[]>;
}

export function useUnattended(filters: UnattendedFilters): UnattendedData {
  const { client } = useServices();
  const query = useInfiniteQuery({
    queryKey: queryKeys.unattended(filters),
    queryFn: ({ pageParam }) =>
      // A small first page opens quickly, and large later ones make "Select all" quick.
      listUnattended(client, {
        ...filters,
        cursor: pageParam,
        limit: pageParam ? MAX_PAGE_SIZE : undefined,
      }),
    ...getPagingOptions<Page<UnattendedRow>>(),
  });

  async function loadReassignableRows(): Promise<UnattendedRow[]> {
    let result = query;
    while (result.hasNextPage && getPageItems(result.data).length < MAX_REASSIGNMENT_COUNT) {
      result = await query.fetchNextPage({ cancelRefetch: false, throwOnError: true });
    }
    return getPageItems(result.data).slice(0, MAX_REASSIGNMENT_COUNT);
  }

  return {
    rows: getPageItems(query.data),
    query,
    loadReassignableRows,
  };
}

export function useYearlyFlow(year: number, startMonth: number): UseQueryResult<YearlyFlow> {
  const { client } = useServices();
  return useQuery({
    queryKey: queryKeys.yearlyFlow(year, startMonth),
    queryFn: () => getYearlyFlow(client, year, startMonth),
  });
}
