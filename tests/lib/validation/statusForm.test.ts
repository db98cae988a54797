import {
  createStatusSchema,
  getStatusInput,
  isUnusuallyHighSanction,
} from "@/lib/validation/statusForm";
import { createApplication } from "@/tests/support/factories";

import { getErrorCode } from "../support/validation";

const application = createApplication({
  status: "sanctioned",
  amountSanctioned: "1000000.00",
  allowedStatuses: ["disbursed", "on_hold"],
});
const schema = createStatusSchema(application);

jest.useFakeTimers({ now: new Date("2027-02-09T00:45:00+05:30") });

test("a disbursement defaults to the sanctioned amount and today", () => {
  expect(schema.parse(getStatusInput(application))).toEqual({
    status: "disbursed",
    note: null,
    amountDisbursed: "1000000.00",
    disbursedOn: "2027-02-09",
  });
});

test("only the fields of the chosen status are validated and sent", () => {
  const input = { ...getStatusInput(application), status: "on_hold", amountDisbursed: "invalid" };

  expect(schema.parse(input)).toEqual({ status: "on_hold", note: null, holdReason: null });
});

test.each([
  [{ amountDisbursed: "10,00,000.01" }, "above_sanctioned"],
  [{ amountDisbursed: "" }, "required"],
  [{ disbursedOn: "2027-02-10" }, "date_in_future"],
  [{ status: "sanctioned", amountSanctioned: "" }, "required"],
])("%j is refused as %s", (edits, expectedCode) => {
  expect(getErrorCode(schema, { ...getStatusInput(application), ...edits })).toBe(expectedCode);
});

test("reverting a disbursement needs a note", () => {
  const revertSchema = createStatusSchema(createApplication({ status: "disbursed" }));

  expect(getErrorCode(revertSchema, { status: "sanctioned", note: " " })).toBe("required");
});

test.each([
  ["15,00,000", false],
  ["15,00,001", true],
  ["", false],
])("a sanction of %p for a request of 10 lakh warns: %s", (amountText, expected) => {
  expect(isUnusuallyHighSanction(amountText, "1000000.00")).toBe(expected);
});
