import { createCalculation } from "./create-calculation";
import { buildCatalogue } from "../../../dev/fixtures";
import { buildCalculation } from "../../../tests/support/user-data";

const NO_VALUES = { SAY: null, EA: null, SOZ: null, DIL: null, TYT: null };

/** `counts` maps a subject code to its correct and incorrect counts. */
function calculateCounts(counts, examConfig = {}) {
  const answers = Object.fromEntries(
    Object.entries(counts).map(([code, [correct, incorrect]]) => [code, { correct, incorrect }]),
  );
  const input = { scoreTypes: ["SAY"], answers, diplomaGrade: 80, placedLastYear: false };
  return createCalculation(input, buildCatalogue({ examConfig }));
}

function listScoredTypes({ placement }) {
  return Object.keys(placement).filter((scoreType) => placement[scoreType] !== null);
}

// Nets: Turkish 30, social 10, mathematics 30, science 10; AYT mathematics 20, each science 10.
test.each([
  ["SAY", 130, 365.68871, 416.68871],
  ["EA", 100, 286.45902, 337.45902],
  ["TYT", 80, 386.65689, 437.65689],
])("%s has total net %d, raw score %d and placement score %d", (scoreType, ...expected) => {
  const { totalNet, raw, placement } = buildCalculation();

  expect([totalNet[scoreType], raw[scoreType], placement[scoreType]]).toEqual(expected);
});

test("halves the diploma contribution of a candidate placed last year", () => {
  expect(buildCalculation({ placedLastYear: true }).placement.SAY).toBe(391.18871);
});

test("estimates the rank from the placement score", () => {
  // 416.68871 lies between the points (400, 145,455) and (420, 111,364).
  expect(buildCalculation().rankEstimate.SAY).toMatchObject({ rank: 117_008, dataYear: 2026 });
});

describe("the basic-test gate", () => {
  // The basic raw score is 146.90.
  const LOW_COUNTS = { tyt_turkish: [1, 0], tyt_math: [0, 8], ayt_math: [40, 0] };

  test("leaves no score or rank below 150", () => {
    expect(calculateCounts(LOW_COUNTS)).toMatchObject({
      raw: NO_VALUES,
      placement: NO_VALUES,
      rankEstimate: NO_VALUES,
    });
  });

  test("is the reason given for every type", () => {
    const { ineligibilityReason } = calculateCounts(LOW_COUNTS);

    expect(Object.values(ineligibilityReason)).toEqual(Array(5).fill("lowBasicScore"));
  });

  test("is removed by a minBasicRawScore of 0", () => {
    expect(calculateCounts(LOW_COUNTS, { minBasicRawScore: 0 }).raw.TYT).toBeCloseTo(146.9);
  });

  test("admits a raw score equal to minBasicRawScore", () => {
    const calculation = calculateCounts({ tyt_turkish: [1, 0] }, { minBasicRawScore: 153.39228 });

    expect(calculation.raw.TYT).toBe(153.39228);
  });
});

describe("the half-net rule", () => {
  test.each([
    ["a blank paper", {}, "noBasicNet"],
    ["only social and science nets", { tyt_social: [20, 0], tyt_science: [20, 0] }, "noBasicNet"],
    ["0.25 in both required tests", { tyt_turkish: [1, 3], tyt_math: [1, 3] }, "noBasicNet"],
    ["0.5 in Turkish", { tyt_turkish: [1, 2] }, null],
    ["0.5 in mathematics", { tyt_math: [1, 2] }, null],
  ])("judges the basic test with %s", (_title, counts, expectedReason) => {
    expect(calculateCounts(counts).ineligibilityReason.TYT).toBe(expectedReason);
  });

  test.each([
    [{}, ["TYT"]],
    [{ ayt_math: [1, 2] }, ["SAY", "EA", "TYT"]],
    [{ ayt_literature: [1, 2] }, ["EA", "SOZ", "TYT"]],
    [{ ayt_philosophy: [1, 2] }, ["SOZ", "TYT"]],
    [{ ydt_language: [1, 2] }, ["DIL", "TYT"]],
    [{ ayt_physics: [1, 3], ayt_biology: [1, 3] }, ["SAY", "TYT"]],
    [{ ayt_physics: [1, 0], ayt_biology: [0, 4] }, ["TYT"]],
    [{ ayt_physics: [1, 3], ayt_math: [1, 3] }, ["TYT"]],
  ])("field counts %j are scored for %j", (fieldCounts, expected) => {
    const calculation = calculateCounts({ tyt_turkish: [20, 0], ...fieldCounts });

    expect(listScoredTypes(calculation)).toEqual(expected);
  });

  test("names the missing field net as the reason", () => {
    expect(calculateCounts({ tyt_turkish: [20, 0] }).ineligibilityReason.DIL).toBe("noFieldNet");
  });

  test("needs a basic net for a field type too", () => {
    expect(calculateCounts({ ayt_math: [40, 0] }).ineligibilityReason.SAY).toBe("noBasicNet");
  });
});
