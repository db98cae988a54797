import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { colors } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useExport } from "@/hooks/useExport";
import type { ApplicationFilters } from "@/lib/api/types";
import { formatError } from "@/lib/format/errors";
import { showErrorToast } from "@/lib/stores/toastStore";

export function ExportRow({ filters }: { filters: ApplicationFilters }): ReactNode {
  const { t } = useTranslation();
  const exportApplications = useExport();
  const { run, isPending } = useAction(() =>
    exportApplications(filters).catch((error) => showErrorToast(formatError(error, t))),
  );
  return (
    <ListRow
      icon="share"
      title={t("export.title")}
      subtitle={
        filters.status
          ? t("export.filtered", { status: t(`statuses.${filters.status}`) })
          : undefined
      }
      trailing={isPending && <ActivityIndicator color={colors.text} />}
      onPress={run}
    />
  );
}
