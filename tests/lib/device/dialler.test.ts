import { openURL } from "expo-linking";
import { AppState } from "react-native";

import { placeCall } from "@/lib/device/dialler";
import { emitAppState } from "@/tests/support/appState";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));
jest.useFakeTimers();

const PHONE = "+918123456789";

test("a call opens the dialler with the number", () => {
  void placeCall(PHONE);

  expect(openURL).toHaveBeenCalledWith("tel:+918123456789");
});

test("a call resolves only when the member returns", async () => {
  const onReturn = jest.fn();
  void placeCall(PHONE).then(onReturn);
  emitAppState("background");
  await jest.advanceTimersByTimeAsync(600_000);
  expect(onReturn).not.toHaveBeenCalled();

  emitAppState("active");
  await jest.advanceTimersByTimeAsync(0);

  expect(onReturn).toHaveBeenCalled();
});

test.each([
  ["confirmed", () => Promise.resolve(true as const)],
  ["cancelled", () => Promise.reject(new Error("Unable to open URL"))],
])("a call resolves after the system's prompt is %s", async (_description, getResult) => {
  jest.mocked(openURL).mockImplementationOnce(() => {
    emitAppState("inactive");
    emitAppState("active");
    return getResult();
  });

  await expect(placeCall(PHONE)).resolves.toBeUndefined();
});

test("without a dialler, a call rejects and removes its listener", async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error("Unable to open URL"));

  await expect(placeCall(PHONE)).rejects.toThrow("Unable to open URL");

  expect(jest.mocked(AppState.addEventListener).mock.results[0].value.remove).toHaveBeenCalled();
});
