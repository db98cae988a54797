import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { colors, radii, spacing, statusColors } from "@/constants/theme";
import { STAGES } from "@/lib/statuses";

const FIRST_STEP_HEIGHT = 48;
const STEP_RISE = 28;

export function StageStairs(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.stairs}>
      {STAGES.map((stage, index) => (
        <View
          key={stage}
          style={[
            styles.step,
            { height: FIRST_STEP_HEIGHT + index * STEP_RISE, backgroundColor: statusColors[stage] },
          ]}
        >
          <AppText variant="tab" color={colors.onPrimary} maxFontSizeMultiplier={1} isCentered>
            {t(`statuses.${stage}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stairs: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
  step: { flex: 1, paddingTop: spacing.md, borderRadius: radii.button },
});
