import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";

import type { Schemas } from "@/lib/api/types";
import {
  APPLICATION_URL,
  createDocument,
  device,
  expectNoText,
  expectText,
  getButton,
  getRequestBodies,
  getRequests,
  getTimestamp,
  launchAppAs,
  pressButton,
  relaunchApp,
  selectOption,
  server,
  setConnected,
  stubList,
  withholdReply,
} from "@/tests/support";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate(uri: string) {
      const release = jest.fn();
      const image = { width: 1600, height: 1200, saveAsync: async () => ({ uri }), release };
      return { renderAsync: async () => image, release };
    },
  },
}));

const DOCUMENTS_URL = `${APPLICATION_URL}/documents`;
const LINK_URL = "/documents/upload-1/link";
const SIGNED_URL = "https://files.example/signed";
const MEGABYTE = 1024 * 1024;

function createPhotoResult(...names: string[]) {
  const assets = names.map((name) => ({ uri: `file:///${name}.jpg`, width: 1600, height: 1200 }));
  return { canceled: false as const, assets };
}

function pickFile(name: string, mimeType: string, sizeBytes: number) {
  const content = mimeType === "application/pdf" ? "%PDF-1.7" : "PK";
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: `file:///${name}`, name, mimeType, lastModified: 0 }],
  });
  device.files.readFirstBytes.mockResolvedValue(new TextEncoder().encode(content));
  device.files.getFileSize.mockResolvedValue(sizeBytes);
  return pressButton("Files");
}

function openDocuments() {
  return launchAppAs("agent", `${APPLICATION_URL}?section=documents`);
}

describe("upload", () => {
  beforeEach(async () => {
    const target: Schemas["DocumentUploadTarget"] = {
      documentId: "upload-1",
      uploadUrl: SIGNED_URL,
      confirmed: false,
    };
    server.onPost(DOCUMENTS_URL).reply(201, target);
    server.onPost(/\/confirm$/).reply(() => {
      stubList(DOCUMENTS_URL, [createDocument()]);
      return [200, createDocument()];
    });
    device.requestCameraPermission.mockResolvedValue(true);
    device.files.readFirstBytes.mockResolvedValue(new Uint8Array([0xff, 0xd8, 0xff]));
    device.files.getFileSize.mockResolvedValue(300_000);
    jest.mocked(launchCameraAsync).mockResolvedValue(createPhotoResult("front"));
    await openDocuments();
    await pressButton("PAN card");
  });

  test("a camera photo is uploaded and ticks its type in the checklist", async () => {
    await pressButton("Camera");
    await pressButton("Upload 1 file");

    expect(getRequestBodies("post", DOCUMENTS_URL)).toMatchObject([
      { type: "pan", mimeType: "image/jpeg", sizeBytes: 300_000 },
    ]);
    expectText("1 file · 293 KB");
  });

  test("a discarded photo is deleted from the phone", async () => {
    await pressButton("Camera");
    device.files.clearPickedFiles.mockClear();

    await pressButton("Close");
    await pressButton("Discard");

    expect(device.files.clearPickedFiles).toHaveBeenCalledTimes(1);
  });

  test("gallery photos are uploaded under the chosen type, without a removed one", async () => {
    jest
      .mocked(launchImageLibraryAsync)
      .mockResolvedValue(createPhotoResult("front", "blurred", "back"));

    await pressButton("Gallery");
    await pressButton("Remove Photo 2");
    await selectOption("Aadhaar");
    await pressButton("Upload 2 files");

    expect(device.files.storePendingFile.mock.calls.map(([uri]) => uri)).toEqual([
      "file:///front.jpg",
      "file:///back.jpg",
    ]);
    expect(getRequestBodies("post", DOCUMENTS_URL)).toMatchObject([
      { type: "aadhaar" },
      { type: "aadhaar" },
    ]);
  });

  test("a denied camera offers the settings, and a PDF still uploads with progress", async () => {
    device.requestCameraPermission.mockResolvedValue(false);
    device.files.uploadFile.mockImplementation(({ onProgress }) => {
      onProgress(0.4);
      return withholdReply();
    });

    await pressButton("Camera");
    await pressButton("Open settings");
    expect(device.openSettings).toHaveBeenCalledTimes(1);
    expect(launchCameraAsync).not.toHaveBeenCalled();

    await pickFile("pan.pdf", "application/pdf", 2 * MEGABYTE);
    await pressButton("Upload 1 file");
    expectText("40% of 2 MB");
  });

  test.each([
    ["scan.pdf", "application/pdf", 15, "scan.pdf · This file is 15 MB. The limit is 10 MB."],
    ["scan.zip", "application/zip", 1, /scan.zip · This 1 MB file is not a photo or a PDF/],
  ])("%s is refused before any upload", async (name, mimeType, megabytes, expectedText) => {
    await pickFile(name, mimeType, megabytes * MEGABYTE);

    expectText(expectedText);
    expect(getButton("Upload")).toBeDisabled();
  });

  test("an upload waits while offline, and continues on reconnect", async () => {
    await setConnected(false);
    await pressButton("Camera");
    await pressButton("Upload 1 file");
    expectText("Queued · 293 KB");

    await setConnected(true);

    expectText("1 file · 293 KB");
  });

  describe("that the server refused", () => {
    beforeEach(async () => {
      device.files.uploadFile.mockResolvedValueOnce({ status: 415 });
      await pressButton("Camera");
      await pressButton("Upload 1 file");
    });

    test("states the reason and can be retried", async () => {
      expectText("Not saved for Sunita Verma: PAN card", "This type of file cannot be used here.");

      await pressButton("Retry");

      expectText("1 file · 293 KB");
      expectNoText(/Not saved/);
    });

    test("can be removed, with its copy on the phone", async () => {
      await pressButton("Remove PAN card");
      await pressButton("Remove");

      expect(device.files.deletePendingFile).toHaveBeenCalledTimes(1);
      expect(screen.getAllByText("Not added")).toHaveLength(6);
    });
  });

  describe("when Android kills the app behind the camera", () => {
    beforeEach(async () => {
      await pressButton("Camera");
      jest.mocked(launchCameraAsync).mockImplementation(withholdReply);
      await pressButton("Camera");
      jest.mocked(getPendingResultAsync).mockResolvedValue(createPhotoResult("back"));
    });

    test("both photos are recovered for the same application and type", async () => {
      await relaunchApp();
      await pressButton("Upload 2 files");

      expect(getRequestBodies("post", DOCUMENTS_URL)).toMatchObject([
        { type: "pan" },
        { type: "pan" },
      ]);
    });

    test("a recovered photo that is refused is reported", async () => {
      device.files.getFileSize.mockResolvedValue(11 * MEGABYTE);

      await relaunchApp();

      expectText("This file is 11 MB. The limit is 10 MB.", "Upload 1 file");
    });
  });
});

