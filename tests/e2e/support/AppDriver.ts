import { expect, type Page } from "@playwright/test";

import { API_URL, APP_URL } from "./addresses";
import { readLatestCode } from "./server";

/** Operates the app by the roles and labels that a screen reader would use. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async open(path = "/") {
    await this.page.goto(APP_URL + path);
  }

  /** Opens the app as if `member` had just signed in. */
  async openAs(member, path = "/") {
    await this.page.goto(`${APP_URL}/metadata.json`);
    await this.page.evaluate(() => localStorage.removeItem("sopan.cache"));
    await this.setStorageItem("sopan.tokens", JSON.stringify(member.tokens));
    await this.setStorageItem(
      "sopan.session",
      JSON.stringify({ version: 1, state: { member: member.profile } }),
    );
    await this.open(path);
  }

  async signIn(phone) {
    await this.open();
    await this.fillField("Mobile number", phone);
    await this.tapButton("Send code");
    await expect(this.getHeading("Enter the code")).toBeVisible();
    await this.fillField("6-digit code", readLatestCode(phone));
  }

  async fillApplicationForm(name, phone) {
    await this.fillField("Borrower name", name);
    await this.fillField("Mobile number", phone);
    await this.fillField("Amount requested", "12,50,000");
    await this.tapRow("Loan type");
    await this.chooseOption("Home loan");
  }

  setStorageItem(key, value) {
    return this.page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), {
      key,
      value,
    });
  }

  /** Fails every API request, while the preview's own files still load. */
  blockServer() {
    return this.page.route(`${API_URL}/**`, (route) => route.abort());
  }

  /** Lets the next request to `url` reach the server, and then fails it. */
  dropNextResponse(url) {
    return this.page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  }

  async limitUploadSpeed(bytesPerSecond) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send("Network.emulateNetworkConditions", {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: bytesPerSecond,
    });
  }

  getButton(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Matches the button whose label starts with `title`. */
  getRow(title) {
    return this.page.getByRole("button", { name: matchPrefix(title) }).first();
  }

  getHeading(name) {
    return this.page.getByRole("heading", { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getField(name) {
    return this.page.getByRole("textbox", { name: matchPrefix(name) });
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  tapRow(title) {
    return this.getRow(title).click();
  }

  tapTab(name) {
    return this.page.getByRole("tab", { name: matchPrefix(name) }).click();
  }

  chooseOption(name) {
    return this.page.getByRole("radio", { name: matchPrefix(name) }).click();
  }

  fillField(name, text) {
    return this.getField(name).fill(text);
  }

  /** Drags a row sideways by `distance`, and keeps the pointer down. */
  async dragRow(title, distance) {
    const { x, y, width, height } = await this.getRow(title).boundingBox();
    await this.page.mouse.move(x + width / 2, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
  }

  async pickFiles(buttonName, files) {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.tapButton(buttonName);
    await (await fileChooser).setFiles(files);
  }
}

function matchPrefix(text) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\/]/g, "\\$&")}`);
}
