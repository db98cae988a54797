import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { getInputBoxStyle, InputText, type InputTextProps } from "@/components/ui/InputBox";

import { Field } from "./Field";
import { type FormFieldProps, useFormField } from "./useFormField";

export interface TextFieldProps<Values extends FieldValues>
  extends FormFieldProps<Values>, InputTextProps {
  hint?: string;
  prefix?: string;
  formatInput?: (text: string) => string;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  prefix,
  formatInput,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { value, setValue, error, isFocused, containerRef, inputRef, onFocus, onBlur } =
    useFormField(control, name);
  return (
    <Field ref={containerRef} label={label} hint={hint} error={error}>
      <View style={getInputBoxStyle(isFocused, error !== undefined)}>
        {prefix ? <AppText variant="button">{prefix}</AppText> : null}
        <InputText
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          value={value}
          onChangeText={(text) => setValue(formatInput?.(text) ?? text)}
          onFocus={onFocus}
          onBlur={onBlur}
        />
      </View>
    </Field>
  );
}
