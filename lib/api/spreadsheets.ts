import type { AxiosRequestConfig } from "axios";

import type { ApiClient } from "./client";
import { fetchItems } from "./fetchItems";
import type { ApplicationFilters, ImportPreview, Schemas } from "./types";

/** Covers a 10 MB file on a slow network and the server's work on 50,000 rows. */
const SPREADSHEET_TIMEOUT_MS = 300_000;

type ProgressListener = (fraction: number) => void;

export function previewImport(
  client: ApiClient,
  form: FormData,
  onProgress: ProgressListener,
): Promise<ImportPreview> {
  return client.sendRequest(buildUploadRequest("/imports/preview", form, onProgress));
}

export function createImport(
  client: ApiClient,
  form: FormData,
  onProgress: ProgressListener,
): Promise<Schemas["ImportResult"]> {
  return client.sendRequest(buildUploadRequest("/imports", form, onProgress));
}

export function listImports(client: ApiClient): Promise<Schemas["ImportSummary"][]> {
  return fetchItems(client, { url: "/imports" });
}

export function undoImport(client: ApiClient, id: string): Promise<Schemas["ImportUndoResult"]> {
  return client.sendRequest({
    method: "DELETE",
    url: `/imports/${id}`,
    timeout: SPREADSHEET_TIMEOUT_MS,
  });
}

export function exportApplications(
  client: ApiClient,
  params: ApplicationFilters,
): Promise<ArrayBuffer> {
  return client.sendRequest({
    url: "/exports/applications",
    params,
    responseType: "arraybuffer",
    timeout: SPREADSHEET_TIMEOUT_MS,
  });
}

function buildUploadRequest(
  url: string,
  form: FormData,
  onProgress: ProgressListener,
): AxiosRequestConfig {
  return {
    method: "POST",
    url,
    data: form,
    headers: { "Content-Type": "multipart/form-data" },
    timeout: SPREADSHEET_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  };
}
