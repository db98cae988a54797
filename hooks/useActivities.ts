import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import { listActivities } from "@/lib/api/applications";
import type { Activity, Page } from "@/lib/api/types";
import { getPageItems } from "@/lib/offline/cachedRows";
import { applyWritesToActivities } from "@/lib/offline/overlay";
import { getPagingOptions } from "@/lib/query/queryClient";
import { queryKeys } from "@/lib/query/queryKeys";

import { useQueuedWrites } from "./useWriteQueue";

/** Returns the timeline, newest first, queued entries included. */
export function useActivities(applicationId: string): {
  activities: Activity[];
  query: UseInfiniteQueryResult;
} {
  const { client } = useServices();
  const writes = useQueuedWrites(applicationId);
  const query = useInfiniteQuery({
    queryKey: queryKeys.activities(applicationId),
    queryFn: ({ pageParam }) => listActivities(client, applicationId, pageParam),
    ...getPagingOptions<Page<Activity>>(),
  });
  return { activities: applyWritesToActivities(getPageItems(query.data), writes), query };
}
