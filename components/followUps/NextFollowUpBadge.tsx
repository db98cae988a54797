import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BadgeButton } from "@/components/ui/Badge";
import { useNow } from "@/hooks/useNow";
import { useQueuedWrites } from "@/hooks/useWriteQueue";
import type { ApplicationRow } from "@/lib/api/types";
import { getDueColor } from "@/lib/followUps/dueGroups";
import { formatDayAndTime } from "@/lib/format/time";
import { openApplication } from "@/lib/navigation";
import { applyWritesToNextFollowUp } from "@/lib/offline/overlay";
import { openSheet } from "@/lib/stores/sheetStore";

import { NewFollowUpSheet } from "./FollowUpSheets";

export function NextFollowUpBadge({ application }: { application: ApplicationRow }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const followUp = applyWritesToNextFollowUp(
    application.nextFollowUp,
    useQueuedWrites(application.id),
  );
  if (!followUp)
    return (
      <BadgeButton
        icon="add"
        label={t("followUps.add")}
        onPress={() => openSheet(<NewFollowUpSheet application={application} />)}
      />
    );

  const overdueDayCount = differenceInCalendarDays(now, followUp.dueAt);
  const isOverdue = overdueDayCount > 0;
  const label = isOverdue
    ? t("followUps.overdueBy", { count: overdueDayCount })
    : formatDayAndTime(followUp.dueAt, now, t);
  return (
    <BadgeButton
      icon={isOverdue ? "alert-circle-outline" : "alarm-outline"}
      color={getDueColor(followUp.dueAt, now)}
      label={label}
      accessibilityLabel={`${t("followUps.next")}: ${label}`}
      onPress={() => openApplication(application.id, "followUps")}
    />
  );
}
