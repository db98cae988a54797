import AsyncStorage from "@react-native-async-storage/async-storage";

import { startUploads } from "@/lib/documents/uploadRunner";
import { i18n } from "@/lib/i18n";
import { startQueueReplay } from "@/lib/offline/replayQueue";
import { queryKeys } from "@/lib/query/queryKeys";
import { restoreAppState } from "@/lib/restoreAppState";
import { takeInterruptedTask } from "@/lib/stores/externalTaskStore";
import { usePreferenceStore } from "@/lib/stores/preferenceStore";
import { useSessionStore } from "@/lib/stores/sessionStore";
import { getMemberUploads } from "@/lib/stores/uploadStore";
import { appendWrite, findNextWrite, useWriteQueueStore } from "@/lib/stores/writeQueueStore";
import {
  APPLICATION,
  createFollowUp,
  createFollowUpWrite,
  createNoteWrite,
  createPreparedFile,
  createProfile,
  createUpload,
} from "@/tests/support/factories";
import {
  createTestApp,
  flushPromises,
  getRequestUrls,
  server,
  type TestApp,
  trackTask,
} from "@/tests/support/testApp";

// Installed apps hold this JSON. If it stops loading, write a migration and leave the file as it is.
import storedItems from "./support/storageVersion1.json";

let app: TestApp;

beforeEach(async () => {
  app = createTestApp();
  await app.device.secureStorage.setItem("sopan.tokens", '{"accessToken":"a","refreshToken":"r"}');
  for (const [key, value] of Object.entries(storedItems)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
});

describe("from the storage of version 1", () => {
  beforeEach(() => restoreAppState(app));

  test("the member is signed in without a request", () => {
    expect(useSessionStore.getState().member).toEqual(createProfile());
    expect(getRequestUrls()).toEqual([]);
  });

  test("the preferences load", () => {
    expect(usePreferenceStore.getState()).toEqual({
      language: "hi",
      hasAskedReminderPermission: true,
      hasSeenExactAlarmHint: true,
      usesFinancialYear: true,
    });
    expect(i18n.language).toBe("hi");
  });

  test("the write queue loads", () => {
    expect(useWriteQueueStore.getState()).toEqual({
      writes: [createNoteWrite()],
      refusedWrites: [{ ...createFollowUpWrite("createFollowUp"), errorCode: "not_found" }],
    });
  });

  test("the uploads load", () => {
    expect(getMemberUploads("member-a")).toEqual([
      createUpload({ failure: { code: "offline", isRefusal: false } }),
    ]);
  });

  test("the interrupted task loads", () => {
    expect(takeInterruptedTask("member-a")).toEqual({
      kind: "picker",
      memberId: "member-a",
      application: APPLICATION,
      documentType: "pan",
      earlierFiles: [createPreparedFile("file-1")],
    });
  });

  test("the cache loads", () => {
    expect(app.queryClient.getQueryData(queryKeys.dueFollowUps)).toEqual([createFollowUp()]);
  });

  test("the unsent items are sent", async () => {
    server.onPost().reply(200, { uploadUrl: "https://sopan.example/upload" });

    trackTask(startQueueReplay(app, "member-a"));
    trackTask(startUploads(app, "member-a"));
    await flushPromises();

    expect(getRequestUrls()).toEqual([
      "/applications/application-1/notes",
      "/applications/application-1/documents",
      "/documents/upload-1/confirm",
    ]);
  });
});

test("the picked files are kept while a photo is to be recovered", async () => {
  await restoreAppState(app);

  expect(app.device.files.clearPickedFiles).not.toHaveBeenCalled();
});

test("an ordinary launch deletes the temporary files", async () => {
  await AsyncStorage.removeItem("sopan.externalTask");

  await restoreAppState(app);

  expect(app.device.files.clearViewedFiles).toHaveBeenCalled();
  expect(app.device.files.clearPickedFiles).toHaveBeenCalled();
});

test("tokens that outlived an uninstallation are deleted", async () => {
  await AsyncStorage.clear();

  await restoreAppState(app);

  expect(await app.device.secureStorage.getItem("sopan.tokens")).toBeNull();
});

test("a store that fails to load is reported without its content", async () => {
  await AsyncStorage.setItem("sopan.uploads", '{"state":"Sunita');

  await restoreAppState(app);

  expect(app.device.crashReporter.reportError.mock.calls).toEqual([
    [new Error("store sopan.uploads failed to load")],
  ]);
});

test("a write queue that could not be read is not overwritten", async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error("disk I/O error"));
  await useWriteQueueStore.persist.rehydrate();

  await Promise.allSettled([appendWrite(createNoteWrite({ id: "note-2" }))]);

  await useWriteQueueStore.persist.rehydrate();
  expect(findNextWrite("member-a")?.id).toBe("note-1");
});

describe("with an unreadable keystore", () => {
  beforeEach(async () => {
    app.device.secureStorage.getItem.mockRejectedValueOnce(new Error("decryption failed"));
    await restoreAppState(app);
  });

  test("the session ends, with its cache and reminders", async () => {
    expect(useSessionStore.getState().member).toBeNull();
    expect(await AsyncStorage.getItem("sopan.cache")).toBeNull();
    expect(app.device.reminders.removeAllReminders).toHaveBeenCalled();
  });

  test("the unsent items are kept", () => {
    expect(findNextWrite("member-a")?.id).toBe("note-1");
    expect(getMemberUploads("member-a")).toHaveLength(1);
  });
});
