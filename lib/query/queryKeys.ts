import type { ApplicationFilters, CatalogKind, UnattendedFilters } from "@/lib/api/types";

export const queryKeys = {
  profile: ["profile"],
  organisation: ["organisation"],
  members: ["members"],
  imports: ["imports"],
  dueFollowUps: ["dueFollowUps"],
  reminderPermission: ["reminderPermission"],
  catalog: (kind: CatalogKind) => ["catalog", kind] as const,

  pipeline: ["pipeline"],
  applicationLists: ["pipeline", "list"],
  applicationList: (filters: ApplicationFilters) => ["pipeline", "list", filters] as const,
  summary: (filters: ApplicationFilters) => ["pipeline", "summary", filters] as const,
  duplicates: (phone: string | null) => ["pipeline", "duplicates", phone] as const,

  applications: ["application"],
  application: (id: string) => ["application", id] as const,
  detail: (id: string) => ["application", id, "detail"] as const,
  activities: (id: string) => ["application", id, "activities"] as const,
  followUps: (id: string) => ["application", id, "followUps"] as const,
  documents: (id: string) => ["application", id, "documents"] as const,

  reports: ["reports"],
  workload: ["reports", "workload"],
  unattendedSummary: ["reports", "unattendedSummary"],
  unattended: (filters: UnattendedFilters) => ["reports", "unattended", filters] as const,
  yearlyFlow: (year: number, startMonth: number) => ["reports", "year", year, startMonth] as const,
} as const;
