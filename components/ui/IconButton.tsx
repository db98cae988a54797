import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { colors, getTint, radii, sizes } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Tints the button, for use on a card. Without it the button suits the screen's background. */
  color?: string;
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      hitSlop={(sizes.touchTarget - sizes.iconButton) / 2}
      style={[styles.button, { backgroundColor: color ? getTint(color) : colors.border }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.iconButton,
    height: sizes.iconButton,
    borderRadius: radii.tile,
  },
});
