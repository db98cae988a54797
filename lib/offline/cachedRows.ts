/** Answers from the pipeline pages that are already on the phone. */

import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

import type { ApplicationFilters, ApplicationRow, Page, StatusSummary } from "@/lib/api/types";
import { queryKeys } from "@/lib/query/queryKeys";
import { STATUSES } from "@/lib/statuses";
import { parseIndianMobile, removeSeparators } from "@/lib/validation/parsers";

export function getPageItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Several lists can hold the application. The copy with the latest activity is the newest. */
export function findCachedRow(queryClient: QueryClient, id: string): ApplicationRow | undefined {
  return getCachedRows(queryClient, queryKeys.applicationLists, false)
    .filter((row) => row.id === id)
    .sort((a, b) => Date.parse(b.lastActivityAt) - Date.parse(a.lastActivityAt))[0];
}

export function searchRows(rows: ApplicationRow[], search: string): ApplicationRow[] {
  const name = search.normalize().toLowerCase();
  const phone = parseIndianMobile(search) ?? (removeSeparators(search) || search);
  return rows.filter(
    (row) => row.borrowerName.toLowerCase().includes(name) || row.borrowerPhone.includes(phone),
  );
}

export function summariseCachedRows(
  queryClient: QueryClient,
  filters: ApplicationFilters,
  search: string,
): StatusSummary[] {
  return STATUSES.map((status) => {
    const queryKey = queryKeys.applicationList({ ...filters, status });
    const rows = searchRows(getCachedRows(queryClient, queryKey, true), search);
    const totalAmount = rows.reduce((total, row) => total + Number(row.displayAmount), 0);
    return { status, applicationCount: rows.length, totalAmount: totalAmount.toFixed(2) };
  });
}

function getCachedRows(
  queryClient: QueryClient,
  queryKey: QueryKey,
  exact: boolean,
): ApplicationRow[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<ApplicationRow>>>({ queryKey, exact })
    .flatMap(([, data]) => getPageItems(data));
}
