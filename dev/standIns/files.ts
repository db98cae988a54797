import type { FileService } from "@/lib/device/types";
import { create } from "axios";

const http = create({ validateStatus: null });

/** Keeps pending files in Cache Storage, which outlasts a reload. */
export const browserFiles: FileService = {
  getFileSize: async (uri) => (await readBlob(uri)).size,

  async readFirstBytes(uri, byteCount) {
    return new Uint8Array(await (await readBlob(uri)).slice(0, byteCount).arrayBuffer());
  },

  async storePendingFile(uri, fileName) {
    await (await openPendingFiles()).put(`/${fileName}`, new Response(await readBlob(uri)));
  },

  async getPendingFileUri(fileName) {
    const response = await (await openPendingFiles()).match(`/${fileName}`);
    if (!response) throw new Error(`pending file ${fileName} not found`);
    return URL.createObjectURL(await response.blob());
  },

  async deletePendingFile(fileName) {
    await (await openPendingFiles()).delete(`/${fileName}`);
  },

  async uploadFile({ uri, url, signal, onProgress }) {
    const form = new FormData();
    form.append("file", await readBlob(uri));
    return http.post(url, form, {
      signal,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
  },

  async appendFormFile(form, fieldName, { uri, name }) {
    form.append(fieldName, await readBlob(uri), name);
  },

  openPdf: async (url) => void window.open(url, "_blank", "noopener"),

  async shareFile(content, fileName, mimeType) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
  },

  // The browser releases object URLs when the page closes.
  clearViewedFiles: async () => undefined,
  clearPickedFiles: async () => undefined,
};

function openPendingFiles(): Promise<Cache> {
  return caches.open("pending-uploads");
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
