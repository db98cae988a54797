import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { colors } from "@/constants/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
