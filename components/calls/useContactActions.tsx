import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";

import { useMember } from "@/context/MemberContext";
import { useServices } from "@/context/ServicesContext";
import { runExternalTask } from "@/lib/stores/externalTaskStore";
import { openSheet } from "@/lib/stores/sheetStore";
import { showErrorToast } from "@/lib/stores/toastStore";
import type { ApplicationReference } from "@/lib/stores/writeQueueStore";

import { CallOutcomeSheet } from "./CallOutcomeSheet";

interface ContactActions {
  /** Opens the dialler, and asks for the outcome when the member returns. */
  callBorrower(followUpId?: string): void;
  openWhatsApp(): void;
}

export function useContactActions(application: ApplicationReference): ContactActions {
  const { t } = useTranslation();
  const { device } = useServices();
  const memberId = useMember().id;
  const phone = application.borrowerPhone;

  return {
    callBorrower(followUpId) {
      runExternalTask({ kind: "call", memberId, application, followUpId }, () =>
        device.placeCall(phone),
      ).then(
        () => openSheet(<CallOutcomeSheet application={application} followUpId={followUpId} />),
        () => showErrorToast(t("calls.diallerFailed")),
      );
    },
    openWhatsApp() {
      openURL(`https://wa.me/${phone.slice(1)}`).catch(() =>
        showErrorToast(t("calls.whatsAppFailed")),
      );
    },
  };
}
