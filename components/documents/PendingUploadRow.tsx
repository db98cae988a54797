import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText, Caption } from "@/components/ui/AppText";
import { BadgeButton } from "@/components/ui/Badge";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Fill, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { colors, spacing } from "@/constants/theme";
import { useServices } from "@/context/ServicesContext";
import { useIsOnline } from "@/hooks/useNetwork";
import { discardUpload } from "@/lib/documents/pendingUploads";
import { formatErrorCode } from "@/lib/format/errors";
import { formatFileSize, joinParts } from "@/lib/format/text";
import { openSheet } from "@/lib/stores/sheetStore";
import {
  type PendingUpload,
  setUploadFailure,
  useUploadProgressStore,
} from "@/lib/stores/uploadStore";

interface PendingUploadRowProps {
  upload: PendingUpload;
  showsBorrower?: boolean;
}

export function PendingUploadRow({ upload, showsBorrower }: PendingUploadRowProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const fraction = useUploadProgressStore((progress) =>
    progress.uploadId === upload.id ? progress.fraction : null,
  );
  const title = joinParts(
    showsBorrower && upload.borrowerName,
    t(`documents.types.${upload.type}`),
  );
  const size = formatFileSize(upload.sizeBytes);
  const { failure } = upload;

  if (fraction !== null) {
    return (
      <Row style={styles.progressRow}>
        <IconTile icon="cloud-upload" color={colors.info} />
        <Fill style={styles.progress}>
          <Row>
            <Fill>
              <AppText variant="strong" numberOfLines={1}>
                {title}
              </AppText>
            </Fill>
            <Caption>
              {t("documents.progress", { percent: Math.round(fraction * 100), size })}
            </Caption>
          </Row>
          <ProgressBar fraction={fraction} label={title} />
        </Fill>
      </Row>
    );
  }

  const removeButton = <RemoveUploadButton upload={upload} />;
  if (!failure || (!isOnline && !failure.isRefusal)) {
    return (
      <ListRow
        icon="cloud-upload-outline"
        iconColor={colors.neutral}
        title={title}
        subtitle={joinParts(t("offline.queued"), size)}
        trailing={removeButton}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="alert-circle"
        iconColor={colors.danger}
        title={title}
        subtitle={
          failure.isRefusal ? formatErrorCode(failure.code, t) : t("documents.uploadFailed")
        }
      />
      <Row gap="xl" style={styles.actions}>
        {removeButton}
        <BadgeButton
          icon="refresh"
          label={t("common.retry")}
          color={colors.danger}
          onPress={() => setUploadFailure(upload.id, null)}
        />
      </Row>
    </>
  );
}

function RemoveUploadButton({ upload }: { upload: PendingUpload }): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices().device;
  const name = t(`documents.types.${upload.type}`);

  function confirmRemoval(): void {
    openSheet(
      <ConfirmSheet
        isDestructive
        title={t("documents.removeTitle", { name })}
        message={t("documents.removePendingMessage")}
        confirmLabel={t("common.remove")}
        onConfirm={() => discardUpload(files, upload)}
      />,
    );
  }

  return (
    <BadgeButton
      icon="trash-outline"
      label={t("common.remove")}
      accessibilityLabel={t("documents.removeLabel", { name })}
      onPress={confirmRemoval}
    />
  );
}

const styles = StyleSheet.create({
  progressRow: { gap: 10, minHeight: 55 },
  progress: { gap: 6 },
  actions: { justifyContent: "flex-end", paddingBottom: spacing.md },
});
