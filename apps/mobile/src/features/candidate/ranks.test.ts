import { getEstimatedRanks, isInvalidRankText, parseRank } from "./ranks";
import { buildCalculation } from "../../../tests/support/user-data";

function buildRankedCalculation(scoreTypes, ranks) {
  const estimates = Object.entries(ranks).map(([scoreType, rank]) => [scoreType, { rank }]);
  return { ...buildCalculation({ scoreTypes }), rankEstimate: Object.fromEntries(estimates) };
}

test.each([
  ["12.000", 12_000],
  ["12,000", 12_000],
  ["12 000", 12_000],
  ["12\u00a0000", 12_000],
  ["12000", 12_000],
  [" 23007 ", 23_007],
  ["1", 1],
  ["1.250.000", 1_250_000],
])("rank %p parses to %i", (text, expected) => {
  expect(parseRank(text)).toBe(expected);
});

test.each(["", "0", "-5", "12,5", "12.50", "0.500", "1.234,567", "abc", "1e3", "5000001"])(
  "rejects rank %p",
  (text) => {
    expect(parseRank(text)).toBeNull();
  },
);

test.each([
  [" ", false],
  ["12.000", false],
  ["12,5", true],
])("isInvalidRankText(%p) is %p", (text, expected) => {
  expect(isInvalidRankText(text)).toBe(expected);
});

test("takes each score type's estimate from the latest calculation that has one", () => {
  const latest = buildRankedCalculation(["TYT"], { TYT: 80_000 });
  const earlier = buildRankedCalculation(["SAY"], { SAY: 50_000, TYT: 90_000 });

  expect(getEstimatedRanks([latest, earlier])).toEqual({
    SAY: { rank: 50_000, source: "estimate" },
    TYT: { rank: 80_000, source: "estimate" },
  });
});

test("keeps the rank of an EA exam when a later SAY exam left literature blank", () => {
  const latest = buildRankedCalculation(["SAY"], { SAY: 50_000, EA: 200_000 });
  const earlier = buildRankedCalculation(["EA"], { EA: 20_000 });

  expect(getEstimatedRanks([latest, earlier]).EA.rank).toBe(20_000);
});
