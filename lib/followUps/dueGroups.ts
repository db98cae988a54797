import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { colors } from "@/constants/theme";

export const DUE_GROUPS = ["overdue", "today", "upcoming"] as const;

export type DueGroup = (typeof DUE_GROUPS)[number];

export const DUE_GROUP_COLORS: Record<DueGroup, string> = {
  overdue: colors.danger,
  today: colors.info,
  upcoming: colors.neutral,
};

/** Groups by the phone's calendar day, so a follow-up due earlier today is still "today". */
export function getDueGroup(dueAt: string, now: Date): DueGroup {
  const dayOffset = differenceInCalendarDays(dueAt, now);
  if (dayOffset < 0) return "overdue";
  return dayOffset === 0 ? "today" : "upcoming";
}

export function isLateToday(dueAt: string, now: Date): boolean {
  return getDueGroup(dueAt, now) === "today" && Date.parse(dueAt) < now.getTime();
}

export function getDueColor(dueAt: string, now: Date): string {
  return isLateToday(dueAt, now) ? colors.warning : DUE_GROUP_COLORS[getDueGroup(dueAt, now)];
}
