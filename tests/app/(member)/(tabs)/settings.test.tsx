import {
  advanceTime,
  createErrorBody,
  createMember,
  createOrganisation,
  createProfile,
  enterText,
  expectText,
  fillFields,
  getRequestBodies,
  getRequests,
  launchAppAs,
  pressButton,
  relaunchApp,
  selectTab,
  server,
  stubList,
  stubProfile,
} from "@/tests/support";

describe("team", () => {
  const RAVI = { id: "member-c", name: "Ravi Nair", phone: "+919000000003" };

  async function submitMember() {
    await pressButton("Add a member");
    await fillFields({ Name: "Ravi Nair", "Mobile number": "9000000003" });
    await pressButton("Add to team");
  }

  async function submitMemberAndLoseResponse() {
    server.onPost("/members").timeoutOnce();
    await submitMember();
    await advanceTime(5_000);
    server.onPatch("/members/member-c").reply(200, createMember({ ...RAVI, active: false }));
  }

  beforeEach(() => launchAppAs("manager", "/team"));

  test("a manager adds a member", async () => {
    server.onPost("/members").reply(201, createMember(RAVI));
    stubList("/members", [createMember(RAVI)]);

    await submitMember();

    expect(getRequestBodies("post", "/members")).toMatchObject([
      { name: "Ravi Nair", phone: "+919000000003", role: "agent" },
    ]);
    expectText("Ravi Nair can sign in now", "Agent · +91 90000 00003");
  });

  test("a number that is in another team is refused under its field", async () => {
    server.onPost("/members").reply(409, createErrorBody("phone_taken", { phone: "phone_taken" }));

    await submitMember();

    expectText(/This number is already in a team/);
  });

  test("a number corrected after a lost response deactivates the mistyped one", async () => {
    await submitMemberAndLoseResponse();
    server.onPost("/members").replyOnce(201, createMember(RAVI));
    server.onPost("/members").replyOnce(({ data }) => [201, createMember(JSON.parse(data))]);

    await enterText("Mobile number", "9000000004");
    await pressButton("Add to team");

    expect(getRequestBodies("patch", "/members/member-c")).toEqual([{ active: false }]);
    expect(getRequestBodies("post", "/members")[2]).toMatchObject({ phone: "+919000000004" });
    expectText("Ravi Nair can sign in now");
  });

  test("a retry that finds its first attempt deactivated adds the member again", async () => {
    await submitMemberAndLoseResponse();
    server.onPost("/members").replyOnce(201, createMember({ ...RAVI, active: false }));
    server.onPost("/members").replyOnce(201, createMember(RAVI));

    await pressButton("Add to team");

    expect(getRequests("post", "/members")).toHaveLength(3);
    expectText("Ravi Nair can sign in now");
  });

  test.each([
    ["Make manager", /A manager sees every application/, { role: "manager" }],
    ["Deactivate", /This leaves 7 open applications unattended/, { active: false }],
  ] as const)("%s states its effect before it is saved", async (action, expectedText, changes) => {
    server.onPatch("/members/member-b").reply(200, createMember(changes));
    await pressButton("Vikram Singh");

    await pressButton(action);
    expectText(expectedText);

    await pressButton(action);
    expect(getRequestBodies("patch", "/members/member-b")).toEqual([changes]);
  });

  test("the last manager is told why they cannot become an agent", async () => {
    server.onPatch("/members/member-a").reply(409, createErrorBody("last_manager"));
    await pressButton("Asha Rao · You");

    await pressButton("Make agent");
    await pressButton("Make agent");

    expectText(/The team needs a manager/);
  });
});

describe("lenders and loan types", () => {
  test("a manager adds the first lender", async () => {
    const lender = { id: "lender-3", name: "Axis Bank", active: true };
    server.onPost("/lenders").reply(201, lender);
    stubList("/lenders", []);
    await launchAppAs("manager", "/lenders");
    expectText("No lenders yet");
    stubList("/lenders", [lender]);

    await pressButton("Add a lender");
    await enterText("Name", "Axis Bank");
    await pressButton("Save");

    expect(getRequestBodies("post", "/lenders")).toMatchObject([{ name: "Axis Bank" }]);
    expectText("Axis Bank");
  });

  test("a loan type cannot be renamed to a name in use", async () => {
    server
      .onPatch("/loan-types/loan-type-1")
      .reply(409, createErrorBody("name_taken", { name: "name_taken" }));
    await launchAppAs("manager", "/loan-types");
    await pressButton("Home loan");
    await pressButton("Rename");

    await enterText("Name", "Gold loan");
    await pressButton("Save");

    expectText(/This name is already in the list/);
  });

  test.each([
    ["Deactivate", { id: "lender-1", name: "HDFC Bank", active: false }],
    ["Restore", { id: "lender-2", name: "Yes Bank", active: true }],
  ])("%s changes a lender after a confirmation", async (action, lender) => {
    server.onPatch(`/lenders/${lender.id}`).reply(200, lender);
    await launchAppAs("manager", "/lenders");
    await pressButton(lender.name);

    await pressButton(action);
    await pressButton(action);

    expect(getRequestBodies("patch", `/lenders/${lender.id}`)).toEqual([{ active: lender.active }]);
  });
});

describe("settings", () => {
  test("the unattended threshold accepts only 1 to 365 days", async () => {
    server.onPatch("/organisation").reply(200, createOrganisation(7));
    await launchAppAs("manager", "/settings");
    await pressButton("Unattended after");
    server.onGet("/organisation").reply(200, createOrganisation(7));

    await enterText("Days without activity", "0");
    await pressButton("Save");
    expectText("Enter a number from 1 to 365.");

    await enterText("Days without activity", "7");
    await pressButton("Save");
    expect(getRequestBodies("patch", "/organisation")).toEqual([{ unattendedDays: 7 }]);
    expectText("7 days");
  });

  test("Hindi applies at once, is saved to the member and outlasts a relaunch", async () => {
    await launchAppAs("agent", "/settings");

    await selectTab("हिन्दी");
    expectText("साइन आउट");
    expect(getRequestBodies("patch", "/me")).toEqual([{ language: "hi" }]);

    await relaunchApp();
    expectText("मेरी फ़ाइलें");
  });
});

describe("profile", () => {
  beforeEach(() => launchAppAs("agent", "/profile"));

  test("a member changes their name", async () => {
    stubProfile({ ...createProfile(), name: "Asha Menon" });
    await pressButton("Name");

    await enterText("Name", "Asha Menon");
    await pressButton("Save");

    expect(getRequestBodies("patch", "/me")).toEqual([{ name: "Asha Menon" }]);
    expectText("Asha Menon");
  });

  test("a member who leaves the organisation is signed out", async () => {
    server.onDelete("/me/membership").reply(204);

    await pressButton("Leave organisation");
    await pressButton("Leave organisation");

    expect(getRequests("delete", "/me/membership")).toHaveLength(1);
    expectText("Send code");
  });
});
