import type { ExpoConfig } from "expo/config";

import brandColors from "./constants/brandColors.json";
import englishTexts from "./locales/native/en.json";
import { version } from "./package.json";

const APPLICATION_ID = "com.sopan.app";
const apiUrl = process.env.SOPAN_API_URL;

if (process.env.NODE_ENV === "production" && !apiUrl?.startsWith("https://")) {
  throw new Error(`SOPAN_API_URL must be an https URL in a release build, got ${apiUrl}`);
}

const config: ExpoConfig = {
  name: "Sopan",
  slug: "sopan",
  scheme: "sopan",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  backgroundColor: brandColors.paper,
  icon: "./assets/icon.png",
  locales: { en: "./locales/native/en.json", hi: "./locales/native/hi.json" },
  extra: { apiUrl, bugsnagApiKey: process.env.BUGSNAG_API_KEY },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the cached borrower data and the pending documents off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: brandColors.ink,
    },
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-localization", { supportedLocales: ["en", "hi"] }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 120, backgroundColor: brandColors.paper },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: brandColors.ink }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        photosPermission: englishTexts.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
