/** Importing this module gives each test fake timers, empty storage and an empty mock server. */

import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager } from "@tanstack/react-query";
import axios from "axios";
import MockAdapter from "axios-mock-adapter";

import { createAppServices } from "@/lib/appServices";
import { restoreAppState } from "@/lib/restoreAppState";
import { useExternalTaskStore } from "@/lib/stores/externalTaskStore";
import { useNetworkStore } from "@/lib/stores/networkStore";
import { usePreferenceStore } from "@/lib/stores/preferenceStore";
import { useSessionStore } from "@/lib/stores/sessionStore";
import { useToastStore } from "@/lib/stores/toastStore";
import { useUploadProgressStore, useUploadStore } from "@/lib/stores/uploadStore";
import { useWriteQueueStore } from "@/lib/stores/writeQueueStore";

import { createProfile, NOW } from "./factories";
import { createFakeDevice } from "./fakeDevice";

export type TestApp = ReturnType<typeof createTestApp>;

const STORES = [
  useExternalTaskStore,
  useNetworkStore,
  usePreferenceStore,
  useSessionStore,
  useToastStore,
  useUploadProgressStore,
  useUploadStore,
  useWriteQueueStore,
];

export const server = new MockAdapter(axios);

const stopFunctions: (() => void)[] = [];

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  server.reset();
  await resetState();
});

afterEach(() => {
  stopTasks();
  jest.clearAllTimers();
});

export function createTestApp(device = createFakeDevice()) {
  return { ...createAppServices("https://sopan.example", device), device };
}

export async function createSignedInApp() {
  const app = createTestApp();
  await startSession(app, "member-a");
  return app;
}

export async function startSession({ tokenStore }: TestApp, memberId: string) {
  await tokenStore.saveTokens({
    accessToken: `${memberId}-access`,
    refreshToken: `${memberId}-refresh`,
  });
  await useSessionStore.setState({ member: createProfile(memberId) });
}

/** Takes the stop function of a background task, which then ends with the test or the app. */
export function trackTask(stop: () => void) {
  stopFunctions.push(stop);
}

export function stopTasks() {
  stopFunctions.splice(0).forEach((stop) => stop());
}

/** Discards all that is in memory, and launches the app from storage. */
export async function restartApp({ device }: TestApp) {
  stopTasks();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await resetState();
  await AsyncStorage.multiSet(entries as [string, string][]);
  const app = createTestApp(device);
  await restoreAppState(app);
  return app;
}

export function setConnected(isConnected: boolean) {
  useNetworkStore.setState({ isConnected, isServerReachable: true });
  onlineManager.setOnline(isConnected);
}

export function advanceTime(durationMs: number) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function flushPromises() {
  return advanceTime(0);
}

/** Returns a handler for `server` that responds after `delayMs`. */
export function delayReply(delayMs: number, status: number, body?: unknown) {
  return () =>
    new Promise<[number, unknown]>((resolve) => setTimeout(resolve, delayMs, [status, body]));
}

export function getRequestUrls() {
  return server.history.map(({ url }) => url);
}

export async function getStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function resetState() {
  await Promise.all(STORES.map((store) => store.setState(store.getInitialState())));
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
}
