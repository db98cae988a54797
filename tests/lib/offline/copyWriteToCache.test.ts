import type { QueryClient } from "@tanstack/react-query";

import { getPageItems } from "@/lib/offline/cachedRows";
import { copyWriteToCache } from "@/lib/offline/copyWriteToCache";
import { queryKeys } from "@/lib/query/queryKeys";
import {
  createActivity,
  createFollowUp,
  createFollowUpWrite,
  createNoteWrite,
  createPages,
  createRow,
} from "@/tests/support/factories";
import { advanceTime, createTestApp } from "@/tests/support/testApp";

const ACTIVITIES_KEY = queryKeys.activities("application-1");

let queryClient: QueryClient;

beforeEach(() => {
  queryClient = createTestApp().queryClient;
});

test("a delivered note is added to the timeline's first page only", () => {
  queryClient.setQueryData(
    ACTIVITIES_KEY,
    createPages([createActivity()], [createActivity({ id: "activity-2" })]),
  );

  copyWriteToCache(queryClient, createNoteWrite());

  expect(getPageItems(queryClient.getQueryData(ACTIVITIES_KEY))).toMatchObject([
    { id: "note-1" },
    { id: "activity-1" },
    { id: "activity-2" },
  ]);
});

test("a timeline that was never loaded is not created", () => {
  copyWriteToCache(queryClient, createNoteWrite());

  expect(queryClient.getQueryData(ACTIVITIES_KEY)).toBeUndefined();
});

test.each([[queryKeys.dueFollowUps], [queryKeys.followUps("application-1")]])(
  "a delivered follow-up is added to %j",
  (queryKey) => {
    queryClient.setQueryData(queryKey, []);

    copyWriteToCache(queryClient, createFollowUpWrite("createFollowUp"));

    expect(queryClient.getQueryData(queryKey)).toEqual([createFollowUp()]);
  },
);

test("a delivered follow-up changes only its own pipeline row", () => {
  const queryKey = queryKeys.applicationList({ status: "new" });
  const otherRow = createRow({ id: "application-2" });
  queryClient.setQueryData(queryKey, createPages([createRow(), otherRow]));

  copyWriteToCache(queryClient, createFollowUpWrite("createFollowUp"));

  const rows = getPageItems(queryClient.getQueryData(queryKey));
  expect(rows[0]).toMatchObject({ nextFollowUp: { id: "follow-up-1" } });
  expect(rows[1]).toBe(otherRow);
});

test("a refetch that began before the write does not undo it", async () => {
  const queryKey = queryKeys.dueFollowUps;
  queryClient.setQueryData(queryKey, [createFollowUp()]);
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 1_000, [createFollowUp()]));
  void queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0 });

  copyWriteToCache(queryClient, createFollowUpWrite("completeFollowUp"));
  await advanceTime(1_000);

  expect(queryClient.getQueryData(queryKey)).toEqual([]);
});
