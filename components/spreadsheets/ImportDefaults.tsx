import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CatalogSheet } from "@/components/catalog/CatalogSelect";
import { MemberSheet } from "@/components/team/MemberSelect";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { useCatalog } from "@/hooks/useCatalog";
import { useMembers } from "@/hooks/useMembers";
import { formatRupees } from "@/lib/format/money";
import { openSheet } from "@/lib/stores/sheetStore";

import type { ImportOptionProps } from "./ColumnMapping";
import { DefaultAmountSheet } from "./DefaultAmountSheet";

const DATE_ORDERS = ["day_first", "month_first"] as const;

/** The date order, and the values for rows that lack a loan type, an amount or an assignee. */
export function ImportDefaults({ draft: { preview }, onChange }: ImportOptionProps): ReactNode {
  const { t } = useTranslation();
  const { defaultLoanTypeId, defaultAmount, defaultAssigneeId } = preview.options;
  const loanType = useCatalog("loan-types").data?.find(({ id }) => id === defaultLoanTypeId);
  const assignee = useMembers().data?.find(({ id }) => id === defaultAssigneeId);

  function openLoanTypeSheet(): void {
    openSheet(
      <CatalogSheet
        kind="loan-types"
        label={t("import.defaultLoanType")}
        emptyLabel={t("import.notSet")}
        value={defaultLoanTypeId ?? ""}
        onChange={(id) => onChange({ defaultLoanTypeId: id || null })}
      />,
    );
  }

  function openAmountSheet(): void {
    openSheet(
      <DefaultAmountSheet
        initialAmount={String(defaultAmount ?? "")}
        onSave={(amount) => onChange({ defaultAmount: amount })}
      />,
    );
  }

  function openAssigneeSheet(): void {
    openSheet(
      <MemberSheet
        label={t("import.defaultAssignee")}
        value={defaultAssigneeId ?? ""}
        onChange={(id) => onChange({ defaultAssigneeId: id })}
      />,
    );
  }

  function openDateOrderSheet(): void {
    const options = DATE_ORDERS.map((value) => ({
      value,
      label: t(`import.dateOrders.${value}`),
      description: t(`import.dateExamples.${value}`),
    }));
    openSheet(
      <OptionSheet
        title={t("import.dateOrder")}
        options={options}
        selectedValue={preview.dateOrder}
        onSelect={(dateOrder) => onChange({ dateOrder })}
      />,
    );
  }

  return (
    <ListCard>
      <ListRow
        title={t("import.defaultLoanType")}
        value={loanType?.name ?? t("import.notSet")}
        onPress={openLoanTypeSheet}
      />
      <ListRow
        title={t("import.defaultAmount")}
        value={defaultAmount ? formatRupees(String(defaultAmount)) : t("import.notSet")}
        onPress={openAmountSheet}
      />
      <ListRow
        title={t("import.defaultAssignee")}
        value={assignee?.name}
        onPress={openAssigneeSheet}
      />
      <ListRow
        title={t("import.dateOrder")}
        value={t(`import.dateOrders.${preview.dateOrder}`)}
        onPress={openDateOrderSheet}
      />
    </ListCard>
  );
}
