import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Fill } from "@/components/ui/Flex";
import { Icon, type IconName } from "@/components/ui/Icon";
import { getInputBoxStyle } from "@/components/ui/InputBox";
import { Touchable } from "@/components/ui/Touchable";
import { colors } from "@/constants/theme";

interface SelectBoxProps {
  label: string;
  valueLabel: string | undefined;
  placeholder?: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Shows a chosen value, and opens its picker when tapped. */
export function SelectBox({
  label,
  valueLabel,
  placeholder,
  icon = "chevron-down",
  isInvalid = false,
  onPress,
}: SelectBoxProps): ReactNode {
  const text = valueLabel ?? placeholder;
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={getInputBoxStyle(false, isInvalid)}
    >
      <Fill>
        <AppText
          variant="input"
          color={valueLabel ? colors.text : colors.textSecondary}
          numberOfLines={1}
        >
          {text}
        </AppText>
      </Fill>
      <Icon name={icon} size={18} />
    </Touchable>
  );
}
