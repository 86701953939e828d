import { test } from "./support/fixtures";
import { buildCandidateData, buildSpecialList, DEPARTMENT } from "./support/seed-data";
import { openList, searchDepartment } from "./support/steps";

async function openMainList(app, catalogue) {
  const userData = buildCandidateData(catalogue);
  const { name, entries } = userData["list:main"];
  await app.openAndSync(userData);
  await openList(app, name);
  return entries.map(({ programmeCode }) => programmeCode);
}

test("the list editor @main", async ({ app, catalogue }) => {
  await openMainList(app, catalogue);
  await app.captureScreen("editor");
  await app.tapControl("button", "1");
  await app.captureScreen("editor-entry");
  await app.tapControl("radio", "8");
  await app.captureScreen("editor-order-warning");
  await app.page.getByRole("button", { name: app.t("lists.check.title") }).tap();
  await app.captureScreen("editor-check");
  await app.tapButton("common.close");
  await app.tapButton("lists.editor.add");
  await searchDepartment(app, DEPARTMENT);
  await app.page.getByRole("checkbox").first().tap();
  await app.captureScreen("editor-add");
});

test("the AİS checklist @main", async ({ app, catalogue }) => {
  const codes = await openMainList(app, catalogue);
  await app.tapButton("lists.editor.showCodes");
  await app.tapControl("checkbox", app.t("lists.ais.entered", { position: 1 }));
  await app.captureScreen("ais-checklist");
  await app.tapButton("lists.ais.verify");
  await app.fillField(
    app.t("lists.ais.summary"),
    [codes[1], codes[0], "999900001", ...codes.slice(3)].join("\n"),
  );
  await app.captureScreen("ais-differences");
  await app.fillField(app.t("lists.ais.summary"), codes.join("\n"));
  await app.captureScreen("ais-match");
});

test("my lists and import @main", async ({ app, catalogue }) => {
  const codes = catalogue.programmesByDepartment
    .get(DEPARTMENT)
    .slice(0, 4)
    .map(({ code }) => code);
  await app.openAndSync({
    ...buildCandidateData(catalogue),
    "list:special": buildSpecialList(catalogue),
  });
  await app.openTab("Lists");
  await app.captureScreen("lists");
  await app.tapButton("lists.import.title");
  await app.captureScreen("import-empty");
  await app.fillField(app.t("lists.import.text"), [...codes, codes[0], "999900001"].join(", "));
  await app.captureScreen("import");
});

test("entries in each special state @state", async ({ app, catalogue }) => {
  const list = buildSpecialList(catalogue);
  await app.openAndSync({
    "list:special": list,
    "official-ranks": { SAY: { rank: 58_000, source: "official" } },
  });
  await openList(app, list.name);
  await app.captureScreen("editor-special");
  await app.scrollToEnd();
  await app.captureScreen("editor-special-end");
  await app.tapText(app.t("lists.check.title"));
  await app.captureScreen("editor-check-warnings");
});

test("a new, empty list @state", async ({ app }) => {
  await app.openAndSync();
  await app.openTab("Lists");
  await app.tapButton("lists.create");
  await app.captureScreen("lists-name-dialog");
  await app.tapButton("common.save");
  await app.captureScreen("editor-empty");
  await app.tapButton("lists.menu.title");
  await app.captureScreen("editor-menu");
  await app.tapButton("lists.menu.delete");
  await app.captureScreen("editor-delete");
});
