import type { DocumentType } from "@/lib/api/types";

export const DOCUMENT_TYPE_ICONS = {
  aadhaar: "id-card-outline",
  pan: "card-outline",
  bank_statement: "business-outline",
  salary_slip: "receipt-outline",
  photo: "person-circle-outline",
  other: "document-outline",
} as const satisfies Record<DocumentType, string>;

export const DOCUMENT_TYPES = Object.keys(DOCUMENT_TYPE_ICONS) as DocumentType[];
