/** Runs axios's XHR adapter on React Native's XMLHttpRequest and FormData, as a phone does. */

import { Buffer } from "node:buffer";

import { createApiClient } from "@/lib/api/client";
import { exportApplications, previewImport } from "@/lib/api/spreadsheets";
import { createTokenStore } from "@/lib/api/tokenStore";
import { nativeFiles } from "@/lib/device/files";
import { createFakeDevice } from "@/tests/support/fakeDevice";

jest.mock("react-native/Libraries/Network/RCTNetworking", () => ({
  default: { sendRequest: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) },
}));
jest.mock("axios", () => {
  // axios reads both globals when it is imported.
  for (const name of ["XMLHttpRequest", "FormData"]) {
    Object.assign(globalThis, {
      [name]: jest.requireActual(`react-native/Libraries/Network/${name}`).default,
    });
  }
  return jest.requireActual("axios");
});
jest.useFakeTimers();

const networking = jest.requireMock("react-native/Libraries/Network/RCTNetworking").default;
const REQUEST_ID = 1;

async function createClient() {
  const tokenStore = createTokenStore(createFakeDevice().secureStorage);
  await tokenStore.saveTokens({ accessToken: "access", refreshToken: "refresh" });
  return createApiClient("https://sopan.example", tokenStore, jest.fn());
}

async function getNativeRequest() {
  await jest.advanceTimersByTimeAsync(0);
  const [, , url, headers, body, responseType, , , onCreate] = networking.sendRequest.mock.lastCall;
  onCreate(REQUEST_ID);
  return { url, headers, body, responseType };
}

function emitNativeEvent(name: string, ...values: unknown[]) {
  Object.fromEntries(networking.addListener.mock.calls)[name]([REQUEST_ID, ...values]);
}

test("an import streams its file by URI, and leaves the boundary to the native side", async () => {
  const form = new FormData();
  const file = { uri: "file:///cache/leads.csv", name: "leads.csv", mimeType: "text/csv" };
  await nativeFiles.appendFormFile(form, "file", file);

  void previewImport(await createClient(), form, jest.fn());

  const { headers, body } = await getNativeRequest();
  expect(headers).not.toHaveProperty("content-type");
  expect(body.getParts()).toMatchObject([
    { fieldName: "file", uri: "file:///cache/leads.csv", headers: { "content-type": "text/csv" } },
  ]);
});

test("an export resolves to the bytes of the response", async () => {
  const workbook = exportApplications(await createClient(), {});

  expect(await getNativeRequest()).toMatchObject({ responseType: "base64" });
  emitNativeEvent("didReceiveNetworkResponse", 200, {});
  emitNativeEvent("didReceiveNetworkData", Buffer.of(0x50, 0x4b, 0xff).toString("base64"));
  emitNativeEvent("didCompleteNetworkResponse", null);

  expect([...new Uint8Array(await workbook)]).toEqual([0x50, 0x4b, 0xff]);
});
