import { i18n, setLanguage } from "@/lib/i18n";
import { queryKeys } from "@/lib/query/queryKeys";
import { expireSession, signIn, signOut } from "@/lib/session";
import { useSessionStore } from "@/lib/stores/sessionStore";
import { useToastStore } from "@/lib/stores/toastStore";
import { appendUploads, useUploadStore } from "@/lib/stores/uploadStore";
import { appendWrite, markWriteRefused, useWriteQueueStore } from "@/lib/stores/writeQueueStore";
import {
  createFollowUp,
  createNoteWrite,
  createProfile,
  createUpload,
} from "@/tests/support/factories";
import {
  createSignedInApp,
  createTestApp,
  flushPromises,
  getStoredText,
  restartApp,
  server,
  type TestApp,
} from "@/tests/support/testApp";

let app: TestApp;

async function addUnsentItems(memberId: string) {
  appendWrite(createNoteWrite({ id: `${memberId}-note`, memberId }));
  markWriteRefused(createNoteWrite({ id: `${memberId}-refused`, memberId }), "not_found");
  await appendUploads([createUpload({ id: `${memberId}-upload`, memberId })]);
}

function getUnsentIds() {
  const { writes, refusedWrites } = useWriteQueueStore.getState();
  return [...writes, ...refusedWrites, ...useUploadStore.getState().uploads].map(({ id }) => id);
}

describe("signIn", () => {
  beforeEach(async () => {
    app = createTestApp();
    const tokens = { accessToken: "secret-access", refreshToken: "secret-refresh" };
    server.onPost("/auth/verify").reply(200, { ...tokens, member: createProfile() });
    await signIn(app, { phone: "+919000000001", code: "123456" });
  });

  test("lasts through a restart", async () => {
    await restartApp(app);

    expect(useSessionStore.getState().member).toEqual(createProfile());
  });

  test("keeps the tokens out of AsyncStorage", async () => {
    expect(await getStoredText()).not.toContain("secret");
  });
});

describe("with a signed-in member", () => {
  beforeEach(async () => {
    app = await createSignedInApp();
    setLanguage("en");
  });

  describe.each([
    ["signOut", signOut],
    ["expireSession", expireSession],
  ])("%s", (_name, endSession) => {
    test("removes the member and the tokens", async () => {
      await endSession(app, "member-a");

      expect(useSessionStore.getState().member).toBeNull();
      expect(await app.device.secureStorage.getItem("sopan.tokens")).toBeNull();
    });

    test("removes the cache, the reminders and the temporary files", async () => {
      app.queryClient.setQueryData(queryKeys.dueFollowUps, [createFollowUp()]);

      await endSession(app, "member-a");

      expect(app.queryClient.getQueryCache().getAll()).toEqual([]);
      expect(app.device.reminders.removeAllReminders).toHaveBeenCalled();
      expect(app.device.files.clearViewedFiles).toHaveBeenCalled();
      expect(app.device.files.clearPickedFiles).toHaveBeenCalled();
    });

    test("keeps the language", async () => {
      setLanguage("hi");

      await endSession(app, "member-a");
      await restartApp(app);

      expect(i18n.language).toBe("hi");
    });
  });

  test("signOut revokes the refresh token", async () => {
    await signOut(app, "member-a");
    await flushPromises();

    expect(server.history.post).toMatchObject([
      { url: "/auth/sign-out", data: '{"refreshToken":"member-a-refresh"}' },
    ]);
  });

  test("signOut works without a network", async () => {
    server.onPost().networkError();

    await signOut(app, "member-a");

    expect(app.tokenStore.getTokens()).toBeNull();
  });

  test("signOut removes the member's unsent items and no one else's", async () => {
    await addUnsentItems("member-a");
    await addUnsentItems("member-b");

    await signOut(app, "member-a");

    expect(getUnsentIds()).toEqual(["member-b-note", "member-b-refused", "member-b-upload"]);
    expect(app.device.files.deletePendingFile.mock.calls).toEqual([["member-a-upload.jpg"]]);
  });

  test("signOut ends the session although a file cannot be deleted", async () => {
    await addUnsentItems("member-a");
    app.device.files.deletePendingFile.mockRejectedValue(new Error("I/O error"));

    await expect(signOut(app, "member-a")).rejects.toThrow("I/O error");

    expect(useSessionStore.getState().member).toBeNull();
  });

  test("expireSession keeps the unsent items", async () => {
    await addUnsentItems("member-a");

    await expireSession(app);

    expect(getUnsentIds()).toEqual(["member-a-note", "member-a-refused", "member-a-upload"]);
  });

  test("expireSession tells the member", async () => {
    await expireSession(app);

    expect(useToastStore.getState().toast).toEqual({
      kind: "error",
      message: i18n.t("errors.invalid_token"),
    });
  });
});
