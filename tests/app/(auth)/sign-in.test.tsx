import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  APPLICATION_URL,
  createErrorBody,
  createProfile,
  emitOrganisationChange,
  enterText,
  expectNoText,
  expectText,
  getRequestBodies,
  getRequests,
  launchApp,
  launchAppAs,
  pressButton,
  relaunchApp,
  selectTab,
  server,
  stubPipeline,
  stubProfile,
} from "@/tests/support";

const TOKENS = { accessToken: "new-access", refreshToken: "new-refresh" };

beforeEach(() => {
  stubProfile(createProfile());
  server.onPost("/auth/code").reply(204);
  server.onPost("/auth/verify").reply(200, { ...TOKENS, member: createProfile() });
});

async function requestCode(number = "9000000001") {
  await enterText("Mobile number", number);
  await pressButton("Send code");
}

async function expireSession() {
  server.onGet("/me").reply(401, createErrorBody("invalid_token"));
  server.onPost("/auth/refresh").reply(401, createErrorBody("invalid_token"));
  await emitOrganisationChange();
}

describe("phone screen", () => {
  beforeEach(() => launchApp());

  test("the country code defaults to +91", async () => {
    await requestCode();

    expect(getRequestBodies("post", "/auth/code")).toEqual([{ phone: "+919000000001" }]);
    expectText(/Sent to \+91 90000 00001/);
  });

  test("a changed country code is sent, and its refusal appears under the field", async () => {
    const body = createErrorBody("invalid_request", { phone: "country_not_allowed" });
    server.onPost("/auth/code").reply(422, body);

    await enterText("Country code", "+44");
    await requestCode("7700900123");

    expect(getRequestBodies("post", "/auth/code")).toEqual([{ phone: "+447700900123" }]);
    expectText("Numbers from this country cannot sign in.");
  });

  test("a 9-digit number gets no code", async () => {
    await requestCode("900000000");

    expectText(/Enter a 10-digit mobile number/);
    expect(server.history.post).toEqual([]);
  });

  test("the send limit states the minutes to wait", async () => {
    server
      .onPost("/auth/code")
      .reply(429, createErrorBody("too_many_code_sends"), { "retry-after": "1450" });

    await requestCode();

    expectText("Too many codes were sent. Try again in 25 min.");
  });
});

describe("code screen", () => {
  beforeEach(async () => {
    await launchApp();
    await requestCode();
  });

  test("the sixth digit signs in, and a new organisation sees the empty pipeline", async () => {
    stubPipeline([]);

    await enterText("6-digit code", "१२३ 456");

    expect(getRequestBodies("post", "/auth/verify")).toEqual([
      { phone: "+919000000001", code: "123456" },
    ]);
    expect(getRequests("get", "/applications")[0]?.headers?.Authorization).toBe(
      "Bearer new-access",
    );
    expectText("Add your first application");
  });

  test("the code can be sent again only after the countdown, which then restarts", async () => {
    await advanceTime(59_000);
    expectText("Send again in 0:01");
    expectNoText("Send the code again");

    await advanceTime(1_000);
    await pressButton("Send the code again");

    expect(getRequests("post", "/auth/code")).toHaveLength(2);
    expectText("Send again in 1:00");
  });

  test("a wrong code is explained and cleared", async () => {
    server.onPost("/auth/verify").reply(422, createErrorBody("invalid_code"));

    await enterText("6-digit code", "000000");

    expectText(/That code is wrong or has expired/);
    expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
  });

  test("a code that met a network failure is kept for a retry", async () => {
    server.onPost("/auth/verify").networkError();
    await enterText("6-digit code", "123456");
    server.onPost("/auth/verify").reply(200, { ...TOKENS, member: createProfile() });

    await pressButton("Sign in");

    expectText("Sunita Verma");
  });

  test("a number without a membership is told to ask the admin, and can go back", async () => {
    server.onPost("/auth/verify").reply(403, createErrorBody("no_membership"));

    await enterText("6-digit code", "123456");
    expectText("Not part of any organisation", /Ask your admin to add \+91 90000 00001/);

    await pressButton("Back to sign-in");
    expectText("Send code");
  });
});

describe("session", () => {
  test("a link opened while signed out leads to sign-in and requests nothing", async () => {
    await launchApp(APPLICATION_URL);

    expectText("Send code");
    expect(server.history.get).toEqual([]);
  });

  test("a refused refresh returns to sign-in and keeps the language", async () => {
    await launchAppAs("agent", "/settings");
    await selectTab("हिन्दी");

    await expireSession();
    expectText("OTP भेजें", "आप साइन आउट हो गए हैं। दोबारा साइन इन करें।");

    await relaunchApp();
    expectText("OTP भेजें");
  });

  test("a form with unsaved changes does not outlive the session", async () => {
    await launchAppAs("agent", "/applications/new");
    await enterText("Borrower name", "Meena Iyer");

    await expireSession();
    stubProfile(createProfile());
    await requestCode();
    await enterText("6-digit code", "123456");

    expectText("Sunita Verma");
    expectNoText("Discard your changes?");
  });
});
