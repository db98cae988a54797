import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { StackHeader } from "@/components/layout/Header";
import { Screen, ScreenContent, ScreenFooter } from "@/components/layout/Screen";
import { ImportProgress } from "@/components/spreadsheets/ImportProgress";
import { ImportReview } from "@/components/spreadsheets/ImportReview";
import { RecentImports } from "@/components/spreadsheets/RecentImports";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { ErrorNotice } from "@/components/ui/Notice";
import { colors } from "@/constants/theme";
import { useImportFlow } from "@/hooks/useImport";

export default function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const {
    draft,
    result,
    uploadFraction,
    error,
    chooseFile,
    changeOptions,
    importRows,
    clearResult,
  } = useImportFlow();
  const isPending = uploadFraction !== null;

  return (
    <Screen>
      <StackHeader title={t("import.title")} />
      {draft ? (
        <ScreenContent key="review">
          <Column style={isPending && styles.outdated}>
            <ImportReview draft={draft} onChange={changeOptions} onChooseFile={chooseFile} />
          </Column>
        </ScreenContent>
      ) : (
        <ScreenContent>
          {result ? (
            <EmptyState
              icon="checkmark-circle-outline"
              color={colors.success}
              title={t("import.imported", { count: result.importedRowCount })}
              message={t("import.importedMessage")}
            />
          ) : (
            <EmptyState
              icon="grid-outline"
              color={colors.success}
              title={t("import.introTitle")}
              message={t("import.introMessage")}
            />
          )}
          <RecentImports onUndone={clearResult} />
        </ScreenContent>
      )}
      <ScreenFooter>
        <ErrorNotice error={error} />
        {isPending && <ImportProgress uploadFraction={uploadFraction} />}
        {result && <Button label={t("pipeline.open")} onPress={() => router.dismissTo("/")} />}
        {draft ? (
          <Button
            label={t("import.submit", { count: draft.preview.validRowCount })}
            disabled={draft.preview.validRowCount === 0}
            isPending={isPending}
            onPress={importRows}
          />
        ) : (
          <Button
            variant={result ? "secondary" : "primary"}
            icon="folder-open-outline"
            label={t("import.chooseFile")}
            isPending={isPending}
            onPress={chooseFile}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.5, pointerEvents: "none" },
});
