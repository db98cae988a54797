import { focusManager, onlineManager } from "@tanstack/react-query";
import * as Network from "expo-network";
import { AppState } from "react-native";

import type { ApiClient } from "@/lib/api/client";
import { selectIsOnline, useNetworkStore } from "@/lib/stores/networkStore";

const PROBE_INTERVAL_MS = 3_000;

/** Tracks connectivity and the foreground state, and reports both to TanStack Query. */
export function startNetworkMonitor(client: ApiClient): () => void {
  let stopProbes: (() => void) | undefined;

  const unsubscribeStore = useNetworkStore.subscribe((state) => {
    onlineManager.setOnline(selectIsOnline(state));
    stopProbes?.();
    if (state.isConnected && !state.isServerReachable) stopProbes = startProbes(client);
  });
  const networkSubscription = Network.addNetworkStateListener(applyNetworkState);
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    focusManager.setFocused(appState === "active");
    // A suspended app receives no network events.
    if (appState === "active") void Network.getNetworkStateAsync().then(applyNetworkState);
  });
  void Network.getNetworkStateAsync().then(applyNetworkState);

  return () => {
    stopProbes?.();
    unsubscribeStore();
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}

/** Sends a request only for its side effect: the client records whether the server answered. */
export async function probeServer(client: ApiClient, signal?: AbortSignal): Promise<void> {
  await Promise.allSettled([client.sendPublicRequest({ url: "/health", signal })]);
}

function startProbes(client: ApiClient): () => void {
  const controller = new AbortController();
  const timer = setInterval(() => void probeServer(client, controller.signal), PROBE_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    // The timeout of an earlier probe would report the server as unreachable again.
    controller.abort();
  };
}

function applyNetworkState(state: Network.NetworkState): void {
  // `isConnected` is undefined until the phone has reported.
  const isConnected = state.isConnected !== false;
  if (isConnected !== useNetworkStore.getState().isConnected) {
    useNetworkStore.setState({ isConnected, isServerReachable: true });
  }
}
