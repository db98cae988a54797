import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";

import { openNativeDateTimePicker } from "@/components/form/openNativeDateTimePicker";
import { setLanguage } from "@/lib/i18n";
import { openSheet } from "@/lib/stores/sheetStore";

import { describePlatform } from "../support/platform";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("@/components/form/DateTimeSheet", () => ({ DateTimeSheet: "DateTimeSheet" }));
jest.mock("@/lib/stores/sheetStore", () => ({ openSheet: jest.fn() }));

const TODAY = new Date("2027-02-09T10:00+05:30");
const CHOSEN_DAY = new Date("2027-02-12T10:00+05:30");
const CHOSEN_TIME = new Date("2027-02-12T16:30+05:30");

const options = { value: TODAY, minimumDate: TODAY, onSelect: jest.fn() };

describePlatform("android", () => {
  const openDialog = DateTimePickerAndroid.open as jest.Mock;

  function confirmDialog(date: Date) {
    openDialog.mock.lastCall[0].onValueChange({}, date);
  }

  test("a date takes one dialog", () => {
    openNativeDateTimePicker({ ...options, mode: "date" });

    confirmDialog(CHOSEN_DAY);

    expect(options.onSelect.mock.calls).toEqual([[CHOSEN_DAY]]);
  });

  test("a date and time take two dialogs, the second on the chosen day", () => {
    openNativeDateTimePicker({ ...options, mode: "datetime" });

    confirmDialog(CHOSEN_DAY);
    confirmDialog(CHOSEN_TIME);

    expect(openDialog.mock.calls).toMatchObject([
      [{ mode: "date", minimumDate: TODAY }],
      [{ mode: "time", value: CHOSEN_DAY }],
    ]);
    expect(options.onSelect.mock.calls).toEqual([[CHOSEN_TIME]]);
  });
});

describePlatform("ios", () => {
  const setDate = jest.fn();

  function openPicker() {
    openNativeDateTimePicker({ ...options, mode: "datetime" });
    const [sheet] = (openSheet as jest.Mock).mock.lastCall;
    return sheet.props.renderPicker(TODAY, setDate);
  }

  test("the picker is inline, in the app's language", () => {
    setLanguage("hi");

    expect(openPicker().props).toMatchObject({
      mode: "datetime",
      display: "inline",
      locale: "hi-IN",
      minimumDate: TODAY,
    });
  });

  test("a change in the picker reaches its sheet", () => {
    openPicker().props.onValueChange({}, CHOSEN_TIME);

    expect(setDate).toHaveBeenCalledWith(CHOSEN_TIME);
  });
});
