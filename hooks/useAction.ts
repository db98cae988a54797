import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/ServicesContext";
import { ApiError } from "@/lib/api/ApiError";
import { FileError } from "@/lib/documents/FileError";
import { formatError } from "@/lib/format/errors";
import { showErrorToast } from "@/lib/stores/toastStore";

export interface Action<Argument = void> {
  run(argument: Argument): void;
  isPending: boolean;
  error: Error | null;
}

/** Tracks the progress and failure of what a button does, and ignores a second tap meanwhile. */
export function useAction<Argument = void>(
  perform: (argument: Argument) => Promise<unknown>,
): Action<Argument> {
  const { t } = useTranslation();
  const { crashReporter } = useServices().device;
  // `isPending` changes only at the next render, which a quick second tap can precede.
  const isRunningRef = useRef(false);
  const isMountedRef = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (argument: Argument) => perform(argument),
    onError: (cause) => {
      const isExpected = cause instanceof ApiError || cause instanceof FileError;
      if (!isExpected) crashReporter.reportError(cause);
      // The member closed the sheet or screen that would have shown `error`.
      if (!isMountedRef.current) showErrorToast(formatError(cause, t));
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function run(argument: Argument): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(argument);
  }

  return { run, isPending, error };
}
