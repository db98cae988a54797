import type { ApiClient } from "./client";
import { fetchItems } from "./fetchItems";
import type {
  MemberWorkload,
  Page,
  Schemas,
  UnattendedFilters,
  UnattendedRow,
  YearlyFlow,
} from "./types";

export function getWorkload(client: ApiClient): Promise<MemberWorkload[]> {
  return fetchItems(client, { url: "/reports/workload" });
}

export function listUnattended(
  client: ApiClient,
  params: UnattendedFilters & { cursor: string | null; limit?: number },
): Promise<Page<UnattendedRow>> {
  return client.sendRequest({ url: "/reports/unattended", params });
}

export function summariseUnattended(client: ApiClient): Promise<Schemas["UnattendedSummary"]> {
  return client.sendRequest({ url: "/reports/unattended/summary" });
}

export function getYearlyFlow(
  client: ApiClient,
  year: number,
  startMonth: number,
): Promise<YearlyFlow> {
  return client.sendRequest({ url: "/reports/yearly-flow", params: { year, startMonth } });
}
