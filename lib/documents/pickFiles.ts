import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";

import { MAX_FILE_BYTES } from "@/constants/limits";
import type { LocalFile } from "@/lib/device/types";

import { FileError } from "./FileError";

const MAX_GALLERY_SELECTION_COUNT = 10;

export async function takePhoto(): Promise<LocalFile[]> {
  return getImageFiles(await ImagePicker.launchCameraAsync({ mediaTypes: "images" }));
}

/** Returns the photo that the camera took while Android had killed the app. */
export async function recoverPhoto(): Promise<LocalFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? getImageFiles(result) : [];
}

/** The system photo picker needs no permission. */
export async function pickGalleryImages(): Promise<LocalFile[]> {
  return getImageFiles(
    await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: MAX_GALLERY_SELECTION_COUNT,
    }),
  );
}

export async function pickDocuments(): Promise<LocalFile[]> {
  // Messaging apps save PDFs without an extension, which Android reports as octet-stream.
  const type = ["application/pdf", "image/*", "application/octet-stream"];
  const { assets } = await getDocumentAsync({ type, multiple: true });
  return assets?.map(getDocumentFile) ?? [];
}

/** Offers every file, because Android reports CSV files under many types. The server decides. */
export async function pickSpreadsheet(): Promise<LocalFile | undefined> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (asset?.size && asset.size > MAX_FILE_BYTES) throw new FileError("tooLarge", asset.size);
  return asset && getDocumentFile(asset);
}

function getImageFiles({ assets }: ImagePicker.ImagePickerResult): LocalFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? "",
    mimeType: mimeType ?? "image/jpeg",
  }));
}

function getDocumentFile({ uri, name, mimeType }: DocumentPickerAsset): LocalFile {
  return { uri, name, mimeType: mimeType || "application/octet-stream" };
}
