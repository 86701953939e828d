import * as fc from "fast-check";

import { estimateRank } from "./rank-estimate";

const RANK_TABLE = {
  year: 2026,
  scoreType: "SAY",
  points: [
    { score: 500, rank: 1_000 },
    { score: 400, rank: 51_000 },
    { score: 200, rank: 851_000 },
  ],
};

test.each([
  [500.01, 1],
  [500, 1_000],
  [475, 13_500],
  [400, 51_000],
  [399.9999, 51_000],
  [300, 451_000],
  [200, 851_000],
])("score %d has rank %i", (score, expectedRank) => {
  expect(estimateRank(score, RANK_TABLE).rank).toBe(expectedRank);
});

test("gives a band of ±10% and the table's year", () => {
  expect(estimateRank(400, RANK_TABLE)).toEqual({
    rank: 51_000,
    low: 45_900,
    high: 56_100,
    dataYear: 2026,
  });
});

test("keeps the band of rank 1 at 1", () => {
  expect(estimateRank(560, RANK_TABLE)).toMatchObject({ low: 1, high: 1 });
});

test("returns null below the lowest point", () => {
  expect(estimateRank(199.99, RANK_TABLE)).toBeNull();
});

test("a better score never gives a worse rank", () => {
  const sortAscending = (values) => values.toSorted((left, right) => left - right);
  const score = fc.integer({ min: 100_000, max: 560_000 }).map((value) => value / 1_000);
  const size = { minLength: 8, maxLength: 8 };
  const tableScores = fc.uniqueArray(score, size).map(sortAscending);
  const tableRanks = fc.uniqueArray(fc.integer({ min: 1, max: 3e6 }), size).map(sortAscending);
  const scorePair = fc.tuple(score, score).map(sortAscending);

  const property = fc.property(tableScores, tableRanks, scorePair, (scores, ranks, pair) => {
    const points = scores.toReversed().map((score, index) => ({ score, rank: ranks[index] }));

    const [worseRank, betterRank] = pair.map(
      (score) => estimateRank(score, { ...RANK_TABLE, points })?.rank ?? Infinity,
    );

    expect(betterRank).toBeLessThanOrEqual(worseRank);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
