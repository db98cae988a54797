import { useServices } from "@/context/ServicesContext";
import { probeServer } from "@/lib/offline/networkMonitor";
import { isOnline, selectIsOnline, useNetworkStore } from "@/lib/stores/networkStore";

import { useAction } from "./useAction";

export function useIsOnline(): boolean {
  return useNetworkStore(selectIsOnline);
}

/** Returns the props of a `RefreshControl` that refetches everything on screen. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { client, queryClient } = useServices();
  const isOnlineNow = useIsOnline();
  const refresh = useAction(async () => {
    if (!isOnline()) await probeServer(client);
    await queryClient.refetchQueries({ type: "active" });
  });
  // A refetch that loses the network pauses until it returns, and must not spin that long.
  return { refreshing: refresh.isPending && isOnlineNow, onRefresh: refresh.run };
}
