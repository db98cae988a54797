import type { PropsWithChildren, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { Caption } from "@/components/ui/AppText";
import { colors } from "@/constants/theme";

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint beneath. */
export function Field({
  label,
  hint,
  error,
  ref,
  children,
}: PropsWithChildren<FieldProps & { ref?: Ref<View> }>): ReactNode {
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <Caption variant="label">{label}</Caption>
      {children}
      {error ? (
        <Caption role="alert" aria-live="polite" color={colors.danger}>
          {error}
        </Caption>
      ) : hint ? (
        <Caption>{hint}</Caption>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
