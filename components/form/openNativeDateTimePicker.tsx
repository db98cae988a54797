import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform, StyleSheet } from "react-native";

import { colors } from "@/constants/theme";
import type { DateTimePickerOptions } from "@/lib/device/types";
import { i18n } from "@/lib/i18n";
import { openSheet } from "@/lib/stores/sheetStore";

import { DateTimeSheet } from "./DateTimeSheet";

export function openNativeDateTimePicker(options: DateTimePickerOptions): void {
  if (Platform.OS === "android") openAndroidDialogs(options);
  else openIosSheet(options);
}

/** Android has no combined mode: the time dialog follows the date dialog. */
function openAndroidDialogs({ mode, onSelect, ...range }: DateTimePickerOptions): void {
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: "time",
      value: date,
      onValueChange: (_event, dateTime) => onSelect(dateTime),
    });
  }

  DateTimePickerAndroid.open({
    ...range,
    mode: "date",
    onValueChange: (_event, date) => (mode === "date" ? onSelect(date) : openTimeDialog(date)),
  });
}

function openIosSheet(options: DateTimePickerOptions): void {
  openSheet(
    <DateTimeSheet
      options={options}
      renderPicker={(date, setDate) => (
        <DateTimePicker
          mode={options.mode}
          display="inline"
          themeVariant="light"
          accentColor={colors.info}
          locale={`${i18n.language}-IN`}
          minimumDate={options.minimumDate}
          maximumDate={options.maximumDate}
          value={date}
          onValueChange={(_event, newDate) => setDate(newDate)}
          style={styles.picker}
        />
      )}
    />,
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
