import { Buffer } from "node:buffer";

import AsyncStorage from "@react-native-async-storage/async-storage";
import type { QueryKey } from "@tanstack/react-query";

import { ApiError } from "@/lib/api/ApiError";
import { startCachePersistence } from "@/lib/query/persistence";
import { TRANSIENT_QUERY_OPTIONS } from "@/lib/query/queryClient";
import { queryKeys } from "@/lib/query/queryKeys";
import { signOut } from "@/lib/session";
import {
  createApplication,
  createFollowUp,
  createPages,
  getTimestamp,
} from "@/tests/support/factories";
import {
  advanceTime,
  createSignedInApp,
  flushPromises,
  getStoredText,
  restartApp,
  startSession,
  type TestApp,
  trackTask,
} from "@/tests/support/testApp";

const DETAIL_KEY = queryKeys.detail("application-1");
const THROTTLE_WAIT_MS = 3_000;

let app: TestApp;
let testCount = 0;

beforeEach(async () => {
  // The persister's throttle outlives a test, so the clock must not go back.
  jest.setSystemTime(new Date(getTimestamp(testCount++)));
  app = await createSignedInApp();
  trackTask(startCachePersistence(app.queryClient, "member-a"));
});

async function getDataAfterRestart(queryKey: QueryKey) {
  await advanceTime(THROTTLE_WAIT_MS);
  return (await restartApp(app)).queryClient.getQueryData(queryKey);
}

function failRefetch(error: ApiError) {
  const queryFn = () => Promise.reject(error);
  return app.queryClient.prefetchQuery({
    queryKey: DETAIL_KEY,
    queryFn,
    staleTime: 0,
    retry: false,
  });
}

/** Caches 3 MB of timelines in a script that takes three bytes a character, the last one newest. */
async function overfillCache() {
  for (let index = 1; index <= 20; index++) {
    app.queryClient.setQueryData(queryKeys.activities(`application-${index}`), "क".repeat(50_000));
    await advanceTime(1);
  }
  await advanceTime(THROTTLE_WAIT_MS);
}

test("an opened application is there after a restart", async () => {
  app.queryClient.setQueryData(DETAIL_KEY, createApplication());

  expect(await getDataAfterRestart(DETAIL_KEY)).toEqual(createApplication());
});

test("member B does not get member A's cache", async () => {
  app.queryClient.setQueryData(DETAIL_KEY, createApplication());

  await startSession(app, "member-b");

  expect(await getDataAfterRestart(DETAIL_KEY)).toBeUndefined();
});

test("a throttled write stores nothing after sign-out", async () => {
  app.queryClient.setQueryData(queryKeys.members, []);
  await flushPromises();
  app.queryClient.setQueryData(DETAIL_KEY, createApplication());

  await signOut(app, "member-a");
  await advanceTime(THROTTLE_WAIT_MS);

  expect(await getStoredText()).not.toContain("Sunita");
});

test("a search is not stored", async () => {
  const queryKey = queryKeys.summary({ search: "Sunita" });
  await app.queryClient.prefetchQuery({ queryKey, queryFn: () => [], ...TRANSIENT_QUERY_OPTIONS });

  expect(await getDataAfterRestart(queryKey)).toBeUndefined();
});

test("data is kept after a failed refetch", async () => {
  app.queryClient.setQueryData(DETAIL_KEY, createApplication());

  await failRefetch(new ApiError(503, "service_unavailable"));

  expect(await getDataAfterRestart(DETAIL_KEY)).toEqual(createApplication());
});

test("an application that the member may no longer see is dropped", async () => {
  app.queryClient.setQueryData(DETAIL_KEY, createApplication());

  await failRefetch(new ApiError(404, "not_found"));

  expect(await getDataAfterRestart(DETAIL_KEY)).toBeUndefined();
});

test("a list keeps its first three pages", async () => {
  const queryKey = queryKeys.applicationList({ status: "new" });
  app.queryClient.setQueryData(queryKey, createPages([1], [2], [3], [4]));

  expect(await getDataAfterRestart(queryKey)).toEqual(createPages([1], [2], [3]));
});

describe("an overfull cache", () => {
  test("is stored in less than 1.5 MB", async () => {
    await overfillCache();

    const sizeBytes = Buffer.byteLength((await AsyncStorage.getItem("sopan.cache")) ?? "");
    expect(sizeBytes).toBeGreaterThan(1_000_000);
    expect(sizeBytes).toBeLessThan(1_500_000);
  });

  test("keeps the due list, although it is the oldest", async () => {
    app.queryClient.setQueryData(queryKeys.dueFollowUps, Array(500).fill(createFollowUp()));

    await overfillCache();

    expect(await getDataAfterRestart(queryKeys.dueFollowUps)).toHaveLength(500);
  });

  test.each([
    ["application-20", true],
    ["application-1", false],
  ])("holds %s: %s", async (id, expected) => {
    await overfillCache();

    expect((await getDataAfterRestart(queryKeys.activities(id))) !== undefined).toBe(expected);
  });
});
