import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/Notice";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { useSheet } from "@/context/SheetContext";
import { useAction } from "@/hooks/useAction";
import { useApplicationWrites } from "@/hooks/useApplication";
import { useWorkload } from "@/hooks/useReports";
import type { ApplicationRow, MemberWorkload } from "@/lib/api/types";
import { joinParts } from "@/lib/format/text";
import { showSuccessToast } from "@/lib/stores/toastStore";

import { AddTeamPrompt } from "./AddTeamPrompt";

interface ReassignSheetProps {
  applications: ApplicationRow[];
  onReassigned?: () => void;
}

export function ReassignSheet({ applications, onReassigned }: ReassignSheetProps): ReactNode {
  const { t } = useTranslation();
  const { close } = useSheet();
  const { reassignApplications } = useApplicationWrites();
  const { data: workloads, error } = useWorkload();
  const [recipientId, setRecipientId] = useState("");

  const candidates = (workloads ?? [])
    .filter(
      ({ active, memberId }) =>
        active && applications.some(({ assigneeId }) => assigneeId !== memberId),
    )
    .sort((a, b) => a.openCount - b.openCount);
  const recipient = candidates.find(({ memberId }) => memberId === recipientId);

  const reassignment = useAction(async ({ memberId, name }: MemberWorkload) => {
    await reassignApplications(
      applications.map(({ id }) => id),
      memberId,
    );
    showSuccessToast(t("timeline.reassigned", { name }));
    onReassigned?.();
    close();
  });

  const footer = candidates.length > 0 && (
    <>
      <ErrorNotice error={reassignment.error} />
      <Button
        label={recipient ? t("reassign.to", { name: recipient.name }) : t("reassign.chooseMember")}
        disabled={!recipient}
        isPending={reassignment.isPending}
        onPress={() => recipient && reassignment.run(recipient)}
      />
    </>
  );
  return (
    <OptionSheet
      staysOpen
      title={t("reassign.title")}
      subtitle={
        applications.length === 1
          ? applications[0]?.borrowerName
          : t("application.count", { count: applications.length })
      }
      options={candidates.map(({ memberId, name, openCount, overdueFollowUpCount }) => ({
        value: memberId,
        label: name,
        description: joinParts(
          t("workload.openCount", { total: openCount }),
          overdueFollowUpCount > 0 && t("workload.overdueCount", { total: overdueFollowUpCount }),
        ),
        hasAvatar: true,
      }))}
      selectedValue={recipientId}
      onSelect={setRecipientId}
      footer={footer}
      fallback={
        workloads ? (
          candidates.length === 0 && <AddTeamPrompt isCompact />
        ) : (
          <QueryFallback isCompact error={error} skeletonHeights={[165]} />
        )
      }
    />
  );
}
