import type { QueryClient } from "@tanstack/react-query";

import { type ApiClient, createApiClient } from "@/lib/api/client";
import { createTokenStore, type TokenStore } from "@/lib/api/tokenStore";
import type { DeviceServices } from "@/lib/device/types";
import { createInvalidator, type Invalidator } from "@/lib/query/invalidator";
import { createQueryClient } from "@/lib/query/queryClient";
import { expireSession } from "@/lib/session";

/** The objects that live as long as the app does. */
export interface AppServices {
  apiUrl: string;
  device: DeviceServices;
  tokenStore: TokenStore;
  client: ApiClient;
  queryClient: QueryClient;
  invalidator: Invalidator;
}

export function createAppServices(apiUrl: string, device: DeviceServices): AppServices {
  const tokenStore = createTokenStore(device.secureStorage);
  const queryClient = createQueryClient();
  const services: AppServices = {
    apiUrl,
    device,
    tokenStore,
    client: createApiClient(apiUrl, tokenStore, () => expireSession(services)),
    queryClient,
    invalidator: createInvalidator(queryClient),
  };
  return services;
}
