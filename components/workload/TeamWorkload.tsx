import type { ReactNode } from "react";

import { ScreenContent } from "@/components/layout/Screen";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { useWorkload } from "@/hooks/useReports";

import { AddTeamPrompt } from "./AddTeamPrompt";
import { WorkloadCard } from "./WorkloadCard";

export function TeamWorkload(): ReactNode {
  const { data: workloads, error } = useWorkload();
  const maxOpenCount = Math.max(1, ...(workloads ?? []).map(({ openCount }) => openCount));

  return (
    <ScreenContent>
      {!workloads && <QueryFallback error={error} skeletonHeights={[114, 114, 114]} />}
      {workloads?.map((workload) => (
        <WorkloadCard key={workload.memberId} workload={workload} maxOpenCount={maxOpenCount} />
      ))}
      {workloads?.length === 1 && <AddTeamPrompt />}
    </ScreenContent>
  );
}
