import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import { startNetworkMonitor } from "@/lib/offline/networkMonitor";
import { setServerReachable } from "@/lib/stores/networkStore";
import { emitAppState } from "@/tests/support/appState";
import {
  advanceTime,
  createTestApp,
  delayReply,
  flushPromises,
  getRequestUrls,
  server,
  trackTask,
} from "@/tests/support/testApp";

async function startMonitor() {
  trackTask(startNetworkMonitor(createTestApp().client));
  await flushPromises();
}

function emitNetworkState(state: NetworkState) {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);
}

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: true }, true],
  [{}, true],
])("after a launch with network state %j, isOnline is %s", async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValueOnce(state);

  await startMonitor();

  expect(onlineManager.isOnline()).toBe(expected);
});

test("losing the network takes the app offline", async () => {
  await startMonitor();

  emitNetworkState({ isConnected: false });

  expect(onlineManager.isOnline()).toBe(false);
});

test("an unreachable server takes the app offline", async () => {
  await startMonitor();

  setServerReachable(false);

  expect(onlineManager.isOnline()).toBe(false);
});

test("an unreachable server is probed until it answers", async () => {
  server.onGet("/health").networkErrorOnce();
  server.onGet("/health").reply(200);
  await startMonitor();

  setServerReachable(false);
  await advanceTime(60_000);

  expect(getRequestUrls()).toEqual(["/health", "/health"]);
  expect(onlineManager.isOnline()).toBe(true);
});

test("a probe that fails after a later one succeeded leaves the app online", async () => {
  server.onGet("/health").replyOnce(delayReply(20_000, 504));
  server.onGet("/health").reply(200);
  await startMonitor();

  setServerReachable(false);
  await advanceTime(23_000);

  expect(onlineManager.isOnline()).toBe(true);
});

test("nothing is probed without a network", async () => {
  await startMonitor();
  setServerReachable(false);

  emitNetworkState({ isConnected: false });
  await advanceTime(60_000);

  expect(getRequestUrls()).toEqual([]);
});

test("a network that returned while the app was suspended is noticed in the foreground", async () => {
  await startMonitor();
  emitNetworkState({ isConnected: false });

  emitAppState("active");
  await flushPromises();

  expect(onlineManager.isOnline()).toBe(true);
});

test("the background state is reported to the focus manager", async () => {
  await startMonitor();

  emitAppState("background");

  expect(focusManager.isFocused()).toBe(false);
});
