import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ app, agent }) => {
  await agent.createFollowUp(await agent.createApplication(), "2025-01-15T10:00:00Z");
  await app.openAs(agent, "/due");
});

test("three taps after a call replace the due follow-up with the next", async ({ app, agent }) => {
  await app.tapButton("Call Sunita Verma");

  await app.chooseOption("No answer");
  await app.chooseOption("Tomorrow, 11 am");
  await app.tapButton("Save");

  await expect
    .poll(async () => (await agent.sendRequest("GET", "/follow-ups")).items)
    .toMatchObject([{ purpose: "Collect KYC", dueAt: expect.stringMatching(/T05:30:00Z$/) }]);
});

test("a swipe to the right marks a follow-up done", async ({ app, page }) => {
  await app.dragRow("Sunita Verma", 160);
  await page.mouse.up();

  await expect(app.getHeading("Nothing due")).toBeVisible();
});

test("a swipe to the left offers to reschedule", async ({ app, page }) => {
  await app.dragRow("Sunita Verma", -140);
  await page.mouse.up();

  await expect(app.getHeading("Reschedule")).toBeVisible();
});
