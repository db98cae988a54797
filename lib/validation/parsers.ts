/** Reads phone numbers, PANs and amounts as people type or paste them. */

import { MIN_SEARCH_LENGTH } from "@/constants/limits";
import { groupDigits } from "@/lib/format/money";
import { formatNationalPhone } from "@/lib/format/text";

export const INDIA_COUNTRY_CODE = "+91";

const DEVANAGARI_ZERO_CODE = 0x0966;
/** White space, punctuation, dashes, and the invisible marks that contact apps add. */
const SEPARATOR_PATTERN = /[\s().\-\u200b-\u2015\u202a-\u202e\u2060-\u2069]/g;
const INDIAN_MOBILE_PATTERN = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/;
const FOREIGN_PHONE_PATTERN = /^\+(?!91)[1-9]\d{7,14}$/;
const CURRENCY_NOTATION_PATTERN = /^\s*(?:₹|rs\.?|inr)|\/-\s*$|[\s,]/gi;
const AMOUNT_PATTERN = /^\d+(?:\.\d{0,2})?$/;

export function convertToAsciiDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO_CODE));
}

export function removeSeparators(text: string): string {
  return convertToAsciiDigits(text).replace(SEPARATOR_PATTERN, "");
}

/** Returns the number in E.164, or null if `text` is not an Indian mobile number. */
export function parseIndianMobile(text: string): string | null {
  const match = INDIAN_MOBILE_PATTERN.exec(removeSeparators(text));
  return match && `${INDIA_COUNTRY_CODE}${match[1]}`;
}

/** Returns a member's number in E.164, or null. A country code within `text` wins. */
export function parsePhone(countryCode: string, text: string): string | null {
  const digits = removeSeparators(text);
  const prefix = removeSeparators(countryCode).replace(/^\+?/, "+");
  const phone = digits.startsWith("+") ? digits : prefix + digits.replace(/^0/, "");
  if (phone.startsWith(INDIA_COUNTRY_CODE)) return parseIndianMobile(digits);
  return FOREIGN_PHONE_PATTERN.test(phone) ? phone : null;
}

/** Returns the amount with two decimals, as the API writes it, or null. */
export function parseAmount(text: string): string | null {
  const digits = removeCurrencyNotation(text);
  return AMOUNT_PATTERN.test(digits) ? Number(digits).toFixed(2) : null;
}

/** Groups digits while they are typed. Other text is kept, so that validation can refuse it. */
export function formatAmountInput(text: string): string {
  const digits = removeCurrencyNotation(text);
  return AMOUNT_PATTERN.test(digits) ? digits.replace(/^\d+/, groupDigits) : text;
}

/** Rewrites a complete number without its country code, which the field shows as a prefix. */
export function formatMobileInput(text: string): string {
  const phone = parseIndianMobile(text);
  return phone ? formatNationalPhone(phone) : text;
}

/** Returns the term to search for, or undefined while `text` is too short. */
export function getSearchTerm(text: string): string | undefined {
  const significantText = removeSeparators(text).replace(INDIA_COUNTRY_CODE, "");
  return significantText.length >= MIN_SEARCH_LENGTH ? text.trim() : undefined;
}

function removeCurrencyNotation(text: string): string {
  return convertToAsciiDigits(text).replace(CURRENCY_NOTATION_PATTERN, "");
}
