import type { TFunction } from "i18next";

const ONE_LAKH = 100_000;
const UNITS = [
  { name: "crore", size: 10_000_000 },
  { name: "lakh", size: ONE_LAKH },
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
  const scaled = Number(amount) >= ONE_LAKH && scaleAmount(amount, 1);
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
  const factor = 10 ** decimalCount;
  const divideAmount = (divisor: number) =>
    Math.round((Number(amount) * factor) / divisor) / factor;
  // A unit is 100 of the next one, and an amount that rounds to 100 lakh is 1 crore.
  const unit = UNITS.find(({ size }) => divideAmount(size / 100) >= 100);
  if (!unit) return undefined;
  const value = divideAmount(unit.size);
  return { unit: unit.name, value: String(value).replace(/^\d+/, groupDigits) };
}
