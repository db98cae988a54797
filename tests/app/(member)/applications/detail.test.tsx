import { screen } from "@testing-library/react-native";

import type { Activity, Application } from "@/lib/api/types";
import {
  advanceTime,
  APPLICATION_URL,
  createActivity,
  createErrorBody,
  createRow,
  delayReply,
  emitApplicationChanges,
  enterText,
  expectNoText,
  expectText,
  getRequestBodies,
  getRequests,
  launchAppAs,
  pickDate,
  pressButton,
  selectOption,
  selectTab,
  server,
  stubApplication,
  stubList,
  stubPipeline,
  withholdReply,
} from "@/tests/support";

const STATUS_URL = `${APPLICATION_URL}/status`;
const IN_PROGRESS: Partial<Application> = {
  status: "in_progress",
  allowedStatuses: ["sanctioned", "on_hold"],
};
const SANCTIONED: Partial<Application> = {
  status: "sanctioned",
  amountSanctioned: "1000000.00",
  displayAmount: "1000000.00",
  allowedStatuses: ["disbursed", "on_hold"],
};
const DISBURSED: Partial<Application> = {
  ...SANCTIONED,
  status: "disbursed",
  amountDisbursed: "950000.00",
  displayAmount: "950000.00",
  disbursedOn: "2027-02-01",
  allowedStatuses: [],
};

async function openStatusSheet(application?: Partial<Application>) {
  stubApplication(application);
  await launchAppAs("agent", APPLICATION_URL);
  await pressButton("Change status");
}

describe("status sheet", () => {
  beforeEach(() => {
    server.onPost(STATUS_URL).reply(({ data }) => [200, stubApplication(JSON.parse(data))]);
  });

  test("a new application is offered only In progress and On hold", async () => {
    await openStatusSheet();

    expect(screen.getAllByRole("radio")).toHaveLength(2);
    expectText("In progress", "On hold");
  });

  test("a hold with a reason shows on the detail and, after going back, in the pipeline", async () => {
    await openStatusSheet();
    stubPipeline([createRow({ status: "on_hold" })]);

    await selectOption("On hold");
    await selectOption("Documents pending");
    await pressButton("Mark as On hold");
    expect(getRequestBodies("post", STATUS_URL)).toEqual([
      { status: "on_hold", holdReason: "documents_pending", note: null },
    ]);
    expect(screen.getByLabelText("Status: On hold")).toBeOnTheScreen();

    await pressButton("Back");
    expect(screen.getByLabelText("On hold, 1")).toBeOnTheScreen();
  });

  test("a sanction needs an amount", async () => {
    await openStatusSheet(IN_PROGRESS);

    await pressButton("Mark as Sanctioned");

    expectText("This is required.");
    expect(server.history.post).toEqual([]);
  });

  test("a sanction above 1.5 times the request warns, and still saves", async () => {
    await openStatusSheet(IN_PROGRESS);

    await enterText("Sanctioned amount", "1875000");
    expectNoText(/over 1.5 times/);
    await enterText("Sanctioned amount", "1875001");
    expectText(/over 1.5 times the ₹12,50,000 requested/);

    await pressButton("Mark as Sanctioned");
    expect(getRequestBodies("post", STATUS_URL)).toEqual([
      { status: "sanctioned", amountSanctioned: "1875001.00", note: null },
    ]);
  });

  test("an earlier sanctioned amount is offered again", async () => {
    await openStatusSheet({ ...IN_PROGRESS, amountSanctioned: "1000000.00" });

    expect(screen.getByLabelText("Sanctioned amount")).toHaveDisplayValue("10,00,000");
  });

  test("a disbursement cannot exceed the sanction or lie in the future", async () => {
    await openStatusSheet(SANCTIONED);

    await enterText("Disbursed amount", "1000001");
    await pickDate("Disbursed on: 9 Feb 2027", "2027-02-10T00:00+05:30");
    await pressButton("Mark as Disbursed");

    expectText(
      "This cannot be more than the sanctioned amount.",
      "Choose today or an earlier date.",
    );
    expect(server.history.post).toEqual([]);
  });

  test("a disbursement sends the sanctioned amount and the picked local date", async () => {
    await openStatusSheet(SANCTIONED);

    await pickDate("Disbursed on: 9 Feb 2027", "2027-02-05T00:15+05:30");
    await pressButton("Mark as Disbursed");

    expect(getRequestBodies("post", STATUS_URL)).toEqual([
      { status: "disbursed", amountDisbursed: "1000000.00", disbursedOn: "2027-02-05", note: null },
    ]);
  });

  test("a status that a colleague has already changed is explained", async () => {
    server.onPost(STATUS_URL).reply(409, createErrorBody("status_not_allowed"));
    await openStatusSheet();

    await pressButton("Mark as In progress");

    expectText(/The status has already changed/);
  });

  test("a save that fails after its sheet was dismissed is still reported", async () => {
    server.onPost(STATUS_URL).reply(delayReply(3_000, 503, createErrorBody("service_unavailable")));
    await openStatusSheet();
    await pressButton("Mark as In progress");

    await pressButton("Close");
    await advanceTime(3_000);

    expectText(/Sopan is unavailable right now/);
  });

  test("a manager reverts a disbursement only with a note", async () => {
    stubApplication({ ...DISBURSED, allowedStatuses: ["sanctioned"] });
    await launchAppAs("manager", APPLICATION_URL);
    await pressButton("Revert disbursement");

    await pressButton("Mark as Sanctioned");
    expectText("This is required.");

    await enterText("Note", "Cheque bounced");
    await pressButton("Mark as Sanctioned");
    expect(getRequestBodies("post", STATUS_URL)).toEqual([
      { status: "sanctioned", note: "Cheque bounced" },
    ]);
  });
});

