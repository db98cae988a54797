import { createAgency } from "./sampleData";
import { defineTour } from "./tour";
import { buildCsv } from "../e2e/support/files";

defineTour("reports", async ({ app, page, t, data, saveScreenshot, dismissSheet }) => {
  const { manager } = await createAgency(data);
  await app.openAs(manager, "/workload");
  await app.getRow(data.members[1]).waitFor();
  await saveScreenshot("workload");
  await app.tapRow(data.members[1]);
  await saveScreenshot("member-pipeline");
  await app.tapButton(t("common.back"));
  await app.tapTab(t("unattended.title"));
  await page.getByRole("checkbox").nth(0).click();
  await page.getByRole("checkbox").nth(1).click();
  await saveScreenshot("unattended");
  await app.tapButton(t("reassign.selected", { count: 2 }));
  await app.chooseOption(data.members[0]);
  await saveScreenshot("reassign");
  await dismissSheet();
  await app.tapButton(t("filters.title"));
  await saveScreenshot("unattended-filters");
  await dismissSheet();

  await app.tapTab(t("tabs.yearlyFlow"));
  await app.tapButton(t("yearlyFlow.previousYear"));
  await saveScreenshot("yearly-flow");
  await app.tapTab(t("yearlyFlow.financialYear"));
  await app.tapButton(t("yearlyFlow.nextYear"));
  await saveScreenshot("financial-year");
});

defineTour("settings", async ({ app, t, data, saveScreenshot, dismissSheet }) => {
  const { manager } = await createAgency(data);
  await app.openAs(manager, "/settings");
  await app.tapRow(t("settings.threshold"));
  await saveScreenshot("threshold");
  await dismissSheet();
  await saveScreenshot("menu");

  await app.tapRow(data.members[0]);
  await saveScreenshot("profile");
  await app.tapRow(t("profile.leave"));
  await app.tapButton(t("profile.leave"));
  await saveScreenshot("leave-refused");

  await app.open("/team");
  await app.tapButton(t("team.add"));
  await saveScreenshot("add-member");
  await dismissSheet();
  await saveScreenshot("team");
  await app.tapRow(data.members[1]);
  await saveScreenshot("member-menu");
  await app.tapRow(t("team.deactivate.action"));
  await saveScreenshot("deactivate-member");

  await app.open("/lenders");
  await app.tapRow(data.lenders[0]);
  await saveScreenshot("lender-menu");
  await app.tapRow(t("catalog.deactivate.action"));
  await saveScreenshot("deactivate-lender");
  await app.tapButton(t("catalog.deactivate.action"));
  await saveScreenshot("lenders");
  await app.open("/loan-types");
  await app.tapButton(t("catalog.loan-types.add"));
  await saveScreenshot("add-loan-type");
});

defineTour("import", async ({ app, t, data, saveScreenshot }) => {
  const { manager } = await createAgency(data);
  const file = buildCsv(
    [
      "CUSTOMER NAME,MOB,LOGIN AMT,PRODUCT,BANK,LOGIN DATE,RM",
      ...data.borrowers.map(
        (name, index) => `${name},812340000${index},5 lakh,Home loan,Yes Bank,03/04/2026,Sunil`,
      ),
      "Gopal Reddy,812345678,500000,Home loan,SBI,03/04/2026,",
      "Neha Kulkarni,8123400011,5-10 lakh,Home loan,SBI,03/04/2026,",
      "Suresh Pawar,8123400012,,Home loan,SBI,03/04/2026,",
    ],
    `${data.organisation} MIS.csv`,
  );
  await app.openAs(manager, "/import");
  await app.pickFiles(t("import.chooseFile"), buildCsv([" "]));
  await saveScreenshot("refused-file");
  await app.pickFiles(t("import.chooseFile"), file);
  await saveScreenshot("needs-default");
  await app.tapRow(t("import.defaultAmount"));
  await app.fillField(t("fields.amountRequested"), String(data.amounts[0]));
  await saveScreenshot("default-amount");
  await app.tapButton(t("common.save"));
  await saveScreenshot("preview");
  await app.getText("5-10 lakh").scrollIntoViewIfNeeded();
  await saveScreenshot("row-errors");
  await app.tapButton(t("import.submit", { count: 8 }));
  await saveScreenshot("result");
  await app.tapRow(t("import.undo"));
  await saveScreenshot("undo");
});
