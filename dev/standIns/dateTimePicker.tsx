import { DateTimeSheet } from "@/components/form/DateTimeSheet";
import { colors, fontFamilies, radii } from "@/constants/theme";
import type { DateTimePickerOptions } from "@/lib/device/types";
import { openSheet } from "@/lib/stores/sheetStore";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

const INPUTS = {
  date: { type: "date", pattern: "yyyy-MM-dd" },
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm" },
};
const INPUT_STYLE = {
  padding: 14,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.input,
  font: `16px ${fontFamilies.latin.regular}`,
};

export function openBrowserDateTimePicker(options: DateTimePickerOptions): void {
  const { type, pattern } = INPUTS[options.mode];
  const formatValue = (date: Date | undefined) => date && lightFormat(date, pattern);
  openSheet(
    <DateTimeSheet
      options={options}
      renderPicker={(date, setDate) => (
        <input
          aria-label="Browser date picker"
          type={type}
          defaultValue={formatValue(date)}
          min={formatValue(options.minimumDate)}
          max={formatValue(options.maximumDate)}
          onChange={({ target }) => target.value && setDate(parseISO(target.value))}
          style={INPUT_STYLE}
        />
      )}
    />,
  );
}
