// The twelve acceptance checks. Each follows one whole scenario, so it asserts at every step.

import { buildNoiseJpeg, buildPdf, MEGABYTE } from "./support/files";
import { expect, test } from "./support/fixtures";

const IN_PROGRESS = { status: "in_progress" };
const CSV_HEADER = "Name,Mobile,Amount,Loan Type,Date,Assigned To";

test("1. a new manager signs in to an empty pipeline", async ({ app, manager }) => {
  await app.signIn(manager.profile.phone);

  await expect(app.getHeading("Add your first application")).toBeVisible();
});

test("2. a 9-digit phone is refused, and the corrected application appears under New", async ({
  app,
  agent,
  page,
}) => {
  await app.openAs(agent);
  await app.tapButton("New application");
  await app.fillApplicationForm("Sunita Verma", "812345678");
  await app.tapButton("Save application");
  await expect(app.getText("Enter a 10-digit mobile number")).toBeInViewport();

  await app.fillField("Mobile number", "8123456789");
  await app.tapButton("Save application");
  await expect(app.getHeading("Sunita Verma")).toBeVisible();
  await app.tapButton("Back");

  await expect(page.getByRole("tab", { name: "New, 1", selected: true })).toBeVisible();
  await expect(app.getRow("Sunita Verma")).toContainText("₹12,50,000");
});

test("3. Sanctioned is offered only after In progress, and needs an amount", async ({
  app,
  agent,
  page,
}) => {
  const { id } = await agent.createApplication();
  await app.openAs(agent, `/applications/${id}`);
  await app.tapButton("Change status");
  await expect(page.getByRole("radio")).toHaveText([/In progress/, /On hold/]);

  await app.tapButton("Mark as In progress");
  await app.tapButton("Change status");
  await app.tapButton("Mark as Sanctioned");
  await expect(app.getText("This is required.")).toBeVisible();

  await app.fillField("Sanctioned amount", "4000000");
  await app.tapButton("Mark as Sanctioned");
  await expect(page.getByLabel("Status: Sanctioned")).toBeVisible();
});

test("4. a disbursement above the sanctioned amount is refused", async ({ app, agent }) => {
  const { id } = await agent.createApplication({}, [
    IN_PROGRESS,
    { status: "sanctioned", amountSanctioned: "4000000" },
  ]);
  await app.openAs(agent, `/applications/${id}`);

  await app.tapButton("Change status");
  await app.fillField("Disbursed amount", "4000001");
  await app.tapButton("Mark as Disbursed");

  await expect(app.getText("This cannot be more than the sanctioned amount.")).toBeVisible();
});

test("5. a follow-up due in a minute reminds, is listed under Today, and is recorded when done", async ({
  app,
  agent,
  page,
}) => {
  await agent.createApplication();
  await page.clock.install({ time: "2030-02-09T10:00:00+05:30" });
  await app.openAs(agent);
  await app.tapButton("Add follow-up");
  await app.chooseOption("Pick a time");
  await page.getByLabel("Browser date picker").fill("2030-02-09T10:01");
  await app.tapButton("Done");
  await app.fillField("Purpose", "Collect KYC");
  await app.tapButton("Save");
  await app.tapTab("Due, 1");

  await page.clock.fastForward("01:00");
  await expect(app.getButton("Follow up with Sunita Verma: Collect KYC")).toBeVisible();
  await expect(app.getHeading("Today, 1")).toBeVisible();

  await app.tapButton("Finish or reschedule Sunita Verma");
  await app.tapRow("Mark as done");
  await expect(app.getHeading("Nothing due")).toBeVisible();

  await app.tapTab("Pipeline");
  await app.tapRow("Sunita Verma");
  await expect(app.getText("Follow-up done: Collect KYC")).toBeVisible();
});

test("6. a denied camera links to settings, and a 2 MB PDF still uploads with progress", async ({
  app,
  agent,
  page,
}) => {
  const { id } = await agent.createApplication();
  await app.openAs(agent, `/applications/${id}?section=documents`);
  await app.setStorageItem("preview.camera", "denied");
  await app.tapRow("Bank statement");
  await app.tapButton("Camera");
  await expect(app.getText("Sopan needs the camera")).toBeVisible();
  await expect(app.getButton("Open settings")).toBeVisible();

  await app.pickFiles("Files", buildPdf(2 * MEGABYTE));
  await app.limitUploadSpeed(MEGABYTE / 2);
  await app.tapButton("Upload 1 file");

  await expect(app.getText(/^[1-9]\d% of 2 MB/)).toBeVisible();
  await expect(app.getRow("Bank statement")).toContainText("1 file · 2 MB");
});

