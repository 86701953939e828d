import { calculateTargetGap } from "./target-gap";
import {
  buildCatalogue,
  buildProgramme,
  buildProgrammeYear,
  SPECIAL_PROGRAMMES,
} from "../../../dev/fixtures";
import { buildCalculation } from "../../../tests/support/user-data";

// AYT mathematics 20 of 40, physics 10 of 14, and a diploma contribution of 51.
const calculation = buildCalculation();

/** With the default `base`, the placement score is 269 + 20 × 3 + 10 × 2 + 51 = 400. */
function buildReferenceData(base = 269) {
  const weights = { ayt_math: 3, ayt_physics: 2 };
  return buildCatalogue({ coefficients: [{ year: 2026, scoreType: "SAY", base, weights }] });
}

function buildTarget(minScore) {
  return buildProgramme({ history: [buildProgrammeYear({ minScore })] });
}

test("rescores a saved calculation with the coefficients of the cut-off's year", () => {
  const gap = calculateTargetGap(buildTarget(410), calculation, buildReferenceData());

  expect(gap).toMatchObject({ score: 400, minScore: 410 });
});

test.each([
  [390, "reached", {}],
  [400, "reached", {}],
  [400.01, "reachable", { ayt_math: 1 }],
  [418, "reachable", { ayt_math: 6 }],
  [463, "reachable", { ayt_math: 20, ayt_physics: 2 }],
  [468, "reachable", { ayt_math: 20, ayt_physics: 4 }],
  [468.01, "unreachable", {}],
])("from 400, a cut-off of %d is %s with extra nets %j", (minScore, status, expectedNets) => {
  const gap = calculateTargetGap(buildTarget(minScore), calculation, buildReferenceData());

  const extraNets = gap.extraNets.map(({ subject, netCount }) => [subject.code, netCount]);
  expect(gap.status).toBe(status);
  expect(Object.fromEntries(extraNets)).toEqual(expectedNets);
});

test("a cut-off that needs a raw score above 500 is unreachable", () => {
  const gap = calculateTargetGap(buildTarget(552), calculation, buildReferenceData(410));

  expect(gap).toMatchObject({ status: "unreachable", score: 541 });
});

test.each(["new", "unfilled"])("computes no gap to a programme that is %s", (name) => {
  const gap = calculateTargetGap(SPECIAL_PROGRAMMES[name], calculation, buildReferenceData());

  expect(gap).toEqual({ status: "noCutoff" });
});

test.each([
  ["no calculation", undefined],
  ["an ineligible calculation", buildCalculation({ answers: {} })],
])("computes no gap from %s", (_title, source) => {
  const gap = calculateTargetGap(buildTarget(410), source, buildReferenceData());

  expect(gap).toEqual({ status: "noScore" });
});
