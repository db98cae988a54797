import { type RefObject, useImperativeHandle, useRef, useState } from "react";
import { type Control, type FieldValues, type Path, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInput, View } from "react-native";

import { useRevealField } from "@/components/ui/FormScrollView";
import { formatFieldError } from "@/lib/format/errors";

export interface FormFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
  label: string;
}

interface FormField<Value> {
  value: Value;
  setValue: (value: Value) => void;
  error: string | undefined;
  isFocused: boolean;
  containerRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
  onFocus: () => void;
  onBlur: () => void;
}

/** Connects a field to react-hook-form, whose focus on the first invalid field also scrolls to it. */
export function useFormField<Values extends FieldValues, Value = string>(
  control: FormFieldProps<Values>["control"],
  name: Path<Values>,
): FormField<Value> {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const revealField = useRevealField();
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  useImperativeHandle(ref, () => ({
    focus() {
      inputRef.current?.focus();
      revealField?.(containerRef.current);
    },
  }));

  return {
    value,
    setValue: onChange,
    error: formatFieldError(fieldState.error, t),
    isFocused,
    containerRef,
    inputRef,
    onFocus() {
      setIsFocused(true);
      revealField?.(containerRef.current);
    },
    onBlur() {
      setIsFocused(false);
      // Passing through an empty field is not yet a mistake.
      if (fieldState.isDirty) onBlur();
    },
  };
}
