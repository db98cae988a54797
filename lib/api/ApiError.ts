import type { FieldErrorCode, Schemas } from "./types";

export type ApiErrorCode = Schemas["ErrorCode"] | "offline";

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** A failed request. It keeps no URL or body, so a crash report of it holds no borrower data. */
export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    /** null when no response arrived. */
    readonly status: number | null,
    readonly code: ApiErrorCode,
    readonly fields: Record<string, FieldErrorCode> = {},
    readonly retryAfterSeconds = 0,
  ) {
    super(`request failed with status ${status} and code ${code}`);
  }
}

export function createOfflineError(): ApiError {
  return new ApiError(null, "offline");
}

/** `body` is not an `ErrorResponse` when a proxy answered. */
export function createResponseError(status: number, body: unknown, retryAfter?: string): ApiError {
  const { code = "internal_error", fields } = (body ?? {}) as Partial<Schemas["ErrorResponse"]>;
  return new ApiError(status, code, fields ?? {}, Number(retryAfter) || 0);
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Whether the server refused the request, so that sending it again cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  const status = error instanceof ApiError ? (error.status ?? 0) : 0;
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}
