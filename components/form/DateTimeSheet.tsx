import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useSheet } from "@/context/SheetContext";
import type { DateTimePickerOptions } from "@/lib/device/types";

interface DateTimeSheetProps {
  options: DateTimePickerOptions;
  renderPicker: (date: Date, setDate: (date: Date) => void) => ReactNode;
}

/** Frames a date picker that has no dialog of its own. */
export function DateTimeSheet({ options, renderPicker }: DateTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { close } = useSheet();
  const [date, setDate] = useState(options.value);

  function confirmDate(): void {
    options.onSelect(date);
    close();
  }

  return (
    <Sheet
      title={t(`time.pickerTitles.${options.mode}`)}
      footer={<Button label={t("common.done")} onPress={confirmDate} />}
    >
      {renderPicker(date, setDate)}
    </Sheet>
  );
}
