import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ExportRow } from "@/components/spreadsheets/ExportRow";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useCatalog } from "@/hooks/useCatalog";
import { useMembers } from "@/hooks/useMembers";
import { useUnattendedDays } from "@/hooks/useOrganisation";
import { openSheet } from "@/lib/stores/sheetStore";

import { ThresholdSheet } from "./ThresholdSheet";

export function ManagerMenu(): ReactNode {
  const { t } = useTranslation();
  const members = useMembers().data;
  const lenders = useCatalog("lenders").data;
  const loanTypes = useCatalog("loan-types").data;
  const unattendedDays = useUnattendedDays();

  return (
    <>
      <ListCard>
        <ListRow
          icon="people"
          title={t("team.title")}
          value={formatActiveCount(members)}
          onPress={() => router.navigate("/team")}
        />
        <ListRow
          icon="business"
          title={t("catalog.lenders.title")}
          value={formatActiveCount(lenders)}
          onPress={() => router.navigate("/lenders")}
        />
        <ListRow
          icon="pricetags"
          title={t("catalog.loan-types.title")}
          value={formatActiveCount(loanTypes)}
          onPress={() => router.navigate("/loan-types")}
        />
        <ListRow
          icon="hourglass"
          title={t("settings.threshold")}
          value={unattendedDays ? t("time.dayCount", { count: unattendedDays }) : undefined}
          onPress={() => openSheet(<ThresholdSheet initialDays={unattendedDays} />)}
        />
      </ListCard>
      <ListCard>
        <ListRow icon="grid" title={t("import.title")} onPress={() => router.navigate("/import")} />
        <ExportRow filters={{}} />
      </ListCard>
    </>
  );
}

function formatActiveCount(items: { active: boolean }[] | undefined): string | undefined {
  return items?.filter(({ active }) => active).length.toString();
}
