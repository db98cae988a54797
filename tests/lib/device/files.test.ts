import { Directory, File, Paths, UploadType } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { openBrowserAsync } from "expo-web-browser";

import { nativeFiles } from "@/lib/device/files";

import { describePlatform } from "../support/platform";

// expo-file-system runs on the in-memory mock of its native module.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

const SIGNED_URL = "https://sopan.example/signed";

afterEach(() => {
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
});

function createCachedFile(directoryName = "DocumentPicker") {
  new Directory(Paths.cache, directoryName).create();
  const file = new File(Paths.cache, directoryName, "statement.pdf");
  file.write("%PDF-1.7");
  return file;
}

function getCacheDirectoryNames() {
  return Paths.cache
    .list()
    .map(({ name }) => name)
    .sort();
}

test("the size of a file is read", async () => {
  expect(await nativeFiles.getFileSize(createCachedFile().uri)).toBe(8);
});

test.each([
  [5, "%PDF-"],
  [1024, "%PDF-1.7"],
])("the first %i bytes of a short file are %s", async (byteCount, expected) => {
  const bytes = await nativeFiles.readFirstBytes(createCachedFile().uri, byteCount);

  expect(String.fromCharCode(...bytes)).toBe(expected);
});

test("a pending file is copied to the document directory", async () => {
  await nativeFiles.storePendingFile(createCachedFile().uri, "upload-1.pdf");

  const uri = await nativeFiles.getPendingFileUri("upload-1.pdf");
  expect(uri).toBe(`${Paths.document.uri}pending-uploads/upload-1.pdf`);
  expect(await new File(uri).text()).toBe("%PDF-1.7");
});

test("deleting a pending file is idempotent", async () => {
  await nativeFiles.storePendingFile(createCachedFile().uri, "upload-1.pdf");

  await nativeFiles.deletePendingFile("upload-1.pdf");
  await nativeFiles.deletePendingFile("upload-1.pdf");

  expect(new File(await nativeFiles.getPendingFileUri("upload-1.pdf")).exists).toBe(false);
});

test.each([
  ["clearPickedFiles", ["uploads", "viewed-files"]],
  ["clearViewedFiles", ["DocumentPicker", "ImageManipulator", "ImagePicker"]],
] as const)("%s leaves only %j", async (method, expectedNames) => {
  ["DocumentPicker", "ImageManipulator", "ImagePicker", "uploads", "viewed-files"].forEach((name) =>
    createCachedFile(name),
  );

  await nativeFiles[method]();

  expect(getCacheDirectoryNames()).toEqual(expectedNames);
});

describe("uploadFile", () => {
  const upload = jest.spyOn(File.prototype, "upload");
  const request = {
    uri: "file:///pending/upload-1.pdf",
    url: SIGNED_URL,
    mimeType: "application/pdf",
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };

  beforeEach(() => {
    upload.mockImplementation(async (_url, options) => {
      options?.onProgress?.({ bytesSent: 250, totalBytes: 1_000 });
      return { status: 503, body: "", headers: {} };
    });
  });

  test("sends the multipart field `file`", async () => {
    await nativeFiles.uploadFile(request);

    expect(upload.mock.lastCall).toMatchObject([
      SIGNED_URL,
      { uploadType: UploadType.MULTIPART, fieldName: "file", mimeType: "application/pdf" },
    ]);
  });

  test("reports progress as a fraction", async () => {
    await nativeFiles.uploadFile(request);

    expect(request.onProgress).toHaveBeenCalledWith(0.25);
  });

  test("resolves with an error status", async () => {
    expect(await nativeFiles.uploadFile(request)).toMatchObject({ status: 503 });
  });
});

test("a second export of the same name is shared with its own content", async () => {
  await nativeFiles.shareFile(Uint8Array.of(1, 2, 3).buffer, "export.xlsx", "application/zip");

  await nativeFiles.shareFile(Uint8Array.of(4, 5).buffer, "export.xlsx", "application/zip");

  const file = new File(Paths.cache, "viewed-files", "export.xlsx");
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: "application/zip" });
  expect([...(await file.bytes())]).toEqual([4, 5]);
});

describePlatform("android", () => {
  test("a PDF opens from the cache by content URI, with read permission", async () => {
    await nativeFiles.openPdf(SIGNED_URL);

    const [file] = new Directory(Paths.cache, "viewed-files").list() as File[];
    expect(startActivityAsync).toHaveBeenCalledWith("android.intent.action.VIEW", {
      data: file.contentUri,
      type: "application/pdf",
      flags: 1,
    });
  });

  test("a missing PDF viewer is reported", async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error("No Activity found"));

    await expect(nativeFiles.openPdf(SIGNED_URL)).rejects.toMatchObject({ reason: "noPdfViewer" });
  });

  test("a failed download is reported as being offline", async () => {
    jest.spyOn(File, "downloadFileAsync").mockRejectedValueOnce(new Error("connection reset"));

    await expect(nativeFiles.openPdf(SIGNED_URL)).rejects.toMatchObject({ code: "offline" });
  });
});

describePlatform("ios", () => {
  test("a PDF opens in the in-app browser, without a local copy", async () => {
    await nativeFiles.openPdf(SIGNED_URL);

    expect(openBrowserAsync).toHaveBeenCalledWith(SIGNED_URL);
    expect(getCacheDirectoryNames()).toEqual([]);
  });
});
