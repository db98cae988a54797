import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { TabHeader } from "@/components/layout/Header";
import { Screen, ScreenToolbar } from "@/components/layout/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TeamWorkload } from "@/components/workload/TeamWorkload";
import { UnattendedList } from "@/components/workload/UnattendedList";
import { useUnattendedCount, useWorkload } from "@/hooks/useReports";
import { groupDigits } from "@/lib/format/money";
import { joinParts } from "@/lib/format/text";

export default function WorkloadScreen(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<"team" | "unattended">("team");
  const workloads = useWorkload().data;
  const unattendedCount = useUnattendedCount();
  const openCount = workloads?.reduce((total, workload) => total + workload.openCount, 0) ?? 0;

  return (
    <Screen>
      <TabHeader
        title={t("tabs.workload")}
        overline={
          workloads &&
          t("workload.summary", { total: groupDigits(openCount), count: workloads.length })
        }
      />
      <ScreenToolbar>
        <SegmentedControl
          segments={[
            { value: "team", label: t("team.title") },
            {
              value: "unattended",
              label: joinParts(
                t("unattended.title"),
                unattendedCount > 0 && groupDigits(unattendedCount),
              ),
            },
          ]}
          selectedValue={section}
          onSelect={setSection}
        />
      </ScreenToolbar>
      {section === "team" ? <TeamWorkload /> : <UnattendedList />}
    </Screen>
  );
}
