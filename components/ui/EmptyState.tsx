import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "@/constants/theme";

import { AppText } from "./AppText";
import { Column } from "./Flex";
import { Icon, type IconName } from "./Icon";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  color?: string;
  title: string;
  message: string;
  /** For a section of a screen. */
  isCompact?: boolean;
}

/** `children` are the buttons of the next action. */
export function EmptyState({
  icon,
  color = colors.info,
  title,
  message,
  isCompact,
  children,
}: EmptyStateProps): ReactNode {
  const tileSize = isCompact ? 56 : 88;
  const tileShape = { width: tileSize, height: tileSize, borderRadius: tileSize * 0.32 };
  return (
    <Column gap="sm" style={styles.container}>
      <View style={[styles.tile, tileShape]}>
        <Icon name={icon} size={tileSize / 2} color={color} />
      </View>
      <AppText role="heading" variant={isCompact ? "name" : "heading"} isCentered>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        {message}
      </AppText>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  tile: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.xs,
    backgroundColor: colors.card,
  },
  actions: { marginTop: spacing.md },
});
