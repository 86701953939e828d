import { test as baseTest, expect } from "@playwright/test";

import { indexCatalogue } from "@/features/catalogue/catalogue";

import { API_HOST } from "./addresses";
import { AppDriver } from "./app-driver";

async function fetchJson(path) {
  const response = await fetch(`http://${API_HOST}${path}`);
  return response.json();
}

export const test = baseTest.extend({
  app: async ({ page, locale }, provide, testInfo) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.message));
    await provide(new AppDriver(page, locale, `e2e/output/screenshots/${testInfo.project.name}`));
    expect(pageErrors).toEqual([]);
  },

  /** What the server serves, so that tests work on the sample and on real data alike. */
  catalogue: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture names from this pattern.
    async ({}, provide) => {
      const { catalogueVersion } = await fetchJson("/catalogue/version");
      await provide(indexCatalogue(await fetchJson(`/catalogue?version=${catalogueVersion}`)));
    },
    { scope: "worker" },
  ],
});
