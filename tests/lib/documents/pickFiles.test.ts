import { getDocumentAsync } from "expo-document-picker";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";

import {
  pickDocuments,
  pickGalleryImages,
  pickSpreadsheet,
  recoverPhoto,
  takePhoto,
} from "@/lib/documents/pickFiles";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const URI = "file:///cache/picked";

function mockPickedDocument(size: number) {
  const assets = [{ uri: URI, name: "statement", size, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
}

describe.each([
  ["takePhoto", takePhoto, launchCameraAsync],
  ["pickGalleryImages", pickGalleryImages, launchImageLibraryAsync],
  ["recoverPhoto", recoverPhoto, getPendingResultAsync],
])("%s", (_name, pickImages, launchPicker) => {
  test("returns an image that has no name or type", async () => {
    const assets = [{ uri: URI, width: 4032, height: 3024, fileName: null }];
    jest.mocked(launchPicker).mockResolvedValue({ canceled: false, assets });

    expect(await pickImages()).toEqual([{ uri: URI, name: "", mimeType: "image/jpeg" }]);
  });

  test("returns nothing when the member cancels", async () => {
    jest.mocked(launchPicker).mockResolvedValue({ canceled: true, assets: null });

    expect(await pickImages()).toEqual([]);
  });
});

test.each([null, { code: "ERR_PICKER", message: "failed" }])(
  "recoverPhoto returns nothing for the pending result %j",
  async (result) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(result);

    expect(await recoverPhoto()).toEqual([]);
  },
);

test("pickDocuments returns a file that has no type", async () => {
  mockPickedDocument(1_000);

  expect(await pickDocuments()).toEqual([
    { uri: URI, name: "statement", mimeType: "application/octet-stream" },
  ]);
});

test("pickDocuments returns nothing when the member cancels", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocuments()).toEqual([]);
});

test("pickSpreadsheet accepts exactly 10 MB", async () => {
  mockPickedDocument(10_485_760);

  expect(await pickSpreadsheet()).toMatchObject({ uri: URI });
});

test("pickSpreadsheet refuses one byte more", async () => {
  mockPickedDocument(10_485_761);

  await expect(pickSpreadsheet()).rejects.toMatchObject({ reason: "tooLarge" });
});