test("7. a 12 MB image is compressed and uploaded, and a 15 MB PDF is refused", async ({
  app,
  agent,
  page,
}) => {
  const { id } = await agent.createApplication();
  await app.openAs(agent, `/applications/${id}?section=documents`);
  const image = await buildNoiseJpeg(page, 4032, 3024);
  expect(image.buffer.length).toBeGreaterThan(12 * MEGABYTE);

  await app.tapRow("PAN card");
  await app.pickFiles("Gallery", image);
  await app.tapButton("Upload 1 file");
  await expect(app.getRow("PAN card")).toContainText(/1 file · \d(\.\d)? MB/);

  await app.tapRow("Bank statement");
  await app.pickFiles("Files", buildPdf(15 * MEGABYTE));
  await expect(app.getText("This file is 15 MB. The limit is 10 MB.")).toBeVisible();
});

test("8. an unattended application is reassigned with its follow-ups", async ({
  app,
  manager,
  agent,
  page,
}) => {
  const otherAgent = await manager.createMember("Meena Pillai");
  await manager.importCsv([
    CSV_HEADER,
    "Gopal Reddy,8123400001,2800000,Home loan,2025-01-15,Ravi Kumar",
  ]);
  const { items } = await agent.sendRequest("GET", "/applications");
  await agent.createFollowUp(items[0], "2040-01-01T10:00:00Z");

  await app.openAs(manager, "/workload");
  await app.tapTab("Unattended · 1");
  await page.getByRole("checkbox", { name: "Gopal Reddy" }).click();
  await app.tapButton("Reassign 1 application");
  await app.chooseOption("Meena Pillai");
  await app.tapButton("Reassign to Meena Pillai");
  await expect(app.getHeading("Nothing is unattended")).toBeVisible();

  await app.openAs(otherAgent);
  await expect(app.getRow("Gopal Reddy")).toBeVisible();
  await app.tapTab("Due");
  await expect(app.getRow("Gopal Reddy")).toContainText("Collect KYC");
});

test("9. four applications in January and six in March are 40.0% and 60.0%", async ({
  app,
  manager,
  page,
}) => {
  const dates = [...Array(4).fill("2025-01-15"), ...Array(6).fill("2025-03-15")];
  await manager.importCsv([
    CSV_HEADER,
    ...dates.map((date, index) => `Asha Rao,812340000${index},500000,Home loan,${date},`),
  ]);
  await page.clock.install({ time: "2025-06-01T10:00:00+05:30" });

  await app.openAs(manager, "/yearly-flow");

  await expect(page.getByLabel("January 2025: 4 created")).toContainText("40.0%");
  await expect(page.getByLabel("March 2025: 6 created")).toContainText("60.0%");
});

test("10. Hindi applies at once and outlasts a relaunch", async ({ app, agent, page }) => {
  await app.openAs(agent, "/settings");

  await app.tapTab("हिन्दी");
  await expect(app.getHeading("सेटिंग")).toBeVisible();
  await expect(page.getByRole("tab", { name: "फ़ॉलो-अप" })).toBeVisible();

  await app.open();
  await expect(app.getHeading("अपनी पहली फ़ाइल जोड़ें")).toBeVisible();
});

test("11. a note added in airplane mode is queued, and syncs on reconnect", async ({
  app,
  agent,
  page,
  context,
}) => {
  const application = await agent.createApplication();
  const queuedBadge = page.getByText("Queued", { exact: true });
  await app.openAs(agent, `/applications/${application.id}`);
  await expect(app.getText("Application added")).toBeVisible();

  await context.setOffline(true);
  await app.tapButton("Note");
  await app.fillField("Note", "Salary slips on Monday");
  await app.tapButton("Save");
  await expect(queuedBadge).toBeVisible();

  await context.setOffline(false);
  await expect(queuedBadge).toBeHidden();
  expect(await agent.listActivities(application)).toMatchObject([
    { text: "Salary slips on Monday" },
    { kind: "created" },
  ]);
});

test("12. an agent's settings have no Lenders, Loan types or Team", async ({
  app,
  agent,
  page,
}) => {
  await app.openAs(agent, "/settings");

  await expect(page.getByRole("button")).toHaveText([/Ravi Kumar/, /Sign out/]);
});
