import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInputProps, View } from "react-native";

import { getInputBoxStyle, InputText } from "@/components/ui/InputBox";
import { colors } from "@/constants/theme";
import type { PhoneInput } from "@/lib/validation/memberForms";
import { formatMobileInput, INDIA_COUNTRY_CODE } from "@/lib/validation/parsers";

import { Field } from "./Field";
import { type FormFieldProps, useFormField } from "./useFormField";

interface PhoneFieldProps<Values extends FieldValues>
  extends FormFieldProps<Values>, TextInputProps {
  hint: string;
}

/** A member's number, with a country code that can be changed. */
export function PhoneField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: PhoneFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { value, setValue, error, isFocused, containerRef, inputRef, onFocus, onBlur } =
    useFormField<Values, PhoneInput>(control, name);

  function changeNumber(text: string): void {
    const isIndian = value.countryCode === INDIA_COUNTRY_CODE;
    setValue({ ...value, number: isIndian ? formatMobileInput(text) : text });
  }

  return (
    <Field ref={containerRef} label={label} hint={hint} error={error}>
      <View style={getInputBoxStyle(isFocused, error !== undefined)}>
        <View style={styles.countryCode}>
          <InputText
            aria-label={t("fields.countryCode")}
            weight="semibold"
            keyboardType="phone-pad"
            maxLength={4}
            maxFontSizeMultiplier={1.3}
            value={value.countryCode}
            onChangeText={(countryCode) => setValue({ ...value, countryCode })}
            onFocus={onFocus}
            onBlur={onBlur}
          />
        </View>
        <View style={styles.divider} />
        <InputText
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          keyboardType="phone-pad"
          value={value.number}
          onChangeText={changeNumber}
          onFocus={onFocus}
          onBlur={onBlur}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  countryCode: { flexDirection: "row", width: 38 },
  divider: { width: 1, height: 20, backgroundColor: colors.border },
});
