import type { ApiClient } from "./client";
import { fetchItems } from "./fetchItems";
import type {
  Activity,
  Application,
  ApplicationFilters,
  ApplicationRow,
  Page,
  Schemas,
  StatusSummary,
} from "./types";

export function listApplications(
  client: ApiClient,
  params: ApplicationFilters & { cursor: string | null },
  signal: AbortSignal,
): Promise<Page<ApplicationRow>> {
  return client.sendRequest({ url: "/applications", params, signal });
}

export function summariseApplications(
  client: ApiClient,
  params: ApplicationFilters,
  signal: AbortSignal,
): Promise<StatusSummary[]> {
  return fetchItems(client, { url: "/applications/summary", params, signal });
}

export function findDuplicates(
  client: ApiClient,
  phone: string,
): Promise<Schemas["DuplicateApplication"][]> {
  return fetchItems(client, { url: "/applications/duplicates", params: { phone } });
}

export function getApplication(client: ApiClient, id: string): Promise<Application> {
  return client.sendRequest({ url: `/applications/${id}` });
}

export function createApplication(
  client: ApiClient,
  data: Schemas["ApplicationCreate"],
): Promise<Application> {
  return client.sendRequest({ method: "POST", url: "/applications", data });
}

export function updateApplication(
  client: ApiClient,
  id: string,
  data: Schemas["ApplicationUpdate"],
): Promise<Application> {
  return client.sendRequest({ method: "PATCH", url: `/applications/${id}`, data });
}

export function changeStatus(
  client: ApiClient,
  id: string,
  data: Schemas["StatusChange"],
): Promise<Application> {
  return client.sendRequest({ method: "POST", url: `/applications/${id}/status`, data });
}

export function reassignApplications(
  client: ApiClient,
  data: Schemas["ReassignmentRequest"],
): Promise<Schemas["ReassignmentResponse"]> {
  return client.sendRequest({ method: "POST", url: "/applications/reassign", data });
}

export function deleteApplication(client: ApiClient, id: string): Promise<void> {
  return client.sendRequest({ method: "DELETE", url: `/applications/${id}` });
}

export function listActivities(
  client: ApiClient,
  id: string,
  cursor: string | null,
): Promise<Page<Activity>> {
  return client.sendRequest({ url: `/applications/${id}/activities`, params: { cursor } });
}

export function addNote(
  client: ApiClient,
  id: string,
  data: Schemas["NoteCreate"],
  signal: AbortSignal,
): Promise<Activity> {
  return client.sendRequest({ method: "POST", url: `/applications/${id}/notes`, data, signal });
}
