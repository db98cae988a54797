import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { colors } from "@/constants/theme";
import { useDocuments, usePendingUploads } from "@/hooks/useDocuments";
import type { ApplicationRow, DocumentType } from "@/lib/api/types";
import { DOCUMENT_TYPE_ICONS, DOCUMENT_TYPES } from "@/lib/documents/documentTypes";
import { formatFileSize, joinParts } from "@/lib/format/text";
import { openSheet } from "@/lib/stores/sheetStore";

import { DocumentListSheet } from "./DocumentListSheet";
import { PendingUploadRow } from "./PendingUploadRow";
import { UploadSheet } from "./UploadSheet";

export function DocumentChecklist({ application }: { application: ApplicationRow }): ReactNode {
  const { t } = useTranslation();
  const { data: documents, error } = useDocuments(application.id);
  const uploads = usePendingUploads(application.id);
  const presentTypes = new Set([...(documents ?? []), ...uploads].map(({ type }) => type));
  const firstMissingType = DOCUMENT_TYPES.find((type) => !presentTypes.has(type)) ?? "other";

  function openUploadSheet(type: DocumentType): void {
    openSheet(<UploadSheet application={application} initialType={type} />);
  }

  function renderTypeRow(type: DocumentType): ReactNode {
    const title = t(`documents.types.${type}`);
    if (documents && !presentTypes.has(type)) {
      return (
        <ListRow
          key={type}
          icon={DOCUMENT_TYPE_ICONS[type]}
          iconColor={colors.neutral}
          title={title}
          subtitle={t("common.notAdded")}
          trailing={<Badge icon="add" label={t("common.add")} color={colors.text} />}
          onPress={() => openUploadSheet(type)}
        />
      );
    }
    const typeDocuments = documents?.filter((document) => document.type === type) ?? [];
    if (typeDocuments.length === 0) return null;
    const totalBytes = typeDocuments.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
    return (
      <ListRow
        key={type}
        icon="checkmark-circle"
        iconColor={colors.success}
        title={title}
        subtitle={joinParts(
          t("documents.fileCount", { count: typeDocuments.length }),
          formatFileSize(totalBytes),
        )}
        onPress={() => openSheet(<DocumentListSheet application={application} type={type} />)}
      />
    );
  }

  return (
    <>
      <ListCard>
        {DOCUMENT_TYPES.flatMap((type) => [
          renderTypeRow(type),
          ...uploads
            .filter((upload) => upload.type === type)
            .map((upload) => <PendingUploadRow key={upload.id} upload={upload} />),
        ])}
      </ListCard>
      <Button
        variant="secondary"
        icon="camera-outline"
        label={t("documents.add")}
        onPress={() => openUploadSheet(firstMissingType)}
      />
      {!documents && <QueryFallback isCompact error={error} skeletonHeights={[62, 62, 62]} />}
    </>
  );
}
