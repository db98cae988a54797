import AsyncStorage from "@react-native-async-storage/async-storage";

import { enqueueUploads } from "@/lib/documents/pendingUploads";
import { getMemberUploads } from "@/lib/stores/uploadStore";
import { createPreparedFile, createUpload } from "@/tests/support/factories";
import { createTestApp, type TestApp } from "@/tests/support/testApp";

let files: TestApp["device"]["files"];

beforeEach(() => {
  files = createTestApp().device.files;
});

function enqueueFrontAndBack() {
  const { memberId, applicationId, borrowerName, type } = createUpload();
  const preparedFiles = [createPreparedFile("front"), createPreparedFile("back")];
  return enqueueUploads(files, { memberId, applicationId, borrowerName, type }, preparedFiles);
}

test("each file is copied and queued under a relative name", async () => {
  await enqueueFrontAndBack();

  expect(files.storePendingFile.mock.calls).toEqual([
    ["file:///cache/front.jpg", "front.jpg"],
    ["file:///cache/back.jpg", "back.jpg"],
  ]);
  expect(getMemberUploads("member-a")).toEqual([
    createUpload({ id: "front" }),
    createUpload({ id: "back" }),
  ]);
});

test("if the second copy fails, nothing is kept", async () => {
  files.storePendingFile.mockResolvedValueOnce(undefined).mockRejectedValue(new Error("disk full"));

  await expect(enqueueFrontAndBack()).rejects.toMatchObject({ reason: "notStored" });

  expect(getMemberUploads("member-a")).toEqual([]);
  expect(files.deletePendingFile.mock.calls).toEqual([["front.jpg"], ["back.jpg"]]);
});

test("if the queue cannot be persisted, nothing is kept", async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk full"));

  await expect(enqueueFrontAndBack()).rejects.toMatchObject({ reason: "notStored" });

  expect(getMemberUploads("member-a")).toEqual([]);
});
