import { randomUUID } from "expo-crypto";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { MAX_FILE_BYTES, MAX_IMAGE_EDGE_PIXELS } from "@/constants/limits";
import type { FileService, LocalFile } from "@/lib/device/types";
import type { UploadMimeType } from "@/lib/stores/uploadStore";

import { FileError } from "./FileError";

const UNKNOWN_MIME_TYPE = "application/octet-stream";
const PDF_SIGNATURE = "%PDF-";
/** PDF readers accept other bytes before the signature, and some banks write them. */
const PDF_HEADER_BYTES = 1024;
const JPEG_QUALITY = 0.8;

export interface PreparedFile {
  id: string;
  uri: string;
  name: string;
  mimeType: UploadMimeType;
  sizeBytes: number;
}

export interface PreparationResult {
  preparedFiles: PreparedFile[];
  refusedFiles: { name: string; error: unknown }[];
}

/** Works on one file at a time, because a cheap phone cannot hold several decoded photos. */
export async function prepareFiles(
  files: FileService,
  pickedFiles: LocalFile[],
): Promise<PreparationResult> {
  const result: PreparationResult = { preparedFiles: [], refusedFiles: [] };
  for (const file of pickedFiles) {
    try {
      result.preparedFiles.push(await prepareFile(files, file));
    } catch (error) {
      result.refusedFiles.push({ name: file.name, error });
    }
  }
  return result;
}

async function prepareFile(files: FileService, file: LocalFile): Promise<PreparedFile> {
  const header = await files.readFirstBytes(file.uri, PDF_HEADER_BYTES);
  const isPdf = String.fromCharCode(...header).includes(PDF_SIGNATURE);
  const uri = isPdf ? file.uri : await prepareImage(files, file);
  const sizeBytes = await files.getFileSize(uri);
  if (sizeBytes > MAX_FILE_BYTES) throw new FileError("tooLarge", sizeBytes);
  const mimeType = isPdf ? "application/pdf" : "image/jpeg";
  return { id: randomUUID(), uri, name: file.name, mimeType, sizeBytes };
}

/** Returns the URI of a JPEG. A file of unknown type counts as an image if it decodes. */
async function prepareImage(files: FileService, { uri, mimeType }: LocalFile): Promise<string> {
  const isImage = mimeType.startsWith("image/");
  const jpegUri = isImage || mimeType === UNKNOWN_MIME_TYPE ? await convertToJpeg(uri) : null;
  if (jpegUri) return jpegUri;
  throw new FileError(
    isImage ? "unreadableImage" : "unsupportedType",
    await files.getFileSize(uri),
  );
}

/** Decoding applies the EXIF orientation, and encoding drops all metadata, location included. */
async function convertToJpeg(uri: string): Promise<string | null> {
  const context = ImageManipulator.manipulate(uri);
  try {
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > MAX_IMAGE_EDGE_PIXELS) {
      const longEdge = image.width >= image.height ? "width" : "height";
      const originalImage = image;
      image = await context.resize({ [longEdge]: MAX_IMAGE_EDGE_PIXELS }).renderAsync();
      originalImage.release();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return result.uri;
  } catch {
    return null;
  } finally {
    context.release();
  }
}
