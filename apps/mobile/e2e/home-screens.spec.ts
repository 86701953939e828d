import { test } from "./support/fixtures";
import { buildCandidateData } from "./support/seed-data";

const API_PATTERN = /\/catalogue/;

test("Home and Settings @main", async ({ app, catalogue }) => {
  await app.openAndSync(buildCandidateData(catalogue));
  await app.captureScreen("home");
  await app.tapButton("candidate.official.title");
  await app.fillField(app.t("candidate.rankOfType", { scoreType: "SAY" }), "47.250");
  await app.fillField(app.t("candidate.rankOfType", { scoreType: "EA" }), "12,5");
  await app.captureScreen("home-official-ranks");
  await app.tapButton("common.cancel");
  await app.openTab("Settings");
  await app.captureScreen("settings");
});

test("the sheets of Settings @state", async ({ app }) => {
  await app.openAndSync();
  await app.openTab("Settings");
  for (const topic of ["privacy", "sources"]) {
    await app.tapButton(`settings.topic.${topic}.title`);
    await app.captureScreen(`settings-${topic}`);
    await app.tapButton("common.close");
  }
  await app.tapButton("settings.deleteData.title");
  await app.captureScreen("settings-delete");
});

test("a fresh install @state", async ({ app }) => {
  await app.openAndSync();
  await app.captureScreen("home-empty");
  await app.openTab("History");
  await app.captureScreen("history-empty");
  await app.openTab("Lists");
  await app.captureScreen("lists-empty");
});

test("the first download in progress @state", async ({ app, page }) => {
  await page.route(API_PATTERN, () => undefined);
  await app.open();
  await app.expectText(app.t("home.preparingData"));
  await app.captureScreen("home-loading");
  await app.openTab("Explore");
  await app.captureScreen("explore-loading");
});

test("a first launch offline @state", async ({ app, page }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));
  await page.route(API_PATTERN, (route) => route.abort());
  await app.open();
  await app.expectText(app.t("catalogue.gate.title"));
  await app.captureScreen("home-offline");
  await app.tapButton("home.tile.calculator.title");
  await app.captureScreen("calculator-blocked");
});

test("an outdated catalogue and an unreadable record @state", async ({ app, page }) => {
  await app.openAndSync({ "list:corrupt": { name: 1 } });
  await page.route(/\/catalogue\/version/, (route) =>
    route.fulfill({ json: { catalogueVersion: "2099.1", dataYear: 2099 } }),
  );
  await page.reload();
  await app.expectText(app.t("catalogue.notice.outdated"));
  await app.captureScreen("home-outdated");
});

test("the exam under way and completed @state", async ({ app, catalogue, page }) => {
  await page.clock.setFixedTime(catalogue.examConfig.examDate);
  await app.openAndSync();
  await app.captureScreen("home-exam-under-way");
  await page.clock.setFixedTime(catalogue.examConfig.examEndDate);
  await page.reload();
  await app.expectText(app.t("home.countdown.completed"));
  await app.captureScreen("home-exam-completed");
});

test("storage that cannot be read @state", async ({ app, page }) => {
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error("storage is unavailable");
    };
  });
  await app.open({ "official-ranks": {} });
  await app.expectText(app.t("common.storage.readFailedTitle"));
  await app.captureScreen("startup-failure");
});

test("a screen that crashes @state", async ({ app, page }) => {
  await app.openAndSync();
  await page.evaluate(() => delete Intl.Collator);
  await app.tapButton("home.tile.city.title");
  await app.expectText(app.t("common.crash.title"));
  await app.captureScreen("crash");
});
