import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChipSelect } from "@/components/form/ChipSelect";
import { Field } from "@/components/form/Field";
import { FilterSheet } from "@/components/form/FilterSheet";
import { MemberSelect } from "@/components/team/MemberSelect";
import type { UnattendedFilters } from "@/lib/api/types";
import { OPEN_STATUSES } from "@/lib/statuses";

interface UnattendedFilterSheetProps {
  initialFilters: UnattendedFilters;
  onApply: (filters: UnattendedFilters) => void;
}

export function UnattendedFilterSheet(props: UnattendedFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const statusOptions = [
    { value: null, label: t("filters.all") },
    ...OPEN_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) })),
  ];
  return (
    <FilterSheet
      {...props}
      renderFields={(filters, changeFilters) => (
        <>
          <Field label={t("fields.status")}>
            <ChipSelect
              options={statusOptions}
              value={filters.status ?? null}
              onChange={(status) => changeFilters({ status })}
            />
          </Field>
          <Field label={t("fields.assigneeId")}>
            <MemberSelect
              includesInactive
              label={t("fields.assigneeId")}
              emptyLabel={t("filters.all")}
              value={filters.assigneeId ?? ""}
              onChange={(assigneeId) => changeFilters({ assigneeId })}
            />
          </Field>
        </>
      )}
    />
  );
}
