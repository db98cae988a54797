import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { Field } from "./Field";
import { type FormFieldProps, useFormField } from "./useFormField";

export interface ChoiceProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  isInvalid?: boolean;
}

interface ControlledFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  renderControl: (props: ChoiceProps) => ReactNode;
}

/** A form field whose value is chosen, not typed. */
export function ControlledField<Values extends FieldValues>({
  control,
  name,
  label,
  renderControl,
}: ControlledFieldProps<Values>): ReactNode {
  const { value, setValue, error, containerRef } = useFormField(control, name);
  return (
    <Field ref={containerRef} label={label} error={error}>
      {renderControl({ label, value, onChange: setValue, isInvalid: error !== undefined })}
    </Field>
  );
}
