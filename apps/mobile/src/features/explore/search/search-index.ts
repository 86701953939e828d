import type { Catalogue } from "@/features/catalogue/catalogue";
import type { Department, Programme, University } from "@/features/catalogue/types";
import { groupBy } from "@/lib/arrays";
import { memoizeByObject } from "@/lib/memoize";

import { removeStopWords } from "./search-query";
import { buildWordIndex, tokenizeText, type WordIndex } from "./word-index";

export interface SearchEntry {
  kind: "department" | "university" | "city";
  name: string;
  /** The normalised name, English name and aliases, without stop words. */
  phrases: string[];
  words: string[];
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
  const wordLists = names.map(tokenizeText);
  // A name's first two words are often typed as one: "ortadoğu", "okulöncesi".
  const compoundWord = wordLists[0]?.slice(0, 2).join("") ?? "";
  return {
    kind,
    name: names[0] ?? "",
    phrases: wordLists.map((words) => removeStopWords(words).join(" ")),
    words: [compoundWord].concat(...wordLists),
    programmes,
  };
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
        // The short name makes "gazi" mean Gazi Üniversitesi before Gaziantep.
        [...listUniversityNames(university), university.name.replace(" Üniversitesi", "")],
        programmesByUniversity.get(university.code),
      ),
    ),
    ...[...groupProgrammesByCity(catalogue)].map(([city, programmes]) =>
      createEntry("city", [city], programmes),
    ),
  ];
  return buildWordIndex(
    entries.filter(({ programmes }) => programmes.length > 0),
    ({ words }) => words,
  );
});
