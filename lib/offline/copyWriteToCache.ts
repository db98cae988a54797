import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

import type { Activity, ApplicationRow, FollowUp, Page } from "@/lib/api/types";
import { queryKeys } from "@/lib/query/queryKeys";
import type { QueuedWrite } from "@/lib/stores/writeQueueStore";

import {
  applyWritesToActivities,
  applyWritesToDueList,
  applyWritesToFollowUps,
  applyWritesToNextFollowUp,
} from "./overlay";

/** Keeps a delivered write visible until the next refetch, which a weak network can delay. */
export function copyWriteToCache(queryClient: QueryClient, write: QueuedWrite): void {
  const applicationId = write.application.id;

  function updateData<Data>(queryKey: QueryKey, update: (data: Data) => Data): void {
    // A response in flight can predate the write.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueriesData<Data>({ queryKey }, (data) => data && update(data));
  }

  function updatePages<Item>(
    queryKey: QueryKey,
    update: (items: Item[], pageIndex: number) => Item[],
  ): void {
    updateData<InfiniteData<Page<Item>>>(queryKey, (data) => ({
      ...data,
      pages: data.pages.map((page, index) => ({ ...page, items: update(page.items, index) })),
    }));
  }

  updatePages<Activity>(queryKeys.activities(applicationId), (activities, pageIndex) =>
    pageIndex === 0 ? applyWritesToActivities(activities, [write]) : activities,
  );
  if (write.kind === "addNote") return;

  updateData<FollowUp[]>(queryKeys.followUps(applicationId), (followUps) =>
    applyWritesToFollowUps(followUps, [write]),
  );
  updateData<FollowUp[]>(queryKeys.dueFollowUps, (followUps) =>
    applyWritesToDueList(followUps, [write], write.memberId),
  );
  updatePages<ApplicationRow>(queryKeys.applicationLists, (rows) =>
    rows.map((row) =>
      row.id === applicationId
        ? { ...row, nextFollowUp: applyWritesToNextFollowUp(row.nextFollowUp, [write]) }
        : row,
    ),
  );
}
