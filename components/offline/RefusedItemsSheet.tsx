import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PendingUploadRow } from "@/components/documents/PendingUploadRow";
import { AppText, Caption } from "@/components/ui/AppText";
import { Card, ListCard } from "@/components/ui/Card";
import { Column, Fill, Row } from "@/components/ui/Flex";
import { Sheet } from "@/components/ui/Sheet";
import { TextLink } from "@/components/ui/TextLink";
import { colors } from "@/constants/theme";
import { useCloseSheetWhen } from "@/context/SheetContext";
import { usePendingUploads } from "@/hooks/useDocuments";
import { useRefusedWrites } from "@/hooks/useWriteQueue";
import { formatErrorCode } from "@/lib/format/errors";
import { formatWriteContent } from "@/lib/format/queuedWrite";
import { removeWrite } from "@/lib/stores/writeQueueStore";

export function RefusedItemsSheet(): ReactNode {
  const { t } = useTranslation();
  const writes = useRefusedWrites();
  const uploads = usePendingUploads().filter(({ failure }) => failure?.isRefusal);
  useCloseSheetWhen(writes.length + uploads.length === 0);

  return (
    <Sheet title={t("offline.refusedTitle")} subtitle={t("offline.refusedHint")}>
      {writes.map((write) => (
        <Card key={write.id}>
          <Column gap="xs">
            <Row>
              <Fill>
                <AppText variant="name">{write.application.borrowerName}</AppText>
              </Fill>
              <TextLink label={t("common.dismiss")} onPress={() => removeWrite(write.id)} />
            </Row>
            <AppText selectable>{formatWriteContent(write, t)}</AppText>
            <Caption color={colors.danger}>{formatErrorCode(write.errorCode, t)}</Caption>
          </Column>
        </Card>
      ))}
      {uploads.length > 0 && (
        <ListCard>
          {uploads.map((upload) => (
            <PendingUploadRow key={upload.id} upload={upload} showsBorrower />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
