import { groupBy } from "@/lib/arrays";

import type {
  CatalogueDocument,
  Department,
  Programme,
  ProgrammeYear,
  ScoreType,
  University,
} from "./types";

/** The small part of the catalogue, which is ready before the programmes are decoded. */
export interface ReferenceData extends Omit<CatalogueDocument, "programmes" | "conditions"> {
  programmeCount: number;
}

/** Every list of programmes is ordered by code. */
export interface Catalogue extends ReferenceData {
  programmes: Programme[];
  programmesByCode: ReadonlyMap<string, Programme>;
  programmesByPreviousCode: ReadonlyMap<string, Programme>;
  programmesByDepartment: ReadonlyMap<string, Programme[]>;
  programmesByUniversity: ReadonlyMap<string, Programme[]>;
  programmesByScoreType: ReadonlyMap<ScoreType, Programme[]>;
  universitiesByCode: ReadonlyMap<string, University>;
  departmentsByName: ReadonlyMap<string, Department>;
  conditionTextsByCode: ReadonlyMap<string, string>;
}

function indexBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | undefined,
): Map<string, Item> {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    const key = getKey(item);
    if (key !== undefined) itemsByKey.set(key, item);
  }
  return itemsByKey;
}

export function indexCatalogue({ conditions, ...document }: CatalogueDocument): Catalogue {
  const { programmes, universities, departments } = document;
  return {
    ...document,
    programmeCount: programmes.length,
    programmesByCode: indexBy(programmes, (programme) => programme.code),
    programmesByPreviousCode: indexBy(programmes, (programme) => programme.previousCode),
    programmesByDepartment: groupBy(programmes, (programme) => programme.department),
    programmesByUniversity: groupBy(programmes, (programme) => programme.universityCode),
    programmesByScoreType: groupBy(programmes, (programme) => programme.scoreType),
    universitiesByCode: indexBy(universities, (university) => university.code),
    departmentsByName: indexBy(departments, (department) => department.name),
    conditionTextsByCode: new Map(conditions.map(({ code, text }) => [code, text])),
  };
}

/** Validation guarantees a university for every programme of the same catalogue. */
export function getUniversity(catalogue: Catalogue, programme: Programme): University {
  const university = catalogue.universitiesByCode.get(programme.universityCode);
  if (!university) {
    throw new Error(`universityCode "${programme.universityCode}" is not in the catalogue`);
  }
  return university;
}

/** Returns undefined for a new programme. */
export function getLatestYear(programme: Programme): ProgrammeYear | undefined {
  return programme.history[0];
}
