import type { components } from "@/types/api";

type Schemas = components["schemas"];

export type CatalogueDocument = Schemas["CatalogueDocument"];
export type Coefficients = Schemas["Coefficients"];
export type Condition = Schemas["Condition"];
export type Department = Schemas["Department"];
export type EducationType = Schemas["EducationType"];
export type ExamConfig = Schemas["ExamConfig"];
export type Forecast = Schemas["Forecast"];
export type Programme = Schemas["Programme"];
export type ProgrammeYear = Schemas["ProgrammeYear"];
export type RankTable = Schemas["RankTable"];
export type Restriction = Schemas["Restriction"];
export type ScoreType = Schemas["ScoreType"];
export type Session = Schemas["Session"];
export type Subject = Schemas["Subject"];
export type Tuition = Schemas["Tuition"];
export type University = Schemas["University"];
export type UniversityKind = Schemas["UniversityKind"];
export type VersionInfo = Schemas["VersionInfo"];

export type DocumentHeader = Omit<CatalogueDocument, "programmes">;

// The value lists are in display order.
export const SCORE_TYPES: readonly ScoreType[] = ["SAY", "EA", "SOZ", "DIL", "TYT"];

export const SESSIONS: readonly Session[] = ["TYT", "AYT", "YDT"];

export const UNIVERSITY_KINDS: readonly UniversityKind[] = [
  "state",
  "foundation",
  "trnc",
  "abroad",
];

export const TUITIONS: readonly Tuition[] = ["free", "scholarship", "p75", "p50", "p25", "full"];

export const EDUCATION_TYPES: readonly EducationType[] = ["formal", "evening", "open", "distance"];

export const RESTRICTIONS: readonly Restriction[] = [
  "turkish_nationals",
  "trnc_nationals",
  "women_only",
  "men_only",
  "defence_ministry",
  "interior_ministry",
  "german_language_schools",
  "mtok",
];
