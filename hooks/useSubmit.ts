import type { FieldValues, Path, UseFormReturn } from "react-hook-form";

import { ApiError } from "@/lib/api/ApiError";

import { type Action, useAction } from "./useAction";

/** Validates and saves `form`. The server's field errors appear under their fields. */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<void> | void,
): Action {
  return useAction(async () => {
    try {
      await form.handleSubmit((values) => save(values))();
    } catch (error) {
      const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
        ([name]) => name in form.getValues(),
      );
      if (fieldErrors.length === 0) throw error;
      fieldErrors.forEach(([name, code], index) => {
        form.setError(name as Path<Input>, { message: code }, { shouldFocus: index === 0 });
      });
    }
  });
}
