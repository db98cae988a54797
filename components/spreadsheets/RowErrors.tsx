import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Caption } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { colors } from "@/constants/theme";
import type { ImportPreview } from "@/lib/api/types";
import { formatImportField } from "@/lib/format/application";
import { joinParts } from "@/lib/format/text";

export function RowErrors({
  preview: { errors, errorRowCount },
}: {
  preview: ImportPreview;
}): ReactNode {
  const { t } = useTranslation();
  if (errors.length === 0) return null;

  const unlistedRowCount = errorRowCount - new Set(errors.map(({ rowNumber }) => rowNumber)).size;
  return (
    <>
      <Caption variant="label">{t("import.errorsHeading")}</Caption>
      <ListCard>
        {errors.map(({ rowNumber, field, code, columnHeader, value }) => (
          <ListRow
            key={`${rowNumber}-${field}-${code}`}
            icon="alert-circle"
            iconColor={colors.danger}
            title={joinParts(
              t("import.row", { rowNumber }),
              columnHeader ?? formatImportField(field, t),
            )}
            subtitle={t([`import.rowErrors.${code}`, "import.rowErrors.invalid"], {
              value: value ?? "",
              field: formatImportField(field, t),
            })}
          />
        ))}
      </ListCard>
      {unlistedRowCount > 0 && (
        <Caption isCentered>{t("import.moreErrors", { count: unlistedRowCount })}</Caption>
      )}
    </>
  );
}
