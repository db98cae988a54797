import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { colors } from "@/constants/theme";

import { CountBubble } from "./CountBubble";
import { Icon } from "./Icon";
import { getInputBoxStyle } from "./InputBox";
import { Touchable } from "./Touchable";

interface FilterButtonProps {
  activeCount: number;
  onPress: () => void;
}

export function FilterButton({ activeCount, onPress }: FilterButtonProps): ReactNode {
  const { t } = useTranslation();
  const label = activeCount > 0 ? t("filters.active", { total: activeCount }) : t("filters.title");
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={getInputBoxStyle(activeCount > 0, false)}
    >
      <Icon name="options-outline" />
      <CountBubble count={activeCount} color={colors.primary} />
    </Touchable>
  );
}
