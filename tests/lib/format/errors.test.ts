import { createResponseError } from "@/lib/api/ApiError";
import { FileError } from "@/lib/documents/FileError";
import { formatError, formatFieldError } from "@/lib/format/errors";
import { i18n } from "@/lib/i18n";
import en from "@/locales/en.json";

test("a file that is too large is described with its size and the limit", () => {
  expect(formatError(new FileError("tooLarge", 15_728_640), i18n.t)).toMatch(/15 MB.+10 MB/);
});

test("a rate limit is described with its wait, rounded up to minutes", () => {
  const error = createResponseError(429, { code: "too_many_code_sends" }, "601");

  expect(formatError(error, i18n.t)).toContain("11 min");
});

test.each([
  ["an unknown code", createResponseError(409, { code: "added_in_a_later_version" })],
  ["an unexpected exception", new TypeError("undefined is not a function")],
])("%s gets the general message", (_description, error) => {
  expect(formatError(error, i18n.t)).toBe(en.errors.internal_error);
});

test("an unknown field error gets the general field message", () => {
  expect(formatFieldError({ message: "added_later" }, i18n.t)).toBe(en.fieldErrors.invalid);
});
