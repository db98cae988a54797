import { AppState, type AppStateStatus } from "react-native";

/** Calls the listeners that the current test's code has added to React Native's mock. */
export function emitAppState(state: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
}
