import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { COMPACT_FONT_SCALE, spacing } from "@/constants/theme";

import { AppText } from "./AppText";
import { TouchableCard } from "./Card";
import { Icon, type IconName } from "./Icon";

interface ActionTileProps {
  icon: IconName;
  iconColor?: string;
  label: string;
  onPress: () => void;
}

/** One of a row of equally wide buttons, with an icon above its label. */
export function ActionTile({ icon, iconColor, label, onPress }: ActionTileProps): ReactNode {
  return (
    <TouchableCard aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} color={iconColor} />
      <AppText
        variant="label"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: 10,
  },
});
