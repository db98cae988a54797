import type { PropsWithChildren, ReactNode } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column } from "@/components/ui/Flex";
import { FLOATING_BUTTON_CLEARANCE } from "@/components/ui/FloatingButton";
import { colors, spacing } from "@/constants/theme";
import { usePullToRefresh } from "@/hooks/useNetwork";

export function Screen({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

/** A screen that shrinks above the keyboard, so that its footer stays visible. */
export function FormScreen({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <Screen>{children}</Screen>
    </KeyboardAvoidingView>
  );
}

/** Controls that stay between the header and the scrolling content. */
export function ScreenToolbar({ children }: PropsWithChildren): ReactNode {
  return <Column style={styles.toolbar}>{children}</Column>;
}

/** Scrolling content with pull to refresh. */
export function ScreenContent({
  hasFloatingButton,
  children,
}: PropsWithChildren<{ hasFloatingButton?: boolean }>): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : insets.bottom + spacing.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...usePullToRefresh()} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

/** The bar that holds a screen's main action. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Column gap="sm" style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
