import { ANSWERS } from "./seed-data";

export async function enterAnswer(app, subject, [correct, incorrect]) {
  const name = app.t.lng === "tr" ? subject.name : subject.englishName;
  await app.fillField(`${name}: ${app.t("calculator.correct")}`, String(correct));
  await app.fillField(`${name}: ${app.t("calculator.incorrect")}`, String(incorrect));
}

export async function enterSessionAnswers(app, catalogue, session) {
  for (const subject of catalogue.subjects) {
    if (subject.session === session && ANSWERS[subject.code])
      await enterAnswer(app, subject, ANSWERS[subject.code]);
  }
}

export async function searchDepartment(app, query) {
  await app.fillField(app.t("explore.search.department"), query);
}

export async function openTableRow(app, index) {
  await app.page
    .getByRole("button", { name: /(SAY|EA|SÖZ|DİL|TYT) · / })
    .nth(index)
    .tap();
}

export async function openProgramme(app, { code }) {
  await app.openTab("Explore");
  await searchDepartment(app, code);
  await openTableRow(app, 0);
}

/** Leaves a page that is a screen on a phone. On a tablet it is a pane, which needs no leaving. */
export async function leaveDetail(app) {
  if (!app.isTablet) await app.tapButton("common.back");
}

export async function openList(app, name) {
  await app.openTab("Lists");
  await app.tapControl("button", name);
}
