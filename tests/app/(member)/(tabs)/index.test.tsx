import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import type { ApplicationRow } from "@/lib/api/types";
import {
  advanceTime,
  chooseOption,
  createErrorBody,
  createRow,
  emitApplicationChanges,
  enterText,
  expectNoText,
  expectText,
  getButton,
  getLastParams,
  getRequests,
  getTimestamp,
  launchAppAs,
  pressButton,
  relaunchApp,
  selectTab,
  server,
  setConnected,
  stubDefaultResponses,
  stubPipeline,
  waitUntilSettled,
  withholdReply,
} from "@/tests/support";

const mockRecordRender = jest.fn();

// Every card renders this badge. A Profiler around the card would also report skipped renders.
jest.mock("@/components/followUps/NextFollowUpBadge", () => {
  const { Profiler } = jest.requireActual("react");
  const { NextFollowUpBadge } = jest.requireActual("@/components/followUps/NextFollowUpBadge");
  return {
    NextFollowUpBadge: ({ application }: { application: ApplicationRow }) => (
      <Profiler id={application.id} onRender={(id: string) => mockRecordRender(id)}>
        <NextFollowUpBadge application={application} />
      </Profiler>
    ),
  };
});

const SEARCH_LABEL = "Search name or phone";
const SUNITA = createRow();
const MEENA = createRow({ id: "application-2", borrowerName: "Meena Iyer" });
const FARHAN = createRow({ id: "application-3", borrowerName: "Farhan Ali" });

function getSearchRequests() {
  return getRequests("get", "/applications").filter(({ params }) => params.search);
}

describe("list", () => {
  test("a row shows the borrower, amount, loan, assignee, age and next follow-up", async () => {
    const nextFollowUp = { id: "follow-up-1", dueAt: getTimestamp(-2 * 24 * 60) };
    stubPipeline([
      createRow({ lenderName: "HDFC Bank", lastActivityAt: getTimestamp(-125), nextFollowUp }),
    ]);

    await launchAppAs("agent");

    expectText(
      "Sunita Verma",
      "₹12,50,000",
      "Home loan · HDFC Bank",
      "Asha · 2 h ago",
      "Overdue by 2 days",
    );
  });

  test("a status tab shows its count, its rupee total and only its rows", async () => {
    stubPipeline([
      SUNITA,
      { ...MEENA, status: "on_hold", holdReason: "lender_rejected" },
      { ...FARHAN, status: "on_hold" },
    ]);
    await launchAppAs("agent");

    await selectTab("On hold, 2");

    expectText("₹25 L", "Meena Iyer", "Lender rejected", "Farhan Ali");
    expectNoText("Sunita Verma");
  });

  test("the next page loads when the end of the list is near", async () => {
    server
      .onGet("/applications")
      .reply(({ params }) => [
        200,
        params.cursor === "cursor-1"
          ? { items: [MEENA], nextCursor: null }
          : { items: [SUNITA], nextCursor: "cursor-1" },
      ]);

    await launchAppAs("agent");

    expectText("Sunita Verma", "Meena Iyer");
    expectNoText("Show more");
  });

  test("the WhatsApp button opens a chat with the borrower", async () => {
    await launchAppAs("agent");

    await pressButton("WhatsApp Sunita Verma");

    expect(Linking.openURL).toHaveBeenCalledWith("https://wa.me/918123456789");
  });
});

