import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AddMemberButton } from "@/components/team/AddMemberButton";
import { EmptyState } from "@/components/ui/EmptyState";

export function AddTeamPrompt({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact={isCompact}
      icon="people-outline"
      title={t("workload.noTeamTitle")}
      message={t("workload.noTeamMessage")}
    >
      <AddMemberButton />
    </EmptyState>
  );
}
