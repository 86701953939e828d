import { spreadPicks } from "./spread-picks";

test.each([
  ["spreads safe picks over the range", [0.4, 0.6, 0.78, 0.79, 0.8], [0.8, 0.6, 0.4]],
  ["stays at or above 0.4", [0.1, 0.39, 0.5, 0.65, 0.79, 0.8], [0.8, 0.65, 0.5]],
  ["stays at or below 1.5", [1.15, 1.3, 1.49, 1.5, 1.51, 9], [1.5, 1.3, 1.15]],
  ["goes below 0.4 only as far as needed", [0.1, 0.2, 0.3, 0.7], [0.7, 0.3, 0.2]],
  ["goes above 1.5 only as far as needed", [1.2, 2, 3, 9], [3, 2, 1.2]],
  ["fills the count when an interval is empty", [0.4, 0.41, 0.79, 0.8], [0.8, 0.79, 0.41]],
  ["fills the count when all ratios are equal", [0.5, 0.5, 0.5, 0.5], [0.5, 0.5, 0.5]],
  ["returns fewer when too few match", [0.5], [0.5]],
  ["returns nothing when nothing matches", [], []],
])("%s", (_title, ratios, expectedRatios) => {
  const candidates = ratios.map((riskRatio) => ({ programme: { riskRatio }, riskRatio }));

  expect(spreadPicks(candidates, 3).map(({ riskRatio }) => riskRatio)).toEqual(expectedRatios);
});
