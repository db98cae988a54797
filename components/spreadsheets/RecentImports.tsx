import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Caption } from "@/components/ui/AppText";
import { BadgeButton } from "@/components/ui/Badge";
import { ListCard } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { colors } from "@/constants/theme";
import { useRecentImports, useUndoImport } from "@/hooks/useImport";
import { useNow } from "@/hooks/useNow";
import { joinParts } from "@/lib/format/text";
import { formatAge } from "@/lib/format/time";
import { openSheet } from "@/lib/stores/sheetStore";
import { showSuccessToast } from "@/lib/stores/toastStore";

export function RecentImports({ onUndone }: { onUndone: () => void }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const imports = useRecentImports();
  const undoImport = useUndoImport();
  if (imports.length === 0) return null;

  async function undoAndReport(id: string): Promise<void> {
    const { deletedRowCount, keptRowCount } = await undoImport(id);
    showSuccessToast(
      joinParts(
        t("import.undone", { count: deletedRowCount }),
        keptRowCount > 0 && t("import.kept", { total: keptRowCount }),
      ),
    );
    onUndone();
  }

  function confirmUndo(id: string, name: string): void {
    openSheet(
      <ConfirmSheet
        isDestructive
        title={t("import.undoTitle", { name })}
        message={t("import.undoMessage")}
        confirmLabel={t("import.undoConfirm")}
        onConfirm={() => undoAndReport(id)}
      />,
    );
  }

  return (
    <>
      <Caption variant="label">{t("import.recent")}</Caption>
      <ListCard>
        {imports.map(({ id, fileName, rowCount, createdAt }) => (
          <ListRow
            key={id}
            icon="grid"
            iconColor={colors.success}
            title={fileName}
            subtitle={joinParts(
              t("application.count", { count: rowCount }),
              formatAge(createdAt, now, t),
            )}
            trailing={
              <BadgeButton
                icon="arrow-undo"
                label={t("import.undo")}
                color={colors.danger}
                onPress={() => confirmUndo(id, fileName)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
