import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Fill, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { colors } from "@/constants/theme";
import { useServices } from "@/context/ServicesContext";
import { useCloseSheetWhen, useSheet } from "@/context/SheetContext";
import { useAction } from "@/hooks/useAction";
import { useDeleteDocument, useDocuments } from "@/hooks/useDocuments";
import { getDocumentLink } from "@/lib/api/documents";
import type { ApplicationRow, DocumentType, StoredDocument } from "@/lib/api/types";
import { formatError } from "@/lib/format/errors";
import { formatFileSize, getFirstName, joinParts } from "@/lib/format/text";
import { formatDate } from "@/lib/format/time";
import { openSheet } from "@/lib/stores/sheetStore";
import { showErrorToast, showSuccessToast } from "@/lib/stores/toastStore";

import { ImageViewer } from "./ImageViewer";
import { UploadSheet } from "./UploadSheet";

interface DocumentListSheetProps {
  application: ApplicationRow;
  type: DocumentType;
}

export function DocumentListSheet({ application, type }: DocumentListSheetProps): ReactNode {
  const { t } = useTranslation();
  const { close } = useSheet();
  const documents =
    useDocuments(application.id).data?.filter((document) => document.type === type) ?? [];
  const typeName = t(`documents.types.${type}`);
  useCloseSheetWhen(documents.length === 0);

  function openUploadSheet(): void {
    close();
    openSheet(<UploadSheet application={application} initialType={type} />);
  }

  return (
    <Sheet
      title={typeName}
      subtitle={application.borrowerName}
      footer={<Button icon="add" label={t("documents.addAnother")} onPress={openUploadSheet} />}
    >
      <ListCard>
        {documents.map((document, index) => (
          <DocumentRow key={document.id} document={document} name={`${typeName} ${index + 1}`} />
        ))}
      </ListCard>
    </Sheet>
  );
}

function DocumentRow({ document, name }: { document: StoredDocument; name: string }): ReactNode {
  const { t } = useTranslation();
  const { client, device } = useServices();
  const deleteDocument = useDeleteDocument();
  const isPdf = document.mimeType === "application/pdf";
  // A link expires within a minute, so each view fetches its own.
  const fetchUrl = async () => (await getDocumentLink(client, document.id)).url;
  const pdfOpening = useAction(() =>
    fetchUrl()
      .then(device.files.openPdf)
      .catch((error) => showErrorToast(formatError(error, t))),
  );

  async function removeDocument(): Promise<void> {
    await deleteDocument(document);
    showSuccessToast(t("documents.removed"));
  }

  function confirmRemoval(): void {
    openSheet(
      <ConfirmSheet
        isDestructive
        title={t("documents.removeTitle", { name })}
        message={t("documents.removeMessage")}
        confirmLabel={t("common.remove")}
        onConfirm={removeDocument}
      />,
    );
  }

  return (
    <Row>
      <Fill>
        <ListRow
          icon={isPdf ? "document-text" : "image"}
          iconColor={colors.info}
          title={name}
          subtitle={joinParts(
            formatFileSize(document.sizeBytes),
            getFirstName(document.uploaderName),
            formatDate(document.createdAt, t),
          )}
          trailing={pdfOpening.isPending && <ActivityIndicator color={colors.text} />}
          onPress={
            isPdf
              ? pdfOpening.run
              : () => openSheet(<ImageViewer title={name} fetchUri={fetchUrl} />)
          }
        />
      </Fill>
      {document.canRemove && (
        <IconButton
          icon="trash-outline"
          color={colors.danger}
          label={t("documents.removeLabel", { name })}
          onPress={confirmRemoval}
        />
      )}
    </Row>
  );
}
