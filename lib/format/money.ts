import type { TFunction } from "i18next";

const UNITS = [
  { name: "crore", size: 10_000_000 },
  { name: "lakh", size: 100_000 },
  { name: "thousand", size: 1_000 },
] as const;

/** "1250000" → "12,50,000" */
export function groupDigits(digits: string | number): string {
  return String(digits).replace(/(\d)(?=(\d\d)*\d{3}$)/g, "$1,");
}

/** "1250000.00" → "12,50,000". Paise appear only when they are not zero. */
export function formatAmount(amount: string): string {
  const [rupees = "", paise = ""] = amount.split(".");
  return Number(paise) ? `${groupDigits(rupees)}.${paise.padEnd(2, "0")}` : groupDigits(rupees);
}

export function formatRupees(amount: string): string {
  return `₹${formatAmount(amount)}`;
}

/** "64000000" → "₹6.4 Cr". An amount below one lakh is written in full. */
export function formatCompactRupees(amount: string, t: TFunction): string {
  const scaled = scaleAmount(amount, 1);
  if (!scaled || scaled.unit === "thousand") return formatRupees(amount);
  return t(`money.compact.${scaled.unit}`, { value: scaled.value });
}

/** "1250000" → "12.5 lakh", which shows a missing or extra zero at a glance. */
export function formatAmountInWords(amount: string, t: TFunction): string | undefined {
  const scaled = scaleAmount(amount, 2);
  return scaled && t(`money.words.${scaled.unit}`, { value: scaled.value });
}

function scaleAmount(
  amount: string,
  decimalCount: number,
): { unit: (typeof UNITS)[number]["name"]; value: string } | undefined {
  const unit = UNITS.find(({ size }) => Number(amount) >= size);
  if (!unit) return undefined;
  const factor = 10 ** decimalCount;
  const value = Math.round((Number(amount) * factor) / unit.size) / factor;
  return { unit: unit.name, value: String(value).replace(/^\d+/, groupDigits) };
}
