import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { colors } from "@/constants/theme";
import { openSheet } from "@/lib/stores/sheetStore";

import { ColumnMapping, type ImportOptionProps } from "./ColumnMapping";
import { ImportCounts } from "./ImportCounts";
import { ImportDefaults } from "./ImportDefaults";
import { ImportEffects } from "./ImportEffects";
import { RowErrors } from "./RowErrors";

export function ImportReview({
  draft,
  onChange,
  onChooseFile,
}: ImportOptionProps & { onChooseFile: () => void }): ReactNode {
  const { t } = useTranslation();
  const { file, preview, chosenOptions } = draft;
  const needsDefaults = preview.needsDefaultLoanType || preview.needsDefaultAmount;
  const defaults = <ImportDefaults draft={draft} onChange={onChange} />;

  function openSheetPicker(): void {
    openSheet(
      <OptionSheet
        title={t("import.sheet")}
        options={preview.sheetNames.map((name) => ({ value: name, label: name }))}
        selectedValue={preview.sheetName}
        // Another sheet has other columns.
        onSelect={(sheetName) => onChange({ sheetName, mapping: null, dateOrder: null })}
      />,
    );
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="grid"
          iconColor={colors.success}
          title={file.name}
          subtitle={t("import.rowCount", { count: preview.totalRowCount })}
          value={t("common.change")}
          onPress={onChooseFile}
        />
        {preview.sheetName && (
          <ListRow title={t("import.sheet")} value={preview.sheetName} onPress={openSheetPicker} />
        )}
      </ListCard>
      <ImportCounts preview={preview} />
      {preview.needsDefaultLoanType && <Notice message={t("import.needsLoanType")} />}
      {preview.needsDefaultAmount && <Notice message={t("import.needsAmount")} />}
      {needsDefaults && defaults}
      <ColumnMapping draft={draft} onChange={onChange} />
      {preview.isDateOrderAmbiguous && !chosenOptions.dateOrder && (
        <Notice icon="calendar-outline" color={colors.info} message={t("import.ambiguousDates")} />
      )}
      {!needsDefaults && defaults}
      <ImportEffects preview={preview} />
      <RowErrors preview={preview} />
    </>
  );
}