describe("search and filters", () => {
  test("quick typing sends one search", async () => {
    await launchAppAs("agent");

    for (const text of ["sun", "suni", "sunit"]) {
      fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), text);
      await advanceTime(100);
    }
    await waitUntilSettled();

    expect(getSearchRequests().map(({ params }) => params.search)).toEqual(["sunit"]);
    expect(getLastParams("/applications/summary")).toEqual({ search: "sunit" });
  });

  test("a new search cancels the one in flight", async () => {
    await launchAppAs("agent");
    server.onGet("/applications").reply(withholdReply);

    await enterText(SEARCH_LABEL, "sun");
    await enterText(SEARCH_LABEL, "meena");

    expect(getSearchRequests().map(({ signal }) => signal?.aborted)).toEqual([true, false]);
  });

  test("a match under another status is one tap away", async () => {
    await launchAppAs("agent");
    stubPipeline([{ ...MEENA, status: "sanctioned" }]);

    await enterText(SEARCH_LABEL, "meena");
    expectText("No matches under New");

    await pressButton("Show 1 under Sanctioned");
    expectText("Meena Iyer");
  });

  test("a search without matches can be cleared", async () => {
    await launchAppAs("agent");
    stubPipeline([]);
    await enterText(SEARCH_LABEL, "nobody");

    await pressButton("Clear filters");

    expectText("Sunita Verma");
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue("");
  });

  test("a manager filters rows and counts by assignee, inactive lender and loan type", async () => {
    await launchAppAs("manager");

    await pressButton("Filters");
    await chooseOption("Assignee: All", "Vikram Singh");
    await chooseOption("Lender: All", "Yes Bank");
    await chooseOption("Loan type: All", "Home loan");
    await pressButton("Show applications");

    const filters = { assigneeId: "member-b", lenderId: "lender-2", loanTypeId: "loan-type-1" };
    expect(getLastParams("/applications")).toEqual({ ...filters, status: "new", cursor: null });
    expect(getLastParams("/applications/summary")).toEqual(filters);
    expect(getButton("Filters, 3 active")).toBeOnTheScreen();
  });
});

describe("empty, error and offline states", () => {
  test("an empty tab says what belongs there", async () => {
    await launchAppAs("agent");

    await selectTab("Sanctioned, 0");

    expectText("Move an application here when the lender approves it.", "Show 1 under New");
  });

  test("a list that fails to load can be retried", async () => {
    server.onGet("/applications").reply(500, createErrorBody("internal_error"));
    await launchAppAs("agent");
    expect(screen.getByLabelText("Loading…")).toBeOnTheScreen();
    await advanceTime(5_000);
    expectText("This could not be loaded");
    stubPipeline([SUNITA]);

    await pressButton("Retry");

    expectText("Sunita Verma");
  });

  test("an unreachable server counts as offline until it answers", async () => {
    server.resetHandlers();
    server.onAny().networkError();
    await launchAppAs("agent");
    expectText("Offline", "Not on this phone yet");

    server.resetHandlers();
    stubDefaultResponses();
    await advanceTime(5_000);

    expectText("Sunita Verma");
    expectNoText("Offline");
  });

  test("offline, a search covers the cached rows", async () => {
    stubPipeline([SUNITA, MEENA]);
    await launchAppAs("agent");
    await setConnected(false);

    await enterText(SEARCH_LABEL, "meena");

    expectText("Meena Iyer", "Data as of 10:00 am");
    expectNoText("Sunita Verma");
  });

  test("a relaunch shows every tab from the cache before any response", async () => {
    stubPipeline([SUNITA, { ...MEENA, status: "sanctioned" }]);
    await launchAppAs("agent");
    server.resetHandlers();
    server.onAny().reply(withholdReply);

    await relaunchApp();
    expectText("Sunita Verma");

    await selectTab("Sanctioned, 1");
    expectText("Meena Iyer");
  });
});

describe("rendering and refetching", () => {
  beforeEach(async () => {
    stubPipeline([SUNITA, MEENA, FARHAN]);
    await launchAppAs("agent");
    mockRecordRender.mockClear();
    server.resetHistory();
  });

  test("typing a search re-renders no row", async () => {
    await enterText(SEARCH_LABEL, "81");
    await enterText(SEARCH_LABEL, "812");

    expect(getSearchRequests()).toHaveLength(1);
    expect(mockRecordRender).not.toHaveBeenCalled();
  });

  test("a change that moves one application to the top re-renders only that row", async () => {
    stubPipeline([{ ...MEENA, displayAmount: "900000.00" }, SUNITA, FARHAN]);

    await emitApplicationChanges(MEENA.id);

    expectText("₹9,00,000");
    expect(mockRecordRender.mock.calls).toEqual([["application-2"]]);
  });

  test("a burst of 200 live events causes one refetch", async () => {
    await emitApplicationChanges(
      ...Array.from({ length: 200 }, (_, index) => `application-${index}`),
    );

    expect(server.history.get.map(({ url }) => url).sort()).toEqual([
      "/applications",
      "/applications/summary",
      "/follow-ups",
    ]);
  });
});
