import { fireEvent, screen } from "@testing-library/react-native";

import {
  APPLICATION_URL,
  chooseOption,
  createActivity,
  createFollowUp,
  device,
  emitApplicationChanges,
  emitAppState,
  expectNoText,
  expectText,
  getRequestBodies,
  getRequests,
  launchAppAs,
  pickDate,
  pressButton,
  relaunchApp,
  runAndSettle,
  selectOption,
  selectTab,
  server,
  setConnected,
  stubApplication,
  stubList,
  withholdReply,
} from "@/tests/support";

const FOLLOW_UP_URL = "/follow-ups/follow-up-1";
const FOLLOW_UPS_URL = `${APPLICATION_URL}/follow-ups`;
const NOTES_URL = `${APPLICATION_URL}/notes`;
const TOMORROW_AT_ELEVEN = "2027-02-10T05:30:00.000Z";

function stubFollowUps(...followUps: object[]) {
  stubList("/follow-ups", followUps.map(createFollowUp));
  stubList(FOLLOW_UPS_URL, followUps.map(createFollowUp));
}

/** Accepts a write, after which the lists hold the follow-up in its body, or none. */
function acceptWrite({ data }: { data?: string }): [number, object] {
  stubFollowUps(...(data ? [JSON.parse(data)] : []));
  return [200, createFollowUp()];
}

function swipeCard(direction: "left" | "right") {
  const card = screen.getByText("Sunita Verma");
  return runAndSettle(() => fireEvent(card, "swipeableWillOpen", direction));
}

beforeEach(() => {
  stubFollowUps(createFollowUp());
  server.onPost(NOTES_URL).reply(201, createActivity());
  server.onPost(FOLLOW_UPS_URL).reply(acceptWrite);
  server.onPatch(FOLLOW_UP_URL).reply(acceptWrite);
  server.onPost(`${FOLLOW_UP_URL}/done`).reply(acceptWrite);
});

describe("due list", () => {
  test("follow-ups are grouped by day, and the tab counts those due by today", async () => {
    const times = ["08T23:30", "09T09:00", "09T16:00", "10T02:00"];
    stubFollowUps(...times.map((time) => ({ id: time, dueAt: `2027-02-${time}+05:30` })));
    await launchAppAs("agent");

    await selectTab("Due, 3");

    expect(screen.getAllByLabelText(/^(Overdue, 1|Today, 2|Upcoming, 1)$/)).toHaveLength(3);
    expectText("Yesterday, 11:30 pm", "9:00 am · Late", "4:00 pm", "Tomorrow, 2:00 am");
  });

  test("a swipe to the right completes the follow-up and cancels its reminder", async () => {
    await launchAppAs("agent", "/due");

    await swipeCard("right");

    expectText("Nothing due");
    expect(getRequests("post", `${FOLLOW_UP_URL}/done`)).toHaveLength(1);
    expect(device.reminders.cancelReminder).toHaveBeenCalledWith("follow-up-1");
  });

  test("a swipe to the left reschedules the follow-up and its reminder", async () => {
    await launchAppAs("agent", "/due");

    await swipeCard("left");
    await selectOption("Tomorrow, 11 am");
    await pressButton("Save");

    expectText("Upcoming", "Tomorrow, 11:00 am");
    expect(getRequestBodies("patch", FOLLOW_UP_URL)).toEqual([{ dueAt: TOMORROW_AT_ELEVEN }]);
    expect(await device.reminders.getScheduledReminders()).toMatchObject([
      { dueAt: TOMORROW_AT_ELEVEN },
    ]);
  });

  test.each([
    ["Mark as done", "Nothing due"],
    ["Reschedule", "Pick a time"],
  ])("the card's menu offers %s without a swipe", async (action, expectedText) => {
    await launchAppAs("agent", "/due");

    await pressButton("Finish or reschedule Sunita Verma");
    await pressButton(action);

    expectText(expectedText);
  });

  test("a picked time in the past is refused", async () => {
    await launchAppAs("agent", "/due");
    await swipeCard("left");

    await pickDate("Pick a time", "2027-02-09T09:59+05:30", "radio");
    await pressButton("Save");

    expectText("That time has passed. Choose a later one.");
    expect(server.history.patch).toEqual([]);
  });
});

