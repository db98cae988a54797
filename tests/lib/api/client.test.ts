import type { AxiosRequestConfig } from "axios";

import { exportApplications } from "@/lib/api/spreadsheets";
import { startQueueReplay } from "@/lib/offline/replayQueue";
import { signOut } from "@/lib/session";
import { isOnline } from "@/lib/stores/networkStore";
import { useSessionStore } from "@/lib/stores/sessionStore";
import { appendWrite, useWriteQueueStore } from "@/lib/stores/writeQueueStore";
import { createNoteWrite } from "@/tests/support/factories";
import {
  advanceTime,
  createSignedInApp,
  delayReply,
  flushPromises,
  getRequestUrls,
  restartApp,
  server,
  setConnected,
  startSession,
  type TestApp,
  trackTask,
} from "@/tests/support/testApp";

const NEW_TOKENS = { accessToken: "new-access", refreshToken: "new-refresh" };

let app: TestApp;

beforeEach(async () => {
  app = await createSignedInApp();
});

function acceptOnlyNewToken({ headers }: AxiosRequestConfig): [number, unknown] {
  const isValid = headers?.Authorization === "Bearer new-access";
  return isValid ? [200, "accepted"] : [401, { code: "invalid_token" }];
}

/** Resolves to the body or to the error. */
function requestProfile(config: AxiosRequestConfig = {}) {
  return app.client.sendRequest({ url: "/me", ...config }).catch((error) => error);
}

async function switchToMemberB() {
  await signOut(app, "member-a");
  await startSession(app, "member-b");
}

describe("refresh", () => {
  test("five requests and a queued note share one refresh", async () => {
    server.onPost("/auth/refresh").reply(delayReply(500, 200, NEW_TOKENS));
    server.onAny().reply(acceptOnlyNewToken);
    appendWrite(createNoteWrite());

    trackTask(startQueueReplay(app, "member-a"));
    const requests = Array.from({ length: 5 }, () => requestProfile());
    await advanceTime(500);

    expect(await Promise.all(requests)).toEqual(Array(5).fill("accepted"));
    expect(useWriteQueueStore.getState()).toEqual({ writes: [], refusedWrites: [] });
    expect(getRequestUrls().filter((url) => url === "/auth/refresh")).toHaveLength(1);
  });

  test("a 401 that arrives after the refresh causes no second refresh", async () => {
    server.onPost("/auth/refresh").reply(200, NEW_TOKENS);
    server.onGet("/me").replyOnce(delayReply(5_000, 401));
    server.onGet("/me").reply(acceptOnlyNewToken);

    const requests = [requestProfile(), requestProfile()];
    await advanceTime(5_000);

    expect(await Promise.all(requests)).toEqual(["accepted", "accepted"]);
    expect(server.history.post).toHaveLength(1);
  });

  test("the new tokens survive a restart", async () => {
    server.onPost("/auth/refresh").reply(200, NEW_TOKENS);
    server.onGet("/me").reply(acceptOnlyNewToken);
    await requestProfile();

    expect((await restartApp(app)).tokenStore.getTokens()).toEqual(NEW_TOKENS);
  });

  test("after a lost refresh response the old token is sent again", async () => {
    server.onPost("/auth/refresh").networkErrorOnce();
    server.onPost("/auth/refresh", { refreshToken: "member-a-refresh" }).reply(200, NEW_TOKENS);
    server.onGet("/me").reply(acceptOnlyNewToken);
    await requestProfile();
    setConnected(true);

    expect(await requestProfile()).toBe("accepted");
  });

  test("a refresh that times out leaves the member signed in", async () => {
    server.onPost("/auth/refresh").timeout();
    server.onGet("/me").reply(401);

    expect(await requestProfile()).toMatchObject({ code: "offline" });
    expect(useSessionStore.getState().member?.id).toBe("member-a");
  });

  test.each([408, 429, 500, 502, 503])(
    "a refresh that gets %i leaves the member signed in",
    async (status) => {
      server.onPost("/auth/refresh").reply(status);
      server.onGet("/me").reply(401);

      expect(await requestProfile()).toMatchObject({ status });
      expect(useSessionStore.getState().member?.id).toBe("member-a");
    },
  );

  test.each([401, 403])("a refresh that gets %i ends the session", async (status) => {
    server.onPost("/auth/refresh").reply(status);
    server.onGet("/me").reply(401);

    expect(await requestProfile()).toMatchObject({ code: "invalid_token" });
    expect(useSessionStore.getState().member).toBeNull();
  });
});

describe("when another member signs in during a request", () => {
  test("its 401 is not retried as that member", async () => {
    server.onGet("/me").reply(delayReply(5_000, 401));
    void requestProfile();

    await switchToMemberB();
    await advanceTime(10_000);

    const sentTokens = server.history.get.map(({ headers }) => headers?.Authorization);
    expect(sentTokens).toEqual(["Bearer member-a-access"]);
  });

  test("its response is discarded", async () => {
    server.onGet("/me").reply(delayReply(5_000, 200, "accepted"));
    const request = requestProfile();

    await switchToMemberB();
    await advanceTime(5_000);

    expect(await request).toMatchObject({ code: "invalid_token" });
  });

  test.each([200, 401])("a late refresh with status %i leaves their tokens", async (status) => {
    server.onPost("/auth/refresh").reply(delayReply(5_000, status, NEW_TOKENS));
    server.onGet("/me").reply(401);
    void requestProfile();
    await flushPromises();

    await switchToMemberB();
    await advanceTime(5_000);

    expect(app.tokenStore.getTokens()?.accessToken).toBe("member-b-access");
  });
});

describe("errors", () => {
  test("an offline request is rejected without being sent", async () => {
    setConnected(false);

    expect(await requestProfile()).toMatchObject({ status: null, code: "offline" });
    expect(getRequestUrls()).toEqual([]);
  });

  test("a refusal keeps its code and field errors", async () => {
    const body = { code: "invalid_request", fields: { pan: "invalid_pan" } };
    server.onGet("/me").reply(422, body);

    expect(await requestProfile()).toMatchObject(body);
  });

  test("a proxy's HTML page becomes an internal error", async () => {
    server.onGet("/me").reply(500, "<html>Internal Server Error</html>");

    expect(await requestProfile()).toMatchObject({ code: "internal_error", fields: {} });
  });

  test("a failed download keeps the code in its binary body", async () => {
    const body = new TextEncoder().encode('{"code":"service_unavailable"}');
    server.onGet().reply(503, Uint8Array.from(body).buffer, { "content-type": "application/json" });

    await expect(exportApplications(app.client, {})).rejects.toMatchObject({
      code: "service_unavailable",
    });
  });

  test.each([
    [500, true],
    [502, false],
    [503, true],
    [504, false],
  ])("after status %i, isOnline is %s", async (status, expected) => {
    server.onGet("/me").reply(status);

    await requestProfile();

    expect(isOnline()).toBe(expected);
  });

  test("a cancelled request leaves the app online", async () => {
    server.onGet("/me").reply(delayReply(500, 200));
    const controller = new AbortController();
    void requestProfile({ signal: controller.signal });

    controller.abort();
    await advanceTime(500);

    expect(isOnline()).toBe(true);
  });
});
