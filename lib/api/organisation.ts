import type { ApiClient } from "./client";
import { fetchItems } from "./fetchItems";
import type { CatalogEntry, CatalogKind, Schemas } from "./types";

export function getOrganisation(client: ApiClient): Promise<Schemas["OrganisationResponse"]> {
  return client.sendRequest({ url: "/organisation" });
}

export function updateOrganisation(
  client: ApiClient,
  data: Schemas["OrganisationUpdate"],
): Promise<Schemas["OrganisationResponse"]> {
  return client.sendRequest({ method: "PATCH", url: "/organisation", data });
}

export function listCatalogEntries(client: ApiClient, kind: CatalogKind): Promise<CatalogEntry[]> {
  return fetchItems(client, { url: `/${kind}` });
}

export function createCatalogEntry(
  client: ApiClient,
  kind: CatalogKind,
  data: Schemas["CatalogEntryCreate"],
): Promise<CatalogEntry> {
  return client.sendRequest({ method: "POST", url: `/${kind}`, data });
}

export function updateCatalogEntry(
  client: ApiClient,
  kind: CatalogKind,
  id: string,
  data: Schemas["CatalogEntryUpdate"],
): Promise<CatalogEntry> {
  return client.sendRequest({ method: "PATCH", url: `/${kind}/${id}`, data });
}
