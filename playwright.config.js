const { existsSync } = require("node:fs");
const path = require("node:path");

const { defineConfig } = require("@playwright/test");

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Without a result, Playwright uses the browser from `npx playwright install chromium`. */
function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

module.exports = defineConfig({
  globalSetup: "./tests/e2e/support/globalSetup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    // Without a GPU, emulating one is far slower than compositing in software.
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-IN",
    timezoneId: "Asia/Kolkata",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testDir: "tests/e2e" },
    { name: "screenshots", testDir: "tests/screenshots", use: { deviceScaleFactor: 2 } },
    { name: "benchmark", testDir: "tests/benchmark" },
  ],
});
