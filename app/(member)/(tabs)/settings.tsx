import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TabHeader } from "@/components/layout/Header";
import { Screen, ScreenContent } from "@/components/layout/Screen";
import { LanguageSwitch } from "@/components/settings/LanguageSwitch";
import { ManagerMenu } from "@/components/settings/ManagerMenu";
import { UnsentNotice } from "@/components/settings/UnsentNotice";
import { Avatar } from "@/components/ui/Avatar";
import { Card, ListCard } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { useIsManager, useMember } from "@/context/MemberContext";
import { useServices } from "@/context/ServicesContext";
import { formatPhone, joinParts } from "@/lib/format/text";
import { signOut } from "@/lib/session";
import { openSheet } from "@/lib/stores/sheetStore";

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const member = useMember();
  const isManager = useIsManager();

  function confirmSignOut(): void {
    openSheet(
      <ConfirmSheet
        isDestructive
        title={t("settings.signOutTitle", { name: member.organisationName })}
        message={t("settings.signOutMessage")}
        confirmLabel={t("settings.signOut")}
        onConfirm={() => signOut(services, member.id)}
      >
        <UnsentNotice />
      </ConfirmSheet>,
    );
  }

  return (
    <Screen>
      <TabHeader title={t("tabs.settings")} />
      <ScreenContent>
        <Card style={styles.profile}>
          <ListRow
            leading={<Avatar name={member.name} />}
            title={member.name}
            subtitle={joinParts(t(`roles.${member.role}`), formatPhone(member.phone))}
            onPress={() => router.navigate("/profile")}
          />
        </Card>
        <LanguageSwitch />
        {isManager && <ManagerMenu />}
        <ListCard>
          <ListRow
            isDestructive
            icon="log-out-outline"
            title={t("settings.signOut")}
            onPress={confirmSignOut}
          />
        </ListCard>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { paddingVertical: 6 },
});
