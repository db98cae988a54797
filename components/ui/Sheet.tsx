import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { colors, durationsMs, radii, spacing } from "@/constants/theme";
import { useSheet } from "@/context/SheetContext";
import { useAndroidBack } from "@/hooks/useAndroidBack";

import { AppText, Caption } from "./AppText";
import { Column } from "./Flex";
import { FormScrollView } from "./FormScrollView";

const DISMISS_DRAG_DISTANCE = 80;
const TIMING = { duration: durationsMs.short, easing: Easing.out(Easing.cubic) };

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Stays under the title while the content scrolls. */
  header?: ReactNode;
  /** Stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  /** Replaces closing on a backdrop tap, a drag down and Android's back button. */
  onDismiss?: () => void;
}

/** The frame of a component that is passed to `openSheet`. */
export function Sheet({
  title,
  subtitle,
  header,
  footer,
  onDismiss,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { isClosing, close } = useSheet();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const dismissSheet = onDismiss ?? close;

  useAndroidBack(dismissSheet);
  useEffect(() => progress.set(withTiming(isClosing ? 0 : 1, TIMING)), [isClosing, progress]);

  const dragGesture = Gesture.Pan()
    .onChange(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragDistance.set(withTiming(0, TIMING));
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(dismissSheet);
    });
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragDistance.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: progress }]}>
        <Pressable
          role="button"
          aria-label={t("common.close")}
          onPress={dismissSheet}
          style={styles.backdrop}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={dismissSheet}
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <AppText role="heading" variant="heading" numberOfLines={5}>
              {title}
            </AppText>
            {subtitle ? <Caption numberOfLines={2}>{subtitle}</Caption> : null}
          </View>
        </GestureDetector>
        {header && <View style={styles.header}>{header}</View>}
        <FormScrollView>{children}</FormScrollView>
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: "flex-end" },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimarySecondary,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
