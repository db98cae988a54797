import { DeviceEventEmitter, Platform } from "react-native";

import {
  APPLICATION_URL,
  createActivity,
  createProfile,
  createRow,
  device,
  emitOrganisationChange,
  enterText,
  expectNoText,
  expectText,
  launchAppAs,
  navigateTo,
  pressButton,
  runAndSettle,
  selectTab,
  server,
  setConnected,
  stubList,
  stubPipeline,
  stubProfile,
} from "@/tests/support";

const MANAGER_PATHS = [
  "/workload",
  "/yearly-flow",
  "/team",
  "/team/member-b",
  "/lenders",
  "/loan-types",
  "/import",
];

function getManagerRequests() {
  return server.history.get.filter(({ url }) => /^\/(reports|members|imports)/.test(url ?? ""));
}

async function demoteManager() {
  stubProfile(createProfile());
  await emitOrganisationChange();
}

describe("manager's screens", () => {
  test("an agent finds none in the tabs or in Settings", async () => {
    await launchAppAs("agent", "/settings");

    expectText("Sign out");
    expectNoText(
      "Workload",
      "Yearly flow",
      "Team",
      "Lenders",
      "Loan types",
      /Unattended/,
      /Import/,
      /Export/,
    );
  });

  test.each(MANAGER_PATHS)("an agent who opens a link to %s gets the pipeline", async (path) => {
    await launchAppAs("agent", path);

    expectText("Sunita Verma", "New application");
    expect(getManagerRequests()).toEqual([]);
  });

  test("an agent cannot navigate to one while the app runs", async () => {
    await launchAppAs("agent");

    for (const path of MANAGER_PATHS) await navigateTo(path);

    expectText("Sunita Verma", "New application");
    expect(getManagerRequests()).toEqual([]);
  });

  test.each(["/workload", "/team"])("a manager who is demoted leaves %s", async (path) => {
    await launchAppAs("manager", path);
    expectText("Vikram Singh");

    await demoteManager();

    expectText("New application");
    expectNoText("Vikram Singh", "Workload", "Yearly flow");
  });

  test("a demotion removes colleagues' applications from the cache", async () => {
    stubPipeline([
      createRow(),
      createRow({ id: "application-2", borrowerName: "Meena Iyer", status: "sanctioned" }),
    ]);
    await launchAppAs("manager");
    stubPipeline([createRow()]);

    await demoteManager();
    await setConnected(false);
    await selectTab("Sanctioned, 0");

    expectNoText("Meena Iyer");
  });

  test("a demotion closes a manager's open sheet", async () => {
    await launchAppAs("manager", "/team");
    await pressButton("Vikram Singh");

    await demoteManager();

    expectNoText("Make manager", /90000 00002/);
  });
});

test("a link to an unknown path opens the pipeline", async () => {
  await launchAppAs("agent", "/no-such-screen");

  expectText("Sunita Verma");
});

test("a screen that throws is reported, and trying again recovers", async () => {
  // React logs the error that a boundary catches.
  const logError = jest.mocked(console.error).mockImplementationOnce(() => undefined);
  stubList(`${APPLICATION_URL}/activities`, [
    createActivity({ kind: "edited", toValue: 7 as never }),
  ]);
  await launchAppAs("agent");

  await pressButton("Sunita Verma");
  expectText("Your saved and queued work is safe.");
  expect(device.crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
  expect(device.crashReporter.setMember).toHaveBeenLastCalledWith({
    id: "member-a",
    orgId: "organisation-1",
  });
  logError.mockClear();

  stubList(`${APPLICATION_URL}/activities`, [createActivity()]);
  await pressButton("Try again");
  await pressButton("Sunita Verma");
  expectText("Asked for the rate");
});

if (Platform.OS === "android") {
  describe("Android's back button", () => {
    const pressHardwareBack = () =>
      runAndSettle(() => DeviceEventEmitter.emit("hardwareBackPress"));

    beforeEach(async () => {
      await launchAppAs("agent", APPLICATION_URL);
      await pressButton("Note");
    });

    test("closes the sheet first, and then the screen", async () => {
      await pressHardwareBack();
      expectText("Timeline");

      await pressHardwareBack();
      expectText("Pipeline");
    });

    test("asks before it discards typed text, and then closes only the question", async () => {
      await enterText("Note", "Will visit on Monday");

      await pressHardwareBack();
      expectText("Discard your changes?");

      await pressHardwareBack();
      expectText("Add a note");
    });
  });
}
