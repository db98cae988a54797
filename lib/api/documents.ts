import type { ApiClient } from "./client";
import { fetchItems } from "./fetchItems";
import type { Schemas, StoredDocument } from "./types";

export function listDocuments(client: ApiClient, applicationId: string): Promise<StoredDocument[]> {
  return fetchItems(client, { url: `/applications/${applicationId}/documents` });
}

export function createDocument(
  client: ApiClient,
  applicationId: string,
  data: Schemas["DocumentCreate"],
  signal: AbortSignal,
): Promise<Schemas["DocumentUploadTarget"]> {
  const url = `/applications/${applicationId}/documents`;
  return client.sendRequest({ method: "POST", url, data, signal });
}

export function confirmDocument(
  client: ApiClient,
  id: string,
  signal: AbortSignal,
): Promise<StoredDocument> {
  return client.sendRequest({ method: "POST", url: `/documents/${id}/confirm`, signal });
}

export function getDocumentLink(client: ApiClient, id: string): Promise<Schemas["DocumentLink"]> {
  return client.sendRequest({ url: `/documents/${id}/link` });
}

export function deleteDocument(client: ApiClient, id: string): Promise<void> {
  return client.sendRequest({ method: "DELETE", url: `/documents/${id}` });
}
