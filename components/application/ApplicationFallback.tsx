import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScreenContent } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { colors } from "@/constants/theme";
import type { ApplicationData } from "@/hooks/useApplication";

export function ApplicationFallback({ query, isGone }: Omit<ApplicationData, "row">): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenContent>
      {isGone ? (
        <EmptyState
          icon="file-tray-outline"
          color={colors.neutral}
          title={t("application.goneTitle")}
          message={t("application.goneMessage")}
        >
          <Button label={t("application.backToPipeline")} onPress={() => router.dismissTo("/")} />
        </EmptyState>
      ) : (
        <QueryFallback error={query.error} skeletonHeights={[132, 62, 62, 240]} />
      )}
    </ScreenContent>
  );
}
