import { createAgency } from "./sampleData";
import { defineTour } from "./tour";

defineTour("pipeline", async ({ app, page, t, data, saveScreenshot, dismissSheet }) => {
  const { manager } = await createAgency(data);
  await app.openAs(manager);
  await app.tapTab(t("statuses.in_progress"));
  await saveScreenshot("in-progress");
  await app.tapTab(t("statuses.on_hold"));
  await saveScreenshot("on-hold");
  await app.tapButton(t("filters.title"));
  await saveScreenshot("filters");
  await app.tapRow(t("fields.assigneeId"));
  await saveScreenshot("member-picker");
  await dismissSheet();
  await dismissSheet();
  await page.getByRole("searchbox").fill("8123456780");
  await saveScreenshot("match-under-other-status");

  await app.tapButton(t("application.new"));
  await saveScreenshot("form");
  await app.fillField(t("fields.borrowerName"), data.borrowers[0]);
  await app.fillField(t("fields.borrowerPhone"), "+91 81234 56780");
  await app.fillField(t("fields.pan"), "ABCPV123");
  await app.fillField(t("fields.amountRequested"), String(data.amounts[0]));
  await app.tapButton(t("application.save"));
  await saveScreenshot("form-invalid");
  await app.tapRow(t("fields.loanTypeId"));
  await saveScreenshot("loan-type-picker");
  await dismissSheet();
  await app.tapButton(t("common.back"));
  await saveScreenshot("form-discard");
});

defineTour("detail", async ({ app, t, data, saveScreenshot, dismissSheet }) => {
  const { manager, applications } = await createAgency(data);
  const submitStatus = (status) =>
    app.tapButton(t("status.markAs", { status: t(`statuses.${status}`) }));
  await app.openAs(manager, `/applications/${applications[0].id}`);
  for (const section of ["details", "followUps", "timeline"]) {
    await app.tapTab(t(`application.sections.${section}`));
    await saveScreenshot(section);
  }
  await app.tapButton(t("fields.note"));
  await app.fillField(t("fields.note"), data.texts[0]);
  await saveScreenshot("note");
  await app.tapButton(t("common.save"));
  await saveScreenshot("note-added");

  await app.tapButton(t("status.change"));
  await app.chooseOption(t("statuses.on_hold"));
  await saveScreenshot("status-hold");
  await app.chooseOption(t("statuses.sanctioned"));
  await app.fillField(t("fields.amountSanctioned"), String(data.amounts[0] * 1.6));
  await saveScreenshot("status-sanction");
  await submitStatus("sanctioned");
  await app.tapButton(t("status.change"));
  await saveScreenshot("status-disburse");
  await submitStatus("disbursed");
  await saveScreenshot("disbursed");
  await app.tapButton(t("status.revert"));
  await saveScreenshot("status-revert");
  await dismissSheet();

  await app.tapButton(t("application.edit"));
  await saveScreenshot("edit");
  await app.tapButton(t("common.back"));
  await app.tapButton(t("common.moreActions"));
  await saveScreenshot("menu");
  await app.tapRow(t("application.delete"));
  await saveScreenshot("delete");
  await dismissSheet();
  await manager.sendRequest("DELETE", `/applications/${applications[0].id}`);
  await saveScreenshot("gone");
});
