import { findCachedRow, searchRows, summariseCachedRows } from "@/lib/offline/cachedRows";
import { queryKeys } from "@/lib/query/queryKeys";
import { createPages, createRow, getTimestamp } from "@/tests/support/factories";
import { createTestApp } from "@/tests/support/testApp";

const ROWS = [
  createRow({ id: "latin" }),
  createRow({ id: "devanagari", borrowerName: "सुनीता वर्मा", borrowerPhone: "+917000000001" }),
  createRow({ id: "nukta", borrowerName: "\u091c\u093cोया", borrowerPhone: "+917000000002" }),
];

test.each([
  ["sunita v", ["latin"]],
  ["+91 81234 56789", ["latin"]],
  ["081234-56789", ["latin"]],
  ["56789", ["latin"]],
  ["सुनी", ["devanagari"]],
  ["\u095bोया", ["nukta"]],
  ["%", []],
  ["...", []],
])("an offline search for %s finds %j", (search, expectedIds) => {
  expect(searchRows(ROWS, search).map(({ id }) => id)).toEqual(expectedIds);
});

test("the offline tab counts follow the search", () => {
  const { queryClient } = createTestApp();
  queryClient.setQueryData(queryKeys.applicationList({ status: "on_hold" }), createPages(ROWS));

  const summaries = summariseCachedRows(queryClient, {}, "70000");

  expect(summaries.filter(({ applicationCount }) => applicationCount > 0)).toEqual([
    { status: "on_hold", applicationCount: 2, totalAmount: "2500000.00" },
  ]);
});

test("of two cached copies of a row, the newer one is found", () => {
  const { queryClient } = createTestApp();
  for (const row of [
    createRow(),
    createRow({ status: "on_hold", lastActivityAt: getTimestamp(5) }),
  ]) {
    queryClient.setQueryData(queryKeys.applicationList({ status: row.status }), createPages([row]));
  }

  expect(findCachedRow(queryClient, "application-1")?.status).toBe("on_hold");
});
