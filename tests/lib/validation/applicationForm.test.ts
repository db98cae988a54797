import {
  applicationSchema,
  getApplicationInput,
  getChangedValues,
} from "@/lib/validation/applicationForm";
import { createApplication } from "@/tests/support/factories";

import { getErrorCode } from "../support/validation";

const application = createApplication();
const input = getApplicationInput(application, "member-a");

test.each([
  ["borrowerName", "  सुनीता   वर्मा ", "सुनीता वर्मा"],
  ["borrowerName", "\u095b", "\u091c\u093c"],
  ["borrowerPhone", "+91 81234 56789", "+918123456789"],
  ["pan", "abcpv1234k", "ABCPV1234K"],
  ["pan", "ABCPV 1234 K", "ABCPV1234K"],
  ["pan", " ", null],
  ["amountRequested", "12,50,000", "1250000.00"],
  ["amountRequested", "10,00,00,000", "100000000.00"],
  ["borrowerEmail", " sunita@example.com ", "sunita@example.com"],
  ["city", "Navi  Mumbai", "Navi Mumbai"],
  ["lenderId", "", null],
])("%s %p is saved as %p", (field, text, expected) => {
  expect(applicationSchema.parse({ ...input, [field]: text })).toHaveProperty(field, expected);
});

test.each([
  ["borrowerName", "required", "  "],
  ["borrowerName", "too_long", "a".repeat(121)],
  ["borrowerPhone", "required", ""],
  ["borrowerPhone", "invalid_phone", "812345678"],
  ["pan", "invalid_pan", "ABCP12345K"],
  ["amountRequested", "amount_not_positive", "0"],
  ["amountRequested", "amount_too_large", "10,00,00,000.01"],
  ["amountRequested", "invalid_amount", "5-10 lakh"],
  ["borrowerEmail", "invalid_email", "sunita@example"],
  ["loanTypeId", "choice_required", ""],
])("%s is refused as %s", (field, expectedCode, text) => {
  expect(getErrorCode(applicationSchema, { ...input, [field]: text })).toBe(expectedCode);
});

test.each([
  [{}, {}],
  [{ city: "Pune" }, { city: "Pune" }],
  [{ city: "" }, { city: null }],
])("the edit %j sends only %j", (edits, expected) => {
  const values = applicationSchema.parse({ ...input, ...edits });

  expect(getChangedValues(values, application)).toEqual(expected);
});
