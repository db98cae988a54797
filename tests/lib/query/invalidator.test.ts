import { type QueryKey, QueryObserver } from "@tanstack/react-query";

import { queryKeys } from "@/lib/query/queryKeys";
import { advanceTime, createTestApp, type TestApp, trackTask } from "@/tests/support/testApp";

const LIST_KEY = queryKeys.applicationList({ status: "new" });

let app: TestApp;

beforeEach(() => {
  app = createTestApp();
});

/** Subscribes to a fresh query as a screen does, and returns its fetch function. */
function observeQuery(queryKey: QueryKey, latencyMs = 10) {
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, latencyMs, "new")));
  const observer = new QueryObserver(app.queryClient, { queryKey, queryFn, initialData: "old" });
  trackTask(observer.subscribe(jest.fn()));
  return queryFn;
}

async function emitChanges(changeCount: number, intervalMs: number) {
  for (let index = 0; index < changeCount; index++) {
    app.invalidator.invalidateApplication(`application-${index}`);
    await advanceTime(intervalMs);
  }
}

test("a burst of 500 changes causes one refetch", async () => {
  const fetchList = observeQuery(LIST_KEY);

  await emitChanges(500, 2);
  await advanceTime(10_000);

  expect(fetchList).toHaveBeenCalledTimes(1);
});

test.each([
  [queryKeys.detail("application-1"), 1],
  [queryKeys.activities("application-1"), 1],
  [queryKeys.summary({}), 1],
  [queryKeys.dueFollowUps, 1],
  [queryKeys.workload, 1],
  [queryKeys.detail("application-2"), 0],
  [queryKeys.members, 0],
])("a change to application-1 refetches %j %i times", async (queryKey, expectedCount) => {
  const fetchQuery = observeQuery(queryKey);

  app.invalidator.invalidateApplication("application-1");
  await advanceTime(1_000);

  expect(fetchQuery).toHaveBeenCalledTimes(expectedCount);
});

test("a steady flow of changes neither postpones nor cancels a slow refetch", async () => {
  observeQuery(LIST_KEY, 3_000);

  await emitChanges(51, 100);

  expect(app.queryClient.getQueryData(LIST_KEY)).toBe("new");
});

test("a change during a refetch causes one more", async () => {
  const fetchList = observeQuery(LIST_KEY, 3_000);

  await emitChanges(2, 1_000);
  await advanceTime(10_000);

  expect(fetchList).toHaveBeenCalledTimes(2);
});

test("a refetch that was cut off by clearing the cache blocks no later one", async () => {
  observeQuery(LIST_KEY, 60_000);
  await emitChanges(1, 1_000);
  app.queryClient.clear();
  const fetchMembers = observeQuery(queryKeys.members);

  app.invalidator.invalidateAll();
  await advanceTime(1_000);

  expect(fetchMembers).toHaveBeenCalledTimes(1);
});
