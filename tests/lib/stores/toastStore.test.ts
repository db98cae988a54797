import { notificationAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";

import { showErrorToast, showSuccessToast } from "@/lib/stores/toastStore";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

test.each([
  ["success", showSuccessToast],
  ["error", showErrorToast],
])("the %s toast gives haptic feedback of its kind", (feedbackType, showToast) => {
  showToast("Note saved");

  expect(notificationAsync).toHaveBeenCalledWith(feedbackType);
});

test("a toast is announced to screen readers", () => {
  showSuccessToast("Note saved");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Note saved");
});
