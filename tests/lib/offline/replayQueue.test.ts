import { focusManager } from "@tanstack/react-query";

import { startQueueReplay } from "@/lib/offline/replayQueue";
import { expireSession, signOut } from "@/lib/session";
import { appendWrite, useWriteQueueStore } from "@/lib/stores/writeQueueStore";
import { createFollowUpWrite, createNoteWrite } from "@/tests/support/factories";
import {
  advanceTime,
  createSignedInApp,
  delayReply,
  flushPromises,
  getRequestUrls,
  restartApp,
  server,
  setConnected,
  startSession,
  type TestApp,
  trackTask,
} from "@/tests/support/testApp";

const NOTES_URL = "/applications/application-1/notes";
const EMPTY_QUEUE = { writes: [], refusedWrites: [] };

let app: TestApp;

beforeEach(async () => {
  app = await createSignedInApp();
  appendWrite(createNoteWrite());
});

async function startReplay(memberId = "member-a") {
  trackTask(startQueueReplay(app, memberId));
  await flushPromises();
}

function getSentIds() {
  return server.history.post.map(({ data }) => JSON.parse(data).id);
}

test("each kind of write goes to its route, in order", async () => {
  server.onAny().reply(200);
  appendWrite(createFollowUpWrite("createFollowUp"));
  appendWrite(createFollowUpWrite("rescheduleFollowUp", { dueAt: "2027-02-10T05:30:00.000Z" }));
  appendWrite(createFollowUpWrite("completeFollowUp"));

  await startReplay();

  expect(
    server.history.map(({ method, url, data }) => [method, url, data && JSON.parse(data)]),
  ).toEqual([
    ["post", NOTES_URL, { id: "note-1", text: "Will visit on Monday", callOutcome: null }],
    [
      "post",
      "/applications/application-1/follow-ups",
      { id: "follow-up-1", dueAt: "2027-02-09T05:30:00.000Z", purpose: "Collect salary slips" },
    ],
    ["patch", "/follow-ups/follow-up-1", { dueAt: "2027-02-10T05:30:00.000Z" }],
    ["post", "/follow-ups/follow-up-1/done", undefined],
  ]);
});

test("a new write waits for the one in flight", async () => {
  server.onPost().reply(delayReply(1_000, 201));
  await startReplay();

  appendWrite(createNoteWrite({ id: "note-2" }));
  await advanceTime(999);
  expect(getSentIds()).toEqual(["note-1"]);
  await advanceTime(1);
  expect(getSentIds()).toEqual(["note-1", "note-2"]);
});

test("a write waits offline and is sent on reconnect", async () => {
  server.onPost().reply(201);
  setConnected(false);
  await startReplay();
  expect(getSentIds()).toEqual([]);

  setConnected(true);
  await flushPromises();

  expect(useWriteQueueStore.getState()).toEqual(EMPTY_QUEUE);
});

test("a write whose response is lost is repeated under the same id", async () => {
  server.onPost().networkErrorOnce();
  server.onPost().reply(201);
  await startReplay();

  setConnected(true);
  await advanceTime(1_000);

  expect(getSentIds()).toEqual(["note-1", "note-1"]);
});

test.each([408, 429, 500, 503])(
  "a write that gets %i is retried before the next",
  async (status) => {
    server.onPost().replyOnce(status);
    server.onPost().reply(201);
    appendWrite(createNoteWrite({ id: "note-2" }));

    await startReplay();
    await advanceTime(1_000);

    expect(getSentIds()).toEqual(["note-1", "note-1", "note-2"]);
  },
);

test("the backoff doubles up to 30 seconds", async () => {
  const startTime = Date.now();
  const attemptSeconds: number[] = [];
  server.onPost().reply(() => {
    attemptSeconds.push((Date.now() - startTime) / 1_000);
    return [500];
  });

  await startReplay();
  await advanceTime(100_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test("the retry waits for Retry-After", async () => {
  server.onPost().reply(429, {}, { "retry-after": "45" });
  await startReplay();

  await advanceTime(44_999);
  expect(getSentIds()).toHaveLength(1);
  await advanceTime(1);
  expect(getSentIds()).toHaveLength(2);
});

test("a return to the foreground ends the backoff", async () => {
  server.onPost().replyOnce(500);
  server.onPost().reply(201);
  focusManager.setFocused(false);
  await startReplay();

  focusManager.setFocused(true);
  await flushPromises();

  expect(useWriteQueueStore.getState()).toEqual(EMPTY_QUEUE);
});

test("a refused write leaves the queue and keeps its text", async () => {
  server.onPost().replyOnce(404, { code: "not_found" });
  server.onPost().reply(201);
  appendWrite(createNoteWrite({ id: "note-2" }));

  await startReplay();

  expect(useWriteQueueStore.getState()).toMatchObject({
    writes: [],
    refusedWrites: [{ id: "note-1", text: "Will visit on Monday", errorCode: "not_found" }],
  });
});

test("a write is sent after a restart", async () => {
  server.onPost().reply(201);

  app = await restartApp(app);
  await startReplay();

  expect(getSentIds()).toEqual(["note-1"]);
});

describe("on a shared phone", () => {
  test("member A's write is not sent as member B", async () => {
    await expireSession(app);

    await startSession(app, "member-b");
    await startReplay("member-b");

    expect(getRequestUrls()).toEqual([]);
  });

  test("a write that meets an expired session stays queued", async () => {
    server.onPost().reply(401, { code: "invalid_token" });

    await startReplay();

    expect(useWriteQueueStore.getState()).toMatchObject({
      writes: [{ id: "note-1" }],
      refusedWrites: [],
    });
  });

  test("a refusal that arrives after sign-out stores no text", async () => {
    server.onPost(NOTES_URL).reply(delayReply(1_000, 404, { code: "not_found" }));
    await startReplay();

    await signOut(app, "member-a");
    await advanceTime(1_000);

    expect(useWriteQueueStore.getState()).toEqual(EMPTY_QUEUE);
  });
});
