import type { TFunction } from "i18next";

import { MAX_FILE_BYTES } from "@/constants/limits";
import { ApiError, type ApiErrorCode } from "@/lib/api/ApiError";
import { FileError } from "@/lib/documents/FileError";
import type { ValidationCode } from "@/lib/validation/fields";

import { formatFileSize } from "./text";

/** Says what happened in the user's words, never in the server's. */
export function formatError(error: unknown, t: TFunction): string {
  if (error instanceof FileError) {
    return t(`fileErrors.${error.reason}`, {
      size: formatFileSize(error.sizeBytes),
      limit: formatFileSize(MAX_FILE_BYTES),
    });
  }
  if (error instanceof ApiError) return formatErrorCode(error.code, t, error.retryAfterSeconds);
  return t("errors.internal_error");
}

export function formatErrorCode(code: ApiErrorCode, t: TFunction, retryAfterSeconds = 0): string {
  // A newer server can send a code that this version of the app does not know.
  return t([`errors.${code}`, "errors.internal_error"], {
    minutes: Math.ceil(retryAfterSeconds / 60),
  });
}

/** `error.message` is a `ValidationCode`, from a form's schema or from the server. */
export function formatFieldError(
  error: { message?: string } | undefined,
  t: TFunction,
): string | undefined {
  return error && t([`fieldErrors.${error.message as ValidationCode}`, "fieldErrors.invalid"]);
}
