import Constants from "expo-constants";
import { openBrowserAsync } from "expo-web-browser";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NameSheet } from "@/components/form/NameSheet";
import { StackHeader } from "@/components/layout/Header";
import { Screen, ScreenContent } from "@/components/layout/Screen";
import { UnsentNotice } from "@/components/settings/UnsentNotice";
import { Caption } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { useMember } from "@/context/MemberContext";
import { useServices } from "@/context/ServicesContext";
import { useProfileWrites } from "@/hooks/useProfile";
import { formatPhone } from "@/lib/format/text";
import { openSheet } from "@/lib/stores/sheetStore";

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const member = useMember();
  const { renameProfile, leaveOrganisation } = useProfileWrites();

  function confirmLeaving(): void {
    openSheet(
      <ConfirmSheet
        isDestructive
        title={t("profile.leaveTitle", { name: member.organisationName })}
        message={t(`profile.leaveMessages.${member.role}`)}
        confirmLabel={t("profile.leave")}
        onConfirm={leaveOrganisation}
      >
        <UnsentNotice />
      </ConfirmSheet>,
    );
  }

  return (
    <Screen>
      <StackHeader title={t("profile.title")} />
      <ScreenContent>
        <ListCard>
          <ListRow
            icon="person"
            title={t("fields.name")}
            subtitle={member.name}
            value={t("common.change")}
            onPress={() =>
              openSheet(
                <NameSheet
                  title={t("profile.yourName")}
                  initialName={member.name}
                  onSave={renameProfile}
                />,
              )
            }
          />
          <ListRow
            icon="call"
            title={t("fields.borrowerPhone")}
            subtitle={formatPhone(member.phone)}
          />
          <ListRow
            icon="briefcase"
            title={t("profile.organisation")}
            subtitle={member.organisationName}
          />
          <ListRow
            icon="shield-checkmark"
            title={t("fields.role")}
            subtitle={t(`roles.${member.role}`)}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon="lock-closed"
            title={t("profile.privacy")}
            onPress={() => openBrowserAsync(`${apiUrl}/privacy`)}
          />
        </ListCard>
        <ListCard>
          <ListRow
            isDestructive
            icon="exit-outline"
            title={t("profile.leave")}
            onPress={confirmLeaving}
          />
        </ListCard>
        <Caption isCentered>
          {t("profile.version", { version: Constants.expoConfig?.version })}
        </Caption>
      </ScreenContent>
    </Screen>
  );
}
