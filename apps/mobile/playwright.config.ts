import { execSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

import { API_HOST, SITE_PORT } from "./e2e/support/addresses";

const databaseUrl = new URL(process.env.TEST_DATABASE_URL || "postgres:///");
databaseUrl.pathname = "/siram_e2e";

function createProject(name, [width, height], locale, colorScheme, grep) {
  return { name, grep, use: { viewport: { width, height }, locale, colorScheme } };
}

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  outputDir: "e2e/output/results",
  reporter: "list",
  fullyParallel: true,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://127.0.0.1:${SITE_PORT}`,
    actionTimeout: 20_000,
    hasTouch: true,
    isMobile: true,
    timezoneId: "Europe/Istanbul",
    permissions: ["clipboard-read", "clipboard-write"],
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH || execSync("command -v chromium").toString().trim(),
    },
  },
  projects: [
    createProject("flows", [390, 844], "tr", "light", /@flow/),
    createProject("phone-light-tr", [390, 844], "tr", "light", /@main|@state/),
    createProject("phone-dark-en", [390, 844], "en", "dark", /@main|@state/),
    createProject("small-phone-tr", [320, 640], "tr", "dark", /@main/),
    createProject("small-phone-en", [320, 640], "en", "light", /@main/),
    createProject("tablet-portrait-en", [820, 1180], "en", "light", /@main/),
    createProject("tablet-landscape-tr", [1180, 820], "tr", "light", /@main/),
  ],
  webServer: [
    {
      command: "go -C ../server run ./dev -reset",
      env: { HTTP_ADDRESS: API_HOST, DATABASE_URL: databaseUrl.href },
      url: `http://${API_HOST}/readyz`,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      // Metro caches inlined environment variables, so the cache is cleared.
      command: `expo export --clear --platform web --output-dir e2e/output/site && http-server e2e/output/site -a 127.0.0.1 -p ${SITE_PORT} -c-1 --silent`,
      env: { EXPO_PUBLIC_API_URL: `http://${API_HOST}` },
      port: SITE_PORT,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
