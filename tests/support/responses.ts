/** Canned responses. A later stub replaces an earlier one with the same method and URL. */

import type { Application, ApplicationRow, CatalogEntry, Profile, Schemas } from "@/lib/api/types";
import { STATUSES } from "@/lib/statuses";

import { createApplication } from "./factories";
import { createMember, createOrganisation, createWorkload } from "./managerFactories";
import { server } from "./testApp";

export const APPLICATION_URL = "/applications/application-1";

const LENDERS: CatalogEntry[] = [
  { id: "lender-1", name: "HDFC Bank", active: true },
  { id: "lender-2", name: "Yes Bank", active: false },
];
const LOAN_TYPES: CatalogEntry[] = [{ id: "loan-type-1", name: "Home loan", active: true }];

/** An organisation of two members, with one new application. */
export function stubDefaultResponses() {
  stubPipeline([createApplication()]);
  stubApplication();
  stubList("/applications/duplicates", []);
  stubList("/follow-ups", []);
  stubList("/imports", []);
  stubList("/lenders", LENDERS);
  stubList("/loan-types", LOAN_TYPES);
  stubList("/members", [
    createMember({ id: "member-a", name: "Asha Rao", phone: "+919000000001", role: "manager" }),
    createMember(),
  ]);
  stubList("/reports/workload", [
    createWorkload({ memberId: "member-a", name: "Asha Rao", openCount: 0, statusCounts: [] }),
    createWorkload(),
  ]);
  stubUnattended([]);
  server.onGet("/health").reply(200);
  server.onGet("/organisation").reply(200, createOrganisation());
}

export function stubProfile(profile: Profile) {
  server.onGet("/me").reply(200, profile);
  server.onPatch("/me").reply(({ data }) => [200, { ...profile, ...JSON.parse(data) }]);
}

export function stubList(url: string, items: unknown[]) {
  server.onGet(url).reply(200, { items, nextCursor: null });
}

/** Puts each of `rows` under its status tab, whatever the search and the filters are. */
export function stubPipeline(rows: ApplicationRow[]) {
  const getRows = (status: string) => rows.filter((row) => row.status === status);
  server
    .onGet("/applications")
    .reply(({ params }) => [200, { items: getRows(params.status), nextCursor: null }]);
  const summaries: Schemas["StatusSummary"][] = STATUSES.map((status) => ({
    status,
    applicationCount: getRows(status).length,
    totalAmount: getRows(status)
      .reduce((total, row) => total + Number(row.displayAmount), 0)
      .toFixed(2),
  }));
  stubList("/applications/summary", summaries);
}

/** Stubs the detail of an application, with an empty timeline and no follow-ups or documents. */
export function stubApplication(overrides: Partial<Application> = {}) {
  const application = createApplication(overrides);
  const url = `/applications/${application.id}`;
  server.onGet(url).reply(200, application);
  ["activities", "follow-ups", "documents"].forEach((name) => stubList(`${url}/${name}`, []));
  return application;
}

export function stubUnattended(items: Schemas["UnattendedRow"][]) {
  server.onGet("/reports/unattended").reply(200, { items, nextCursor: null });
  server.onGet("/reports/unattended/summary").reply(200, { applicationCount: items.length });
}

export function createErrorBody(
  code: Schemas["ErrorCode"],
  fields?: Schemas["ErrorResponse"]["fields"],
): Schemas["ErrorResponse"] {
  return { code, message: "technical message", fields };
}

/** A handler for `server` whose response never arrives. */
export function withholdReply() {
  return new Promise<never>(() => undefined);
}

export function getRequests(method: "get" | "post" | "patch" | "delete", url: string) {
  return server.history[method].filter((request) => request.url === url);
}

export function getRequestBodies(method: "post" | "patch", url: string) {
  return getRequests(method, url).map(({ data }) => JSON.parse(data));
}

export function getLastParams(url: string) {
  return getRequests("get", url).at(-1)?.params;
}