describe("stored documents", () => {
  async function openPanList(overrides = {}) {
    stubList(DOCUMENTS_URL, [{ ...createDocument(), ...overrides }]);
    server.onGet(LINK_URL).reply(200, { url: SIGNED_URL, expiresAt: getTimestamp(1) });
    await openDocuments();
    await pressButton("PAN card");
  }

  test("each view of an image fetches a new link, and caches nothing", async () => {
    await openPanList();

    await pressButton("PAN card 1");
    await pressButton("Close");
    await pressButton("PAN card 1");

    expect(getRequests("get", LINK_URL)).toHaveLength(2);
    expect(screen.UNSAFE_getByProps({ source: SIGNED_URL }).props.cachePolicy).toBe("none");
  });

  test("the viewer explains a missing network and can retry", async () => {
    await openPanList();
    await setConnected(false);
    await pressButton("PAN card 1");
    expectText(/You are offline/);
    await setConnected(true);

    await pressButton("Retry");

    expect(getRequests("get", LINK_URL)).toHaveLength(1);
    expectNoText("Retry");
  });

  test("a colleague's PDF opens in the phone's viewer, and cannot be removed", async () => {
    await openPanList({ mimeType: "application/pdf", canRemove: false });

    await pressButton("PAN card 1");

    expect(device.files.openPdf).toHaveBeenCalledWith(SIGNED_URL);
    expect(screen.queryByLabelText("Remove PAN card 1")).toBeNull();
  });

  test("the uploader removes a document after a confirmation", async () => {
    server.onDelete("/documents/upload-1").reply(204);
    await openPanList();
    await pressButton("Remove PAN card 1");
    stubList(DOCUMENTS_URL, []);

    await pressButton("Remove");

    expect(server.history.delete).toHaveLength(1);
    expect(screen.getAllByText("Not added")).toHaveLength(6);
  });
});
