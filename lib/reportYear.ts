const JANUARY = 1;
const APRIL = 4;

export interface ReportYear {
  year: number;
  startMonth: typeof JANUARY | typeof APRIL;
  /** "2026", or "2026–27" for a financial year. */
  label: string;
}

/** Returns the calendar or April–March year that is `yearOffset` years from the one of `now`. */
export function getReportYear(now: Date, yearOffset: number, isFinancial: boolean): ReportYear {
  const startMonth = isFinancial ? APRIL : JANUARY;
  const currentYear = now.getFullYear() - (now.getMonth() + 1 < startMonth ? 1 : 0);
  const year = currentYear + yearOffset;
  return {
    year,
    startMonth,
    label: isFinancial ? `${year}–${String(year + 1).slice(2)}` : String(year),
  };
}
