import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CatalogSelect } from "@/components/catalog/CatalogSelect";
import { Field } from "@/components/form/Field";
import { MemberSelect } from "@/components/team/MemberSelect";
import type { ApplicationFilters } from "@/lib/api/types";

interface PipelineFilterFieldsProps {
  filters: ApplicationFilters;
  hasAssigneeFilter: boolean;
  onChange: (changes: ApplicationFilters) => void;
}

export function PipelineFilterFields({
  filters,
  hasAssigneeFilter,
  onChange,
}: PipelineFilterFieldsProps): ReactNode {
  const { t } = useTranslation();

  function getSelectProps(name: "assigneeId" | "lenderId" | "loanTypeId") {
    return {
      label: t(`fields.${name}`),
      value: filters[name] ?? "",
      emptyLabel: t("filters.all"),
      onChange: (value: string) => onChange({ [name]: value }),
    };
  }

  return (
    <>
      {hasAssigneeFilter && (
        <Field label={t("fields.assigneeId")}>
          <MemberSelect includesInactive {...getSelectProps("assigneeId")} />
        </Field>
      )}
      <Field label={t("fields.lenderId")}>
        <CatalogSelect kind="lenders" includesInactive {...getSelectProps("lenderId")} />
      </Field>
      <Field label={t("fields.loanTypeId")}>
        <CatalogSelect kind="loan-types" includesInactive {...getSelectProps("loanTypeId")} />
      </Field>
    </>
  );
}
