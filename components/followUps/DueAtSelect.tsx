import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ChoiceProps } from "@/components/form/ControlledField";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { useServices } from "@/context/ServicesContext";
import { getTimePresets } from "@/lib/followUps/timePresets";
import { formatDayAndTime } from "@/lib/format/time";
import { NO_FOLLOW_UP } from "@/lib/validation/followUpForms";

/** Picks a follow-up's time, as a timestamp, from presets or the phone's picker. */
export function DueAtSelect({
  value,
  onChange,
  allowsNone,
}: ChoiceProps & { allowsNone?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const [openedAt] = useState(() => new Date());
  const presets = getTimePresets(openedAt).map(({ kind, dueAt }) => ({
    kind,
    dueAt: dueAt.toISOString(),
  }));
  const hasTime = value !== "" && value !== NO_FOLLOW_UP;
  const isCustom = hasTime && presets.every(({ dueAt }) => dueAt !== value);

  function openPicker(): void {
    device.openDateTimePicker({
      mode: "datetime",
      value: hasTime ? new Date(value) : startOfHour(addHours(new Date(), 1)),
      minimumDate: new Date(),
      onSelect: (date) => onChange(date.toISOString()),
    });
  }

  return (
    <ChipGroup>
      {presets.map(({ kind, dueAt }) => (
        <Chip
          key={kind}
          label={
            kind === "nextOpening"
              ? formatDayAndTime(dueAt, openedAt, t)
              : t(`followUps.presets.${kind}`)
          }
          isSelected={dueAt === value}
          onPress={() => onChange(dueAt)}
        />
      ))}
      <Chip
        label={isCustom ? formatDayAndTime(value, openedAt, t) : t("followUps.pickTime")}
        isSelected={isCustom}
        onPress={openPicker}
      />
      {allowsNone && (
        <Chip
          label={t("followUps.none")}
          isSelected={value === NO_FOLLOW_UP}
          onPress={() => onChange(NO_FOLLOW_UP)}
        />
      )}
    </ChipGroup>
  );
}
