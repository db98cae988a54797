import { defineTour } from "./tour";
import { ApiMember, generatePhone, readLatestCode } from "../e2e/support/server";

defineTour("first-use", async ({ app, t, data, saveScreenshot }) => {
  const phone = generatePhone();
  await app.open();
  await app.tapButton(t("auth.sendCode"));
  await saveScreenshot("sign-in-invalid");
  await app.fillField(t("fields.borrowerPhone"), phone);
  await saveScreenshot("sign-in");
  await app.tapButton(t("auth.sendCode"));
  await app.fillField(t("auth.codeLabel"), "4817");
  await saveScreenshot("code");
  await app.fillField(t("auth.codeLabel"), "000000");
  await saveScreenshot("code-wrong");
  await app.fillField(t("auth.codeLabel"), readLatestCode(phone));
  await saveScreenshot("no-membership");

  await app.openAs(await ApiMember.createManager(data.organisation, data.members[0]));
  await app.getHeading(t("pipeline.firstTitle")).waitFor();
  await saveScreenshot("pipeline");
  await app.tapTab(t("tabs.due"));
  await saveScreenshot("due");
  await app.tapTab(t("tabs.workload"));
  await saveScreenshot("workload");
  await app.tapTab(t("unattended.title"));
  await saveScreenshot("unattended");
  await app.tapTab(t("tabs.yearlyFlow"));
  await saveScreenshot("yearly-flow");
  await app.tapTab(t("tabs.settings"));
  await app.tapRow(t("catalog.lenders.title"));
  await saveScreenshot("lenders");
});
