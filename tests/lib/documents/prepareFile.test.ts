import { ImageManipulator } from "expo-image-manipulator";

import { prepareFiles } from "@/lib/documents/prepareFile";
import { createFakeFiles } from "@/tests/support/fakeDevice";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const TEN_MEGABYTES = 10_485_760;
const PICKED_URI = "file:///cache/picked";
const JPEG_URI = "file:///cache/ImageManipulator/output.jpg";
const PDF = { header: "%PDF-1.7", mimeType: "application/pdf" };

const files = createFakeFiles();

/** The native decoders apply the EXIF orientation, so `width` and `height` are upright. */
function mockDecodedImage(width: number, height: number) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: JPEG_URI })),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image };
}

function mockPickedFile({ header = "JFIF", mimeType = "image/jpeg", sizeBytes = 2_000_000 } = {}) {
  files.readFirstBytes.mockResolvedValueOnce(new TextEncoder().encode(header));
  files.getFileSize.mockImplementation(async (uri) => (uri === JPEG_URI ? 400_000 : sizeBytes));
  return { uri: PICKED_URI, name: "pan.jpg", mimeType };
}

describe("images", () => {
  test.each([
    ["HEIC bytes named pan.jpg", { header: "\0\0\0\x18ftypheic" }],
    ["a PNG", { header: "PNG", mimeType: "image/png" }],
    ["a 12 MB photo", { sizeBytes: 12_582_912 }],
    ["a photo without an extension", { mimeType: "application/octet-stream" }],
  ])("%s is encoded as a new JPEG", async (_description, file) => {
    const { image } = mockDecodedImage(1200, 800);

    const { preparedFiles } = await prepareFiles(files, [mockPickedFile(file)]);

    expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
    expect(preparedFiles).toMatchObject([
      { uri: JPEG_URI, mimeType: "image/jpeg", sizeBytes: 400_000 },
    ]);
  });

  test.each([
    [4032, 3024, [{ width: 2000 }]],
    // A 4032×3024 JPEG with orientation 6.
    [3024, 4032, [{ height: 2000 }]],
    [2001, 2001, [{ width: 2000 }]],
    [2000, 1500, []],
    [640, 480, []],
  ])("an upright %i×%i image is resized to %j", async (width, height, expectedSizes) => {
    const { context } = mockDecodedImage(width, height);

    await prepareFiles(files, [mockPickedFile()]);

    expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
  });

  test("the original and the resized bitmap are released", async () => {
    const { context, image } = mockDecodedImage(4032, 3024);

    await prepareFiles(files, [mockPickedFile()]);

    expect(image.release).toHaveBeenCalledTimes(2);
    expect(context.release).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["image/jpeg", "unreadableImage"],
    ["application/octet-stream", "unsupportedType"],
  ])("an undecodable file of type %s is refused as %s", async (mimeType, reason) => {
    mockDecodedImage(0, 0).context.renderAsync.mockRejectedValue(new Error("decoding failed"));

    const { refusedFiles } = await prepareFiles(files, [mockPickedFile({ mimeType })]);

    expect(refusedFiles).toMatchObject([{ name: "pan.jpg", error: { reason } }]);
  });
});

describe("PDFs", () => {
  test.each([
    ["with a password", { header: "%PDF-1.7\n<< /Encrypt 5 0 R >>" }],
    ["with bytes before its signature", { header: "\r\n\r\n%PDF-1.4" }],
    ["without an extension", { mimeType: "application/octet-stream" }],
    ["of exactly 10 MB", { sizeBytes: TEN_MEGABYTES }],
  ])("a PDF %s is accepted unchanged", async (_description, file) => {
    const { preparedFiles } = await prepareFiles(files, [mockPickedFile({ ...PDF, ...file })]);

    expect(preparedFiles).toMatchObject([{ uri: PICKED_URI, mimeType: "application/pdf" }]);
  });

  test("a PDF of one byte over 10 MB is refused with its size", async () => {
    const sizeBytes = TEN_MEGABYTES + 1;

    const { refusedFiles } = await prepareFiles(files, [mockPickedFile({ ...PDF, sizeBytes })]);

    expect(refusedFiles).toMatchObject([{ error: { reason: "tooLarge", sizeBytes } }]);
  });
});

test("a file of another type is refused, and the next file is still prepared", async () => {
  const pickedFiles = [
    mockPickedFile({ header: "PK", mimeType: "application/zip" }),
    mockPickedFile(PDF),
  ];

  expect(await prepareFiles(files, pickedFiles)).toMatchObject({
    preparedFiles: [{ mimeType: "application/pdf" }],
    refusedFiles: [{ error: { reason: "unsupportedType", sizeBytes: 2_000_000 } }],
  });
});
