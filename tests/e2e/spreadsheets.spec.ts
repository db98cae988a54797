import { buildCsv } from "./support/files";
import { expect, test } from "./support/fixtures";
import { ApiMember } from "./support/server";

test("leads without an amount or a loan type import with the manager's defaults", async ({
  app,
  manager,
}) => {
  await app.openAs(manager);
  await app.tapButton("Import from Excel");
  await app.pickFiles(
    "Choose a file",
    buildCsv(["full_name,phone_number", "Asha Rao,p:+918123400001"]),
  );
  await app.tapRow("Default loan type");
  await app.chooseOption("Personal loan");
  await app.getRow("Default loan type Personal loan").waitFor();
  await app.tapRow("Default amount");
  await app.fillField("Amount requested", "300000");
  await app.tapButton("Save");

  await app.tapButton("Import 1 application");
  await app.tapButton("Open the pipeline");

  await expect(app.getRow("Asha Rao")).toContainText("₹3,00,000Personal loan");
});

test("undoing an import empties the pipeline again", async ({ app, manager }) => {
  await manager.importCsv(["Name,Mobile,Amount,Product", "Asha Rao,8123400001,5 lakh,Home loan"]);
  await app.openAs(manager, "/import");

  await app.tapButton("Undo");
  await app.tapButton("Undo import");
  await app.tapButton("Back");

  await expect(app.getHeading("Add your first application")).toBeVisible();
});

test("an export imports into another organisation", async ({ app, manager, page }, testInfo) => {
  const exportPath = testInfo.outputPath("export.xlsx");
  await manager.createApplication({ borrowerName: "सुनीता वर्मा" });
  await app.openAs(manager, "/settings");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    app.tapRow("Export to Excel"),
  ]);
  await download.saveAs(exportPath);

  await app.openAs(await ApiMember.createManager(), "/import");
  await app.pickFiles("Choose a file", exportPath);
  await app.tapButton("Import 1 application");
  await app.tapButton("Open the pipeline");

  await expect(app.getRow("सुनीता वर्मा")).toContainText("₹42,00,000");
});
