import { type Catalogue, getLatestYear } from "@/features/catalogue/catalogue";
import type {
  EducationType,
  Programme,
  Restriction,
  Tuition,
  UniversityKind,
} from "@/features/catalogue/types";

export const DEGREE_LEVELS = ["associate", "bachelor"] as const;

/** An empty list or a null bound does not narrow the programmes. */
export interface ProgrammeFilters {
  departments: string[];
  cities: string[];
  languages: string[];
  universityKinds: UniversityKind[];
  tuitions: Tuition[];
  educationTypes: EducationType[];
  degreeLevels: (typeof DEGREE_LEVELS)[number][];
  hiddenRestrictions: Restriction[];
  bestRank: number | null;
  worstRank: number | null;
}

type FilterName = keyof ProgrammeFilters;

export const NO_FILTERS: ProgrammeFilters = {
  departments: [],
  cities: [],
  languages: [],
  universityKinds: [],
  tuitions: [],
  educationTypes: [],
  degreeLevels: [],
  hiddenRestrictions: [],
  bestRank: null,
  worstRank: null,
};

function serializeFilter(value: ProgrammeFilters[FilterName]): string {
  return String(Array.isArray(value) ? [...value].sort() : value);
}

export function countChangedFilters(filters: ProgrammeFilters, defaults: ProgrammeFilters): number {
  const defaultValues = new Map(Object.entries(defaults));
  return Object.entries(filters).filter(
    ([name, value]) => serializeFilter(value) !== serializeFilter(defaultValues.get(name)),
  ).length;
}

type Predicate = (programme: Programme) => boolean;

// Each of the next three functions returns null for a filter that is not set.

function createSelectionSet(selection: string[]): ReadonlySet<unknown> | null {
  return selection.length > 0 ? new Set(selection) : null;
}

function selectUniversityCodes({ universities }: Catalogue, kinds: UniversityKind[]) {
  if (kinds.length === 0) return null;
  return new Set(universities.filter(({ kind }) => kinds.includes(kind)).map(({ code }) => code));
}

function createRankPredicate({ bestRank, worstRank }: ProgrammeFilters): Predicate | null {
  if (bestRank === null && worstRank === null) return null;
  // The bounds work in either order.
  const bounds = [bestRank ?? 1, worstRank ?? Infinity];
  const [lowerBound, upperBound] = [Math.min(...bounds), Math.max(...bounds)];
  return (programme) => {
    const minRank = getLatestYear(programme)?.minRank;
    return typeof minRank === "number" && minRank >= lowerBound && minRank <= upperBound;
  };
}

/** Two-year programmes are exactly those that admit by TYT; a duration may be unknown. */
function getDegreeLevel({ scoreType }: Programme) {
  return scoreType === "TYT" ? "associate" : "bachelor";
}

export function createFilterPredicate(catalogue: Catalogue, filters: ProgrammeFilters): Predicate {
  const departments = createSelectionSet(filters.departments);
  const cities = createSelectionSet(filters.cities);
  const languages = createSelectionSet(filters.languages);
  const tuitions = createSelectionSet(filters.tuitions);
  const educationTypes = createSelectionSet(filters.educationTypes);
  const degreeLevels = createSelectionSet(filters.degreeLevels);
  const universityCodes = selectUniversityCodes(catalogue, filters.universityKinds);
  const isHidden = (restriction: Restriction) => filters.hiddenRestrictions.includes(restriction);
  const isInRankRange = createRankPredicate(filters);
  return (programme) =>
    (!departments || departments.has(programme.department)) &&
    (!cities || cities.has(programme.city)) &&
    (!languages || languages.has(programme.language)) &&
    (!tuitions || tuitions.has(programme.tuition)) &&
    (!educationTypes || educationTypes.has(programme.educationType)) &&
    (!degreeLevels || degreeLevels.has(getDegreeLevel(programme))) &&
    (!universityCodes || universityCodes.has(programme.universityCode)) &&
    (!isInRankRange || isInRankRange(programme)) &&
    !programme.restrictions?.some(isHidden);
}

export function filterProgrammes(
  catalogue: Catalogue,
  programmes: Programme[],
  filters: ProgrammeFilters,
): Programme[] {
  return programmes.filter(createFilterPredicate(catalogue, filters));
}
