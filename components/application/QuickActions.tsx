import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useContactActions } from "@/components/calls/useContactActions";
import { NewFollowUpSheet } from "@/components/followUps/FollowUpSheets";
import { NoteSheet } from "@/components/timeline/NoteSheet";
import { ActionTile } from "@/components/ui/ActionTile";
import { Row } from "@/components/ui/Flex";
import { colors } from "@/constants/theme";
import type { ApplicationRow } from "@/lib/api/types";
import { openSheet } from "@/lib/stores/sheetStore";

export function QuickActions({ application }: { application: ApplicationRow }): ReactNode {
  const { t } = useTranslation();
  const { callBorrower, openWhatsApp } = useContactActions(application);
  return (
    <Row style={styles.row}>
      <ActionTile icon="call" label={t("calls.call")} onPress={() => callBorrower()} />
      <ActionTile
        icon="logo-whatsapp"
        iconColor={colors.success}
        label={t("calls.whatsApp")}
        onPress={openWhatsApp}
      />
      <ActionTile
        icon="chatbox-ellipses"
        label={t("fields.note")}
        onPress={() => openSheet(<NoteSheet application={application} />)}
      />
      <ActionTile
        icon="alarm"
        label={t("followUps.singular")}
        onPress={() => openSheet(<NewFollowUpSheet application={application} />)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
});
