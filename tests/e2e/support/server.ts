// Arranges data through the real API and website.

import { randomInt } from "node:crypto";
import { readFileSync } from "node:fs";

import { API_URL, SERVER_LOG_PATH } from "./addresses";

export function generatePhone() {
  return `+916${randomInt(100_000_000, 1_000_000_000)}`;
}

export function readLatestCode(phone) {
  const lines = readFileSync(SERVER_LOG_PATH, "utf8").split("\n");
  return lines.findLast((line) => line.startsWith(`SMS to ${phone}:`)).match(/: (\d{6})/)[1];
}

async function sendRequest(method, path, body, accessToken?) {
  const isJson = body?.constructor === Object;
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(isJson && { "Content-Type": "application/json" }),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text.startsWith("{") ? JSON.parse(text) : text;
}

/** A member who is signed in through the API. */
export class ApiMember {
  constructor(
    readonly profile,
    readonly tokens,
  ) {}

  static async signIn(phone) {
    await sendRequest("POST", "/auth/code", { phone });
    const { member, ...tokens } = await sendRequest("POST", "/auth/verify", {
      phone,
      code: readLatestCode(phone),
    });
    return new ApiMember(member, tokens);
  }

  /** Signs up a new organisation and returns its manager. */
  static async createManager(organisationName = "Shree Finserv", name = "Anita Desai") {
    const phone = generatePhone();
    const form = { organisation_name: organisationName, manager_name: name, phone };
    await sendRequest("POST", "/signup", new URLSearchParams(form));
    await sendRequest(
      "POST",
      "/signup",
      new URLSearchParams({ ...form, code: readLatestCode(phone) }),
    );
    return ApiMember.signIn(phone);
  }

  sendRequest(method, path, body?) {
    return sendRequest(method, path, body, this.tokens.accessToken);
  }

  async createMember(name, role = "agent") {
    const phone = generatePhone();
    await this.sendRequest("POST", "/members", { name, phone, role });
    return ApiMember.signIn(phone);
  }

  /** Creates an application and applies `statusChanges` in order. */
  async createApplication(values = {}, statusChanges = []) {
    const loanTypes = await this.sendRequest("GET", "/loan-types");
    const application = await this.sendRequest("POST", "/applications", {
      borrowerName: "Sunita Verma",
      borrowerPhone: generatePhone(),
      amountRequested: "4200000",
      loanTypeId: loanTypes.items.find(({ name }) => name === "Home loan").id,
      ...values,
    });
    for (const change of statusChanges) {
      await this.sendRequest("POST", `/applications/${application.id}/status`, change);
    }
    return application;
  }

  createFollowUp(application, dueAt, purpose = "Collect KYC") {
    return this.sendRequest("POST", `/applications/${application.id}/follow-ups`, {
      dueAt,
      purpose,
    });
  }

  async listActivities(application) {
    return (await this.sendRequest("GET", `/applications/${application.id}/activities`)).items;
  }

  /** An import is the only way to give applications dates in the past. */
  importCsv(lines) {
    const form = new FormData();
    form.append("file", new Blob([lines.join("\n")]), "leads.csv");
    return this.sendRequest("POST", "/imports", form);
  }
}
