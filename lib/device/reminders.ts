import { isFuture } from "date-fns/isFuture";
import { applicationId as packageName } from "expo-application";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { Reminder, ReminderService } from "./types";

const CHANNEL_ID = "follow-ups";
const ANDROID_12_API_LEVEL = 31;

export function createNativeReminders(): ReminderService {
  // Without a handler, a reminder is not shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const hasExactAlarmSetting =
    Platform.OS === "android" && Platform.Version >= ANDROID_12_API_LEVEL;
  // A force-stop cancels the app's alarms, and expo-notifications still lists them as scheduled.
  let areAlarmsStale = Platform.OS === "android";

  async function openExactAlarmSettings(): Promise<void> {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${packageName}`,
    });
    // An alarm that was set before the permission was granted stays inexact.
    areAlarmsStale = true;
  }

  return {
    async createChannel(name) {
      if (Platform.OS !== "android") return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },
    async getPermission() {
      return (await Notifications.getPermissionsAsync()).status;
    },
    async requestPermission() {
      await Notifications.requestPermissionsAsync();
    },
    async getScheduledReminders() {
      const reminders = (await Notifications.getAllScheduledNotificationsAsync()).map(
        parseReminder,
      );
      if (areAlarmsStale) await resetAlarms(reminders);
      areAlarmsStale = false;
      return reminders;
    },
    scheduleReminder,
    cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async removeAllReminders() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    addTapListener,
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,
  };
}

/** Replaces a scheduled reminder that has the same id. */
async function scheduleReminder({
  id,
  applicationId,
  dueAt,
  title,
  body,
}: Reminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { applicationId, dueAt } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(dueAt),
      channelId: CHANNEL_ID,
    },
  });
}

async function resetAlarms(reminders: Reminder[]): Promise<void> {
  for (const reminder of reminders) {
    if (isFuture(reminder.dueAt)) await scheduleReminder(reminder);
  }
}

function addTapListener(listener: (applicationId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(parseReminder(response.notification.request).applicationId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

function parseReminder({ identifier, content }: Notifications.NotificationRequest): Reminder {
  return {
    id: identifier,
    applicationId: String(content.data?.applicationId),
    dueAt: String(content.data?.dueAt),
    title: content.title ?? "",
    body: content.body ?? "",
  };
}
