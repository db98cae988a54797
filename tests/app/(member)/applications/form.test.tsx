import { fireEvent, screen } from "@testing-library/react-native";
import { randomUUID } from "expo-crypto";

import {
  advanceTime,
  APPLICATION_URL,
  chooseOption,
  createApplication,
  createErrorBody,
  emitApplicationChanges,
  enterText,
  expectNoText,
  expectText,
  fillFields,
  getButton,
  getLastParams,
  getRequestBodies,
  getRequests,
  launchAppAs,
  pressButton,
  runAndSettle,
  server,
  setConnected,
  stubApplication,
  stubList,
} from "@/tests/support";

jest.mock("expo-crypto", () => ({ randomUUID: jest.fn() }));

beforeEach(() => {
  jest.mocked(randomUUID).mockReturnValue("later-id").mockReturnValueOnce("application-1");
  server.onPost("/applications").reply(({ data }) => [201, createApplication(JSON.parse(data))]);
  server.onPatch(APPLICATION_URL).reply(({ data }) => [200, stubApplication(JSON.parse(data))]);
});

async function fillRequiredFields() {
  await fillFields({
    "Borrower name": "Sunita Verma",
    "Mobile number": "8123456789",
    "Amount requested": "1250000",
  });
  await chooseOption("Loan type: Choose a loan type", "Home loan");
}

describe("new application", () => {
  beforeEach(() => launchAppAs("agent", "/applications/new"));

  test("an agent saves normalised values, assigned to themselves, and sees the detail", async () => {
    await fillRequiredFields();
    await fillFields({
      "Borrower name": " सुनीता  वर्मा ",
      "PAN (optional)": "abcpv1234k",
      "Amount requested": "12,50,000",
    });
    expectText("12.5 lakh");
    expectNoText("Assignee");

    await pressButton("Save application");

    expect(getRequestBodies("post", "/applications")).toEqual([
      {
        id: "application-1",
        borrowerName: "सुनीता वर्मा",
        borrowerPhone: "+918123456789",
        pan: "ABCPV1234K",
        amountRequested: "1250000.00",
        loanTypeId: "loan-type-1",
        lenderId: null,
        assigneeId: "member-a",
        city: null,
        borrowerEmail: null,
        source: null,
      },
    ]);
    expect(server.history.patch).toEqual([]);
    expectText("Application saved", "₹12,50,000", "Change status");
  });

  test.each([
    "+91 81234 56789",
    "081234-56789",
    "918123456789",
    "८१२३४५६७८९",
    "\u202a+91 81234 56789\u202c",
  ])("the pasted number %j is found with a colleague, who is only named", async (text) => {
    stubList("/applications/duplicates", [{ applicationId: null, assigneeName: "Vikram Singh" }]);

    await enterText("Mobile number", text);

    expect(screen.getByDisplayValue("81234 56789")).not.toHaveProp("maxLength");
    expect(getLastParams("/applications/duplicates")).toEqual({ phone: "+918123456789" });
    expectText("Vikram Singh has an open application for this number.");
    expectNoText("View it");
  });

  test.each(["812345678", "+9198123456789", "+447700900123"])(
    "the number %s is refused",
    async (text) => {
      await enterText("Mobile number", text);

      await pressButton("Save application");

      expectText(/Enter a 10-digit mobile number/);
    },
  );

  test("each invalid field shows its own error, and nothing is sent", async () => {
    await fillFields({
      "PAN (optional)": "ABC123",
      "Amount requested": "100000001",
      "E-mail (optional)": "sunita@",
    });

    await pressButton("Save application");

    expectText(
      "This is required.",
      "Enter 5 letters, 4 digits and 1 letter.",
      "The limit is ₹10,00,00,000 (10 crore).",
      "Choose one.",
      /Enter an e-mail address/,
    );
    expect(server.history.post).toEqual([]);
  });

  test("a visible duplicate can be opened, and the form still saves afterwards", async () => {
    stubApplication({ id: "application-2", borrowerName: "S. Verma" });
    stubList("/applications/duplicates", [
      { applicationId: "application-2", assigneeName: "Asha Rao" },
    ]);
    await fillRequiredFields();

    await pressButton("View it");
    expectText("S. Verma");

    await pressButton("Back");
    await pressButton("Save application");
    expectText("Application saved");
  });

  test("a correction after a lost response is saved as an edit of the same row", async () => {
    server.onPost("/applications").timeout();
    await fillRequiredFields();
    await pressButton("Save application");
    server.onPost("/applications").reply(201, createApplication({ city: null }));
    await advanceTime(5_000);

    await enterText("City (optional)", "Pune");
    await pressButton("Save application");

    expect(getRequestBodies("post", "/applications")).toMatchObject([
      { id: "application-1" },
      { id: "application-1" },
    ]);
    expect(getRequestBodies("patch", APPLICATION_URL)).toEqual([{ city: "Pune" }]);
  });

  test("a field that the server refuses shows the reason", async () => {
    server
      .onPost("/applications")
      .reply(422, createErrorBody("invalid_request", { loanTypeId: "unavailable" }));
    await fillRequiredFields();

    await pressButton("Save application");

    expectText("This is no longer available. Choose another.");
  });

  test("offline, saving is blocked and the values stay", async () => {
    await fillRequiredFields();
    await setConnected(false);

    await pressButton("Save application");

    expectText(/You are offline/);
    expect(screen.getByLabelText("Borrower name")).toHaveDisplayValue("Sunita Verma");
    expect(server.history.post).toEqual([]);
  });

  test("a second tap on Save is ignored", async () => {
    await fillRequiredFields();
    const button = getButton("Save application");

    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(server.history.post).toHaveLength(1);
  });

  test("leaving with typed text asks first", async () => {
    await enterText("Borrower name", "Meena Iyer");

    await pressButton("Back");
    await pressButton("Keep editing");
    expect(screen.getByLabelText("Borrower name")).toHaveDisplayValue("Meena Iyer");

    await pressButton("Back");
    await pressButton("Discard");
    expectText("Pipeline");
  });

  test("an agent is offered no inactive lender, and cannot add one", async () => {
    await pressButton("Lender (optional): Choose a lender");

    expectText("HDFC Bank");
    expectNoText("Yes Bank", "Add a lender");
  });
});

describe("edit application", () => {
  beforeEach(async () => {
    await launchAppAs("manager", APPLICATION_URL);
    await pressButton("Edit application");
  });

  test("only changed fields are sent, so a colleague's new amount is kept", async () => {
    await enterText("City (optional)", "Pune");
    await chooseOption("Assignee: Asha Rao", "Vikram Singh");
    stubApplication({ amountRequested: "900000.00" });
    await emitApplicationChanges("application-1");

    await pressButton("Save application");

    expect(getRequestBodies("patch", APPLICATION_URL)).toEqual([
      { city: "Pune", assigneeId: "member-b" },
    ]);
    expectText("Change status");
  });

  test("an application is not its own duplicate", async () => {
    stubList("/applications/duplicates", [
      { applicationId: "application-1", assigneeName: "Asha Rao" },
    ]);

    await emitApplicationChanges("application-1");

    expect(getRequests("get", "/applications/duplicates")).toHaveLength(2);
    expectNoText(/has an open application/);
  });
});
