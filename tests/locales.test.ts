import en from "@/locales/en.json";
import hi from "@/locales/hi.json";
import nativeEn from "@/locales/native/en.json";
import nativeHi from "@/locales/native/hi.json";

function flattenTranslations(tree: object, prefix = ""): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]): [string, string][] =>
    typeof value === "string"
      ? [[prefix + name, value]]
      : flattenTranslations(value, `${prefix}${name}.`),
  );
}

/** Maps each key to the `{{placeholders}}` and `$t(references)` in its text. */
function getPlaceholders(tree: object) {
  return Object.fromEntries(
    flattenTranslations(tree).map(([key, text]) => {
      const placeholders = new Set(text.match(/{{.*?}}|\$t\(.*?\)/g)?.sort());
      // A singular can imply its count, as "yesterday" does.
      if (key.endsWith("_one")) placeholders.delete("{{count}}");
      return [key, placeholders];
    }),
  );
}

test.each([
  ["app", en, hi],
  ["native", nativeEn, nativeHi],
])(
  "the %s texts have the same keys and placeholders in both languages",
  (_name, english, hindi) => {
    expect(getPlaceholders(hindi)).toEqual(getPlaceholders(english));
  },
);

test("no text is blank", () => {
  expect(flattenTranslations({ en, hi }).filter(([, text]) => text.trim() === "")).toEqual([]);
});

test("every reference names an existing key", () => {
  const keys = flattenTranslations(en).map(([key]) => key);
  const references = [...JSON.stringify(en).matchAll(/\$t\((.*?)\)/g)].map(([, key]) => key);

  expect(keys).toEqual(expect.arrayContaining(references));
});

test("every text with a singular form has a plural form", () => {
  const keys = flattenTranslations(en).map(([key]) => key);
  const pluralKeys = keys.map((key) => key.replace(/_one$/, "_other"));

  expect(pluralKeys.filter((key) => !keys.includes(key))).toEqual([]);
});
