import type { FileService } from "@/lib/device/types";
import { appendUploads, type PendingUpload, removeUpload } from "@/lib/stores/uploadStore";

import { FileError } from "./FileError";
import type { PreparedFile } from "./prepareFile";

const FILE_EXTENSIONS = { "image/jpeg": "jpg", "application/pdf": "pdf" } as const;

type UploadTarget = Pick<PendingUpload, "memberId" | "applicationId" | "borrowerName" | "type">;

/** Keeps a copy of every file and then queues them all, or queues none. */
export async function enqueueUploads(
  files: FileService,
  target: UploadTarget,
  preparedFiles: PreparedFile[],
): Promise<void> {
  const uploads: PendingUpload[] = [];
  try {
    for (const { id, uri, mimeType, sizeBytes } of preparedFiles) {
      const fileName = `${id}.${FILE_EXTENSIONS[mimeType]}`;
      uploads.push({ ...target, id, mimeType, sizeBytes, fileName, failure: null });
      await files.storePendingFile(uri, fileName);
    }
    await appendUploads(uploads);
  } catch {
    await Promise.allSettled(uploads.map((upload) => discardUpload(files, upload)));
    throw new FileError("notStored");
  }
}

export async function discardUpload(files: FileService, upload: PendingUpload): Promise<void> {
  removeUpload(upload.id);
  await files.deletePendingFile(upload.fileName);
}
