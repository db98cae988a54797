import type { ApplicationStatus, HoldReason } from "@/lib/api/types";

export const OPEN_STATUSES = [
  "new",
  "in_progress",
  "sanctioned",
  "on_hold",
] as const satisfies ApplicationStatus[];

export const STATUSES = [...OPEN_STATUSES, "disbursed"] as const satisfies ApplicationStatus[];

/** The way from first contact to disbursement. On hold is a pause, not a stage. */
export const STAGES = STATUSES.filter((status) => status !== "on_hold");

export const HOLD_REASONS = [
  "documents_pending",
  "lender_rejected",
  "not_interested",
  "unreachable",
  "other",
] as const satisfies HoldReason[];

export const STATUS_ICONS = {
  new: "sparkles",
  in_progress: "trending-up",
  sanctioned: "ribbon",
  on_hold: "pause",
  disbursed: "cash",
} as const satisfies Record<ApplicationStatus, string>;
