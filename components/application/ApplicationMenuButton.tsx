import { useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconButton } from "@/components/ui/IconButton";
import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet";
import { ReassignSheet } from "@/components/workload/ReassignSheet";
import { colors } from "@/constants/theme";
import { useApplicationWrites } from "@/hooks/useApplication";
import type { ApplicationRow } from "@/lib/api/types";
import { goBack } from "@/lib/navigation";
import { openSheet } from "@/lib/stores/sheetStore";
import { showSuccessToast } from "@/lib/stores/toastStore";

/** The manager's actions on one application. */
export function ApplicationMenuButton({ application }: { application: ApplicationRow }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteApplication } = useApplicationWrites();

  async function deleteAndLeave(): Promise<void> {
    await deleteApplication(application.id);
    showSuccessToast(t("application.deleted"));
    // On a slow network the manager can be on another screen by now.
    if (navigation.isFocused()) goBack();
  }

  function confirmDeletion(): void {
    openSheet(
      <ConfirmSheet
        isDestructive
        title={t("application.deleteTitle", { name: application.borrowerName })}
        message={t("application.deleteMessage")}
        confirmLabel={t("application.delete")}
        onConfirm={deleteAndLeave}
      />,
    );
  }

  const items: MenuItem[] = [
    {
      title: t("reassign.title"),
      icon: "swap-horizontal",
      iconColor: colors.violet,
      onPress: () => openSheet(<ReassignSheet applications={[application]} />),
    },
    {
      title: t("application.delete"),
      icon: "trash-outline",
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
  const menu = (
    <MenuSheet
      title={application.borrowerName}
      subtitle={t("application.assignedTo", { name: application.assigneeName })}
      items={items}
    />
  );
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t("common.moreActions")}
      onPress={() => openSheet(menu)}
    />
  );
}
