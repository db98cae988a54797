import { screen } from "@testing-library/react-native";

import {
  APPLICATION_URL,
  chooseOption,
  createErrorBody,
  createRow,
  createUnattendedRow,
  createWorkload,
  createYearlyFlow,
  emitApplicationChanges,
  expectNoText,
  expectText,
  getButton,
  getLastParams,
  getRequestBodies,
  launchAppAs,
  pressButton,
  pressElement,
  selectTab,
  server,
  stubList,
  stubPipeline,
  stubUnattended,
} from "@/tests/support";

const REASSIGN_URL = "/applications/reassign";
const YEARLY_FLOW_URL = "/reports/yearly-flow";

describe("workload", () => {
  test("a card shows a member's open applications by status and overdue follow-ups", async () => {
    stubList("/reports/workload", [
      createWorkload({ overdueFollowUpCount: 3 }),
      createWorkload({ memberId: "member-c", name: "Ravi Nair", active: false }),
    ]);

    await launchAppAs("manager", "/workload");

    expectText("14 open across 2 members");
    expect(getButton("Vikram Singh")).toHaveTextContent(
      /7 open3 overdue.*0New4In progress2Sanctioned1On hold/,
    );
    expect(getButton("Ravi Nair")).toHaveTextContent(/Deactivated/);
  });

  test("a tap opens the member's list at their first status with applications", async () => {
    await launchAppAs("manager", "/workload");

    await pressButton("Vikram Singh");

    expect(getLastParams("/applications")).toMatchObject({
      assigneeId: "member-b",
      status: "in_progress",
    });
  });

  test("Back retraces the way from a member's application to the workload", async () => {
    stubPipeline([createRow({ status: "in_progress" })]);
    await launchAppAs("manager", "/workload");
    await pressButton("Vikram Singh");
    await pressButton("Sunita Verma");

    await pressButton("Back");
    expectText("Vikram Singh", "Sunita Verma");

    await pressButton("Back");
    expectText("7 open across 2 members");
  });
});

describe("unattended", () => {
  const SUNITA = createUnattendedRow();
  const MEENA = createUnattendedRow({
    id: "application-2",
    borrowerName: "Meena Iyer",
    reason: "assignee_deactivated",
  });

  async function openUnattended() {
    await launchAppAs("manager", "/workload");
    await selectTab(/Unattended/);
  }

  async function reassignSelection(buttonLabel: string) {
    await chooseOption(buttonLabel, "Vikram Singh");
    await pressButton("Reassign to Vikram Singh");
  }

  beforeEach(() => {
    stubUnattended([SUNITA, MEENA]);
    server.onPost(REASSIGN_URL).reply(200, { reassignedCount: 2 });
  });

  test("each row states why it is unattended", async () => {
    await openUnattended();

    expectText(
      "Unattended · 2",
      "No activity for 3 days or more",
      "5 days",
      "Assignee is deactivated",
    );
  });

  test("a manager selects all rows, unloaded pages included, and reassigns them", async () => {
    const firstPage = Array.from({ length: 30 }, (_, index) =>
      createUnattendedRow({ id: `stale-${index}` }),
    );
    server
      .onGet("/reports/unattended")
      .reply(({ params }) => [
        200,
        params.cursor
          ? { items: [MEENA], nextCursor: null }
          : { items: firstPage, nextCursor: "cursor-1" },
      ]);
    await openUnattended();
    await pressButton("Select all");
    stubUnattended([]);

    await reassignSelection("Reassign 31 applications");

    expect(getRequestBodies("post", REASSIGN_URL)).toEqual([
      { applicationIds: [...firstPage, MEENA].map(({ id }) => id), assigneeId: "member-b" },
    ]);
    expectText("Reassigned to Vikram Singh", "Nothing is unattended");
  });

  test("a selected row that has left the list is not reassigned", async () => {
    await openUnattended();
    await pressElement("checkbox", "Sunita Verma");
    await pressElement("checkbox", "Meena Iyer");
    stubUnattended([MEENA]);
    await emitApplicationChanges(SUNITA.id);

    await reassignSelection("Reassign 1 application");

    expect(getRequestBodies("post", REASSIGN_URL)).toMatchObject([
      { applicationIds: ["application-2"] },
    ]);
  });

  test("a failed reassignment is shown and keeps the selection", async () => {
    server.onPost(REASSIGN_URL).reply(503, createErrorBody("service_unavailable"));
    await openUnattended();
    await pressButton("Select all");

    await reassignSelection("Reassign 2 applications");
    expectText(/Sopan is unavailable right now/);

    await pressButton("Close");
    expectText("Reassign 2 applications");
  });

  test("a manager filters by status and member", async () => {
    await openUnattended();
    stubUnattended([]);

    await chooseOption("Filters", "On hold");
    await chooseOption("Assignee: All", "Vikram Singh");
    await pressButton("Show applications");

    expect(getLastParams("/reports/unattended")).toMatchObject({
      status: "on_hold",
      assigneeId: "member-b",
    });
    expectText("No unattended application fits these filters.");
  });
});

test("a manager reassigns one application from its detail screen", async () => {
  server.onPost(REASSIGN_URL).reply(200, { reassignedCount: 1 });
  await launchAppAs("manager", APPLICATION_URL);

  await pressButton("More actions");
  await chooseOption("Reassign", "Vikram Singh");
  expectNoText("Asha Rao");
  await pressButton("Reassign to Vikram Singh");

  expect(getRequestBodies("post", REASSIGN_URL)).toEqual([
    { applicationIds: ["application-1"], assigneeId: "member-b" },
  ]);
});

describe("yearly flow", () => {
  beforeEach(async () => {
    const flow = createYearlyFlow(
      { createdCount: 10, disbursedCount: 2, disbursedAmount: "64000000.00" },
      {
        1: { createdCount: 4, sharePercent: 40 },
        3: { createdCount: 6, sharePercent: 60, disbursedCount: 2 },
      },
    );
    server.onGet(YEARLY_FLOW_URL).reply(200, flow);
    await launchAppAs("manager", "/yearly-flow");
  });

  test("the chart shows shares and totals, and a screen reader gets every month", () => {
    expectText("40.0%", "60.0%", "₹6.4 Cr");
    expect(screen.getAllByRole("img")).toHaveLength(12);
    expect(
      screen.getByLabelText("March 2027: 6 created, 2 disbursed, 60.0% of the year"),
    ).toBeOnTheScreen();
    expect(getButton("Next year")).toBeDisabled();
  });

  test("an empty year shows no percentages", async () => {
    server.onGet(YEARLY_FLOW_URL).reply(200, createYearlyFlow({ year: 2026 }));

    await pressButton("Previous year");

    expect(getLastParams(YEARLY_FLOW_URL)).toEqual({ year: 2026, startMonth: 1 });
    expectText("No applications in this year");
    expectNoText(/%/);
  });

  test("in February the financial year is the one that began last April", async () => {
    await selectTab("Financial year");

    expect(getLastParams(YEARLY_FLOW_URL)).toEqual({ year: 2026, startMonth: 4 });
    expectText("2026–27");
  });
});
