import { Platform } from "react-native";

/** Defines tests under one Jest preset, without listing them as skipped under the other. */
export function describePlatform(platform: "android" | "ios", defineTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}

export function mockApiLevel(apiLevel: number) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
}
