import { focusManager, onlineManager } from "@tanstack/react-query";
import * as Network from "expo-network";
import { AppState } from "react-native";

import type { ApiClient } from "@/lib/api/client";
import { selectIsOnline, useNetworkStore } from "@/lib/stores/networkStore";

const PROBE_INTERVAL_MS = 3_000;

/** Tracks connectivity and the foreground state, and reports both to TanStack Query. */
export function startNetworkMonitor(client: ApiClient): () => void {
  let probeTimer: ReturnType<typeof setInterval> | undefined;

  const unsubscribeStore = useNetworkStore.subscribe((state) => {
    onlineManager.setOnline(selectIsOnline(state));
    clearInterval(probeTimer);
    if (state.isConnected && !state.isServerReachable) {
      probeTimer = setInterval(() => void probeServer(client), PROBE_INTERVAL_MS);
    }
  });
  const networkSubscription = Network.addNetworkStateListener(applyNetworkState);
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    focusManager.setFocused(appState === "active");
    // A suspended app receives no network events.
    if (appState === "active") void Network.getNetworkStateAsync().then(applyNetworkState);
  });
  void Network.getNetworkStateAsync().then(applyNetworkState);

  return () => {
    clearInterval(probeTimer);
    unsubscribeStore();
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}

/** Sends a request only for its side effect: the client records whether the server answered. */
export async function probeServer(client: ApiClient): Promise<void> {
  await Promise.allSettled([client.sendPublicRequest({ url: "/health" })]);
}

function applyNetworkState(state: Network.NetworkState): void {
  // `isConnected` is undefined until the phone has reported.
  const isConnected = state.isConnected !== false;
  if (isConnected !== useNetworkStore.getState().isConnected) {
    useNetworkStore.setState({ isConnected, isServerReachable: true });
  }
}
