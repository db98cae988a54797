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
      return (await Notifications.getAllScheduledNotificationsAsync()).map(parseReminder);
    },
    async scheduleReminder({ id, applicationId, dueAt, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { applicationId, dueAt } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(dueAt),
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async removeAllReminders() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    addTapListener,
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,
  };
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

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${packageName}`,
  });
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
