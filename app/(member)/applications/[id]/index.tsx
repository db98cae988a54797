import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ApplicationFallback } from "@/components/application/ApplicationFallback";
import { ApplicationMenuButton } from "@/components/application/ApplicationMenuButton";
import { ApplicationSections } from "@/components/application/ApplicationSections";
import { ApplicationSummary } from "@/components/application/ApplicationSummary";
import { QuickActions } from "@/components/application/QuickActions";
import { StatusFooter } from "@/components/application/StatusFooter";
import { StackHeader } from "@/components/layout/Header";
import { Screen, ScreenContent } from "@/components/layout/Screen";
import { IconButton } from "@/components/ui/IconButton";
import { useIsManager } from "@/context/MemberContext";
import { useApplication } from "@/hooks/useApplication";
import { DETAIL_SECTIONS } from "@/lib/navigation";

export default function ApplicationScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, section } = useLocalSearchParams<{ id: string; section?: string }>();
  const isManager = useIsManager();
  const { query, row, isGone } = useApplication(id);

  if (!row) {
    return (
      <Screen>
        <StackHeader title={t("application.title")} />
        <ApplicationFallback query={query} isGone={isGone} />
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader title={row.borrowerName}>
        <IconButton
          icon="create-outline"
          label={t("application.edit")}
          onPress={() => router.navigate(`/applications/${id}/edit`)}
        />
        {isManager && <ApplicationMenuButton application={row} />}
      </StackHeader>
      <ScreenContent>
        <ApplicationSummary application={row} />
        <QuickActions application={row} />
        <ApplicationSections
          application={row}
          section={DETAIL_SECTIONS.find((name) => name === section) ?? "timeline"}
          onSelect={(name) => router.setParams({ section: name })}
        />
      </ScreenContent>
      {query.data && <StatusFooter application={query.data} />}
    </Screen>
  );
}
