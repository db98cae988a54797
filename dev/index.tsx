// The browser preview: the whole app, with stand-ins for what only a phone can do.

import "@expo/metro-runtime";

import { AppRoot } from "@/AppRoot";
import { validateApiUrl } from "@/lib/config";
import type { DeviceServices } from "@/lib/device/types";
import { registerRootComponent } from "expo";

import { openBrowserDateTimePicker } from "./standIns/dateTimePicker";
import { browserFiles } from "./standIns/files";
import { isPermissionGranted } from "./standIns/permissions";
import { createBrowserReminders } from "./standIns/reminders";
import { showSystemBanner } from "./standIns/systemBanner";
import { suppressClicksAfterDrags } from "./standIns/touch";

const device: DeviceServices = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
  },
  reminders: createBrowserReminders(),
  files: browserFiles,
  crashReporter: { setMember: () => undefined, reportError: (error) => console.error(error) },
  openDateTimePicker: openBrowserDateTimePicker,
  requestCameraPermission: async () => isPermissionGranted("camera"),
  openSettings: async () => showSystemBanner("A phone opens its settings here."),
  placeCall: async (phone) => showSystemBanner(`A phone dials ${phone} here.`),
};
const apiUrl = validateApiUrl(process.env.EXPO_PUBLIC_API_URL, false);

suppressClicksAfterDrags();
registerRootComponent(() => <AppRoot apiUrl={apiUrl} device={device} />);
