import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScreenFooter } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import type { Application } from "@/lib/api/types";
import { openSheet } from "@/lib/stores/sheetStore";

import { StatusSheet } from "./StatusSheet";

export function StatusFooter({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  if (application.allowedStatuses.length === 0) return null;

  const openStatusSheet = () => openSheet(<StatusSheet application={application} />);
  return (
    <ScreenFooter>
      {application.status === "disbursed" ? (
        <Button
          variant="secondary"
          icon="arrow-undo"
          label={t("status.revert")}
          onPress={openStatusSheet}
        />
      ) : (
        <Button icon="trending-up" label={t("status.change")} onPress={openStatusSheet} />
      )}
    </ScreenFooter>
  );
}
