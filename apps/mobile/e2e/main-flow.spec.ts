import { expect } from "@playwright/test";

import { API_HOST, SITE_PORT } from "./support/addresses";
import { test } from "./support/fixtures";
import { enterSessionAnswers, openList } from "./support/steps";

async function calculateScores(app, catalogue) {
  await app.tapButton("home.tile.calculator.title");
  await enterSessionAnswers(app, catalogue, "TYT");
  await app.tapButton("common.next");
  await enterSessionAnswers(app, catalogue, "AYT");
  await app.tapButton("common.next");
  await app.fillField(app.t("calculator.wizard.diplomaGrade"), "88,5");
  await app.tapButton("common.next");
  await app.tapButton("calculator.wizard.calculate");
}

async function saveRobotList(app) {
  await app.tapButton("calculator.results.useInRobot");
  await app.tapButton("common.next");
  await app.tapButton("common.next");
  await app.tapButton("common.next");
  await app.tapButton("robot.suggestions.addAll", { count: 24 });
  await app.tapButton("common.next");
  await app.tapButton("lists.save");
}

async function dragEntry(app, fromPosition, toPosition) {
  const [from, to] = [fromPosition, toPosition].map((position) =>
    app.page.getByLabel(app.t("lists.entry.drag", { position }), { exact: true }),
  );
  // A browser would scroll the page instead of passing the gesture on.
  await app.page.addStyleTag({ content: "* { touch-action: none !important; }" });
  await app.dragByTouch(from, 0, (await to.boundingBox()).y - (await from.boundingBox()).y);
}

async function readSharedCodes(app) {
  await app.page.evaluate(() => {
    navigator.share = async ({ text }) => void (window.sharedText = text);
  });
  await app.tapButton("lists.share.action");
  return app.page.evaluate(() => window.sharedText.match(/\d{9}/g));
}

test("answers become a list whose dragged order survives a restart @flow", async ({
  app,
  catalogue,
  page,
}) => {
  await app.openAndSync();
  await calculateScores(app, catalogue);
  await saveRobotList(app);
  const [first, second, third, ...rest] = await readSharedCodes(app);
  const expectedCodes = [third, first, second, ...rest];

  await dragEntry(app, 3, 1);
  await expect.poll(() => readSharedCodes(app)).toEqual(expectedCodes);
  await page.reload();
  await openList(app, "Listem 1");

  expect(expectedCodes).toHaveLength(24);
  expect(await readSharedCodes(app)).toEqual(expectedCodes);
});

test("the two catalogue reads are the only requests beyond the app's assets @flow", async ({
  app,
  catalogue,
  page,
}) => {
  const requests = [];
  page.on("request", (request) => requests.push(`${request.method()} ${request.url()}`));

  await app.openAndSync();
  await calculateScores(app, catalogue);
  await saveRobotList(app);

  expect(
    requests.filter((request) => !request.startsWith(`GET http://127.0.0.1:${SITE_PORT}/`)),
  ).toEqual([
    `GET http://${API_HOST}/catalogue/version`,
    `GET http://${API_HOST}/catalogue?version=${catalogue.examConfig.catalogueVersion}`,
  ]);
});