describe("calls", () => {
  beforeEach(() => launchAppAs("agent", "/due"));

  test("three taps record the outcome, complete the follow-up and schedule the next", async () => {
    await pressButton("Call Sunita Verma");

    await selectOption("No answer");
    await selectOption("Tomorrow, 11 am");
    await pressButton("Save");

    expect(device.placeCall).toHaveBeenCalledWith("+918123456789");
    expect(server.history.post.map(({ url }) => url)).toEqual([
      NOTES_URL,
      `${FOLLOW_UP_URL}/done`,
      FOLLOW_UPS_URL,
    ]);
    expect(getRequestBodies("post", NOTES_URL)).toMatchObject([{ callOutcome: "no_answer" }]);
    expect(getRequestBodies("post", FOLLOW_UPS_URL)).toMatchObject([
      { dueAt: TOMORROW_AT_ELEVEN, purpose: "Collect salary slips" },
    ]);
  });

  test("dismissing the outcome sheet records nothing", async () => {
    await pressButton("Call Sunita Verma");
    await selectOption("Busy");

    await pressButton("Close");

    expectText("Collect salary slips");
    expect(server.history.post).toEqual([]);
  });

  test("the outcome is asked for after the app was killed during the call", async () => {
    device.placeCall.mockImplementation(withholdReply);
    await pressButton("Call Sunita Verma");
    expectNoText("How did the call go?");

    await relaunchApp();

    expectText("How did the call go?", "Sunita Verma · Collect salary slips");
  });

  test("a dialler that cannot open asks for no outcome", async () => {
    device.placeCall.mockRejectedValue(new Error("no activity handles tel:"));

    await pressButton("Call Sunita Verma");

    expectText("The dialler could not be opened.");
    expectNoText("How did the call go?");
  });
});

describe("reminders", () => {
  async function addFirstFollowUp(answer: "granted" | "denied") {
    const { getPermission, requestPermission } = device.reminders;
    getPermission.mockResolvedValue("undetermined");
    requestPermission.mockImplementation(async () => void getPermission.mockResolvedValue(answer));
    stubFollowUps();
    await launchAppAs("agent");
    await chooseOption("Add follow-up", "In 2 hours");
    expect(requestPermission).not.toHaveBeenCalled();
    await pressButton("Save");
  }

  function tapReminder(applicationId: string) {
    return runAndSettle(() => device.reminders.addTapListener.mock.lastCall[0](applicationId));
  }

  test("the first follow-up asks for permission and schedules its reminder", async () => {
    await addFirstFollowUp("granted");

    expect(await device.reminders.getScheduledReminders()).toMatchObject([
      { title: "Follow up with Sunita Verma", dueAt: "2027-02-09T06:30:00.000Z" },
    ]);
  });

  test("after a denial the follow-up is saved, and the Due tab offers the settings", async () => {
    await addFirstFollowUp("denied");

    await selectTab("Due, 1");
    await pressButton("Open settings");

    expectText(/Notifications are off/, "12:00 pm");
    expect(device.openSettings).toHaveBeenCalledTimes(1);
    expect(device.reminders.scheduleReminder).not.toHaveBeenCalled();
  });

  test("a permission granted in the settings applies on return to the app", async () => {
    await addFirstFollowUp("denied");
    await runAndSettle(() => emitAppState("background"));
    device.reminders.getPermission.mockResolvedValue("granted");

    await runAndSettle(() => emitAppState("active"));

    expect(await device.reminders.getScheduledReminders()).toHaveLength(1);
  });

  test("a follow-up that is reassigned elsewhere loses its reminder", async () => {
    await launchAppAs("agent");
    stubFollowUps();

    await emitApplicationChanges("application-1");

    expect(device.reminders.cancelReminder).toHaveBeenCalledWith("follow-up-1");
  });

  test("a launch without a cache or a network keeps the scheduled reminders", async () => {
    await device.reminders.scheduleReminder({
      id: "follow-up-1",
      applicationId: "application-1",
      dueAt: TOMORROW_AT_ELEVEN,
      title: "Follow up with Sunita Verma",
      body: "Collect salary slips",
    });
    await setConnected(false);

    await launchAppAs("agent");

    expect(await device.reminders.getScheduledReminders()).toHaveLength(1);
  });

  test("a tap that starts the app opens the follow-ups, above the pipeline", async () => {
    device.reminders.addTapListener.mockImplementationOnce((listener) => listener("application-1"));

    await launchAppAs("agent");
    expectText("Collect salary slips", "Today, 11:00 am");

    await pressButton("Back");
    expectText("Pipeline");
  });

  test("a tap opens its application while another one is on screen", async () => {
    stubApplication({ id: "application-2", borrowerName: "Meena Iyer" });
    await launchAppAs("agent", "/applications/application-2");

    await tapReminder("application-1");

    expectText("Sunita Verma", "Collect salary slips");
  });

  test("a second tap for the same application returns to its follow-ups", async () => {
    await launchAppAs("agent");
    await tapReminder("application-1");
    await selectTab("Details");

    await tapReminder("application-1");

    expectText("Collect salary slips");
  });
});
