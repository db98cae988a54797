import type { ErrorBoundaryProps } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { colors } from "@/constants/theme";
import { useServices } from "@/context/ServicesContext";
import { isOnline } from "@/lib/stores/networkStore";
import { removeAllSheets } from "@/lib/stores/sheetStore";

import { Screen } from "./Screen";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const {
    queryClient,
    device: { crashReporter },
  } = useServices();

  useEffect(() => {
    crashReporter.reportError(error);
    // A sheet that threw would throw again on retry.
    removeAllSheets();
  }, [crashReporter, error]);

  function retryWithFreshData(): void {
    // Cached data that caused the error would cause it again before any refetch.
    if (isOnline()) queryClient.clear();
    void retry();
  }

  return (
    <Screen>
      <EmptyState
        icon="bug-outline"
        color={colors.danger}
        title={t("crash.title")}
        message={t("crash.message")}
      >
        <Button label={t("crash.retry")} onPress={retryWithFreshData} />
      </EmptyState>
    </Screen>
  );
}
