import AsyncStorage from "@react-native-async-storage/async-storage";

import {
  APPLICATION_URL,
  chooseOption,
  createActivity,
  createErrorBody,
  createFollowUp,
  device,
  emitApplicationChanges,
  enterText,
  expectNoText,
  expectText,
  getRequestBodies,
  getStoredText,
  launchAppAs,
  pressButton,
  relaunchApp,
  selectTab,
  server,
  setConnected,
  stubList,
} from "@/tests/support";

const NOTES_URL = `${APPLICATION_URL}/notes`;
const NOTE_TEXT = "Will visit on Monday";

beforeEach(() => {
  server.onPost(NOTES_URL).reply(({ data }) => {
    const note = createActivity(JSON.parse(data));
    stubList(`${APPLICATION_URL}/activities`, [note]);
    return [201, note];
  });
});

async function addNote() {
  await pressButton("Note");
  await enterText("Note", NOTE_TEXT);
  await pressButton("Save");
}

test("a cold start without a network shows the due list and a detail opened earlier", async () => {
  stubList("/follow-ups", [createFollowUp()]);
  stubList(`${APPLICATION_URL}/activities`, [createActivity()]);
  await launchAppAs("agent", APPLICATION_URL);
  await setConnected(false);

  await relaunchApp("/due");
  expectText("Offline", "Collect salary slips");

  await pressButton("Sunita Verma");
  expectText("Offline", "Asked for the rate");
});

describe("a note added offline", () => {
  beforeEach(async () => {
    await launchAppAs("agent", APPLICATION_URL);
    await setConnected(false);
    await addNote();
  });

  test("shows at once with the queued badge", () => {
    expectText(NOTE_TEXT, "Queued", "1 queued");
    expect(server.history.post).toEqual([]);
  });

  test("survives a kill, and is sent once on reconnect", async () => {
    await relaunchApp(APPLICATION_URL);

    await setConnected(true);

    expect(getRequestBodies("post", NOTES_URL)).toMatchObject([{ text: NOTE_TEXT }]);
    expectText(NOTE_TEXT);
    expectNoText("Queued", "Offline");
  });

  test("keeps its text on screen after a refusal, until it is dismissed", async () => {
    server.onPost(NOTES_URL).reply(404, createErrorBody("not_found"));

    await setConnected(true);
    expectText(`Not saved for Sunita Verma: ${NOTE_TEXT}`);

    await pressButton("Review");
    expectText(NOTE_TEXT, "It was deleted, or reassigned to someone else.");

    await pressButton("Dismiss");
    expectNoText(/Not saved/, NOTE_TEXT);
  });

  test("is counted in the sign-out warning, and then erased with the cache", async () => {
    await pressButton("Back");
    await selectTab("Settings");

    await pressButton("Sign out");
    expectText("1 item has not been sent and will be lost.");

    await pressButton("Sign out");
    await relaunchApp();
    expectText("Send code");
    expect(await getStoredText()).not.toMatch(/Sunita|Monday/);
  });
});

test("a refetch does not hide a note that the server has yet to accept", async () => {
  server.onPost(NOTES_URL).reply(503, createErrorBody("service_unavailable"));
  await launchAppAs("agent", APPLICATION_URL);
  await addNote();
  stubList(`${APPLICATION_URL}/activities`, [createActivity()]);

  await emitApplicationChanges("application-1");

  expectText(NOTE_TEXT, "Queued", "Asked for the rate");
});

test("a follow-up added offline shows on the row and the Due tab, and has a reminder", async () => {
  await launchAppAs("agent");
  await setConnected(false);

  await chooseOption("Add follow-up", "In 2 hours");
  await pressButton("Save");
  expectText("Today, 12:00 pm");

  await selectTab("Due, 1");
  expectText("Sunita Verma", "Queued");
  expect(await device.reminders.getScheduledReminders()).toHaveLength(1);
});

test("a status change is blocked offline, and not sent on reconnect", async () => {
  await launchAppAs("agent", APPLICATION_URL);
  await setConnected(false);
  await pressButton("Change status");

  await pressButton("Mark as In progress");
  expectText(/You are offline/);

  await setConnected(true);
  expect(server.history.post).toEqual([]);
});

test("a note that the phone cannot store gives a warning", async () => {
  await launchAppAs("agent", APPLICATION_URL);
  await setConnected(false);
  await pressButton("Note");
  await enterText("Note", NOTE_TEXT);
  const rejectNote = async (key, value) => {
    if (value.includes(NOTE_TEXT)) throw new Error("disk is full");
    await AsyncStorage.multiSet([[key, value]]);
  };

  await jest.mocked(AsyncStorage.setItem).withImplementation(rejectNote, () => pressButton("Save"));

  expectText("The phone could not store this. Keep Sopan open until it is sent.");
});
