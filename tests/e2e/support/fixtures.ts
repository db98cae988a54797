import { test as base, expect } from "@playwright/test";

import { AppDriver } from "./AppDriver";
import { ApiMember } from "./server";

/** Each test gets an organisation of its own, so tests can run in parallel. */
export const test = base.extend<{ app: AppDriver; manager: ApiMember; agent: ApiMember }>({
  app: async ({ page }, provide) => {
    const uncaughtErrors = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await provide(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  manager: async ({}, provide) => provide(await ApiMember.createManager()),
  agent: async ({ manager }, provide) => provide(await manager.createMember("Ravi Kumar")),
});

export { expect };
