import { addOrientation6, buildNoiseJpeg, buildPdf, MEGABYTE } from "./support/files";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ app, agent }) => {
  const { id } = await agent.createApplication();
  await app.openAs(agent, `/applications/${id}?section=documents`);
  await app.tapRow("Aadhaar");
});

test("a photo with orientation 6 is stored upright, 2000 pixels high", async ({ app, page }) => {
  await app.pickFiles("Gallery", addOrientation6(await buildNoiseJpeg(page, 4032, 3024)));
  await app.tapButton("Upload 1 file");
  await app.tapRow("Aadhaar 1 file");
  await app.tapRow("Aadhaar 1");

  const image = page.getByRole("dialog").locator("img");
  await expect
    .poll(() =>
      image.evaluate((element: HTMLImageElement) => [element.naturalWidth, element.naturalHeight]),
    )
    .toEqual([1500, 2000]);
});

test("a document added offline uploads after a restart", async ({ app, page }) => {
  await app.blockServer();
  await app.pickFiles("Files", buildPdf(MEGABYTE));
  await app.tapButton("Upload 1 file");
  await app.getText("Queued · 1 MB").waitFor();

  await page.reload();
  await page.unrouteAll();

  await expect(app.getRow("Aadhaar")).toContainText("1 file · 1 MB");
});
