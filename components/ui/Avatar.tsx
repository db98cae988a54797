import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, getTint, radii, sizes } from "@/constants/theme";
import { getInitials } from "@/lib/format/text";

import { AppText } from "./AppText";

export function Avatar({ name }: { name: string }): ReactNode {
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="strong" maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.iconButton,
    height: sizes.iconButton,
    borderRadius: radii.pill,
    backgroundColor: getTint(colors.text),
  },
});
