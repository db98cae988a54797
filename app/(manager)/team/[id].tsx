import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StackHeader } from "@/components/layout/Header";
import { Pipeline } from "@/components/pipeline/Pipeline";
import { useWorkload } from "@/hooks/useReports";

export default function MemberPipelineScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const workload = useWorkload().data?.find(({ memberId }) => memberId === id);
  const firstUsedStatus = workload?.statusCounts.find(
    ({ applicationCount }) => applicationCount > 0,
  )?.status;
  return (
    <Pipeline
      title={workload?.name ?? t("tabs.pipeline")}
      Header={StackHeader}
      assigneeId={id}
      initialStatus={firstUsedStatus}
    />
  );
}
