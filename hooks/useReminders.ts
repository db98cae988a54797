import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/ServicesContext";
import { syncReminders } from "@/lib/followUps/reminders";
import { openApplication } from "@/lib/navigation";

import { useDueFollowUps } from "./useFollowUps";
import { useReminderPermission } from "./useReminderPermission";

/** Keeps the phone's reminders equal to the due list, and opens the application of a tapped one. */
export function useReminders(): void {
  const { t } = useTranslation();
  const { reminders, crashReporter } = useServices().device;
  const { followUps, query } = useDueFollowUps();
  const isLoaded = query.data !== undefined;
  const permission = useReminderPermission();

  useEffect(() => {
    // A list that has not loaded looks empty, and would cancel every reminder.
    if (permission !== "granted" || !isLoaded) return;
    const runSync = () =>
      void syncReminders(reminders, followUps, t).catch(crashReporter.reportError);
    runSync();
    return focusManager.subscribe((isFocused) => isFocused && runSync());
  }, [reminders, crashReporter, followUps, isLoaded, permission, t]);

  useEffect(() => reminders.addTapListener((id) => openApplication(id, "followUps")), [reminders]);
}
