import type { ReactNode } from "react";
import { Circle, Path, Rect, Svg } from "react-native-svg";

import { colors } from "@/constants/theme";

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 60 60">
      <Rect width={60} height={60} rx={15} fill={colors.primary} />
      <Path
        d="M14 43h10v-10h10v-10h11"
        fill="none"
        stroke={colors.background}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={42} cy={14} r={4} fill={colors.accent} />
    </Svg>
  );
}
