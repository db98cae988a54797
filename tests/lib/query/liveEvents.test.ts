import { focusManager } from "@tanstack/react-query";

import { startLiveEvents } from "@/lib/query/liveEvents";
import { useSessionStore } from "@/lib/stores/sessionStore";
import {
  advanceTime,
  createSignedInApp,
  server,
  setConnected,
  stopTasks,
  trackTask,
} from "@/tests/support/testApp";

const invalidator = { invalidateApplication: jest.fn(), invalidateAll: jest.fn() };
const MockWebSocket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));

beforeEach(async () => {
  Object.assign(globalThis, { WebSocket: MockWebSocket });
  trackTask(startLiveEvents({ ...(await createSignedInApp()), invalidator }));
});

function getLatestSocket() {
  return MockWebSocket.mock.results.at(-1)?.value;
}

function emitEvent(event: object) {
  getLatestSocket().onmessage({ data: JSON.stringify(event) });
}

function emitClose(code = 1006) {
  getLatestSocket().onclose({ code });
}

function measureReconnectDelayMs() {
  const closeTime = Date.now();
  emitClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closeTime;
}

test("the token goes in the first message and not in the URL", () => {
  getLatestSocket().onopen();

  expect(MockWebSocket.mock.calls).toEqual([["wss://sopan.example/events"]]);
  expect(getLatestSocket().send.mock.calls).toEqual([['{"accessToken":"member-a-access"}']]);
});

test("an event with an id invalidates only that application", () => {
  emitEvent({ applicationId: "application-1" });

  expect(invalidator.invalidateApplication).toHaveBeenCalledWith("application-1");
  expect(invalidator.invalidateAll).not.toHaveBeenCalled();
});

test("the ready event invalidates everything", () => {
  emitEvent({ type: "ready" });

  expect(invalidator.invalidateAll).toHaveBeenCalledTimes(1);
});

test("a closed socket is reopened with backoff", () => {
  expect(Array.from({ length: 3 }, measureReconnectDelayMs)).toEqual([1_000, 2_000, 4_000]);
  expect(MockWebSocket).toHaveBeenCalledTimes(4);
});

test("an event resets the backoff", () => {
  measureReconnectDelayMs();

  emitEvent({ type: "ready" });

  expect(measureReconnectDelayMs()).toBe(1_000);
});

test("after an expired token the next socket sends a new one", async () => {
  server.onPost("/auth/refresh").reply(200, { accessToken: "new", refreshToken: "new-refresh" });

  emitClose(4401);
  await advanceTime(1_000);
  getLatestSocket().onopen();

  expect(getLatestSocket().send).toHaveBeenCalledWith('{"accessToken":"new"}');
});

test("a deactivated member is signed out and not reconnected", async () => {
  server.onPost("/auth/refresh").reply(401);

  emitClose(4401);
  await advanceTime(60_000);

  expect(useSessionStore.getState().member).toBeNull();
  expect(MockWebSocket).toHaveBeenCalledTimes(1);
});

test("the socket stays closed until the network returns", async () => {
  setConnected(false);
  await advanceTime(60_000);
  expect(getLatestSocket().close).toHaveBeenCalledTimes(1);

  setConnected(true);

  expect(MockWebSocket).toHaveBeenCalledTimes(2);
});

test("a return to the foreground replaces the socket", () => {
  const firstSocket = getLatestSocket();
  focusManager.setFocused(false);

  focusManager.setFocused(true);

  expect(firstSocket.close).toHaveBeenCalledTimes(1);
  expect(MockWebSocket).toHaveBeenCalledTimes(2);
});

test("stopping cancels a pending reconnect", async () => {
  emitClose();

  stopTasks();
  await advanceTime(60_000);

  expect(MockWebSocket).toHaveBeenCalledTimes(1);
});
