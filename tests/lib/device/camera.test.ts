import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";

import { requestCameraPermission } from "@/lib/device/camera";

import { describePlatform, mockApiLevel } from "../support/platform";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const requestCamera = requestCameraPermissionsAsync as jest.Mock;
const requestStorage = requestMediaLibraryPermissionsAsync as jest.Mock;

test.each([true, false])(
  "only the camera permission is requested (granted: %s)",
  async (granted) => {
    mockApiLevel(29);
    requestCamera.mockResolvedValue({ granted });

    expect(await requestCameraPermission()).toBe(granted);
    expect(requestStorage).not.toHaveBeenCalled();
  },
);

describePlatform("android", () => {
  test.each([true, false])("Android 9 needs write access too (granted: %s)", async (granted) => {
    mockApiLevel(28);
    requestCamera.mockResolvedValue({ granted: true });
    requestStorage.mockResolvedValue({ granted });

    expect(await requestCameraPermission()).toBe(granted);
    expect(requestStorage).toHaveBeenCalledWith(true);
  });
});
