import { useTranslation } from "react-i18next";

import { useFollowUpWrites } from "@/hooks/useFollowUps";
import type { FollowUp } from "@/lib/api/types";
import { openSheet } from "@/lib/stores/sheetStore";
import { showSuccessToast } from "@/lib/stores/toastStore";

import { RescheduleSheet } from "./FollowUpSheets";

export function useFollowUpActions(followUp: FollowUp): {
  markDone: () => void;
  openRescheduleSheet: () => void;
} {
  const { t } = useTranslation();
  const { completeFollowUp } = useFollowUpWrites();
  return {
    markDone() {
      completeFollowUp(followUp);
      showSuccessToast(t("followUps.completed"));
    },
    openRescheduleSheet: () => openSheet(<RescheduleSheet followUp={followUp} />),
  };
}
