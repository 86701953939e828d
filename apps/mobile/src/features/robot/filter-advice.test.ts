import { findFilterToLoosen } from "./filter-advice";
import { DEFAULT_ROBOT_FILTERS } from "./robot-filters";
import { buildCatalogue, buildProgramme } from "../../../dev/fixtures";

// Both are free and balanced for the rank. The first is Matematik in Ankara.
const catalogue = buildCatalogue({
  programmes: [buildProgramme(), buildProgramme({ department: "Tıp", city: "İzmir" })],
});

test.each([
  ["balanced", { cities: ["Van"] }, "cities"],
  ["balanced", { cities: ["Ankara"], tuitions: ["full"] }, "tuitions"],
  ["balanced", { cities: ["Ankara"], departments: ["Tıp"] }, "cities"],
  ["balanced", { cities: ["Van"], tuitions: ["full"] }, undefined],
  ["risky", { cities: ["Van"] }, undefined],
])("for an empty %s band under %j the filter to loosen is %p", (band, overrides, expected) => {
  const filters = { ...DEFAULT_ROBOT_FILTERS, ...overrides };
  const query = { scoreType: "SAY", rank: 50_000, strategy: "balanced", filters };

  expect(findFilterToLoosen(catalogue, query, { band, picks: [], matchCount: 0 })).toBe(expected);
});
