import { buildCatalogueDocument, SPECIAL_PROGRAMMES } from "../dev/fixtures";
import { test } from "./support/fixtures";
import { buildCandidateData, DEPARTMENT, findSpecialProgrammes } from "./support/seed-data";
import { leaveDetail, openProgramme, openTableRow, searchDepartment } from "./support/steps";

test("department search and programme detail @main", async ({ app, catalogue }) => {
  await app.openAndSync(buildCandidateData(catalogue));
  await app.openTab("Explore");
  await app.captureScreen("explore");
  await searchDepartment(app, "bilg müh");
  await app.captureScreen("explore-suggestions");
  await app.page.getByRole("button", { name: DEPARTMENT }).first().tap();
  await app.tapButton("explore.filters.open", { count: 0 });
  await app.captureScreen("explore-filters");
  await app.fillField(app.t("explore.filters.bestRank"), "45.000");
  await app.captureScreen("explore-filters-end");
  await app.tapButton("common.back");
  await app.captureScreen("explore-table");
  await openTableRow(app, 2);
  await app.captureScreen("programme");
  await app.scrollToEnd();
  await app.captureScreen("programme-end");
  await app.tapButton("lists.add.title");
  await app.captureScreen("programme-add-to-list");
});

test("universities and cities @main", async ({ app, catalogue }) => {
  const longestName = catalogue.universities
    .map(({ name }) => name)
    .sort((left, right) => right.length - left.length)[0];
  await app.openAndSync();
  await app.tapButton("home.tile.university.title");
  await app.captureScreen("universities");
  await app.fillField(app.t("explore.search.university"), longestName);
  await app.tapControl("button", longestName);
  await app.captureScreen("university");
  await leaveDetail(app);
  await app.tapControl("radio", app.t("explore.mode.city"));
  await app.captureScreen("cities");
  await app.fillField(app.t("explore.search.city"), "ank");
  await app.tapControl("button", "Ankara");
  await app.captureScreen("city");
  await app.tapButton("explore.city.allProgrammes");
  await app.captureScreen("city-programmes");
});

test("comparison @main", async ({ app, catalogue }) => {
  const userData = buildCandidateData(catalogue);
  const codes = [0, 3, 6].map((index) => userData["list:main"].entries[index].programmeCode);
  await app.openAndSync({ ...userData, "compared-programmes": codes });
  await app.openTab("Explore");
  await app.tapButton("explore.comparison.title");
  await app.captureScreen("comparison");
  for (let count = 0; count < codes.length; count++)
    await app.tapButton("explore.comparison.remove");
  await app.captureScreen("comparison-empty");
});

test("searches with an exact match and without a match @state", async ({ app }) => {
  await app.openAndSync();
  await app.openTab("Explore");
  await searchDepartment(app, "tıp");
  await app.captureScreen("explore-exact-match");
  await app.tapButton("explore.filters.open", { count: 0 });
  await app.tapControl("checkbox", app.t("explore.filters.degreeLevel.associate"));
  await app.tapButton("common.back");
  await app.captureScreen("explore-filtered-out");
  await searchDepartment(app, "xqzw");
  await app.captureScreen("explore-no-match");
});

test("a programme in each special state @state", async ({ app, catalogue }) => {
  const programmes = findSpecialProgrammes(catalogue);
  await app.openAndSync({ "official-ranks": { SAY: { rank: 60_000, source: "official" } } });
  for (const [state, programme] of Object.entries(programmes)) {
    await openProgramme(app, programme);
    await app.captureScreen(`programme-${state}`);
    await leaveDetail(app);
  }
  await searchDepartment(app, programmes.unfilled.code);
  await app.captureScreen("explore-unfilled-row");
  await openProgramme(app, programmes.ineligible);
  await app.tapButton("explore.detail.conditions");
  await app.captureScreen("programme-conditions");
});

test("a new programme in a sample catalogue @state", async ({ app, page }) => {
  const document = buildCatalogueDocument({ examConfig: { isSample: true } });
  await page.route(/\/catalogue\/version/, (route) => route.fulfill({ json: document.examConfig }));
  await page.route(/\/catalogue\?/, (route) => route.fulfill({ json: document }));
  await app.openAndSync({ "official-ranks": { SAY: { rank: 60_000, source: "official" } } });
  await openProgramme(app, SPECIAL_PROGRAMMES.new);
  await app.captureScreen("programme-new");
});
