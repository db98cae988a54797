import { ApiError, type ApiErrorCode, createOfflineError, isRefusal } from "@/lib/api/ApiError";
import { confirmDocument, createDocument } from "@/lib/api/documents";
import type { StoredDocument } from "@/lib/api/types";
import type { AppServices } from "@/lib/appServices";
import type { FileService } from "@/lib/device/types";
import { startRetryingTask } from "@/lib/offline/retryingTask";
import { queryKeys } from "@/lib/query/queryKeys";
import { isOnline } from "@/lib/stores/networkStore";
import {
  getMemberUploads,
  type PendingUpload,
  setUploadFailure,
  useUploadProgressStore,
  useUploadStore,
} from "@/lib/stores/uploadStore";

import { discardUpload } from "./pendingUploads";

/** A transfer that sends nothing for this long is aborted and retried. */
const STALL_TIMEOUT_MS = 60_000;
const REFUSAL_CODES: Record<number, ApiErrorCode> = {
  413: "file_too_large",
  415: "unsupported_file_type",
};

/** Sends the pending uploads of `memberId`, apart from the write queue. Returns a stop function. */
export function startUploads(services: AppServices, memberId: string): () => void {
  const task = startRetryingTask((signal) => sendPendingUploads(services, memberId, signal));
  const unsubscribe = useUploadStore.subscribe(({ uploads }, previous) => {
    const isNewOrRetried = (upload: PendingUpload) =>
      !upload.failure && !previous.uploads.includes(upload);
    if (uploads.some(isNewOrRetried)) task.trigger();
  });
  return () => {
    unsubscribe();
    task.stop();
  };
}

/** Tries every upload once, so that one failing file does not hold up the others. */
async function sendPendingUploads(
  services: AppServices,
  memberId: string,
  signal: AbortSignal,
): Promise<void> {
  const retryableErrors: unknown[] = [];
  for (const upload of getMemberUploads(memberId)) {
    if (!isOnline() || signal.aborted) return;
    if (upload.failure?.isRefusal || !isStillPending(upload)) continue;
    useUploadProgressStore.setState({ uploadId: upload.id, fraction: 0 });
    try {
      await sendUpload(services, upload, signal);
    } catch (error) {
      if (signal.aborted) return;
      const code = error instanceof ApiError ? error.code : "internal_error";
      setUploadFailure(upload.id, { code, isRefusal: isRefusal(error) });
      if (!isRefusal(error)) retryableErrors.push(error);
    } finally {
      useUploadProgressStore.setState({ uploadId: null });
    }
  }
  if (retryableErrors.length > 0) throw retryableErrors[0];
}

async function sendUpload(
  { client, device, queryClient, invalidator }: AppServices,
  upload: PendingUpload,
  signal: AbortSignal,
): Promise<void> {
  const { id, applicationId, type, mimeType, sizeBytes } = upload;
  const target = await createDocument(
    client,
    applicationId,
    { id, type, mimeType, sizeBytes },
    signal,
  );
  if (!target.confirmed) await transferFile(device.files, upload, target.uploadUrl, signal);
  if (!isStillPending(upload)) return;

  const document = await confirmDocument(client, id, signal);
  queryClient.setQueryData<StoredDocument[]>(
    queryKeys.documents(applicationId),
    (documents) => documents && [...documents.filter((other) => other.id !== id), document],
  );
  invalidator.invalidateApplication(applicationId);
  await discardUpload(device.files, upload);
}

async function transferFile(
  files: FileService,
  upload: PendingUpload,
  url: string,
  signal: AbortSignal,
): Promise<void> {
  const uri = await files.getPendingFileUri(upload.fileName);
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  signal.addEventListener("abort", abortTransfer);

  function onProgress(fraction: number): void {
    if (!isStillPending(upload)) return abortTransfer();
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
    useUploadProgressStore.setState({ fraction });
  }

  const { status } = await files
    .uploadFile({ uri, url, mimeType: upload.mimeType, signal: controller.signal, onProgress })
    .catch(() => Promise.reject(createOfflineError()))
    .finally(() => {
      clearTimeout(stallTimer);
      signal.removeEventListener("abort", abortTransfer);
    });

  const refusalCode = REFUSAL_CODES[status];
  if (refusalCode) throw new ApiError(status, refusalCode);
  // Any other failure, such as an expired URL, can succeed with the next attempt's new URL.
  if (status >= 300) throw new ApiError(503, "service_unavailable");
}

/** The member can remove an upload while it is being sent. */
function isStillPending({ id, memberId }: PendingUpload): boolean {
  return getMemberUploads(memberId).some((upload) => upload.id === id);
}
