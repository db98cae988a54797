import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useRef,
} from "react";
import {
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { spacing } from "@/constants/theme";

type RevealField = (field: View | null) => void;

const RevealFieldContext = createContext<RevealField | null>(null);

/** Returns a function that scrolls a field of the enclosing `FormScrollView` into view. */
export function useRevealField(): RevealField | null {
  return use(RevealFieldContext);
}

/** Scrolls into view as a whole, so that a field's submit button also clears the keyboard. */
export function FieldGroup({ children }: PropsWithChildren): ReactNode {
  const revealField = useRevealField();
  const groupRef = useRef<View>(null);
  const revealGroup = useCallback(() => revealField?.(groupRef.current), [revealField]);
  return (
    <View ref={groupRef} collapsable={false}>
      <RevealFieldContext value={revealGroup}>{children}</RevealFieldContext>
    </View>
  );
}

/** Scrolls into view whenever its size changes, for results that can appear below the fold. */
export function RevealedContent({ children }: PropsWithChildren): ReactNode {
  const revealField = useRevealField();
  const contentRef = useRef<View>(null);
  return (
    <View
      ref={contentRef}
      onLayout={() => revealField?.(contentRef.current)}
      style={styles.revealed}
    >
      {children}
    </View>
  );
}

interface FormScrollViewProps extends PropsWithChildren {
  contentStyle?: StyleProp<ViewStyle>;
}

/** Keeps the focused or invalid field visible, also when the keyboard shrinks the viewport. */
export function FormScrollView({ contentStyle, children }: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const activeFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealField = useCallback<RevealField>((field) => {
    activeFieldRef.current = field;
    if (!field || !contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + spacing.xl - viewport.height;
      const maxOffset = top - spacing.sm;
      scrollRef.current?.scrollTo({
        y: Math.max(0, Math.min(Math.max(viewport.offset, minOffset), maxOffset)),
      });
    });
  }, []);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (hasShrunk) revealField(activeFieldRef.current);
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  revealed: { gap: spacing.md },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
