import { countChangedFilters, filterProgrammes, NO_FILTERS } from "./programme-filters";
import { buildCatalogue, buildProgramme, buildProgrammeYear } from "../../../../dev/fixtures";

const catalogue = buildCatalogue();

function buildRankOverrides(minRank) {
  return { history: [buildProgrammeYear({ minRank })] };
}

test("hides nothing without filters", () => {
  expect(filterProgrammes(catalogue, catalogue.programmes, NO_FILTERS)).toHaveLength(369);
});

test.each([
  [{ departments: ["Hukuk", "Tıp"] }, { department: "Tıp" }, {}],
  [{ cities: ["İzmir"] }, { city: "İzmir" }, { universityCode: "1034", city: "Ankara" }],
  [{ languages: ["İngilizce"] }, { language: "İngilizce" }, {}],
  [{ universityKinds: ["foundation"] }, { universityCode: "2006" }, {}],
  [{ tuitions: ["free"] }, { tuition: "free" }, { tuition: null }],
  [{ educationTypes: ["open"] }, { educationType: "open" }, {}],
  [{ degreeLevels: ["associate"] }, { scoreType: "TYT" }, { scoreType: "SAY" }],
  [{ hiddenRestrictions: ["mtok"] }, { restrictions: ["men_only"] }, { restrictions: ["mtok"] }],
  [{ bestRank: 100 }, buildRankOverrides(100), buildRankOverrides(99)],
  [{ worstRank: 100 }, buildRankOverrides(100), buildRankOverrides(101)],
  [{ worstRank: 100 }, buildRankOverrides(1), buildRankOverrides(null)],
  [{ bestRank: 200, worstRank: 100 }, buildRankOverrides(150), buildRankOverrides(201)],
  [{ cities: ["Van"], tuitions: ["full"] }, { city: "Van", tuition: "full" }, { city: "Van" }],
])("filters %j keep only the matching programme", (overrides, matching, other) => {
  const programmes = [buildProgramme(matching), buildProgramme(other)];

  const matches = filterProgrammes(catalogue, programmes, { ...NO_FILTERS, ...overrides });

  expect(matches).toEqual([programmes[0]]);
});

test.each([
  [{ cities: ["Van", "Muş"] }, 0],
  [{ cities: ["Van"] }, 1],
  [{ cities: [], bestRank: 100 }, 2],
])("filters %j differ from the cities Muş and Van in %i filters", (overrides, expected) => {
  const defaults = { ...NO_FILTERS, cities: ["Muş", "Van"] };

  expect(countChangedFilters({ ...defaults, ...overrides }, defaults)).toBe(expected);
});
