import { createAgency } from "./sampleData";
import { defineTour } from "./tour";
import { API_URL } from "../e2e/support/addresses";
import { buildPdf, MEGABYTE } from "../e2e/support/files";

defineTour("due", async ({ app, page, t, data, saveScreenshot, dismissSheet }) => {
  const { agent } = await createAgency(data);
  const name = data.borrowers[1];
  await app.openAs(agent, "/due");
  await app.getRow(name).waitFor();
  await saveScreenshot("list");
  await app.dragRow(name, 90);
  await saveScreenshot("swipe");
  await page.reload();
  await app.tapButton(t("followUps.actionsFor", { name }));
  await saveScreenshot("menu");
  await app.tapRow(t("followUps.reschedule"));
  await saveScreenshot("reschedule");
  await dismissSheet();

  await app.setStorageItem("preview.notifications", "denied");
  await app.tapButton(t("calls.callBorrower", { name }));
  await app.chooseOption(t("calls.outcomes.no_answer"));
  await app.chooseOption(t("followUps.presets.tomorrow"));
  await saveScreenshot("call-outcome");
  await app.tapButton(t("common.save"));
  await saveScreenshot("notifications-denied");
  await app.tapTab(t("tabs.pipeline"));
  await app.tapRow(t("followUps.add"));
  await saveScreenshot("new-follow-up");
});

defineTour("documents", async ({ app, page, t, data, saveScreenshot, dismissSheet }) => {
  const { agent, applications } = await createAgency(data);
  const submitFile = () => app.tapButton(t("documents.upload", { count: 1 }));
  await app.openAs(agent, `/applications/${applications[0].id}?section=documents`);
  await app.setStorageItem("preview.camera", "denied");
  await app.tapRow(t("documents.types.aadhaar"));
  await app.tapButton(t("documents.camera"));
  await saveScreenshot("camera-denied");
  await app.pickFiles(t("documents.files"), buildPdf(15 * MEGABYTE));
  await saveScreenshot("refused");
  await app.pickFiles(t("documents.gallery"), "assets/icon.png");
  await saveScreenshot("preview");
  await submitFile();
  await app.tapRow(t("documents.types.aadhaar"));
  await saveScreenshot("files");
  await app.tapRow(`${t("documents.types.aadhaar")} 1`);
  await saveScreenshot("viewer");
  await dismissSheet();
  await app.tapButton(t("documents.removeLabel", { name: `${t("documents.types.aadhaar")} 1` }));
  await saveScreenshot("remove");
  await dismissSheet();
  await dismissSheet();

  await page.route(/\/content\?/, (route) => route.fulfill({ status: 415 }), { times: 1 });
  await app.limitUploadSpeed(MEGABYTE / 2);
  for (const type of ["pan", "bank_statement"]) {
    await app.tapRow(t(`documents.types.${type}`));
    await app.pickFiles(t("documents.files"), buildPdf(2 * MEGABYTE));
    await submitFile();
  }
  await saveScreenshot("checklist");
});

defineTour("network", async ({ app, page, t, data, saveScreenshot, dismissSheet }) => {
  const { manager, agent, applications } = await createAgency(data);
  await page.route(`${API_URL}/applications**`, () => undefined);
  await app.openAs(agent);
  await page.getByRole("searchbox").waitFor();
  await saveScreenshot("loading");
  await page.route(`${API_URL}/applications**`, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await app.getButton(t("common.retry")).waitFor();
  await saveScreenshot("error");
  await page.route(`${API_URL}/applications**`, (route) =>
    route.fulfill({ json: { items: [{}] } }),
  );
  await app.tapButton(t("common.retry"));
  await saveScreenshot("crash");
  await page.unrouteAll();

  await app.tapButton(t("crash.retry"));
  await app.tapTab(t("statuses.in_progress"));
  await app.getRow(data.borrowers[0]).waitFor();
  await page.context().setOffline(true);
  await app.tapRow(data.borrowers[0]);
  await app.tapButton(t("fields.note"));
  await app.fillField(t("fields.note"), data.texts[0]);
  await app.tapButton(t("common.save"));
  await saveScreenshot("queued-note");
  await app.tapButton(t("common.back"));
  await saveScreenshot("offline");
  await app.tapTab(t("tabs.settings"));
  await app.tapRow(t("settings.signOut"));
  await saveScreenshot("sign-out-unsent");
  await dismissSheet();
  await app.tapRow(data.members[1]);
  await app.tapRow(t("fields.name"));
  await app.tapButton(t("common.save"));
  await saveScreenshot("blocked-write");

  await manager.sendRequest("DELETE", `/applications/${applications[0].id}`);
  await page.route(`${API_URL}/me`, () => undefined);
  await page.context().setOffline(false);
  await app.tapButton(t("common.save"));
  await saveScreenshot("saving");
  await dismissSheet();
  await saveScreenshot("refused-banner");
  await app.tapButton(t("offline.review"));
  await saveScreenshot("refused-items");
});
