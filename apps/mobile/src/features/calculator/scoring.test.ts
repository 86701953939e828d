import {
  calculateDiplomaContribution,
  calculateNet,
  calculateScores,
  getScoringModel,
  listScoringModels,
} from "./scoring";
import { buildCatalogue } from "../../../dev/fixtures";

const catalogue = buildCatalogue();

function scoreNets(nets) {
  const model = { ...getScoringModel(catalogue, "TYT"), base: 120, weights: { a: 3, b: 10 } };
  return calculateScores({ nets, diplomaGrade: 80, placedLastYear: false }, model);
}

test.each([
  [30, 8, 28],
  [10, 1, 9.75],
  [0, 4, -1],
  [0, 0, 0],
])("%i correct and %i incorrect is a net of %d", (correct, incorrect, expected) => {
  expect(calculateNet({ correct, incorrect })).toBe(expected);
});

test.each([
  [50, false, 30],
  [80, false, 48],
  [85.75, false, 51.45],
  [100, false, 60],
  [80, true, 24],
])("diploma grade %d with placedLastYear %p contributes %d", (grade, placedLastYear, expected) => {
  expect(calculateDiplomaContribution(grade, placedLastYear)).toBe(expected);
});

test.each([
  ["adds the weighted nets to the base", { a: 10, b: 2.5 }, 175],
  ["subtracts a negative net", { a: 10, b: -1 }, 140],
  ["ignores a subject without a weight", { a: 10, c: 40 }, 150],
  ["is clamped to 100", { b: -5 }, 100],
  ["is clamped to 500", { b: 40 }, 500],
])("the raw score %s", (_title, nets, expected) => {
  expect(scoreNets(nets).raw).toBe(expected);
});

test("the placement score adds the diploma contribution after the clamp", () => {
  expect(scoreNets({ b: 40 }).placement).toBe(548);
});

test("pairs each year's coefficients with the same year's rank table", () => {
  expect(listScoringModels(catalogue, "EA")).toMatchObject([
    { year: 2026, base: 123.339101, rankTable: { year: 2026, scoreType: "EA" } },
    { year: 2025, base: 129.335559, rankTable: { year: 2025, scoreType: "EA" } },
  ]);
});

test("has no scoring model for a year without a rank table", () => {
  const rankTables = catalogue.rankTables.filter(({ year }) => year === 2026);

  expect(listScoringModels({ ...catalogue, rankTables }, "EA")).toMatchObject([{ year: 2026 }]);
});

test("scores with the model of the data year", () => {
  const earlierCatalogue = buildCatalogue({ examConfig: { dataYear: 2025 } });

  expect(getScoringModel(earlierCatalogue, "SAY").year).toBe(2025);
});
