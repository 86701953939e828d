import * as fc from "fast-check";

import { getUniversity } from "@/features/catalogue/catalogue";
import { EDUCATION_TYPES, RESTRICTIONS } from "@/features/catalogue/types";
import { STRATEGIES } from "@/features/lists/preference-list";

import { DEFAULT_ROBOT_FILTERS } from "./robot-filters";
import { suggestProgrammes } from "./suggest-programmes";
import { buildCatalogue, buildProgramme, buildProgrammeYear } from "../../../dev/fixtures";

const defaultCatalogue = buildCatalogue();

function buildRankedProgramme(minRank, overrides = {}) {
  return buildProgramme({ history: [buildProgrammeYear({ minRank })], ...overrides });
}

function suggestGroups(programmes, { strategy = "balanced", rank = 50_000, ...overrides } = {}) {
  const filters = { ...DEFAULT_ROBOT_FILTERS, ...overrides };
  const query = { scoreType: "SAY", rank, strategy, filters };
  return suggestProgrammes(buildCatalogue({ programmes }), query);
}

function listPicks(programmes, options) {
  return suggestGroups(programmes, options).flatMap(({ picks }) => picks);
}

function listCutoffs(programmes) {
  return programmes.map(({ history }) => history[0].minRank);
}

test.each([
  ["balanced", ["8 risky", "8 balanced", "8 safe"]],
  ["safe", ["6 balanced", "18 safe"]],
  ["riskfree", ["24 safe"]],
])("strategy %s picks %j", (strategy, expected) => {
  const groups = suggestGroups(defaultCatalogue.programmes, { strategy });

  expect(groups.map(({ band, picks }) => `${picks.length} ${band}`)).toEqual(expected);
});

test("orders the picks by cut-off, with unfilled programmes last", () => {
  const programmes = [null, 900_000, 50_000, 70_000, 40_000].map((minRank) =>
    buildRankedProgramme(minRank),
  );

  expect(listCutoffs(listPicks(programmes))).toEqual([40_000, 50_000, 70_000, 900_000, null]);
});

test("picks unfilled programmes with the lowest fee first", () => {
  const programmes = ["full", "p50", "free"].map((tuition) =>
    buildRankedProgramme(null, { tuition }),
  );

  expect(listPicks(programmes).map(({ tuition }) => tuition)).toEqual(["free", "p50", "full"]);
});

test("risk-free picks for rank 50,000 need a cut-off of at least 62,500", () => {
  const programmes = [62_499, 62_500, null].map((minRank) => buildRankedProgramme(minRank));

  expect(listCutoffs(listPicks(programmes, { strategy: "riskfree" }))).toEqual([62_500]);
});

test("does not pad a short band with another band's programmes", () => {
  const programmes = Array.from({ length: 30 }, () => buildRankedProgramme(100_000));

  expect(suggestGroups(programmes).map(({ picks }) => picks.length)).toEqual([0, 0, 8]);
});

test("keeps every match of a band beside its picks", () => {
  const programmes = Array.from({ length: 30 }, () => buildRankedProgramme(100_000));

  expect(suggestGroups(programmes).map(({ matchCount }) => matchCount)).toEqual([0, 0, 30]);
});

test("gives the same picks for the same input", () => {
  expect(listPicks(defaultCatalogue.programmes)).toEqual(listPicks(defaultCatalogue.programmes));
});

test.each([
  ["balanced", 79, 0],
  ["balanced", 81, 1],
  ["safe", 79, 0],
  ["safe", 81, 1],
  ["riskfree", 96, 0],
  ["riskfree", 98, 1],
])("strategy %s with a safe chance of %i in 100 has %i picks", (strategy, chance, expected) => {
  // With a scale of 1 the odds of admission are cutoffRank / rank.
  const forecast = { cutoffRank: (50_000 * chance) / (100 - chance), logisticScale: 1 };

  const picks = listPicks([buildRankedProgramme(100_000, { forecast })], { strategy });

  expect(picks).toHaveLength(expected);
});

test.each([
  ["another score type", { scoreType: "EA" }],
  ["an unmet rank requirement", { minRankRequirement: 49_999 }],
  ["no history", { history: [] }],
])("leaves out a programme with %s", (_title, overrides) => {
  expect(listPicks([buildProgramme(overrides)])).toEqual([]);
});

test.each([
  ["for Turkish nationals", { restrictions: ["turkish_nationals"] }],
  ["in Northern Cyprus", { universityCode: "3001" }],
  ["taught in the evening", { educationType: "evening" }],
])("includes a programme %s by default", (_title, overrides) => {
  expect(listPicks([buildProgramme(overrides)])).toHaveLength(1);
});

describe.each([
  ["abroad", { universityCode: "4052" }, { universityKinds: ["abroad"] }],
  ["in open education", { educationType: "open" }, { educationTypes: ["open"] }],
  ["in distance education", { educationType: "distance" }, { educationTypes: ["distance"] }],
  ["with a restriction", { restrictions: ["trnc_nationals"] }, { hiddenRestrictions: [] }],
])("a programme %s", (_title, overrides, filters) => {
  test("is left out by default", () => {
    expect(listPicks([buildProgramme(overrides)])).toEqual([]);
  });

  test("is included by its filter", () => {
    expect(listPicks([buildProgramme(overrides)], filters)).toHaveLength(1);
  });
});

test("never suggests a programme that the candidate may not list", () => {
  const anyRank = fc.integer({ min: 1, max: 2_000_000 });
  const anyFields = fc.record(
    {
      scoreType: fc.constantFrom("SAY", "EA"),
      universityCode: fc.constantFrom("2006", "3001", "4052"),
      educationType: fc.constantFrom(...EDUCATION_TYPES),
      restrictions: fc.subarray([...RESTRICTIONS], { maxLength: 2 }),
      minRankRequirement: anyRank,
    },
    { requiredKeys: [] },
  );
  const anyProgramme = fc
    .tuple(fc.option(anyRank), anyFields)
    .map(([minRank, fields]) => buildRankedProgramme(minRank, fields));
  const anyOptions = fc.record({ rank: anyRank, strategy: fc.constantFrom(...STRATEGIES) });
  expect.hasAssertions();

  const property = fc.property(
    fc.array(anyProgramme, { minLength: 100 }),
    anyOptions,
    (programmes, options) => {
      const groups = suggestGroups(programmes, options);

      for (const programme of groups.flatMap(({ picks, listMatches }) => [
        ...picks,
        ...listMatches(),
      ])) {
        expect(programme.scoreType).toBe("SAY");
        expect(programme.minRankRequirement ?? Infinity).toBeGreaterThanOrEqual(options.rank);
        expect([[], ["turkish_nationals"]]).toContainEqual(programme.restrictions ?? []);
        expect(["formal", "evening"]).toContain(programme.educationType);
        expect(getUniversity(defaultCatalogue, programme).kind).not.toBe("abroad");
      }
    },
  );

  fc.assert(property, { seed: 1 });
});
