import { Children, type ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import {
  colors,
  fontFamilies,
  type FontWeight,
  lineHeightRatios,
  type TextVariant,
  textVariants,
} from "@/constants/theme";
import { detectScript } from "@/lib/fonts";

const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  weight = textVariants[variant].weight,
  color = colors.text,
  isCentered,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const { fontSize } = textVariants[variant];
  const script = detectScript(Children.toArray(children).join(""));
  const fontStyle = {
    color,
    fontSize,
    fontFamily: fontFamilies[script][weight],
    // A fixed line height does not shrink with the font, which can then shrink without limit.
    lineHeight: textProps.adjustsFontSizeToFit
      ? undefined
      : Math.round(fontSize * lineHeightRatios[script]),
  };

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[styles.text, fontStyle, isCentered && styles.centered, style]}
    >
      {Children.map(children, (child) => applyRupeeFont(child, weight))}
    </Text>
  );
}

/** Small secondary text. */
export function Caption(props: AppTextProps): ReactNode {
  return <AppText variant="caption" color={colors.textSecondary} {...props} />;
}

/** Outfit has no ₹. */
function applyRupeeFont(child: ReactNode, weight: FontWeight): ReactNode {
  if (typeof child !== "string" || !child.includes("₹")) return child;
  return child.split(/(₹)/).map((part, index) =>
    part === "₹" ? (
      <Text key={index} style={{ fontFamily: fontFamilies.devanagari[weight] }}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  centered: { textAlign: "center" },
});
