import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/ServicesContext";
import { formatDate, formatIsoDate } from "@/lib/format/time";

import type { ChoiceProps } from "./ControlledField";
import { SelectBox } from "./SelectBox";

/** Picks today or an earlier day, as "2027-01-09". */
export function DateSelect({ value, onChange, ...box }: ChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();

  function openPicker(): void {
    device.openDateTimePicker({
      mode: "date",
      value: parseISO(value),
      maximumDate: new Date(),
      onSelect: (date) => onChange(formatIsoDate(date)),
    });
  }

  return (
    <SelectBox
      {...box}
      icon="calendar-outline"
      valueLabel={formatDate(value, t)}
      onPress={openPicker}
    />
  );
}
