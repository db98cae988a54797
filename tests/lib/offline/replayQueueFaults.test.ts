import { AxiosError, type AxiosRequestConfig } from "axios";

import { startNetworkMonitor } from "@/lib/offline/networkMonitor";
import { startQueueReplay } from "@/lib/offline/replayQueue";
import { appendWrite, useWriteQueueStore } from "@/lib/stores/writeQueueStore";
import { createFollowUpWrite, createNoteWrite } from "@/tests/support/factories";
import {
  advanceTime,
  createSignedInApp,
  restartApp,
  server,
  type TestApp,
  trackTask,
} from "@/tests/support/testApp";

import { createRandom } from "../support/random";

const WRITE_COUNT = 200;
const OUTCOMES = [
  "timeout",
  "lostResponse",
  "serverError",
  "expiredToken",
  ...Array(6).fill("success"),
];

/** Returns the ids of the writes that reach the server's handler, replays included. */
function startFaultyServer(random: ReturnType<typeof createRandom>) {
  const receivedIds: string[] = [];
  let tokenVersion = 0;

  function handleRequest({ url, data, headers }: AxiosRequestConfig): [number, unknown?] {
    const accessToken = `access-${tokenVersion}`;
    if (url === "/health") return [200];
    if (url === "/auth/refresh") return [200, { accessToken, refreshToken: "refresh" }];
    if (headers?.Authorization !== `Bearer ${accessToken}`) return [401];
    receivedIds.push(JSON.parse(data).id);
    return [201];
  }

  server.onAny().reply(async (config) => {
    const outcome = random.pickItem(OUTCOMES);
    if (outcome === "serverError") return [random.pickItem([500, 502, 503])];
    if (outcome === "expiredToken") tokenVersion++;
    const response = outcome === "timeout" ? null : handleRequest(config);
    await new Promise((resolve) => setTimeout(resolve, random.getInteger(2_000)));
    if (!response || outcome === "lostResponse") throw new AxiosError("timeout", "ECONNABORTED");
    return response;
  });
  return receivedIds;
}

function startTasks(app: TestApp) {
  trackTask(startNetworkMonitor(app.client));
  trackTask(startQueueReplay(app, "member-a"));
}

test.each([1, 2, 3])(
  "200 writes arrive in order through faults and restarts (seed %i)",
  async (seed) => {
    const random = createRandom(seed);
    const receivedIds = startFaultyServer(random);
    const expectedIds = Array.from({ length: WRITE_COUNT }, (_item, index) => `write-${index}`);
    let app = await createSignedInApp();
    startTasks(app);

    for (const id of expectedIds) {
      const followUpWrite = createFollowUpWrite("createFollowUp", { id, followUpId: id });
      appendWrite(random.pickItem([createNoteWrite({ id }), followUpWrite]));
      await advanceTime(random.getInteger(4_000));
      if (random.getInteger(10) === 0) {
        app = await restartApp(app);
        startTasks(app);
      }
    }
    await advanceTime(3_600_000);

    // The server stores a replay once, which is correct only if no other write came in between.
    const storedIds = receivedIds.filter((id, index) => id !== receivedIds[index - 1]);
    expect(storedIds).toEqual(expectedIds);
    expect(receivedIds.length).toBeGreaterThan(WRITE_COUNT);
    expect(useWriteQueueStore.getState()).toEqual({ writes: [], refusedWrites: [] });
  },
  60_000,
);
