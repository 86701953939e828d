import { calculateAdmissionProbability, calculateCutoffRange } from "./admission-probability";

// With a scale of 0.5 the odds against admission are (rank / cutoffRank)².
const FORECAST = { cutoffRank: 30_000, logisticScale: 0.5 };

test.each([
  [10_000, 0.9],
  [15_000, 0.8],
  [30_000, 0.5],
  [60_000, 0.2],
  [90_000, 0.1],
])("rank %i has probability %d", (rank, expected) => {
  expect(calculateAdmissionProbability(rank, FORECAST)).toBeCloseTo(expected, 10);
});

test("gives 0, not NaN, when the exponent overflows", () => {
  expect(calculateAdmissionProbability(2_000_000, { cutoffRank: 1, logisticScale: 0.001 })).toBe(0);
});

test("the cut-off range runs from a chance of 90% to one of 10%", () => {
  expect(calculateCutoffRange(FORECAST)).toEqual({ bestRank: 10_000, worstRank: 90_000 });
});

test("the cut-off range starts no lower than rank 1", () => {
  expect(calculateCutoffRange({ cutoffRank: 1, logisticScale: 0.5 }).bestRank).toBe(1);
});
