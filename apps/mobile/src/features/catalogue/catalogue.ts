import { appendToGroup } from "@/lib/arrays";

import { mapBatches } from "./batches";
import type {
  CatalogueDocument,
  Department,
  DocumentHeader,
  Programme,
  ProgrammeYear,
  ScoreType,
  University,
} from "./types";

const INDEX_BATCH_SIZE = 2_000;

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

/** `catalogue` grows with each `addProgramme`, so a caller can spread indexing over many tasks. */
export function createCatalogueBuilder({ conditions, ...header }: DocumentHeader) {
  const programmes: Programme[] = [];
  const catalogue = {
    ...header,
    programmes,
    programmeCount: 0,
    programmesByCode: new Map<string, Programme>(),
    programmesByPreviousCode: new Map<string, Programme>(),
    programmesByDepartment: new Map<string, Programme[]>(),
    programmesByUniversity: new Map<string, Programme[]>(),
    programmesByScoreType: new Map<ScoreType, Programme[]>(),
    universitiesByCode: new Map(header.universities.map((entry) => [entry.code, entry])),
    departmentsByName: new Map(header.departments.map((entry) => [entry.name, entry])),
    conditionTextsByCode: new Map(conditions.map(({ code, text }) => [code, text])),
  };

  function addProgramme(programme: Programme): void {
    const { code, previousCode, department, universityCode, scoreType } = programme;
    programmes.push(programme);
    catalogue.programmeCount += 1;
    catalogue.programmesByCode.set(code, programme);
    if (previousCode) catalogue.programmesByPreviousCode.set(previousCode, programme);
    appendToGroup(catalogue.programmesByDepartment, department, programme);
    appendToGroup(catalogue.programmesByUniversity, universityCode, programme);
    appendToGroup(catalogue.programmesByScoreType, scoreType, programme);
  }

  return { catalogue, addProgramme };
}

export function indexCatalogue(document: CatalogueDocument): Catalogue {
  const { catalogue, addProgramme } = createCatalogueBuilder(document);
  document.programmes.forEach(addProgramme);
  return catalogue;
}

export async function indexCatalogueInBatches(document: CatalogueDocument): Promise<Catalogue> {
  const { catalogue, addProgramme } = createCatalogueBuilder(document);
  await mapBatches(document.programmes, INDEX_BATCH_SIZE, (batch) => batch.forEach(addProgramme));
  return catalogue;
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
