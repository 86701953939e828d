import { test } from "./support/fixtures";
import { buildCandidateData } from "./support/seed-data";
import { enterAnswer, enterSessionAnswers } from "./support/steps";

test("the calculator's steps @main", async ({ app, catalogue }) => {
  await app.openAndSync();
  await app.tapButton("home.tile.calculator.title");
  await app.tapControl("checkbox", "DİL");
  await enterSessionAnswers(app, catalogue, "TYT");
  await app.captureScreen("calculator-1-tyt");
  await app.tapButton("common.next");
  await enterSessionAnswers(app, catalogue, "AYT");
  await app.captureScreen("calculator-2-ayt");
  await app.tapButton("common.next");
  await app.captureScreen("calculator-3-ydt");
  await app.tapButton("common.next");
  await app.fillField(app.t("calculator.wizard.diplomaGrade"), "85,75");
  await app.captureScreen("calculator-4-diploma");
  await app.tapButton("common.next");
  await app.captureScreen("calculator-5-review");
  await app.tapButton("calculator.wizard.calculate");
  await app.captureScreen("results");
  await app.scrollToEnd();
  await app.captureScreen("results-end");
});

test("history @main", async ({ app, catalogue }) => {
  await app.openAndSync(buildCandidateData(catalogue));
  await app.openTab("History");
  await app.captureScreen("history");
  await app.tapControl("button", "4. deneme");
  await app.page.getByText(app.t("calculator.results.otherYears")).scrollIntoViewIfNeeded();
  await app.captureScreen("results-target");
});

test("swipe to delete @state", async ({ app, catalogue, page }) => {
  await app.openAndSync(buildCandidateData(catalogue));
  await app.openTab("History");
  await app.dragByTouch(app.findControl("button", "4. deneme"), -120, 0);
  await app.captureScreen("history-swiped");
  await page
    .getByRole("button", { name: app.t("common.delete"), exact: true })
    .first()
    .tap();
  await app.expectText(app.t("calculator.deleted"));
  await app.captureScreen("history-undo");
});

test("invalid input, a resumed draft and an ineligible result @state", async ({
  app,
  catalogue,
}) => {
  const [turkish, , mathematics] = catalogue.subjects;
  await app.openAndSync();
  await app.tapButton("home.tile.calculator.title");
  await enterAnswer(app, turkish, [35, 10]);
  await app.tapButton("common.close");
  await app.tapButton("home.tile.calculator.title");
  await app.captureScreen("calculator-draft-error");
  await enterAnswer(app, turkish, [1, 0]);
  await enterAnswer(app, mathematics, [0, 8]);
  await app.tapButton("common.next");
  await app.tapButton("common.next");
  await app.fillField(app.t("calculator.wizard.diplomaGrade"), "425");
  await app.captureScreen("calculator-diploma-error");
  await app.fillField(app.t("calculator.wizard.diplomaGrade"), "85");
  await app.tapButton("common.next");
  await app.tapButton("calculator.wizard.calculate");
  await app.captureScreen("results-not-eligible");
});
