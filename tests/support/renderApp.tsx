import { render } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { getNetworkStateAsync } from "expo-network";
import { Linking } from "react-native";

import { AppRoot } from "@/AppRoot";
import type { Role } from "@/lib/api/types";
import { useSessionStore } from "@/lib/stores/sessionStore";
import { removeAllSheets } from "@/lib/stores/sheetStore";

import { pressElement, waitUntilSettled } from "./actions";
import { createProfile } from "./factories";
import { stubDefaultResponses, stubProfile } from "./responses";
import { closeApp } from "./screenSetup";
import { createTestApp, restartApp, startSession, type TestApp } from "./testApp";

let app: TestApp;

/** The fake phone of the current test. */
export let device: TestApp["device"];

beforeEach(() => {
  app = createTestApp();
  device = app.device;
  device.reminders.getPermission.mockResolvedValue("granted");
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  stubDefaultResponses();
});

/** Starts the app from what the phone has stored, as a link to `path` would. */
export async function launchApp(path = "/") {
  // expo-router reads the first on iOS and the second on Android.
  jest.mocked(getLinkingURL).mockReturnValue(`sopan://${path}`);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`sopan://${path}`);
  removeAllSheets();
  render(<AppRoot apiUrl={app.apiUrl} device={device} />);
  await waitUntilSettled();
}

/** Starts the app on a phone where Asha Rao is signed in with `role`. */
export async function launchAppAs(role: Role, path?: string) {
  const member = { ...createProfile(), role };
  stubProfile(member);
  await startSession(app, member.id);
  await useSessionStore.setState({ member });
  await launchApp(path);
}

/** Kills the app, which keeps only its storage, and starts it again. */
export async function relaunchApp(path?: string) {
  await closeApp();
  await restartApp(app);
  await launchApp(path);
}

/** Opens the phone's date picker with the control `name`, and picks `timestamp` in it. */
export function pickDate(name: string, timestamp: string, role = "button") {
  device.openDateTimePicker.mockImplementation(({ onSelect }) => onSelect(new Date(timestamp)));
  return pressElement(role, name);
}
