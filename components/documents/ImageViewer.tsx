import { useMutation } from "@tanstack/react-query";
import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column, Fill, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { colors, spacing } from "@/constants/theme";
import { useSheet } from "@/context/SheetContext";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { formatError } from "@/lib/format/errors";

import { ZoomableView } from "./ZoomableView";

interface ImageViewerProps {
  title: string;
  fetchUri: () => Promise<string>;
}

/** A full-screen layer for `openSheet`. */
export function ImageViewer({ title, fetchUri }: ImageViewerProps): ReactNode {
  const { t } = useTranslation();
  const { close, isClosing } = useSheet();
  const insets = useSafeAreaInsets();
  const [imageState, setImageState] = useState<"loading" | "loaded" | "failed">("loading");
  const {
    mutate: loadUri,
    data: uri,
    error,
  } = useMutation({ mutationFn: fetchUri, onMutate: () => setImageState("loading") });
  const hasFailed = error !== null || imageState === "failed";

  useAndroidBack(close);
  useEffect(() => loadUri(), [loadUri]);

  if (isClosing) return null;
  return (
    <View
      role="dialog"
      aria-label={title}
      style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar style="light" />
      <Row style={styles.header}>
        <Fill>
          <AppText role="heading" variant="name" color={colors.onPrimary} numberOfLines={1}>
            {title}
          </AppText>
        </Fill>
        <IconButton icon="close" label={t("common.close")} onPress={close} />
      </Row>
      {hasFailed ? (
        <Column style={styles.failure}>
          <AppText color={colors.onPrimary} isCentered>
            {error ? formatError(error, t) : t("common.loadFailed")}
          </AppText>
          <Button variant="secondary" icon="refresh" label={t("common.retry")} onPress={loadUri} />
        </Column>
      ) : (
        <ZoomableView>
          {imageState === "loading" && (
            <ActivityIndicator
              size="large"
              color={colors.onPrimary}
              style={StyleSheet.absoluteFill}
            />
          )}
          {uri && (
            <Image
              source={uri}
              accessible
              accessibilityLabel={title}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              onLoad={() => setImageState("loaded")}
              onError={() => setImageState("failed")}
              style={StyleSheet.absoluteFill}
            />
          )}
        </ZoomableView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.primary },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  failure: { flex: 1, justifyContent: "center", padding: spacing.xl },
});
