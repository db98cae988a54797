import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { openSettings } from "expo-linking";

import { AppRoot } from "@/AppRoot";
import { openNativeDateTimePicker } from "@/components/form/openNativeDateTimePicker";
import { validateApiUrl } from "@/lib/config";
import { requestCameraPermission } from "@/lib/device/camera";
import { createCrashReporter } from "@/lib/device/crashReporter";
import { placeCall } from "@/lib/device/dialler";
import { nativeFiles } from "@/lib/device/files";
import { createNativeReminders } from "@/lib/device/reminders";
import { nativeSecureStorage } from "@/lib/device/secureStorage";
import type { DeviceServices } from "@/lib/device/types";

const settings = Constants.expoConfig?.extra;

const device: DeviceServices = {
  crashReporter: createCrashReporter(settings?.bugsnagApiKey),
  secureStorage: nativeSecureStorage,
  reminders: createNativeReminders(),
  files: nativeFiles,
  openDateTimePicker: openNativeDateTimePicker,
  requestCameraPermission,
  openSettings,
  placeCall,
};
const apiUrl = validateApiUrl(settings?.apiUrl, !__DEV__);

registerRootComponent(() => <AppRoot apiUrl={apiUrl} device={device} />);
