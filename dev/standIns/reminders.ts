import type { Reminder, ReminderService } from "@/lib/device/types";

import { isPermissionGranted } from "./permissions";
import { showSystemBanner } from "./systemBanner";

const POLL_INTERVAL_MS = 1_000;

/** Shows each reminder as a banner, for as long as the page stays open. */
export function createBrowserReminders(): ReminderService {
  const reminders = new Map<string, Reminder>();
  const tapListeners = new Set<(applicationId: string) => void>();

  function showDueReminders(): void {
    for (const { id, applicationId, dueAt, title, body } of reminders.values()) {
      if (Date.parse(dueAt) > Date.now()) continue;
      reminders.delete(id);
      showSystemBanner(`${title}: ${body}`, () =>
        tapListeners.forEach((listener) => listener(applicationId)),
      );
    }
  }
  setInterval(showDueReminders, POLL_INTERVAL_MS);

  return {
    createChannel: async () => undefined,
    getPermission: async () => (isPermissionGranted("notifications") ? "granted" : "denied"),
    requestPermission: async () => undefined,
    async getScheduledReminders() {
      showDueReminders();
      return [...reminders.values()];
    },
    scheduleReminder: async (reminder) => void reminders.set(reminder.id, reminder),
    cancelReminder: async (id) => void reminders.delete(id),
    removeAllReminders: async () => reminders.clear(),
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    openExactAlarmSettings: null,
  };
}
