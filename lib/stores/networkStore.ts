import { create } from "zustand";

interface NetworkState {
  /** Whether the phone has a network. */
  isConnected: boolean;
  /** Whether the latest request got an answer from the server. */
  isServerReachable: boolean;
}

export const useNetworkStore = create<NetworkState>(() => ({
  isConnected: true,
  isServerReachable: true,
}));

export function selectIsOnline(state: NetworkState): boolean {
  return state.isConnected && state.isServerReachable;
}

export function isOnline(): boolean {
  return selectIsOnline(useNetworkStore.getState());
}

export function setServerReachable(isServerReachable: boolean): void {
  if (isServerReachable !== useNetworkStore.getState().isServerReachable) {
    useNetworkStore.setState({ isServerReachable });
  }
}
