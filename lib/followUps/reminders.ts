import { isFuture } from "date-fns/isFuture";
import type { TFunction } from "i18next";
import { shallow } from "zustand/shallow";

import { MAX_REMINDER_COUNT } from "@/constants/limits";
import type { FollowUp } from "@/lib/api/types";
import type { Reminder, ReminderService } from "@/lib/device/types";

let previousOperation: Promise<void> = Promise.resolve();

/** Makes the scheduled reminders equal to the first future ones of `followUps` (earliest first). */
export function syncReminders(
  service: ReminderService,
  followUps: FollowUp[],
  t: TFunction,
): Promise<void> {
  return runExclusively(async () => {
    await service.createChannel(t("reminders.channelName"));

    const scheduledReminders = await service.getScheduledReminders();
    const scheduledIds = new Set(scheduledReminders.map(({ id }) => id));
    const expectedReminders = followUps
      .filter(({ dueAt }) => isFuture(dueAt))
      .slice(0, MAX_REMINDER_COUNT)
      .map((followUp) => buildReminder(followUp, t));
    // Android fires an inexact alarm late, so a reminder that is past its time can be pending.
    const delayedReminders = followUps
      .filter(({ id, dueAt }) => scheduledIds.has(id) && !isFuture(dueAt))
      .map((followUp) => buildReminder(followUp, t));
    const validReminders = [...expectedReminders, ...delayedReminders];

    for (const { id } of subtractReminders(scheduledReminders, validReminders)) {
      await service.cancelReminder(id);
    }
    for (const reminder of subtractReminders(expectedReminders, scheduledReminders)) {
      await service.scheduleReminder(reminder);
    }
  });
}

export function clearReminders(service: ReminderService): Promise<void> {
  return runExclusively(() => service.removeAllReminders());
}

/** Interleaved operations could schedule a reminder that a later one had already cancelled. */
function runExclusively(operation: () => Promise<void>): Promise<void> {
  previousOperation = previousOperation.then(operation, operation);
  return previousOperation;
}

function buildReminder(followUp: FollowUp, t: TFunction): Reminder {
  return {
    id: followUp.id,
    applicationId: followUp.applicationId,
    dueAt: new Date(followUp.dueAt).toISOString(),
    title: t("reminders.title", { name: followUp.borrowerName }),
    body: followUp.purpose || t("reminders.defaultBody"),
  };
}

function subtractReminders(reminders: Reminder[], excluded: Reminder[]): Reminder[] {
  return reminders.filter((reminder) => !excluded.some((other) => shallow(reminder, other)));
}
