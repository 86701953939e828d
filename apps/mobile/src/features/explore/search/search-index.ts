import type { Catalogue } from "@/features/catalogue/catalogue";
import type { Department, Programme, University } from "@/features/catalogue/types";
import { groupBy } from "@/lib/arrays";
import { memoizeByObject } from "@/lib/memoize";
import { normalizeSearchText } from "@/lib/turkish-text";

import { buildWordIndex, type WordIndex } from "./word-index";

export interface SearchEntry {
  kind: "department" | "university" | "city";
  name: string;
  /** The normalised name, English name and aliases. */
  phrases: string[];
  programmes: Programme[];
}

export const groupProgrammesByCity = memoizeByObject((catalogue: Catalogue) =>
  groupBy(catalogue.programmes, (programme) => programme.city),
);

export function listDepartmentNames({ name, englishName, aliases = [] }: Department): string[] {
  return englishName ? [name, englishName, ...aliases] : [name, ...aliases];
}

export function listUniversityNames({ name, aliases = [] }: University): string[] {
  return [name, ...aliases];
}

function createEntry(
  kind: SearchEntry["kind"],
  names: string[],
  programmes: Programme[] = [],
): SearchEntry {
  return { kind, name: names[0] ?? "", phrases: names.map(normalizeSearchText), programmes };
}

/** Indexes about a thousand departments, universities and cities instead of every programme. */
export const getSearchIndex = memoizeByObject((catalogue: Catalogue): WordIndex<SearchEntry> => {
  const { departments, universities, programmesByDepartment, programmesByUniversity } = catalogue;
  const entries = [
    ...departments.map((department) =>
      createEntry(
        "department",
        listDepartmentNames(department),
        programmesByDepartment.get(department.name),
      ),
    ),
    ...universities.map((university) =>
      createEntry(
        "university",
        listUniversityNames(university),
        programmesByUniversity.get(university.code),
      ),
    ),
    ...[...groupProgrammesByCity(catalogue)].map(([city, programmes]) =>
      createEntry("city", [city], programmes),
    ),
  ];
  return buildWordIndex(
    entries.filter(({ programmes }) => programmes.length > 0),
    ({ phrases }) => phrases.join(" ").split(" "),
  );
});
