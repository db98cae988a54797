import type { components, operations } from "./schema";

export type Schemas = components["schemas"];

type QueryParameters<Operation extends keyof operations> = Omit<
  NonNullable<operations[Operation]["parameters"]["query"]>,
  "cursor" | "limit"
>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Activity = Schemas["ActivityResponse"];
export type Application = Schemas["ApplicationResponse"];
export type ApplicationFilters = QueryParameters<"list_applications">;
export type ApplicationRow = Schemas["ApplicationRow"];
export type ApplicationStatus = Schemas["ApplicationStatus"];
export type CallOutcome = Schemas["CallOutcome"];
export type CatalogEntry = Schemas["CatalogEntryResponse"];
export type CatalogKind = "lenders" | "loan-types";
export type DocumentType = Schemas["DocumentType"];
export type FieldErrorCode = Schemas["FieldErrorCode"];
export type FollowUp = Schemas["FollowUpResponse"];
export type HoldReason = Schemas["HoldReason"];
export type ImportField = Schemas["ImportField"];
export type ImportOptions = Schemas["ImportOptions"];
export type ImportPreview = Schemas["ImportPreview"];
export type Language = Schemas["Language"];
export type Member = Schemas["MemberResponse"];
export type MemberWorkload = Schemas["MemberWorkload"];
export type Profile = Schemas["ProfileResponse"];
export type Role = Schemas["Role"];
export type StatusSummary = Schemas["StatusSummary"];
export type StoredDocument = Schemas["DocumentResponse"];
export type TokenPair = Schemas["TokenPair"];
export type UnattendedFilters = QueryParameters<"list_unattended_applications">;
export type UnattendedRow = Schemas["UnattendedRow"];
export type YearlyFlow = Schemas["YearlyFlow"];
