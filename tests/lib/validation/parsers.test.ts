import { formatRupees } from "@/lib/format/money";
import {
  formatAmountInput,
  formatMobileInput,
  getSearchTerm,
  parseAmount,
  parseIndianMobile,
  parsePhone,
} from "@/lib/validation/parsers";

import { createRandom } from "../support/random";

const SAMPLE_COUNT = 500;

function generateMobileNumbers(random: ReturnType<typeof createRandom>) {
  return Array.from({ length: SAMPLE_COUNT }, () =>
    String((6 + random.getInteger(4)) * 1e9 + random.getInteger(1e9)),
  );
}

function generateAmounts() {
  const random = createRandom(1);
  return Array.from({ length: SAMPLE_COUNT }, () =>
    (random.getInteger(10 ** random.getInteger(11)) / 100).toFixed(2),
  );
}

/** Applies `formatInput` after each character, as a field does. */
function typeText(text: string, formatInput: (text: string) => string) {
  return [...text].reduce((value, character) => formatInput(value + character), "");
}

describe("phone numbers", () => {
  test.each([
    ["+91 81234 56789", "+918123456789"],
    ["081234-56789", "+918123456789"],
    ["918123456789", "+918123456789"],
    ["८१२३४५६७८९", "+918123456789"],
    ["\u202a+91 81234 56789\u202c", "+918123456789"],
    ["9123456789", "+919123456789"],
    ["919123456789", "+919123456789"],
  ])("%s is read as %s", (text, expected) => {
    expect(parseIndianMobile(text)).toBe(expected);
  });

  test.each(["+9198123456789", "+447700900123", "812345678", "5123456789", "81234x56789", ""])(
    "%p is refused",
    (text) => {
      expect(parseIndianMobile(text)).toBeNull();
    },
  );

  test("any mobile number survives being typed with any prefix and separators", () => {
    const random = createRandom(1);
    for (const number of generateMobileNumbers(random)) {
      const characters = [...(random.pickItem(["", "0", "91", "+91", "0091"]) + number)];
      const text = characters
        .map((character) => character + random.pickItem(["", "", " ", "-", "\u00a0"]))
        .join("");

      expect(parseIndianMobile(typeText(text, formatMobileInput))).toBe(`+91${number}`);
    }
  });

  test("any mobile number with one more digit is refused", () => {
    const random = createRandom(2);
    const texts = generateMobileNumbers(random).map(
      (number) => `+91${number}${random.getInteger(10)}`,
    );

    expect(texts.filter(parseIndianMobile)).toEqual([]);
  });

  test("a pasted number loses its country code in the field", () => {
    expect(formatMobileInput("+91 81234-56789")).toBe("81234 56789");
  });

  test.each([
    ["+91", "081234 56789", "+918123456789"],
    ["+44", "07700 900123", "+447700900123"],
    ["+44", "+91 81234 56789", "+918123456789"],
    ["+91", "+44 7700 900123", "+447700900123"],
    ["+91", "812345678", null],
  ])("parsePhone(%s, %s) is %s", (countryCode, text, expected) => {
    expect(parsePhone(countryCode, text)).toBe(expected);
  });
});

describe("amounts", () => {
  test.each([
    ["12,50,000", "1250000.00"],
    ["Rs. 5,00,000/-", "500000.00"],
    ["₹5,00,000.50", "500000.50"],
    ["१२,५०,०००", "1250000.00"],
  ])("%s is read as %s", (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  test.each(["", "-5000", "5-10", "5 lakh", "1e6", "12.50.000", "100.555"])(
    "%p is refused",
    (text) => {
      expect(parseAmount(formatAmountInput(text))).toBeNull();
    },
  );

  test("any amount survives being typed", () => {
    const amounts = generateAmounts();

    expect(amounts.map((amount) => parseAmount(typeText(amount, formatAmountInput)))).toEqual(
      amounts,
    );
  });

  test("any displayed amount is read back as itself", () => {
    const amounts = generateAmounts();

    expect(amounts.map(formatRupees).map(parseAmount)).toEqual(amounts);
  });
});

test.each([
  ["su", undefined],
  ["+91 81", undefined],
  [" sun ", "sun"],
  ["सुनी", "सुनी"],
  ["+91 812", "+91 812"],
])("getSearchTerm(%p) is %p", (text, expected) => {
  expect(getSearchTerm(text)).toBe(expected);
});
