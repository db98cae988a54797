import { QueryClient } from "@tanstack/react-query";

import { isRefusal } from "@/lib/api/ApiError";
import type { Page } from "@/lib/api/types";

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;
const MAX_RETRY_COUNT = 2;

/** Options for a query that is not worth keeping offline, such as a search. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: 5 * MINUTE_MS, meta: { isTransient: true } };

/** Returns the options of an infinite query over a keyset-paged route. */
export function getPagingOptions<Data extends Page<unknown>>(): {
  initialPageParam: string | null;
  getNextPageParam: (page: Data) => string | null;
} {
  return { initialPageParam: null, getNextPageParam: (page) => page.nextCursor };
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Live events invalidate sooner. This bounds staleness while the socket is down.
        staleTime: MINUTE_MS,
        gcTime: WEEK_MS,
        retry: (failureCount, error) => !isRefusal(error) && failureCount < MAX_RETRY_COUNT,
      },
      // An offline write must fail with a message, where the default would pause it silently.
      mutations: { networkMode: "always" },
    },
  });
}
