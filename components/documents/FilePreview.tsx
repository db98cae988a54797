import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Fill, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { colors, radii } from "@/constants/theme";
import type { PreparedFile } from "@/lib/documents/prepareFile";
import { formatFileSize } from "@/lib/format/text";
import { openSheet } from "@/lib/stores/sheetStore";

import { ImageViewer } from "./ImageViewer";

const THUMBNAIL_SIZE = 56;

interface FilePreviewProps {
  file: PreparedFile;
  position: number;
  onRemove: () => void;
}

/** A file that is about to be uploaded. A photo opens full screen, to check that it is legible. */
export function FilePreview({ file, position, onRemove }: FilePreviewProps): ReactNode {
  const { t } = useTranslation();
  const isPdf = file.mimeType === "application/pdf";
  const name = isPdf ? file.name : t("documents.photoNumber", { position });
  return (
    <Row>
      <Fill>
        <ListRow
          leading={
            isPdf ? (
              <IconTile icon="document-text" color={colors.info} size={THUMBNAIL_SIZE} />
            ) : (
              <Image source={file.uri} cachePolicy="none" style={styles.thumbnail} />
            )
          }
          title={name}
          subtitle={formatFileSize(file.sizeBytes)}
          onPress={
            isPdf
              ? undefined
              : () => openSheet(<ImageViewer title={name} fetchUri={async () => file.uri} />)
          }
        />
      </Fill>
      <IconButton
        icon="close"
        color={colors.neutral}
        label={t("documents.removeLabel", { name })}
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.card },
});
