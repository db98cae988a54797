import { focusManager, onlineManager } from "@tanstack/react-query";

import { ApiError } from "@/lib/api/ApiError";

const MIN_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;

export interface RetryingTask {
  /** Runs the task now, or once more after the run in progress. */
  trigger(): void;
  stop(): void;
}

export function getBackoffMs(previousFailureCount: number): number {
  return Math.min(MIN_BACKOFF_MS * 2 ** previousFailureCount, MAX_BACKOFF_MS);
}

/**
 * Calls `run` now, on reconnect and on return to the foreground, never twice at a time.
 * A rejected run is repeated with backoff.
 */
export function startRetryingTask(run: (signal: AbortSignal) => Promise<void>): RetryingTask {
  const controller = new AbortController();
  let isRunning = false;
  let isRerunRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function trigger(): void {
    if (controller.signal.aborted) return;
    isRerunRequested = isRunning;
    if (isRunning) return;
    clearTimeout(retryTimer);
    isRunning = true;
    run(controller.signal).then(handleSuccess, handleFailure);
  }

  function handleSuccess(): void {
    isRunning = false;
    failureCount = 0;
    if (isRerunRequested) trigger();
  }

  function handleFailure(error: unknown): void {
    isRunning = false;
    if (controller.signal.aborted) return;
    const retryAfterMs = error instanceof ApiError ? error.retryAfterSeconds * 1_000 : 0;
    retryTimer = setTimeout(trigger, Math.max(getBackoffMs(failureCount++), retryAfterMs));
  }

  const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && trigger());
  const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && trigger());
  trigger();

  return {
    trigger,
    stop() {
      controller.abort();
      clearTimeout(retryTimer);
      unsubscribeOnline();
      unsubscribeFocus();
    },
  };
}
