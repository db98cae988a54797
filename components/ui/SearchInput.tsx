import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import { colors } from "@/constants/theme";

import { Icon } from "./Icon";
import { getInputBoxStyle, InputText } from "./InputBox";
import { Touchable } from "./Touchable";

interface SearchInputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({ placeholder, value, onChangeText }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={getInputBoxStyle(false, false)}>
      <Icon name="search-outline" color={colors.textSecondary} />
      <InputText
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
      />
      {value !== "" && (
        <Touchable
          aria-label={t("common.clearSearch")}
          onPress={() => onChangeText("")}
          hitSlop={14}
        >
          <Icon name="close-circle" color={colors.textSecondary} />
        </Touchable>
      )}
    </View>
  );
}
