import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { setItemAsync } from "expo-secure-store";
import type { ComponentType } from "react";
import { AppRegistry, Platform } from "react-native";

import {
  chooseOption,
  createProfile,
  enterText,
  expectText,
  pressButton,
  runAndSettle,
  server,
  stubProfile,
  waitUntilSettled,
} from "@/tests/support";

jest.mock("expo-constants", () => {
  const constants = jest.requireActual("expo-constants");
  const expoConfig = { extra: { apiUrl: "https://api.sopan.example/" } };
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } };
});

jest.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: "undetermined" }),
  setNotificationHandler: jest.fn(),
}));

jest.mock("expo-secure-store", () => ({
  getItemAsync: async () => null,
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

const TOKENS = { accessToken: "access", refreshToken: "refresh" };

let RegisteredApp: ComponentType;

beforeAll(() => {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("@/index");
  RegisteredApp = registerComponent.mock.lastCall![1]();
});

beforeEach(async () => {
  stubProfile(createProfile());
  server.onPost("/auth/code").reply(204);
  server.onPost("/auth/verify").reply(200, { ...TOKENS, member: createProfile() });
  render(<RegisteredApp />);
  await waitUntilSettled();
  await enterText("Mobile number", "9000000001");
  await pressButton("Send code");
  await enterText("6-digit code", "123456");
});

async function pickInAndroidDialogs(date: Date) {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  for (const mode of ["date", "time"]) {
    expect(openDialog.mock.lastCall?.[0].mode).toBe(mode);
    await runAndSettle(() => openDialog.mock.lastCall?.[0].onValueChange?.({} as never, date));
  }
}

async function pickInIosSheet(date: Date) {
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, date);
  await pressButton("Done");
}

test("the production entry signs in at the configured URL and stores the tokens securely", () => {
  expectText("Sunita Verma");
  expect(server.history.post[0]?.baseURL).toBe("https://api.sopan.example");
  expect(setItemAsync).toHaveBeenCalledWith(
    "sopan.tokens",
    JSON.stringify(TOKENS),
    expect.anything(),
  );
});

test("the production entry takes a follow-up's time from the platform's picker", async () => {
  const pickDateTime = Platform.OS === "android" ? pickInAndroidDialogs : pickInIosSheet;
  await chooseOption("Add follow-up", "Pick a time");

  await pickDateTime(new Date("2027-02-20T15:30+05:30"));

  expectText("20 Feb, 3:30 pm");
});
