import type { Catalogue } from "@/features/catalogue/catalogue";

import { type BandSuggestions, type RobotQuery, suggestProgrammes } from "./suggest-programmes";

// Departments come last: a candidate gives up a city more readily than a profession.
const LOOSENABLE_FILTERS = [
  "cities",
  "languages",
  "universityKinds",
  "tuitions",
  "educationTypes",
  "departments",
] as const;

/** The first filter whose removal adds matches to the band, if any single one does. */
export function findFilterToLoosen(
  catalogue: Catalogue,
  query: RobotQuery,
  { band, matchCount }: BandSuggestions,
) {
  return LOOSENABLE_FILTERS.find((name) => {
    if (query.filters[name].length === 0) return false;
    const groups = suggestProgrammes(catalogue, {
      ...query,
      filters: { ...query.filters, [name]: [] },
    });
    return groups.some((group) => group.band === band && group.matchCount > matchCount);
  });
}
