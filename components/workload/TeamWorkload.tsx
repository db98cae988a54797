import type { ReactNode } from "react";

import { ScreenContent } from "@/components/layout/Screen";
import { ScreenList } from "@/components/layout/ScreenList";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { useWorkload } from "@/hooks/useReports";

import { AddTeamPrompt } from "./AddTeamPrompt";
import { WorkloadCard } from "./WorkloadCard";

export function TeamWorkload(): ReactNode {
  const { data: workloads, error } = useWorkload();
  if (!workloads)
    return (
      <ScreenContent>
        <QueryFallback error={error} skeletonHeights={[114, 114, 114]} />
      </ScreenContent>
    );

  const maxOpenCount = Math.max(...workloads.map(({ openCount }) => openCount));
  return (
    <ScreenList
      data={workloads.map((workload) => ({ id: workload.memberId, workload }))}
      renderItem={({ item }) => (
        <WorkloadCard workload={item.workload} maxOpenCount={maxOpenCount} />
      )}
      ListFooterComponent={workloads.length === 1 ? <AddTeamPrompt /> : null}
    />
  );
}
