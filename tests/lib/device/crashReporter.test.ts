import Bugsnag from "@bugsnag/expo";
import { refresh as refreshNetInfo } from "@react-native-community/netinfo";
import { File } from "expo-file-system";
import { NativeModules } from "react-native";

import { listApplications } from "@/lib/api/applications";
import { createCrashReporter } from "@/lib/device/crashReporter";
import { advanceTime, createSignedInApp, flushPromises, server } from "@/tests/support/testApp";

// Bugsnag and NetInfo are the real libraries. Only the native modules beneath them are mocks.
jest.mock("expo-secure-store", () => ({
  getItem: () => "cdeviceid0000000000000000",
  setItem: jest.fn(),
}));

const API_KEY = "0123456789abcdef0123456789abcdef";

const mockFetch = jest.fn();
const defaultErrorHandler = jest.fn();

let reporter: ReturnType<typeof createCrashReporter>;

beforeAll(() => {
  // As on iOS, `isInternetReachable` is missing, which by default starts NetInfo's own probe.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: "wifi", isConnected: true });
  globalThis.fetch = mockFetch;
  ErrorUtils.setGlobalHandler(defaultErrorHandler);
});

beforeEach(() => {
  mockFetch.mockResolvedValue({ ok: true, status: 202 });
  reporter = createCrashReporter(API_KEY);
  reporter.setMember({ id: "member-a", orgId: "organisation-1" });
});

async function getSentBody(): Promise<string> {
  await flushPromises();
  expect(mockFetch.mock.calls).toMatchObject([["https://notify.bugsnag.com", { method: "POST" }]]);
  return mockFetch.mock.lastCall[1].body;
}

async function getSentEvent() {
  return JSON.parse(await getSentBody()).events[0];
}

describe("the report of a failed search", () => {
  beforeEach(async () => {
    const { client } = await createSignedInApp();
    server.onGet("/applications").reply(500, { code: "internal_error", message: "Sunita" });
    const filters = { search: "Sunita", cursor: null };
    await listApplications(client, filters, new AbortController().signal).catch(
      reporter.reportError,
    );
  });

  test("holds the error, the member id and the organisation id", async () => {
    const event = await getSentEvent();

    expect(event.exceptions).toMatchObject([
      { errorClass: "ApiError", message: "request failed with status 500 and code internal_error" },
    ]);
    expect(event.user).toEqual({ id: "member-a" });
    expect(event.metaData).toEqual({ organisation: { id: "organisation-1" } });
  });

  test.each(["Sunita", "sopan.example", "cdeviceid"])("does not contain %s", async (text) => {
    expect(await getSentBody()).not.toContain(text);
  });

  test("holds no breadcrumb", async () => {
    expect((await getSentEvent()).breadcrumbs).toEqual([]);
  });
});

test("a report without a member has no user id and no device id", async () => {
  reporter.setMember(null);

  reporter.reportError(new Error("failed"));

  const event = await getSentEvent();
  expect(event.user).toEqual({});
  expect(event.device).not.toHaveProperty("id");
});

test.each([
  ["a message", new Error("Unable to open /applications?search=Sunita")],
  ["a message line that resembles a stack frame", new Error("failed\nat 10:30 call Sunita")],
  ["a cause", new TypeError("failed", { cause: new Error("Sunita") })],
  ["a thrown string", "Sunita"],
  ["a thrown object", { borrowerName: "Sunita" }],
])(
  "an unhandled error is reported without the borrower data in %s",
  async (_description, error) => {
    ErrorUtils.getGlobalHandler()(error, false);

    expect(await getSentBody()).not.toContain("Sunita");
  },
);

test("an undelivered report is neither stored nor sent again", async () => {
  const writeFile = jest.spyOn(File.prototype, "write");
  mockFetch.mockRejectedValue(new TypeError("Network request failed"));

  reporter.reportError(new Error("failed"));
  await advanceTime(600_000);

  expect(mockFetch).toHaveBeenCalledTimes(1);
  expect(writeFile).not.toHaveBeenCalled();
});

test("a fatal error reaches React Native's handler although Bugsnag never answers", async () => {
  mockFetch.mockImplementation(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );
  const error = new Error("failed");

  ErrorUtils.getGlobalHandler()(error, true);
  await advanceTime(4_000);

  expect(defaultErrorHandler).toHaveBeenCalledWith(error, true);
});

test("without an error there is no request, from Bugsnag or from NetInfo", async () => {
  await refreshNetInfo();
  await advanceTime(600_000);

  expect(mockFetch).not.toHaveBeenCalled();
});

test("without a key Bugsnag is not started", () => {
  const startBugsnag = jest.spyOn(Bugsnag, "start").mockClear();

  createCrashReporter(undefined);

  expect(startBugsnag).not.toHaveBeenCalled();
});

test("if Bugsnag fails to start, errors go to the console", () => {
  const logError = jest.spyOn(console, "error").mockImplementation();
  jest.spyOn(Bugsnag, "start").mockImplementationOnce(() => {
    throw new Error("decryption failed");
  });

  createCrashReporter(API_KEY).reportError(new Error("failed"));

  expect(logError).toHaveBeenLastCalledWith(new Error("failed"));
});
