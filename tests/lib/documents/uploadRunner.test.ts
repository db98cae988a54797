import type { UploadRequest } from "@/lib/device/types";
import { discardUpload } from "@/lib/documents/pendingUploads";
import { startUploads } from "@/lib/documents/uploadRunner";
import { startQueueReplay } from "@/lib/offline/replayQueue";
import { queryKeys } from "@/lib/query/queryKeys";
import {
  appendUploads,
  getMemberUploads,
  setUploadFailure,
  useUploadProgressStore,
} from "@/lib/stores/uploadStore";
import { appendWrite, useWriteQueueStore } from "@/lib/stores/writeQueueStore";
import { createDocument, createNoteWrite, createUpload } from "@/tests/support/factories";
import {
  advanceTime,
  createSignedInApp,
  flushPromises,
  getRequestUrls,
  restartApp,
  server,
  setConnected,
  stopTasks,
  type TestApp,
  trackTask,
} from "@/tests/support/testApp";

const CREATE_URL = "/applications/application-1/documents";

let app: TestApp;
let files: TestApp["device"]["files"];

beforeEach(async () => {
  app = await createSignedInApp();
  files = app.device.files;
  let urlCount = 0;
  server
    .onPost(CREATE_URL)
    .reply(() => [201, { uploadUrl: `url-${++urlCount}`, confirmed: false }]);
  server.onPost(/confirm$/).reply(200, createDocument());
  await appendUploads([createUpload()]);
});

async function startRunner(memberId = "member-a") {
  trackTask(startUploads(app, memberId));
  await flushPromises();
}

/** Starts the runner with a first transfer that ends only when it is aborted. */
async function startEndlessTransfer(): Promise<UploadRequest> {
  files.uploadFile.mockImplementationOnce(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );
  await startRunner();
  return files.uploadFile.mock.calls[0][0];
}

function getFailures() {
  return getMemberUploads("member-a").map(({ failure }) => failure);
}

test("an upload is created, transferred and confirmed", async () => {
  await startRunner();

  expect(server.history.post).toMatchObject([
    { data: '{"id":"upload-1","type":"pan","mimeType":"image/jpeg","sizeBytes":300000}' },
    { url: "/documents/upload-1/confirm" },
  ]);
  expect(files.uploadFile.mock.calls).toMatchObject([
    [{ uri: "file:///pending/upload-1.jpg", url: "url-1", mimeType: "image/jpeg" }],
  ]);
});

test("a confirmed document replaces the pending upload and its file", async () => {
  const queryKey = queryKeys.documents("application-1");
  app.queryClient.setQueryData(queryKey, []);

  await startRunner();

  expect(app.queryClient.getQueryData(queryKey)).toEqual([createDocument()]);
  expect(getMemberUploads("member-a")).toEqual([]);
  expect(files.deletePendingFile).toHaveBeenCalledWith("upload-1.jpg");
});

test("the transfer's progress is published", async () => {
  const transfer = await startEndlessTransfer();

  transfer.onProgress(0.4);

  expect(useUploadProgressStore.getState()).toEqual({ uploadId: "upload-1", fraction: 0.4 });
});

test("an upload waits offline and is sent on reconnect", async () => {
  setConnected(false);
  await startRunner();
  expect(getFailures()).toEqual([null]);

  setConnected(true);
  await flushPromises();

  expect(getMemberUploads("member-a")).toEqual([]);
});

test("an upload that a restart interrupted is sent under the same id to a new URL", async () => {
  await startEndlessTransfer();

  app = await restartApp(app);
  await startRunner();

  expect(files.uploadFile.mock.calls).toMatchObject([[{ url: "url-1" }], [{ url: "url-2" }]]);
  expect(getRequestUrls().at(-1)).toBe("/documents/upload-1/confirm");
});

test("a document whose confirmation response was lost is not transferred again", async () => {
  server.onPost(CREATE_URL).reply(200, { uploadUrl: "url-1", confirmed: true });

  await startRunner();

  expect(files.uploadFile).not.toHaveBeenCalled();
  expect(getMemberUploads("member-a")).toEqual([]);
});

test("while storage is down the upload and its file are kept", async () => {
  files.uploadFile.mockResolvedValue({ status: 503 });

  await startRunner();
  await advanceTime(600_000);

  expect(getFailures()).toEqual([{ code: "service_unavailable", isRefusal: false }]);
  expect(files.deletePendingFile).not.toHaveBeenCalled();
});

test.each([403, 409, 503])("a transfer that gets %i is retried", async (status) => {
  files.uploadFile.mockResolvedValueOnce({ status });

  await startRunner();
  await advanceTime(1_000);

  expect(files.uploadFile).toHaveBeenCalledTimes(2);
  expect(getMemberUploads("member-a")).toEqual([]);
});

test.each([
  [413, "file_too_large"],
  [415, "unsupported_file_type"],
])("a transfer that gets %i waits for the member", async (status, code) => {
  files.uploadFile.mockResolvedValueOnce({ status });

  await startRunner();
  await advanceTime(600_000);

  expect(getFailures()).toEqual([{ code, isRefusal: true }]);
});

test("the member's retry sends a refused upload again", async () => {
  setUploadFailure("upload-1", { code: "not_found", isRefusal: true });
  await startRunner();
  expect(getRequestUrls()).toEqual([]);

  setUploadFailure("upload-1", null);
  await flushPromises();

  expect(getMemberUploads("member-a")).toEqual([]);
});

test("a failing upload does not hold up the next", async () => {
  files.uploadFile.mockRejectedValueOnce(new Error("connection reset"));
  await appendUploads([createUpload({ id: "upload-2" })]);

  await startRunner();

  expect(getMemberUploads("member-a")).toMatchObject([{ id: "upload-1" }]);
});

test("a slow upload does not hold up a note", async () => {
  server.onPost("/applications/application-1/notes").reply(201);
  trackTask(startQueueReplay(app, "member-a"));
  await startEndlessTransfer();

  appendWrite(createNoteWrite());
  await flushPromises();

  expect(useWriteQueueStore.getState()).toEqual({ writes: [], refusedWrites: [] });
});

test("a transfer is aborted 60 seconds after its last progress", async () => {
  const transfer = await startEndlessTransfer();
  await advanceTime(50_000);
  transfer.onProgress(0.1);

  await advanceTime(59_999);
  expect(transfer.signal.aborted).toBe(false);
  await advanceTime(1);
  expect(transfer.signal.aborted).toBe(true);
});

test("an upload that the member removes during its transfer is not confirmed", async () => {
  files.uploadFile.mockImplementationOnce(async () => {
    await discardUpload(files, createUpload());
    return { status: 204 };
  });

  await startRunner();

  expect(getRequestUrls()).toEqual([CREATE_URL]);
});

test("stopping the runner aborts the transfer", async () => {
  const transfer = await startEndlessTransfer();

  stopTasks();

  expect(transfer.signal.aborted).toBe(true);
});

test("member A's upload is not sent as member B", async () => {
  await startRunner("member-b");

  expect(getRequestUrls()).toEqual([]);
});
