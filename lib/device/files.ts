import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths, UploadType } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { createOfflineError } from "@/lib/api/ApiError";
import { FileError } from "@/lib/documents/FileError";

import type { FileService } from "./types";

const PENDING_DIRECTORY_NAME = "pending-uploads";
const VIEWED_DIRECTORY_NAME = "viewed-files";
/** Where the Expo modules of these names put their output, within the cache directory. */
const PICKER_DIRECTORY_NAMES = ["ImagePicker", "DocumentPicker", "ImageManipulator"];
/** expo-file-system writes an upload's body here on iOS, and leaves it if the app is killed. */
const UPLOAD_BODY_DIRECTORY_NAME = "uploads";
const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const nativeFiles: FileService = {
  getFileSize: async (uri) => new File(uri).size,

  async readFirstBytes(uri, byteCount) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    try {
      return handle.readBytes(Math.min(byteCount, file.size));
    } finally {
      handle.close();
    }
  },

  async storePendingFile(uri, fileName) {
    const directory = ensureDirectory(Paths.document, PENDING_DIRECTORY_NAME);
    await new File(uri).copy(new File(directory, fileName), { overwrite: true });
  },

  getPendingFileUri: async (fileName) => getPendingFile(fileName).uri,

  deletePendingFile: async (fileName) => deleteIfPresent(getPendingFile(fileName)),

  uploadFile: ({ uri, url, mimeType, signal, onProgress }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),

  async appendFormFile(form, fieldName, { uri, name, mimeType }) {
    // React Native's FormData streams a file from this descriptor, which the DOM types lack.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },

  async openPdf(url) {
    if (Platform.OS === "android") await openPdfFromCache(url);
    else await openBrowserAsync(url);
  },

  async shareFile(content, fileName, mimeType) {
    const file = new File(ensureDirectory(Paths.cache, VIEWED_DIRECTORY_NAME), fileName);
    file.create({ overwrite: true });
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType });
  },

  async clearViewedFiles() {
    deleteIfPresent(new Directory(Paths.cache, VIEWED_DIRECTORY_NAME));
    deleteIfPresent(new Directory(Paths.cache, UPLOAD_BODY_DIRECTORY_NAME));
  },

  async clearPickedFiles() {
    PICKER_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
  },
};

/** Android's browser would save the PDF to the public Downloads directory. */
async function openPdfFromCache(url: string): Promise<void> {
  const directory = ensureDirectory(Paths.cache, VIEWED_DIRECTORY_NAME);
  const file = new File(directory, `${randomUUID()}.pdf`);
  await File.downloadFileAsync(url, file).catch(() => Promise.reject(createOfflineError()));
  await startActivityAsync("android.intent.action.VIEW", {
    data: file.contentUri,
    type: "application/pdf",
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(() => Promise.reject(new FileError("noPdfViewer")));
}

function getPendingFile(fileName: string): File {
  return new File(Paths.document, PENDING_DIRECTORY_NAME, fileName);
}

function ensureDirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
