import type { ReactNode, Ref } from "react";
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type ViewStyle,
} from "react-native";

import {
  colors,
  fontFamilies,
  type FontWeight,
  radii,
  sizes,
  spacing,
  textVariants,
} from "@/constants/theme";
import { detectScript } from "@/lib/fonts";

/** Returns the style of the white box around a text input or a picker's value. */
export function getInputBoxStyle(isFocused: boolean, isInvalid: boolean): StyleProp<ViewStyle> {
  return [styles.box, (isFocused || isInvalid) && styles.emphasised, isInvalid && styles.invalid];
}

export interface InputTextProps extends TextInputProps {
  ref?: Ref<TextInput>;
  weight?: FontWeight;
}

/** A `TextInput` in the app's font, without a box. */
export function InputText({ weight = "regular", style, ...inputProps }: InputTextProps): ReactNode {
  const script = detectScript(inputProps.value || (inputProps.placeholder ?? ""));
  const fontFamily = fontFamilies[script][inputProps.value ? weight : "regular"];
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.text}
      {...inputProps}
      style={[styles.input, { fontFamily }, inputProps.multiline && styles.multiline, style]}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  // The padding gives up what the border gains, so that the text does not move.
  emphasised: {
    paddingHorizontal: 13,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    padding: 0,
    color: colors.text,
    fontSize: textVariants.input.fontSize,
    includeFontPadding: false,
  },
  multiline: { minHeight: 104, maxHeight: 160, paddingVertical: 11, textAlignVertical: "top" },
});
