import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { TouchableCard } from "@/components/ui/Card";
import { Fill, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { colors, spacing, statusColors } from "@/constants/theme";
import type { ApplicationStatus } from "@/lib/api/types";
import { STATUS_ICONS } from "@/lib/statuses";

interface StatusOptionsProps {
  statuses: ApplicationStatus[];
  selectedStatus: ApplicationStatus;
  onSelect: (status: ApplicationStatus) => void;
}

export function StatusOptions({
  statuses,
  selectedStatus,
  onSelect,
}: StatusOptionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup">
      {statuses.map((status) => (
        <TouchableCard
          key={status}
          role="radio"
          aria-checked={status === selectedStatus}
          onPress={() => onSelect(status)}
          style={[
            styles.option,
            status === selectedStatus && { borderColor: statusColors[status] },
          ]}
        >
          <IconTile icon={STATUS_ICONS[status]} color={statusColors[status]} />
          <Fill>
            <AppText variant="strong" numberOfLines={1} adjustsFontSizeToFit>
              {t(`statuses.${status}`)}
            </AppText>
          </Fill>
        </TouchableCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 2,
    borderColor: colors.card,
  },
});
