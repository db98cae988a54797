import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Flex";
import { getInputBoxStyle } from "@/components/ui/InputBox";
import { CODE_LENGTH } from "@/constants/limits";
import { colors } from "@/constants/theme";
import { convertToAsciiDigits } from "@/lib/validation/parsers";

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent input lies over the boxes, so that paste and SMS autofill work. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[getInputBoxStyle(index === code.length, isInvalid), styles.box]}
          >
            <AppText variant="title" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t("auth.codeLabel")}
        value={code}
        onChangeText={(text) =>
          onChange(convertToAsciiDigits(text).replace(/\D/g, "").slice(0, CODE_LENGTH))
        }
        autoFocus
        caretHidden
        keyboardType="number-pad"
        autoComplete="sms-otp"
        textContentType="oneTimeCode"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: "center", height: 62, paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, color: colors.transparent, opacity: 0.02 },
});
