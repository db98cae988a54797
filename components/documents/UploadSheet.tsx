import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChipSelect } from "@/components/form/ChipSelect";
import { Field } from "@/components/form/Field";
import { ActionTile } from "@/components/ui/ActionTile";
import { ListCard } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { RevealedContent } from "@/components/ui/FormScrollView";
import { FormSheet } from "@/components/ui/FormSheet";
import { ErrorNotice, Notice } from "@/components/ui/Notice";
import { Skeleton } from "@/components/ui/Skeleton";
import { colors } from "@/constants/theme";
import { useMember } from "@/context/MemberContext";
import { useServices } from "@/context/ServicesContext";
import { useSheet } from "@/context/SheetContext";
import { useAction } from "@/hooks/useAction";
import { useFileSelection } from "@/hooks/useFileSelection";
import type { DocumentType } from "@/lib/api/types";
import { DOCUMENT_TYPES } from "@/lib/documents/documentTypes";
import { enqueueUploads } from "@/lib/documents/pendingUploads";
import type { PreparationResult } from "@/lib/documents/prepareFile";
import { formatError } from "@/lib/format/errors";
import { joinParts } from "@/lib/format/text";
import { isOnline } from "@/lib/stores/networkStore";
import { showSuccessToast } from "@/lib/stores/toastStore";
import type { ApplicationReference } from "@/lib/stores/writeQueueStore";

import { FilePreview } from "./FilePreview";

interface UploadSheetProps {
  application: ApplicationReference;
  initialType: DocumentType;
  initialFiles?: PreparationResult;
}

export function UploadSheet({
  application,
  initialType,
  initialFiles = { preparedFiles: [], refusedFiles: [] },
}: UploadSheetProps): ReactNode {
  const { t } = useTranslation();
  const { close } = useSheet();
  const { device } = useServices();
  const memberId = useMember().id;
  const [type, setType] = useState(initialType);
  const { preparedFiles, refusedFiles, isCameraDenied, addition, removeFile } = useFileSelection(
    application,
    type,
    initialFiles,
  );

  async function closeAndClearFiles(): Promise<void> {
    close();
    await device.files.clearPickedFiles();
  }

  const submission = useAction(async () => {
    const { id: applicationId, borrowerName } = application;
    await enqueueUploads(
      device.files,
      { memberId, applicationId, borrowerName, type },
      preparedFiles,
    );
    showSuccessToast(isOnline() ? t("documents.uploading") : t("documents.savedOffline"));
    await closeAndClearFiles();
  });

  return (
    <FormSheet
      title={t("documents.add")}
      subtitle={application.borrowerName}
      submitLabel={t("documents.upload", { count: preparedFiles.length })}
      submission={submission}
      onDiscard={closeAndClearFiles}
      isDirty={preparedFiles.length > 0}
      isSubmitDisabled={preparedFiles.length === 0 || addition.isPending}
    >
      <Field label={t("documents.type")}>
        <ChipSelect
          options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`documents.types.${value}`) }))}
          value={type}
          onChange={setType}
        />
      </Field>
      <Field label={t("documents.source")} hint={t("documents.sourceHint")}>
        <Row>
          <ActionTile
            icon="camera"
            iconColor={colors.info}
            label={t("documents.camera")}
            onPress={() => addition.run("camera")}
          />
          <ActionTile
            icon="images"
            iconColor={colors.violet}
            label={t("documents.gallery")}
            onPress={() => addition.run("gallery")}
          />
          <ActionTile
            icon="folder-open"
            iconColor={colors.warning}
            label={t("documents.files")}
            onPress={() => addition.run("files")}
          />
        </Row>
      </Field>
      <RevealedContent>
        {isCameraDenied && (
          <Notice
            icon="camera-outline"
            message={t("documents.cameraDenied")}
            action={{ label: t("common.openSettings"), onPress: device.openSettings }}
          />
        )}
        <ErrorNotice error={addition.error} />
        {refusedFiles.map(({ name, error }, index) => (
          <Notice
            key={index}
            icon="alert-circle-outline"
            color={colors.danger}
            message={joinParts(name, formatError(error, t))}
          />
        ))}
        {preparedFiles.length > 0 && (
          <ListCard>
            {preparedFiles.map((file, index) => (
              <FilePreview
                key={file.id}
                file={file}
                position={index + 1}
                onRemove={() => removeFile(file.id)}
              />
            ))}
          </ListCard>
        )}
        {addition.isPending && <Skeleton cardHeights={[72]} />}
      </RevealedContent>
    </FormSheet>
  );
}
