const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** "+918123456789" → "+91 81234 56789" */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, "+91 $1 $2");
}

/** "+918123456789" → "81234 56789" */
export function formatNationalPhone(phone: string): string {
  return formatPhone(phone).replace("+91 ", "");
}

/** Rounds up, so that a file just over a limit never reads as equal to it. */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
    : `${Math.ceil((sizeBytes * 10) / MEGABYTE) / 10} MB`;
}

export function getFirstName(name: string): string {
  // An initial or a title such as "K." or "Dr" does not identify a colleague.
  return name.split(" ").find((word) => word.length > 2 && !word.endsWith(".")) ?? name;
}

export function getInitials(name: string): string {
  const words = name.split(" ").slice(0, 2);
  return words.map(([firstCharacter]) => firstCharacter?.toUpperCase()).join("");
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** [2, 3, 4, 9] → ["2–4", "9"] */
export function formatNumberRanges(sortedNumbers: number[]): string[] {
  const ranges: { first: number; last: number }[] = [];
  for (const number of sortedNumbers) {
    const range = ranges.at(-1);
    if (range?.last === number - 1) range.last = number;
    else ranges.push({ first: number, last: number });
  }
  return ranges.map(({ first, last }) => (first === last ? `${first}` : `${first}–${last}`));
}
