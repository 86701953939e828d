import { getChosenRanks, listRankSources } from "./rank-choice";
import { buildCalculation } from "../../../tests/support/user-data";

const OFFICIAL_RANKS = { EA: { rank: 23_007, source: "official" } };

test("offers the official ranks before the calculations", () => {
  expect(listRankSources(OFFICIAL_RANKS, [buildCalculation({ id: "mock-exam" })])).toMatchObject([
    { id: "official", scoreTypes: ["EA"] },
    { id: "mock-exam", scoreTypes: ["SAY", "EA", "TYT"] },
  ]);
});

test("offers no source that has no rank", () => {
  expect(listRankSources({}, [buildCalculation({ answers: {} })])).toEqual([]);
});

test.each([
  ["a source", { ranks: OFFICIAL_RANKS }, "12.000", OFFICIAL_RANKS],
  ["a typed rank", undefined, "12.000", { SAY: { rank: 12_000, source: "manual" } }],
  ["an invalid typed rank", undefined, "12,5", {}],
])("gets the ranks of a choice with %s", (_title, source, rankText, expected) => {
  expect(getChosenRanks({ source, scoreType: "SAY", rankText })).toEqual(expected);
});
