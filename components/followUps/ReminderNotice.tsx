import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/ui/Notice";
import { colors, spacing } from "@/constants/theme";
import { useServices } from "@/context/ServicesContext";
import { useReminderPermission, useRequestReminderPermission } from "@/hooks/useReminderPermission";
import { usePreferenceStore } from "@/lib/stores/preferenceStore";

/** Says what keeps reminders from ringing on time, and offers the setting that fixes it. */
export function ReminderNotice(): ReactNode {
  const { t } = useTranslation();
  const {
    openSettings,
    reminders: { openExactAlarmSettings },
  } = useServices().device;
  const permission = useReminderPermission();
  const requestPermission = useRequestReminderPermission();
  const { hasAskedReminderPermission, hasSeenExactAlarmHint } = usePreferenceStore();

  if (!permission) return null;
  if (permission !== "granted") {
    const action = hasAskedReminderPermission
      ? { label: t("common.openSettings"), onPress: openSettings }
      : { label: t("reminders.turnOn"), onPress: requestPermission };
    return (
      <View style={styles.notice}>
        <Notice icon="notifications-off-outline" message={t("reminders.off")} action={action} />
      </View>
    );
  }

  if (!openExactAlarmSettings || hasSeenExactAlarmHint) return null;
  const hideHint = () => usePreferenceStore.setState({ hasSeenExactAlarmHint: true });
  return (
    <View style={styles.notice}>
      <Notice
        icon="alarm-outline"
        color={colors.info}
        message={t("reminders.exactAlarmHint")}
        action={{
          label: t("reminders.allowAlarms"),
          onPress: () => openExactAlarmSettings().then(hideHint),
        }}
        onDismiss={hideHint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
