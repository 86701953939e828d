import { getUniversity, indexCatalogue } from "@/features/catalogue/catalogue";
import { SCORE_TYPES } from "@/features/catalogue/types";
import { DEFAULT_ROBOT_FILTERS } from "@/features/robot/robot-filters";
import { suggestProgrammes } from "@/features/robot/suggest-programmes";

import { loadRealDocument } from "./export-catalogue";

const RANKS = [1, 100, 1_000, 10_000, 50_000, 100_001, 300_001, 800_000, 2_000_000];

let catalogue;

beforeAll(async () => {
  catalogue = indexCatalogue(await loadRealDocument());
});

function suggestGroups(scoreType, rank, strategy, filterOverrides = {}) {
  const filters = { ...DEFAULT_ROBOT_FILTERS, ...filterOverrides };
  return suggestProgrammes(catalogue, { scoreType, rank, strategy, filters });
}

function isListable(programme, scoreType, rank) {
  const { minRankRequirement = Infinity, restrictions = [], educationType } = programme;
  return (
    programme.scoreType === scoreType &&
    rank <= minRankRequirement &&
    restrictions.every((restriction) => restriction === "turkish_nationals") &&
    !["open", "distance"].includes(educationType) &&
    getUniversity(catalogue, programme).kind !== "abroad"
  );
}

describe.each(SCORE_TYPES)("%s", (scoreType) => {
  test("offers only programmes that the candidate may list", () => {
    const violations = RANKS.flatMap((rank) =>
      suggestGroups(scoreType, rank, "balanced")
        .flatMap(({ listMatches }) => listMatches())
        .filter((programme) => !isListable(programme, scoreType, rank)),
    );

    expect(violations).toEqual([]);
  });

  test("keeps every risk-free cut-off at least 25% behind the rank", () => {
    const violations = RANKS.flatMap((rank) =>
      suggestGroups(scoreType, rank, "riskfree")
        .flatMap(({ listMatches }) => listMatches())
        .filter(({ history }) => (history[0].minRank ?? 0) < rank * 1.25),
    );

    expect(violations).toEqual([]);
  });
});

test.each([
  ["SAY", 50_000],
  ["EA", 150_000],
  ["SOZ", 100_000],
  ["DIL", 20_000],
  ["TYT", 300_000],
])("spreads 24 %s picks for rank %i over ratios 1.5 to 0.4", (scoreType, rank) => {
  const ratios = suggestGroups(scoreType, rank, "balanced")
    .flatMap(({ picks }) => picks)
    .map(({ history }) => rank / history[0].minRank);

  expect(ratios).toHaveLength(24);
  expect(ratios[0]).toBeCloseTo(1.5, 1);
  expect(ratios[23]).toBeCloseTo(0.45, 1);
});

test("leaves out the Hacettepe medicine quota for Northern Cyprus nationals", () => {
  const groups = suggestGroups("SAY", 20_000, "balanced", { departments: ["Tıp"] });

  const names = groups
    .flatMap(({ listMatches }) => listMatches())
    .filter((programme) => getUniversity(catalogue, programme).name === "Hacettepe Üniversitesi")
    .map(({ name }) => name);
  expect(names.toSorted()).toEqual(["Tıp", "Tıp (İngilizce)"]);
});

test("offers no law programme, filled or not, beyond rank 100,000", () => {
  const groups = suggestGroups("EA", 100_001, "balanced", { departments: ["Hukuk"] });

  expect(groups.flatMap(({ listMatches }) => listMatches())).toEqual([]);
});
