import { createInstance } from "i18next";

import { DATA_SETS } from "./sampleData";
import en from "../../locales/en.json";
import hi from "../../locales/hi.json";
import { test } from "../e2e/support/fixtures";

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
/** Long enough for a refetch and the slowest animation. */
const SETTLE_DELAY_MS = 900;

/** Runs `visitScreens` in both languages, at both widths and with both data sets. */
export function defineTour(tourName, visitScreens) {
  for (const [language, translation] of Object.entries({ en, hi })) {
    for (const viewport of VIEWPORTS) {
      for (const [dataName, data] of Object.entries(DATA_SETS)) {
        const variant = `${language}-${viewport.width}-${dataName}`;

        test(`${tourName} ${variant}`, async ({ app, page }) => {
          test.slow();
          const t = await createInstance().init({
            lng: language,
            resources: { [language]: { translation } },
            interpolation: { escapeValue: false },
          });
          await page.setViewportSize(viewport);
          await page.addInitScript(
            (value) => (localStorage["sopan.preferences"] ??= value),
            JSON.stringify({ version: 1, state: { language } }),
          );

          let screenshotCount = 0;
          async function saveScreenshot(name) {
            await page.waitForTimeout(SETTLE_DELAY_MS);
            const number = String(++screenshotCount).padStart(2, "0");
            await page.screenshot({
              path: `screenshots/${variant}/${tourName}-${number}-${name}.png`,
              style: ".system-banner { display: none }",
            });
          }

          const dismissSheet = () =>
            app.getButton(t("common.close")).click({ position: { x: 9, y: 9 } });
          await visitScreens({ app, page, t, data, saveScreenshot, dismissSheet });
        });
      }
    }
  }
}
