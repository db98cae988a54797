import type { AxiosRequestConfig } from "axios";

import type { ApiClient } from "./client";

/** Returns the items of an unpaginated list. */
export async function fetchItems<Item>(
  client: ApiClient,
  config: AxiosRequestConfig,
): Promise<Item[]> {
  return (await client.sendRequest<{ items: Item[] }>(config)).items;
}
