import { API_URL } from "./support/addresses";
import { expect, test } from "./support/fixtures";

test("a cold start without the server opens a cached application", async ({ app, agent, page }) => {
  const { id } = await agent.createApplication({ city: "Nashik" });
  await app.openAs(agent, `/applications/${id}`);
  await page.waitForFunction(() => localStorage["sopan.cache"]?.includes("Nashik"));
  await app.blockServer();

  await app.open(`/applications/${id}?section=details`);

  await expect(app.getText(/^Offline$/)).toBeVisible();
  await expect(app.getText("Nashik")).toBeVisible();
});

test("a queued note outlasts a restart", async ({ app, agent, page }) => {
  const application = await agent.createApplication();
  await app.openAs(agent, `/applications/${application.id}`);
  await app.tapButton("Note");
  await app.blockServer();
  await app.fillField("Note", "Salary slips on Monday");
  await app.tapButton("Save");
  await app.getText(/^Queued$/).waitFor();

  await page.reload();
  await page.unrouteAll();

  await expect
    .poll(() => agent.listActivities(application))
    .toMatchObject([{ text: "Salary slips on Monday" }, { kind: "created" }]);
});

test("a note whose response is lost is stored once", async ({ app, agent }) => {
  const application = await agent.createApplication();
  await app.openAs(agent, `/applications/${application.id}`);
  await app.dropNextResponse(`${API_URL}/applications/*/notes`);

  await app.tapButton("Note");
  await app.fillField("Note", "Salary slips on Monday");
  await app.tapButton("Save");
  await app.getText(/^Queued$/).waitFor();
  await app.getText(/^Queued$/).waitFor({ state: "hidden" });

  expect(await agent.listActivities(application)).toMatchObject([
    { kind: "note" },
    { kind: "created" },
  ]);
});
