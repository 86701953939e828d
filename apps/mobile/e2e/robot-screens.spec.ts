import { test } from "./support/fixtures";
import { buildCandidateData } from "./support/seed-data";

test("the robot's steps @main", async ({ app, catalogue, page }) => {
  await app.openAndSync(buildCandidateData(catalogue));
  await app.tapButton("home.tile.robot.title");
  await app.captureScreen("robot-1-rank");
  await app.tapButton("common.next");
  await app.captureScreen("robot-2-strategy");
  await app.tapButton("common.next");
  await app.captureScreen("robot-3-filters");
  await app.tapButton("common.next");
  await page.getByRole("checkbox").first().tap();
  await app.captureScreen("robot-4-suggestions");
  await app.tapButton("robot.suggestions.addAll", { count: 23 });
  await app.tapButton("common.next");
  await app.captureScreen("robot-5-save");
  await app.tapButton("lists.save");
  await app.captureScreen("robot-saved-list");
});

test("a typed rank and filters that leave too few programmes @state", async ({ app }) => {
  const rankLabel = app.t("candidate.rankOfType", { scoreType: "SAY" });
  await app.openAndSync();
  await app.tapButton("home.tile.robot.title");
  await app.fillField(rankLabel, "12,5");
  await app.captureScreen("robot-rank-error");
  await app.fillField(rankLabel, "50.000");
  await app.tapButton("common.next");
  await app.tapButton("common.next");
  await app.tapButton("explore.filters.name.cities");
  await app.tapControl("checkbox", "Ardahan");
  await app.captureScreen("robot-city-picker");
  await app.tapButton("explore.filters.done", { count: 1 });
  await app.tapButton("common.next");
  await app.captureScreen("robot-shortage");
  await app.tapButton("common.close");
  await app.captureScreen("robot-discard");
});
