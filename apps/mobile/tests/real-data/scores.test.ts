import { readFileSync } from "node:fs";

import { parse } from "csv-parse/sync";

import { createCalculation } from "@/features/calculator/create-calculation";

import { getRequiredVariable, loadRealDocument } from "./export-catalogue";

const MAX_SCORE_ERROR = 0.01;
const MAX_RELATIVE_RANK_ERROR = 0.01;
const MAX_ABSOLUTE_RANK_ERROR = 2;

/** The answer with the fewest marked questions that gives `net`. */
function convertNetToAnswer(net) {
  const correct = Math.max(0, Math.ceil(net));
  return { correct, incorrect: (correct - net) * 4 };
}

function calculateRow(row, document) {
  const answers = document.subjects
    .filter(({ code }) => row[code])
    .map(({ code }) => [code, convertNetToAnswer(Number(row[code]))]);
  const input = {
    scoreTypes: [row.score_type],
    answers: Object.fromEntries(answers),
    diplomaGrade: Number(row.obp) / 5,
    placedLastYear: Number(row.obp_coefficient) === 0.06,
  };
  // The 150-point gate did not apply to these candidates.
  const examConfig = { ...document.examConfig, dataYear: Number(row.year), minBasicRawScore: 0 };
  return createCalculation(input, { ...document, examConfig });
}

function compareRow({ record: row, info }, document) {
  const { ineligibilityReason, placement, rankEstimate } = calculateRow(row, document);
  const expectedRank = Number(row.rank);
  const rankError = Math.abs((rankEstimate[row.score_type]?.rank ?? Infinity) - expectedRank);
  return {
    line: info.lines,
    ineligibilityReason: ineligibilityReason[row.score_type],
    scoreError: Math.abs((placement[row.score_type] ?? Infinity) - Number(row.placement_score)),
    rankError,
    relativeRankError: rankError / expectedRank,
  };
}

function getPercentile(values, fraction) {
  return values.toSorted((left, right) => left - right)[Math.ceil(fraction * values.length) - 1];
}

function formatPercentage(fraction) {
  return `${(fraction * 100).toFixed(2)}%`;
}

let comparisons;

beforeAll(async () => {
  const document = await loadRealDocument();
  const rows = parse(readFileSync(getRequiredVariable("REAL_RESULTS_FILE")), {
    bom: true,
    columns: true,
    info: true,
    skip_empty_lines: true,
  });
  if (rows.length === 0) throw new Error("REAL_RESULTS_FILE has no result rows");
  comparisons = rows.map((row) => compareRow(row, document));
});

test("finds every placed candidate eligible", () => {
  expect(comparisons.filter(({ ineligibilityReason }) => ineligibilityReason)).toEqual([]);
});

test("calculates every placement score within 0.01", () => {
  const errors = comparisons.map(({ scoreError }) => scoreError);

  process.stdout.write(
    `${errors.length} results, largest score error ${getPercentile(errors, 1).toFixed(5)}\n`,
  );
  // Negated, so that the NaN of an unreadable cell fails too.
  expect(comparisons.filter(({ scoreError }) => !(scoreError <= MAX_SCORE_ERROR))).toEqual([]);
});

test("estimates 99% of ranks within 1% or 2 ranks", () => {
  const errors = comparisons.map(({ relativeRankError }) => relativeRankError);
  const accurateCount = comparisons.filter(
    ({ rankError, relativeRankError }) =>
      relativeRankError <= MAX_RELATIVE_RANK_ERROR || rankError <= MAX_ABSOLUTE_RANK_ERROR,
  ).length;

  process.stdout.write(
    `${accurateCount} of ${errors.length} ranks within tolerance, error: ` +
      `median ${formatPercentage(getPercentile(errors, 0.5))}, ` +
      `99th percentile ${formatPercentage(getPercentile(errors, 0.99))}, ` +
      `largest ${formatPercentage(getPercentile(errors, 1))}\n`,
  );
  expect(accurateCount / errors.length).toBeGreaterThanOrEqual(0.99);
});
