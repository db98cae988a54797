export type FileErrorReason =
  "tooLarge" | "unsupportedType" | "unreadableImage" | "notStored" | "noPdfViewer";

/** A file that the phone cannot accept, keep or open. */
export class FileError extends Error {
  override readonly name = "FileError";

  constructor(
    readonly reason: FileErrorReason,
    readonly sizeBytes = 0,
  ) {
    super(`file operation failed with reason ${reason}`);
  }
}
