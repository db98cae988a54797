import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/ServicesContext";
import type { ReminderPermission } from "@/lib/device/types";
import { TRANSIENT_QUERY_OPTIONS } from "@/lib/query/queryClient";
import { queryKeys } from "@/lib/query/queryKeys";
import { usePreferenceStore } from "@/lib/stores/preferenceStore";

export function useReminderPermission(): ReminderPermission | undefined {
  const { reminders } = useServices().device;
  return useQuery({
    queryKey: queryKeys.reminderPermission,
    queryFn: () => reminders.getPermission(),
    networkMode: "always",
    // The member changes it in the system settings.
    refetchOnWindowFocus: "always",
    ...TRANSIENT_QUERY_OPTIONS,
  }).data;
}

/** Returns a function that shows the system prompt, once per installation. */
export function useRequestReminderPermission(): () => Promise<void> {
  const { t } = useTranslation();
  const { device, queryClient } = useServices();
  return async () => {
    if (usePreferenceStore.getState().hasAskedReminderPermission) return;
    // Android 13 shows no prompt until a channel exists.
    await device.reminders.createChannel(t("reminders.channelName"));
    await device.reminders.requestPermission();
    await queryClient.invalidateQueries({ queryKey: queryKeys.reminderPermission });
    usePreferenceStore.setState({ hasAskedReminderPermission: true });
  };
}
