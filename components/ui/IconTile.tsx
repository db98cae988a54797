import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, getTint } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  color?: string;
  size?: number;
}

export function IconTile({ icon, color = colors.text, size = 32 }: IconTileProps): ReactNode {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: getTint(color) }]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
