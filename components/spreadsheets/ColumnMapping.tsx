import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { colors } from "@/constants/theme";
import type { ImportDraft } from "@/hooks/useImport";
import type { ImportOptions, Schemas } from "@/lib/api/types";
import { formatImportField } from "@/lib/format/application";
import { openSheet } from "@/lib/stores/sheetStore";

/** The server lists the required fields first. */
const REQUIRED_FIELD_COUNT = 4;

export interface ImportOptionProps {
  draft: ImportDraft;
  onChange: (changes: ImportOptions) => void;
}

export function ColumnMapping({
  draft: { preview, chosenOptions },
  onChange,
}: ImportOptionProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMapping = isExpanded
    ? preview.mapping
    : preview.mapping.slice(0, REQUIRED_FIELD_COUNT);
  const hiddenColumnCount = preview.mapping
    .slice(REQUIRED_FIELD_COUNT)
    .filter(({ columnIndex }) => columnIndex !== null).length;
  const options = [
    { value: null, label: t("import.noColumn") },
    ...preview.columns.map(({ index, header, sampleValue }) => ({
      value: index,
      label: header || t("import.columnNumber", { position: index + 1 }),
      description: sampleValue ?? undefined,
    })),
  ];

  function openColumnSheet({ field, columnIndex }: Schemas["FieldMapping"]): void {
    openSheet(
      <OptionSheet
        title={formatImportField(field, t)}
        subtitle={t("import.chooseColumn")}
        options={options}
        selectedValue={columnIndex}
        onSelect={(index) => onChange({ mapping: { ...chosenOptions.mapping, [field]: index } })}
      />,
    );
  }

  return (
    <ListCard>
      {visibleMapping.map((entry) => (
        <ListRow
          key={entry.field}
          title={formatImportField(entry.field, t)}
          value={options.find(({ value }) => value === entry.columnIndex)?.label}
          onPress={() => openColumnSheet(entry)}
        />
      ))}
      <ListRow
        title={
          isExpanded
            ? t("import.fewerColumns")
            : t("import.moreColumns", { count: hiddenColumnCount })
        }
        trailing={
          <Icon
            name={isExpanded ? "chevron-up" : "chevron-down"}
            size={18}
            color={colors.textSecondary}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </ListCard>
  );
}
