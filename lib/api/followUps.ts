import type { ApiClient } from "./client";
import { fetchItems } from "./fetchItems";
import type { FollowUp, Schemas } from "./types";

export function listDueFollowUps(client: ApiClient): Promise<FollowUp[]> {
  return fetchItems(client, { url: "/follow-ups" });
}

export function listFollowUps(client: ApiClient, applicationId: string): Promise<FollowUp[]> {
  return fetchItems(client, { url: `/applications/${applicationId}/follow-ups` });
}

export function createFollowUp(
  client: ApiClient,
  applicationId: string,
  data: Schemas["FollowUpCreate"],
  signal: AbortSignal,
): Promise<FollowUp> {
  const url = `/applications/${applicationId}/follow-ups`;
  return client.sendRequest({ method: "POST", url, data, signal });
}

export function rescheduleFollowUp(
  client: ApiClient,
  id: string,
  data: Schemas["FollowUpUpdate"],
  signal: AbortSignal,
): Promise<FollowUp> {
  return client.sendRequest({ method: "PATCH", url: `/follow-ups/${id}`, data, signal });
}

export function completeFollowUp(
  client: ApiClient,
  id: string,
  signal: AbortSignal,
): Promise<FollowUp> {
  return client.sendRequest({ method: "POST", url: `/follow-ups/${id}/done`, signal });
}
