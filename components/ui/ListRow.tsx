import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "@/constants/theme";

import { AppText, Caption } from "./AppText";
import { Fill } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  icon?: IconName;
  iconColor?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be tapped. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  leading,
  trailing,
  isDestructive,
  isChecked,
  onPress,
}: ListRowProps): ReactNode {
  const color = isDestructive ? colors.danger : colors.text;
  const isRadio = isChecked !== undefined;
  const hasChevron = onPress && !trailing && !isRadio && !isDestructive;
  const content = (
    <>
      {icon ? <IconTile icon={icon} color={iconColor ?? color} /> : leading}
      <Fill>
        <AppText variant="strong" color={color} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Fill>
      {value ? (
        <AppText color={colors.textSecondary} numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {isRadio && <CheckMark isChecked={isChecked} />}
      {hasChevron && <Icon name="chevron-forward" size={18} color={colors.textSecondary} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isRadio ? "radio" : "button"}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return isChecked ? (
    <Icon name="checkmark-circle" size={26} />
  ) : (
    <Icon name="ellipse-outline" size={26} color={colors.textSecondary} />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: 55,
    paddingVertical: spacing.sm,
  },
  value: { maxWidth: "50%" },
});
