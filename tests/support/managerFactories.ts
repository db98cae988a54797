import type {
  ImportPreview,
  Member,
  MemberWorkload,
  Schemas,
  UnattendedRow,
  YearlyFlow,
} from "@/lib/api/types";

import { createRow, getTimestamp, NOW } from "./factories";

export function createMember(overrides: Partial<Member> = {}): Member {
  return {
    id: "member-b",
    orgId: "organisation-1",
    phone: "+919000000002",
    name: "Vikram Singh",
    role: "agent",
    active: true,
    language: "en",
    createdAt: NOW,
    ...overrides,
  };
}

export function createOrganisation(unattendedDays = 3): Schemas["OrganisationResponse"] {
  return { id: "organisation-1", name: "Shree Finance", unattendedDays, createdAt: NOW };
}

export function createWorkload(overrides: Partial<MemberWorkload> = {}): MemberWorkload {
  return {
    memberId: "member-b",
    name: "Vikram Singh",
    role: "agent",
    active: true,
    openCount: 7,
    statusCounts: [
      { status: "new", applicationCount: 0 },
      { status: "in_progress", applicationCount: 4 },
      { status: "sanctioned", applicationCount: 2 },
      { status: "on_hold", applicationCount: 1 },
    ],
    overdueFollowUpCount: 0,
    ...overrides,
  };
}

export function createUnattendedRow(overrides: Partial<UnattendedRow> = {}): UnattendedRow {
  const lastActivityAt = getTimestamp(-5 * 24 * 60);
  return { ...createRow({ lastActivityAt }), reason: "no_activity", ...overrides };
}

/** `monthOverrides` is keyed by month number. */
export function createYearlyFlow(
  overrides: Partial<YearlyFlow> = {},
  monthOverrides: Record<number, Partial<Schemas["MonthFlow"]>> = {},
): YearlyFlow {
  const totals = { year: 2027, createdCount: 0, disbursedCount: 0, disbursedAmount: "0.00" };
  const months = Array.from({ length: 12 }, (_, index) => ({
    ...totals,
    month: index + 1,
    sharePercent: overrides.createdCount ? 0 : null,
    ...monthOverrides[index + 1],
  }));
  return { ...totals, startMonth: 1, months, ...overrides };
}

export function createImportPreview(overrides: Partial<ImportPreview> = {}): ImportPreview {
  return {
    options: { dateOrder: "day_first", defaultAssigneeId: "member-a" },
    sheetNames: [],
    sheetName: null,
    columns: ["Customer", "MOB", "LOGIN AMT", "Product", "Alt Phone"].map((header, index) => ({
      index,
      header,
      sampleValue: null,
    })),
    mapping: [
      { field: "borrowerName", columnIndex: 0 },
      { field: "borrowerPhone", columnIndex: 1 },
      { field: "amountRequested", columnIndex: 2 },
      { field: "loanTypeName", columnIndex: 3 },
    ],
    dateOrder: "day_first",
    isDateOrderAmbiguous: false,
    totalRowCount: 12,
    validRowCount: 12,
    duplicateRowNumbers: [],
    errorRowCount: 0,
    errors: [],
    needsDefaultLoanType: false,
    needsDefaultAmount: false,
    newLenderNames: [],
    newLoanTypeNames: [],
    unmatchedAssigneeNames: [],
    ...overrides,
  };
}
