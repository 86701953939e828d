import { assessProgramme, isLikely } from "./assessment";
import { buildProgramme, buildProgrammeYear, SPECIAL_PROGRAMMES } from "../../../dev/fixtures";

const FORECAST = { cutoffRank: 50_000, logisticScale: 1 };
const INELIGIBLE = { status: "ineligible", minRankRequirement: 100_000 };
const UNFILLED = { status: "unfilled", band: "safe" };
const unfilledLaw = SPECIAL_PROGRAMMES.rankRequirement;

test.each([
  ["a code that is not in the catalogue", undefined, 50_000, { status: "discontinued" }],
  ["a missing code before a missing rank", undefined, undefined, { status: "discontinued" }],
  ["a missing rank", buildProgramme(), undefined, { status: "rankNeeded" }],
  ["a missing rank before no history", SPECIAL_PROGRAMMES.new, undefined, { status: "rankNeeded" }],
  ["a rank beyond the requirement, even if unfilled", unfilledLaw, 100_001, INELIGIBLE],
  [
    "a rank beyond the requirement, even if new",
    { ...unfilledLaw, history: [] },
    100_001,
    INELIGIBLE,
  ],
  ["a rank equal to the requirement", unfilledLaw, 100_000, UNFILLED],
  ["a new programme", SPECIAL_PROGRAMMES.new, 1, { status: "new" }],
  ["an unfilled programme", SPECIAL_PROGRAMMES.unfilled, 2_000_000, UNFILLED],
])("classifies %s", (_title, programme, rank, expected) => {
  expect(assessProgramme(programme, rank)).toEqual(expected);
});

test.each([
  [1, "safe"],
  [40_000, "safe"],
  [40_001, "balanced"],
  [55_000, "balanced"],
  [55_001, "risky"],
])("rank %i against a cut-off of 50,000 is %s", (rank, expectedBand) => {
  expect(assessProgramme(buildProgramme(), rank).band).toBe(expectedBand);
});

test("judges by the latest year alone", () => {
  const history = [
    buildProgrammeYear({ year: 2026, minRank: null }),
    buildProgrammeYear({ year: 2025, minRank: 1_000 }),
  ];

  expect(assessProgramme(buildProgramme({ history }), 50_000)).toEqual(UNFILLED);
});

test.each([
  ["a forecast", { forecast: FORECAST }, 0.5],
  ["no forecast", {}, undefined],
  ["an unmet requirement", { forecast: FORECAST, minRankRequirement: 100 }, undefined],
])("gives the probability of a programme with %s", (_title, overrides, expected) => {
  expect(assessProgramme(buildProgramme(overrides), 50_000).probability).toBe(expected);
});

test.each([
  ["a chance of 83%", true, FORECAST, 10_000],
  ["a safe band with a chance of 71%", false, FORECAST, 20_000],
  ["a safe band without a forecast", true, undefined, 20_000],
  ["a balanced band without a forecast", false, undefined, 45_000],
])("isLikely for %s is %p", (_title, expected, forecast, rank) => {
  expect(isLikely(assessProgramme(buildProgramme({ forecast }), rank))).toBe(expected);
});
