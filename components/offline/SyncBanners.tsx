import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { colors } from "@/constants/theme";
import { usePendingUploads } from "@/hooks/useDocuments";
import { useIsOnline } from "@/hooks/useNetwork";
import { useRefusedWrites } from "@/hooks/useWriteQueue";
import { formatWriteContent } from "@/lib/format/queuedWrite";
import { openSheet } from "@/lib/stores/sheetStore";

import { OfflineBanner } from "./OfflineBanner";
import { RefusedItemsSheet } from "./RefusedItemsSheet";

/** Tells the member, on every screen, what the server does not have. */
export function SyncBanners(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [refusedWrite] = useRefusedWrites();
  const refusedUpload = usePendingUploads().find(({ failure }) => failure?.isRefusal);

  const refusal = refusedWrite
    ? { name: refusedWrite.application.borrowerName, content: formatWriteContent(refusedWrite, t) }
    : refusedUpload && {
        name: refusedUpload.borrowerName,
        content: t(`documents.types.${refusedUpload.type}`),
      };

  return (
    <>
      {!isOnline && <OfflineBanner />}
      {refusal && (
        <Notice
          icon="alert-circle-outline"
          color={colors.danger}
          message={t("offline.refusedBanner", refusal)}
          action={{ label: t("offline.review"), onPress: () => openSheet(<RefusedItemsSheet />) }}
        />
      )}
    </>
  );
}
