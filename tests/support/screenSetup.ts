import { cleanup, getMockContext } from "expo-router/testing-library";

// The first test of a file also transforms the routes when Jest's cache is cold.
jest.setTimeout(120_000);

// The real module calls `require.context`, which only Metro has.
jest.doMock("@/routeContext", () => ({ routeContext: getMockContext("app") }));

// expo-router's testing library has already replaced this module with a copy.
jest.spyOn(jest.requireMock("expo-linking"), "getLinkingURL").mockReturnValue(null);

jest.doMock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

// The measuring half of FlashList's jestSetup, whose other half breaks version 2.0.2.
jest.doMock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const consoleSpies = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];

/** Unmounts the app and leaves it closed for ten minutes. */
export async function closeApp() {
  cleanup();
  // Tests share the cache persister, which stays blocked until its throttled write has run.
  await jest.advanceTimersByTimeAsync(10 * 60_000);
}

afterEach(async () => {
  await closeApp();
  consoleSpies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
});
