import { API_URL } from "./support/addresses";
import { expect, test } from "./support/fixtures";

test("an agent takes a pasted lead to disbursement", async ({ app, agent }) => {
  await app.openAs(agent, "/applications/new");
  await app.fillApplicationForm("Sunita Verma", "+91 81234 56789");
  await app.tapButton("Save application");
  await app.tapButton("Change status");
  await app.tapButton("Mark as In progress");
  await app.tapButton("Change status");
  await app.fillField("Sanctioned amount", "12,00,000");
  await app.tapButton("Mark as Sanctioned");
  await app.tapButton("Change status");
  await app.tapButton("Mark as Disbursed");
  await app.getText("Moved to Disbursed").waitFor();

  expect((await agent.sendRequest("GET", "/applications")).items).toMatchObject([
    {
      borrowerPhone: "+918123456789",
      amountRequested: "1250000.00",
      displayAmount: "1200000.00",
      status: "disbursed",
    },
  ]);
});

test("a form corrected after a lost response is stored once, with the correction", async ({
  app,
  agent,
}) => {
  await app.openAs(agent, "/applications/new");
  await app.fillApplicationForm("Sunita Varma", "8123456789");
  await app.dropNextResponse(`${API_URL}/applications`);
  await app.tapButton("Save application");
  await app.getText(/^Offline$/).waitFor();
  await app.getText(/^Offline$/).waitFor({ state: "hidden" });

  await app.fillField("Borrower name", "Sunita Verma");
  await app.tapButton("Save application");
  await app.getHeading("Sunita Verma").waitFor();

  expect((await agent.sendRequest("GET", "/applications")).items).toMatchObject([
    { borrowerName: "Sunita Verma" },
  ]);
});

test("the form scrolls to an invalid picker below the fold", async ({ app, agent, page }) => {
  await page.setViewportSize({ width: 320, height: 520 });
  await app.openAs(agent, "/applications/new");
  await app.fillField("Amount requested", "500000");
  await app.fillField("Mobile number", "8123456789");
  await app.fillField("Borrower name", "Sunita Verma");

  await app.tapButton("Save application");

  await expect(app.getText("Choose one.")).toBeInViewport({ ratio: 1 });
});

test("scrolling the pipeline loads later pages", async ({ app, manager, page }) => {
  const rows = Array.from(
    { length: 70 },
    (_, index) =>
      `Borrower ${index},${8123400000 + index},500000,Home loan,${index === 0 ? "2025-01-15" : "2025-02-15"}`,
  );
  await manager.importCsv(["Name,Mobile,Amount,Loan Type,Date", ...rows]);
  await app.openAs(manager);
  await app.getRow("Borrower").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(app.getRow("Borrower 0 ")).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("an application that a manager assigns appears without a refresh", async ({
  app,
  manager,
  agent,
}) => {
  await app.openAs(agent);
  await app.getHeading("Add your first application").waitFor();

  await manager.createApplication({ assigneeId: agent.profile.id });

  await expect(app.getRow("Sunita Verma")).toBeVisible();
});

test("a member who is deactivated returns to sign-in at once", async ({ app, manager, agent }) => {
  await app.openAs(agent);
  await app.getHeading("Add your first application").waitFor();

  await manager.sendRequest("PATCH", `/members/${agent.profile.id}`, { active: false });

  await expect(app.getButton("Send code")).toBeVisible();
});
