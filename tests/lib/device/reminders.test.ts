import { startActivityAsync } from "expo-intent-launcher";

import { createNativeReminders } from "@/lib/device/reminders";
import { getTimestamp, NOW } from "@/tests/support/factories";

import { describePlatform, mockApiLevel } from "../support/platform";

jest.mock("expo-application", () => ({ applicationId: "com.sopan.app" }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const Notifications = jest.requireMock("expo-notifications");

const DUE_AT = getTimestamp(60);
const TEXTS = { title: "Follow up with Sunita Verma", body: "Collect salary slips" };
const DATA = { applicationId: "application-1", dueAt: DUE_AT };
const REMINDER = { id: "follow-up-1", ...TEXTS, ...DATA };
const REQUEST = {
  identifier: "follow-up-1",
  content: { ...TEXTS, sound: true, data: DATA },
  trigger: { type: "date", date: new Date(DUE_AT), channelId: "follow-ups" },
};
const TAP_RESPONSE = { notification: { request: REQUEST } };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  mockApiLevel(34);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);
});

test("a reminder is scheduled with a date trigger, under its follow-up's id", async () => {
  await createNativeReminders().scheduleReminder(REMINDER);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(REQUEST);
});

test("a scheduled notification is read back as the same reminder", async () => {
  expect(await createNativeReminders().getScheduledReminders()).toEqual([REMINDER]);
});

test("a reminder is shown while the app is in the foreground", async () => {
  createNativeReminders();

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test("notifications that are switched off count as denied, whatever `granted` says", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: "denied", granted: true });

  expect(await createNativeReminders().getPermission()).toBe("denied");
});

test("removing all reminders also dismisses those on screen", async () => {
  await createNativeReminders().removeAllReminders();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("a tap reports the reminder's application", () => {
  const listener = jest.fn();
  createNativeReminders().addTapListener(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](TAP_RESPONSE);

  expect(listener.mock.calls).toEqual([["application-1"]]);
});

test("the tap that launched the app is reported and cleared", () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  const listener = jest.fn();

  createNativeReminders().addTapListener(listener);

  expect(listener.mock.calls).toEqual([["application-1"]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

describePlatform("android", () => {
  test("the channel has high importance", async () => {
    await createNativeReminders().createChannel("Reminders");

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith("follow-ups", {
      name: "Reminders",
      importance: 6,
    });
  });

  test("alarms that a force-stop may have cancelled are set again, once per launch", async () => {
    const reminders = createNativeReminders();

    await reminders.getScheduledReminders();
    await reminders.getScheduledReminders();

    expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([[REQUEST]]);
  });

  test("an alarm that is past its time is not set again, which would remove it", async () => {
    jest.setSystemTime(new Date(getTimestamp(62)));

    await createNativeReminders().getScheduledReminders();

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test("the exact-alarm setting opens at this app", async () => {
    await createNativeReminders().openExactAlarmSettings?.();

    expect(startActivityAsync).toHaveBeenCalledWith(
      "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
      { data: "package:com.sopan.app" },
    );
  });

  test("alarms are set again after a visit to the exact-alarm setting", async () => {
    const reminders = createNativeReminders();
    await reminders.getScheduledReminders();

    await reminders.openExactAlarmSettings?.();
    await reminders.getScheduledReminders();

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  test("Android 11 has no exact-alarm setting", () => {
    mockApiLevel(30);

    expect(createNativeReminders().openExactAlarmSettings).toBeNull();
  });
});

describePlatform("ios", () => {
  test("there is no exact-alarm setting", () => {
    expect(createNativeReminders().openExactAlarmSettings).toBeNull();
  });

  test("reading the reminders schedules nothing", async () => {
    await createNativeReminders().getScheduledReminders();

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});
