import { type Catalogue, indexCatalogue } from "@/features/catalogue/catalogue";
import type {
  CatalogueDocument,
  ExamConfig,
  Programme,
  ProgrammeYear,
  University,
} from "@/features/catalogue/types";

import {
  buildHistory,
  CONDITIONS,
  DEPARTMENTS,
  REGULAR_PROGRAMMES,
  UNIVERSITIES,
} from "./programme-fixtures";
import { COEFFICIENTS, RANK_TABLES, SUBJECTS } from "./scoring-fixtures";

export function buildUniversity(overrides: Partial<University> = {}): University {
  return { code: "1011", name: "Ankara Üniversitesi", kind: "state", city: "Ankara", ...overrides };
}

export function buildProgrammeYear(overrides: Partial<ProgrammeYear> = {}): ProgrammeYear {
  return { year: 2026, minScore: 466.19, minRank: 50_000, quota: 60, filled: 60, ...overrides };
}

/** A free SAY programme of Ankara Üniversitesi that closed at rank 50,000, with no forecast. */
export function buildProgramme(overrides: Partial<Programme> = {}): Programme {
  return {
    code: "101190000",
    universityCode: "1011",
    name: "Matematik",
    department: "Matematik",
    faculty: "Fen Fakültesi",
    city: "Ankara",
    scoreType: "SAY",
    tuition: "free",
    educationType: "formal",
    history: [buildProgrammeYear()],
    ...overrides,
  };
}

/** One programme for each special case. All of them are in the default document. */
export const SPECIAL_PROGRAMMES = {
  new: buildProgramme({
    code: "101190001",
    name: "Matematik (Almanca)",
    history: [],
    upcomingQuota: 30,
  }),
  unfilled: buildProgramme({
    code: "101190002",
    name: "Matematik (Fransızca)",
    history: [buildProgrammeYear({ minScore: 251.4, minRank: null, filled: 12 })],
  }),
  restricted: buildProgramme({
    code: "101190003",
    name: "Matematik (KKTC Uyruklu)",
    restrictions: ["trnc_nationals"],
  }),
  rankRequirement: buildProgramme({
    code: "200690004",
    universityCode: "2006",
    name: "Hukuk (Ücretli)",
    department: "Hukuk",
    faculty: "Hukuk Fakültesi",
    scoreType: "EA",
    tuition: "full",
    minRankRequirement: 100_000,
    history: [buildProgrammeYear({ minScore: 365.2, minRank: null, filled: 41 })],
  }),
  renumbered: buildProgramme({
    code: "101190005",
    name: "Matematik (Rusça)",
    previousCode: "101180005",
  }),
  unknownTuition: buildProgramme({ code: "101190006", name: "Matematik (UOLP)", tuition: null }),
  estimatedRank: buildProgramme({
    code: "101190007",
    name: "Matematik (İspanyolca)",
    history: [buildProgrammeYear({ isRankEstimated: true })],
  }),
  otherCityCampus: buildProgramme({
    code: "108490008",
    universityCode: "1084",
    name: "Matematik (İzmir Yerleşkesi)",
    city: "İzmir",
    history: buildHistory("SAY", 70_000),
  }),
  openEducation: buildProgramme({
    code: "101090009",
    universityCode: "1010",
    name: "Matematik (Açıköğretim)",
    city: "Eskişehir",
    educationType: "open",
  }),
};

type DocumentOverrides = Partial<Omit<CatalogueDocument, "examConfig">> & {
  examConfig?: Partial<ExamConfig>;
};

export function buildCatalogueDocument(overrides: DocumentOverrides = {}): CatalogueDocument {
  const programmes = [...REGULAR_PROGRAMMES, ...Object.values(SPECIAL_PROGRAMMES)];
  return {
    universities: UNIVERSITIES,
    departments: DEPARTMENTS,
    programmes: programmes.sort((left, right) => Number(left.code) - Number(right.code)),
    conditions: CONDITIONS,
    subjects: SUBJECTS,
    coefficients: COEFFICIENTS,
    rankTables: RANK_TABLES,
    ...overrides,
    examConfig: {
      catalogueVersion: "2026.1",
      dataYear: 2026,
      examDate: "2027-06-19T10:15:00+03:00",
      examEndDate: "2027-06-20T17:45:00+03:00",
      minBasicRawScore: 150,
      isSample: false,
      ...overrides.examConfig,
    },
  };
}

export function buildCatalogue(overrides: DocumentOverrides = {}): Catalogue {
  return indexCatalogue(buildCatalogueDocument(overrides));
}
