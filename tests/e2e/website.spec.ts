import { API_URL } from "./support/addresses";
import { expect, test } from "./support/fixtures";
import { generatePhone, readLatestCode } from "./support/server";

async function signUp(page, phone) {
  await page.goto(`${API_URL}/signup`);
  await page.getByLabel("Organisation name").fill("Nayi Disha Loans");
  await page.getByLabel("Your name").fill("Kavita Joshi");
  await page.getByLabel("Mobile number").fill(phone);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByLabel("6-digit code").waitFor();
  await page.getByLabel("6-digit code").fill(readLatestCode(phone));
  await page.getByRole("button", { name: "Create organisation" }).click();
  await page.getByRole("heading", { name: "Nayi Disha Loans is ready" }).waitFor();
}

test("an owner signs up without JavaScript and adds an agent, who signs in", async ({
  app,
  browser,
}) => {
  const [ownerPhone, agentPhone] = [generatePhone(), generatePhone()];
  const websitePage = await browser.newPage({ javaScriptEnabled: false });
  await signUp(websitePage, ownerPhone);
  await websitePage.close();

  await app.signIn(ownerPhone);
  await app.tapTab("Workload");
  await app.tapButton("Add a member");
  await app.fillField("Name", "Ravi Kumar");
  await app.fillField("Mobile number", agentPhone);
  await app.tapButton("Add to team");
  await app.tapTab("Settings");
  await app.tapRow("Sign out");
  await app.tapButton("Sign out");
  await app.getButton("Send code").waitFor();
  await app.signIn(agentPhone);

  await expect(app.getText("Nayi Disha Loans")).toBeVisible();
});

for (const path of ["/", "/privacy", "/signup"]) {
  test(`${path} loads nothing from another host`, async ({ page }) => {
    const origins = new Set();
    page.on("request", (request) => origins.add(new URL(request.url()).origin));

    await page.goto(API_URL + path, { waitUntil: "networkidle" });

    expect([...origins]).toEqual([API_URL]);
  });

  test(`${path} fits a screen 320 pixels wide`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });

    await page.goto(API_URL + path);

    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  });
}
