import { type Catalogue, getLatestYear, getUniversity } from "@/features/catalogue/catalogue";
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

export type FilterName = keyof ProgrammeFilters;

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

export function filterProgrammes(
  catalogue: Catalogue,
  programmes: Programme[],
  filters: ProgrammeFilters,
): Programme[] {
  let matches = programmes;

  function keepSelected<Value>(selection: Value[], getValue: (programme: Programme) => Value) {
    if (selection.length === 0) return;
    matches = matches.filter((programme) => selection.includes(getValue(programme)));
  }

  keepSelected(filters.departments, (programme) => programme.department);
  keepSelected(filters.cities, (programme) => programme.city);
  keepSelected(filters.languages, (programme) => programme.language);
  keepSelected(filters.tuitions, (programme) => programme.tuition);
  keepSelected(filters.educationTypes, (programme) => programme.educationType);
  keepSelected(filters.universityKinds, (programme) => getUniversity(catalogue, programme).kind);
  // Two-year programmes are exactly those that admit by TYT; a duration may be unknown.
  keepSelected(filters.degreeLevels, ({ scoreType }) =>
    scoreType === "TYT" ? "associate" : "bachelor",
  );

  const { hiddenRestrictions, bestRank, worstRank } = filters;
  if (hiddenRestrictions.length > 0) {
    const isHidden = (restriction: Restriction) => hiddenRestrictions.includes(restriction);
    matches = matches.filter((programme) => !programme.restrictions?.some(isHidden));
  }
  if (bestRank !== null || worstRank !== null) {
    // The bounds work in either order.
    const bounds = [bestRank ?? 1, worstRank ?? Infinity];
    const [lowerBound, upperBound] = [Math.min(...bounds), Math.max(...bounds)];
    matches = matches.filter((programme) => {
      const minRank = getLatestYear(programme)?.minRank;
      return typeof minRank === "number" && minRank >= lowerBound && minRank <= upperBound;
    });
  }
  return matches;
}
