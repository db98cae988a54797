import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";

import brandColors from "./constants/brandColors.json";
import englishTexts from "./locales/native/en.json";
import { version } from "./package.json";

const APPLICATION_ID = "com.sopan.app";

/** Declared by Expo's template or by a library, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // androidx.biometric, through expo-secure-store
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // installreferrer, through expo-application
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // firebase-messaging, through expo-notifications
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
  // ShortcutBadger, through expo-notifications
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const STATIC_CONFIG: ExpoConfig = {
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
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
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
    // Android 12 ignores `allowBackup` in a phone-to-phone transfer. This plugin's backup rules
    // keep the app's files and databases out of one.
    ["expo-secure-store", { faceIDPermission: false }],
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

/** expo-notifications always adds the entitlement, which local reminders do not need. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

/** A function, because `expo export` imports this file before it sets NODE_ENV and loads `.env`. */
export default function createConfig(): ExpoConfig {
  const apiUrl = process.env.SOPAN_API_URL;
  if (process.env.NODE_ENV === "production" && !apiUrl?.startsWith("https://")) {
    throw new Error(`SOPAN_API_URL must be an https URL in a release build, got ${apiUrl}`);
  }
  const extra = { apiUrl, bugsnagApiKey: process.env.BUGSNAG_API_KEY };
  // Config plugins mutate the object that they receive.
  return withoutPushEntitlement({ ...structuredClone(STATIC_CONFIG), extra });
}
