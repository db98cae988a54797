import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { colors } from "@/constants/theme";
import type { ApplicationReference } from "@/lib/stores/writeQueueStore";

import { useContactActions } from "./useContactActions";

interface ContactButtonProps {
  application: ApplicationReference;
}

export function CallButton({
  application,
  followUpId,
}: ContactButtonProps & { followUpId?: string }): ReactNode {
  const { t } = useTranslation();
  const { callBorrower } = useContactActions(application);
  return (
    <IconButton
      icon="call"
      color={colors.text}
      label={t("calls.callBorrower", { name: application.borrowerName })}
      onPress={() => callBorrower(followUpId)}
    />
  );
}

export function WhatsAppButton({ application }: ContactButtonProps): ReactNode {
  const { t } = useTranslation();
  const { openWhatsApp } = useContactActions(application);
  return (
    <IconButton
      icon="logo-whatsapp"
      color={colors.success}
      label={t("calls.messageBorrower", { name: application.borrowerName })}
      onPress={openWhatsApp}
    />
  );
}
