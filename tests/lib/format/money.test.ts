import {
  formatAmountInWords,
  formatCompactRupees,
  formatRupees,
  groupDigits,
} from "@/lib/format/money";
import { i18n } from "@/lib/i18n";

import { createRandom } from "../support/random";

test.each([
  ["0.00", "₹0"],
  ["999.00", "₹999"],
  ["1250000.00", "₹12,50,000"],
  ["1250000.5", "₹12,50,000.50"],
  ["1000.05", "₹1,000.05"],
  ["100000000.00", "₹10,00,00,000"],
])("formatRupees(%s) is %s", (amount, expected) => {
  expect(formatRupees(amount)).toBe(expected);
});

test("groupDigits agrees with Node's en-IN format", () => {
  const random = createRandom(1);
  const numbers = Array.from({ length: 500 }, () => random.getInteger(10 ** random.getInteger(11)));

  expect(numbers.map(groupDigits)).toEqual(numbers.map(new Intl.NumberFormat("en-IN").format));
});

test.each([
  ["99999.00", "en", "₹99,999"],
  ["1250000.00", "en", "₹12.5 L"],
  ["9999000.00", "en", "₹1 Cr"],
  ["64000000.00", "en", "₹6.4 Cr"],
  ["12345000000.00", "en", "₹1,234.5 Cr"],
  ["1250000.00", "hi", "₹12.5 लाख"],
])("formatCompactRupees(%s) in %s is %s", (amount, language, expected) => {
  expect(formatCompactRupees(amount, i18n.getFixedT(language))).toBe(expected);
});

test.each([
  ["999.00", undefined],
  ["99999.00", "1 lakh"],
  ["50000.00", "50 thousand"],
  ["1250000.00", "12.5 lakh"],
  ["12500000.00", "1.25 crore"],
])("formatAmountInWords(%s) is %s", (amount, expected) => {
  expect(formatAmountInWords(amount, i18n.t)).toBe(expected);
});
