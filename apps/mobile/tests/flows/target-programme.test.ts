import { screen } from "@testing-library/react-native";

import { SPECIAL_PROGRAMMES } from "../../dev/fixtures";
import { openProgramme, openTab, pressButtons } from "../support/interactions";
import { createSmallApi, RISKY_PROGRAMME, SAFE_PROGRAMME } from "../support/programmes";
import { renderApp, restartApp } from "../support/render-app";
import { buildCalculation } from "../support/user-data";

// The default calculation's SAY placement score is 416.69.
async function renderWithTarget(programme, calculations = [buildCalculation()]) {
  await renderApp({ catalogueApi: createSmallApi(), calculations });
  await openProgramme(programme);
  await pressButtons("Set as target", "Back");
  await openTab("Home");
}

test("Home shows the gap in points", async () => {
  await renderWithTarget(SAFE_PROGRAMME);

  expect(screen.getByText("3.31 points to go")).toBeOnTheScreen();
});

test("Results shows the gap in nets", async () => {
  await renderWithTarget(SAFE_PROGRAMME);

  await pressButtons("Your latest calculation");

  expect(screen.getByText("You need about 2 more net in AYT Mathematics.")).toBeOnTheScreen();
});

test("an unfilled target shows no gap", async () => {
  await renderWithTarget(SPECIAL_PROGRAMMES.unfilled);

  expect(screen.getByText(/no cut-off last year/)).toBeOnTheScreen();
});

test("a target without a calculation asks for one", async () => {
  await renderWithTarget(SAFE_PROGRAMME, []);

  expect(screen.getByText(/^Calculate your SAY score/)).toBeOnTheScreen();
});

test("a target that left the catalogue is named", async () => {
  await renderWithTarget(SAFE_PROGRAMME);

  await restartApp({
    catalogueApi: createSmallApi({
      programmes: [RISKY_PROGRAMME],
      examConfig: { catalogueVersion: "2026.2" },
    }),
  });

  expect(
    await screen.findByText("Your target is no longer offered: Çukurova Üniversitesi – Matematik"),
  ).toBeOnTheScreen();
});

test("a later exam of another score type does not change the gap", async () => {
  const equalWeightExam = buildCalculation({
    createdAt: "2027-02-01T09:00:00.000Z",
    scoreTypes: ["EA"],
    answers: { tyt_math: { correct: 10, incorrect: 0 }, ayt_math: { correct: 10, incorrect: 0 } },
  });

  await renderWithTarget(SAFE_PROGRAMME, [buildCalculation(), equalWeightExam]);

  expect(screen.getByText("3.31 points to go")).toBeOnTheScreen();
});