describe("detail", () => {
  test("an agent reads a disbursed application, and cannot revert or delete it", async () => {
    stubApplication({ ...DISBURSED, pan: "ABCPV1234K" });
    await launchAppAs("agent", APPLICATION_URL);

    await selectTab("Details");

    expectText(
      "+91 81234 56789",
      "ABCPV1234K",
      "New Delhi",
      "₹12,50,000",
      "₹10,00,000",
      "₹9,50,000",
      "1 Feb 2027",
    );
    expect(screen.queryByLabelText(/Revert|Change status|More actions/)).toBeNull();
  });

  test("a tapped row opens with the row's values before any response", async () => {
    server.onGet(APPLICATION_URL).reply(withholdReply);
    await launchAppAs("agent");

    await pressButton("Sunita Verma");

    expectText("Timeline", "Sunita Verma", "₹12,50,000");
  });

  test("a manager deletes an application after a confirmation", async () => {
    server.onDelete(APPLICATION_URL).reply(204);
    await launchAppAs("manager", APPLICATION_URL);
    await pressButton("More actions");
    await pressButton("Delete application");
    expect(server.history.delete).toEqual([]);
    stubPipeline([]);

    await pressButton("Delete application");

    expect(getRequests("delete", APPLICATION_URL)).toHaveLength(1);
    expectText("Application deleted", "Add your first application");
  });

  test("a slow deletion does not close the screen that the manager has moved on to", async () => {
    server.onDelete(APPLICATION_URL).reply(delayReply(3_000, 204));
    await launchAppAs("manager", APPLICATION_URL);
    await pressButton("More actions");
    await pressButton("Delete application");
    await pressButton("Delete application");

    await pressButton("Close");
    await pressButton("Back");
    await pressButton("New application");
    await advanceTime(3_000);

    expectText("Save application");
  });

  test("an application that is reassigned while open disappears", async () => {
    await launchAppAs("agent", APPLICATION_URL);
    server.onGet(APPLICATION_URL).reply(404, createErrorBody("not_found"));

    await emitApplicationChanges("application-1");
    expectText("This application is no longer here");
    expectNoText("Sunita Verma");

    await pressButton("Back to the pipeline");
    expectText("Pipeline");
  });
});

describe("timeline", () => {
  const ENTRIES: [activity: Partial<Activity>, english: string, hindi: string][] = [
    [{ kind: "created" }, "Application added", "फ़ाइल जोड़ी गई"],
    [{ kind: "created", toValue: "import" }, "Imported from a spreadsheet", "Excel से इंपोर्ट हुई"],
    [{ kind: "edited", toValue: "city,lenderId" }, "City, Lender", "शहर, बैंक/NBFC"],
    [{ kind: "status_change", toValue: "sanctioned" }, "Moved to Sanctioned", "नया स्टेटस: सैंक्शन"],
    [
      { kind: "status_change", toValue: "on_hold", holdReason: "other" },
      "Other reason",
      "दूसरी वजह",
    ],
    [
      {
        kind: "status_change",
        toValue: "disbursed",
        amount: "950000.00",
        disbursedOn: "2027-02-01",
      },
      "₹9,50,000 · 1 Feb 2027",
      "₹9,50,000 · 1 फ़र 2027",
    ],
    [
      { kind: "status_change", fromValue: "disbursed", toValue: "sanctioned" },
      "Disbursement reverted",
      "डिस्बर्सल वापस लिया गया",
    ],
    [{ kind: "note", text: "Rate is 8.5%" }, "Rate is 8.5%", "Rate is 8.5%"],
    [{ kind: "note", toValue: "busy" }, "Call: Busy", "कॉल: बिज़ी"],
    [{ kind: "reassigned", assigneeName: "Ravi" }, "Reassigned to Ravi", "Ravi को सौंपी गई"],
    [{ kind: "document", toValue: "aadhaar" }, "Aadhaar added", "दस्तावेज़ जोड़ा: आधार"],
    [{ kind: "document", fromValue: "aadhaar" }, "Aadhaar removed", "दस्तावेज़ हटाया: आधार"],
    [{ kind: "followup_done", text: "KYC" }, "Follow-up done: KYC", "फ़ॉलो-अप हो गया: KYC"],
  ];

  test.each([
    ["English", "Pipeline", ENTRIES.map(([, english]) => english)],
    ["हिन्दी", "फ़ाइलें", ENTRIES.map(([, , hindi]) => hindi)],
  ])("every kind of activity is worded in %s", async (language, pipelineTab, expectedTexts) => {
    stubList(
      `${APPLICATION_URL}/activities`,
      ENTRIES.map(([activity], index) =>
        createActivity({ id: `activity-${index}`, text: null, ...activity }),
      ),
    );
    await launchAppAs("agent", "/settings");
    await selectTab(language);
    await selectTab(pipelineTab);

    await pressButton("Sunita Verma");

    expectText(...expectedTexts);
  });
});
