import type { TFunction } from "i18next";

import type { ApplicationRow, ImportField } from "@/lib/api/types";

import { joinParts } from "./text";

/** "Home loan · HDFC Bank" */
export function formatLoan({ loanTypeName, lenderName }: ApplicationRow, t: TFunction): string {
  return joinParts(loanTypeName, lenderName ?? t("application.noLender"));
}

/** A sheet holds names where the form holds ids, and both have the same label. */
export function formatImportField(field: ImportField, t: TFunction): string {
  switch (field) {
    case "loanTypeName":
      return t("fields.loanTypeId");
    case "lenderName":
      return t("fields.lenderId");
    case "assigneeName":
      return t("fields.assigneeId");
    default:
      return t(`fields.${field}`);
  }
}
