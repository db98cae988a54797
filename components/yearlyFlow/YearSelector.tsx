import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { colors, COMPACT_FONT_SCALE, radii, spacing } from "@/constants/theme";

interface YearSelectorProps {
  label: string;
  hasNext: boolean;
  onStep: (step: 1 | -1) => void;
}

export function YearSelector({ label, hasNext, onStep }: YearSelectorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.selector}>
      <Touchable
        aria-label={t("yearlyFlow.previousYear")}
        onPress={() => onStep(-1)}
        hitSlop={spacing.sm}
        style={styles.arrow}
      >
        <Icon name="chevron-back" size={18} />
      </Touchable>
      <AppText variant="strong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
      <Touchable
        aria-label={t("yearlyFlow.nextYear")}
        disabled={!hasNext}
        onPress={() => onStep(1)}
        hitSlop={spacing.sm}
        style={styles.arrow}
      >
        <Icon name="chevron-forward" size={18} color={hasNext ? colors.text : colors.border} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  arrow: { alignItems: "center", justifyContent: "center", width: 36, height: 42 },
});
