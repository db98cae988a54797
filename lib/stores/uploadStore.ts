import { create } from "zustand";

import type { ApiErrorCode } from "@/lib/api/ApiError";
import type { DocumentType } from "@/lib/api/types";

import { createPersistedStore } from "./createPersistedStore";

export type UploadMimeType = "image/jpeg" | "application/pdf";

export interface UploadFailure {
  code: ApiErrorCode;
  /** A refused upload waits for the member. Any other failure is retried automatically. */
  isRefusal: boolean;
}

export interface PendingUpload {
  /** Also the id of the Document, which makes a retry idempotent. */
  id: string;
  memberId: string;
  applicationId: string;
  borrowerName: string;
  type: DocumentType;
  mimeType: UploadMimeType;
  sizeBytes: number;
  /** Relative, because the document directory's path changes when an iOS app updates. */
  fileName: string;
  failure: UploadFailure | null;
}

export const useUploadStore = createPersistedStore<{ uploads: PendingUpload[] }>("uploads", {
  uploads: [],
});

/** The upload in flight. It changes many times a second, so it is not persisted. */
export const useUploadProgressStore = create<{ uploadId: string | null; fraction: number }>(() => ({
  uploadId: null,
  fraction: 0,
}));

export function getMemberUploads(memberId: string): PendingUpload[] {
  return useUploadStore.getState().uploads.filter((upload) => upload.memberId === memberId);
}

/** The uploads are in the store at once. Rejects if they could not be persisted. */
export async function appendUploads(newUploads: PendingUpload[]): Promise<void> {
  await useUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, ...newUploads] }));
}

export function setUploadFailure(id: string, failure: UploadFailure | null): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, failure } : upload)),
  }));
}

export function removeUpload(id: string): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.id !== id),
  }));
}
