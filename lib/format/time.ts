/** Dates in the phone's time zone. The words are translations, as Hermes has no relative time. */

import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import type { TFunction } from "i18next";

const DAYS_PER_WEEK = 7;
const MAX_RELATIVE_DAY_COUNT = 30;

/** "2027-01-09" */
export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: "date" });
}

export function getMonthName(monthIndex: number, length: "short" | "long", t: TFunction): string {
  return t(`time.months.${length}`, { returnObjects: true })[monthIndex] ?? "";
}

/** "4:00 pm" */
export function formatTime(timestamp: string, t: TFunction): string {
  const date = parseISO(timestamp);
  const clock = `${date.getHours() % 12 || 12}:${String(date.getMinutes()).padStart(2, "0")}`;
  return t(`time.dayPeriods.${getDayPeriod(date.getHours())}`, { clock });
}

/** "7 Jan 2027". `value` is a timestamp, or a date without a time. */
export function formatDate(value: string, t: TFunction): string {
  const date = parseISO(value);
  return `${formatDayAndMonth(date, "short", t)} ${date.getFullYear()}`;
}

/** "Saturday, 9 January" */
export function formatLongDay(date: Date, t: TFunction): string {
  return `${getWeekdayName(date, "long", t)}, ${formatDayAndMonth(date, "long", t)}`;
}

/** "Today, 4:00 pm", "Tue, 11:00 am" or "7 Jan, 11:05 am" */
export function formatDayAndTime(timestamp: string, now: Date, t: TFunction): string {
  return `${formatDay(timestamp, now, t)}, ${formatTime(timestamp, t)}`;
}

/** "12 min ago", "2 h ago", "yesterday" or "5 days ago" */
export function formatAge(timestamp: string, now: Date, t: TFunction): string {
  const minuteCount = differenceInMinutes(now, timestamp);
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (minuteCount < 1) return t("time.age.now");
  if (minuteCount < 60) return t("time.age.minutes", { count: minuteCount });
  if (dayCount === 0) return t("time.age.hours", { count: Math.floor(minuteCount / 60) });
  if (dayCount <= MAX_RELATIVE_DAY_COUNT) return t("time.age.days", { count: dayCount });
  return formatDay(timestamp, now, t);
}

/** 42 → "0:42" */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}

function formatDay(timestamp: string, now: Date, t: TFunction): string {
  const date = parseISO(timestamp);
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset === -1) return t("time.yesterday");
  if (dayOffset === 0) return t("time.today");
  if (dayOffset === 1) return t("time.tomorrow");
  if (dayOffset > 1 && dayOffset < DAYS_PER_WEEK) return getWeekdayName(date, "short", t);
  if (date.getFullYear() === now.getFullYear()) return formatDayAndMonth(date, "short", t);
  return formatDate(timestamp, t);
}

function formatDayAndMonth(date: Date, length: "short" | "long", t: TFunction): string {
  return `${date.getDate()} ${getMonthName(date.getMonth(), length, t)}`;
}

function getWeekdayName(date: Date, length: "short" | "long", t: TFunction): string {
  return t(`time.weekdays.${length}`, { returnObjects: true })[date.getDay()] ?? "";
}

/** Hindi names the part of the day where English has only am and pm. */
function getDayPeriod(
  hour: number,
): "afterMidnight" | "morning" | "afternoon" | "evening" | "night" {
  if (hour < 4) return "afterMidnight";
  if (hour < 12) return "morning";
  if (hour < 16) return "afternoon";
  return hour < 20 ? "evening" : "night";
}
