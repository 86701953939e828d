import * as v from "valibot";

import {
  EDUCATION_TYPES,
  type Programme,
  RESTRICTIONS,
  SCORE_TYPES,
  SESSIONS,
  TUITIONS,
  UNIVERSITY_KINDS,
  type VersionInfo,
} from "./types";

// `v.object` drops unknown fields, so the server can add some without breaking installed apps.

const identifierSchema = v.pipe(v.string(), v.nonEmpty());
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const rankSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
const decimalSchema = v.pipe(v.number(), v.finite());
export const scoreTypeSchema = v.picklist(SCORE_TYPES);
const aliasesSchema = v.optional(v.array(v.string()));
const dateTimeSchema = v.pipe(v.string(), v.isoTimestamp());
const versionSchema = v.pipe(v.string(), v.regex(/^\d{1,9}(\.\d{1,9}){0,3}$/));

export const versionInfoSchema: v.GenericSchema<unknown, VersionInfo> = v.object({
  catalogueVersion: versionSchema,
  dataYear: countSchema,
});

const programmeSchema: v.GenericSchema<unknown, Programme> = v.object({
  code: identifierSchema,
  universityCode: v.string(),
  name: v.string(),
  faculty: v.nullable(v.string()),
  scoreType: scoreTypeSchema,
  tuition: v.nullable(v.picklist(TUITIONS)),
  history: v.array(
    v.object({
      year: countSchema,
      minScore: v.nullable(decimalSchema),
      minRank: v.nullable(rankSchema),
      quota: v.nullable(countSchema),
      filled: v.nullable(countSchema),
      isRankEstimated: v.optional(v.boolean()),
    }),
  ),
  department: v.string(),
  city: v.string(),
  educationType: v.picklist(EDUCATION_TYPES),
  language: v.optional(v.string()),
  durationYears: v.optional(countSchema),
  minRankRequirement: v.optional(rankSchema),
  restrictions: v.optional(v.array(v.picklist(RESTRICTIONS))),
  conditionCodes: v.optional(v.array(v.string())),
  previousCode: v.optional(identifierSchema),
  upcomingQuota: v.optional(countSchema),
  forecast: v.optional(
    v.object({ cutoffRank: rankSchema, logisticScale: v.pipe(decimalSchema, v.gtValue(0)) }),
  ),
});

export const programmesSchema = v.array(programmeSchema);

/** Leaves the programmes to `programmesSchema`, so that they can be checked in batches. */
export const documentSchema = v.object({
  universities: v.array(
    v.object({
      code: identifierSchema,
      name: v.string(),
      kind: v.picklist(UNIVERSITY_KINDS),
      city: v.string(),
      aliases: aliasesSchema,
    }),
  ),
  departments: v.array(
    v.object({
      name: identifierSchema,
      englishName: v.optional(v.string()),
      aliases: aliasesSchema,
    }),
  ),
  programmes: v.pipe(v.array(v.unknown()), v.nonEmpty()),
  conditions: v.array(v.object({ code: identifierSchema, text: v.string() })),
  subjects: v.array(
    v.object({
      code: identifierSchema,
      session: v.picklist(SESSIONS),
      questionCount: countSchema,
      testCode: identifierSchema,
      name: v.string(),
      englishName: v.string(),
    }),
  ),
  coefficients: v.array(
    v.object({
      year: countSchema,
      scoreType: scoreTypeSchema,
      base: decimalSchema,
      weights: v.record(v.string(), decimalSchema),
    }),
  ),
  rankTables: v.array(
    v.object({
      year: countSchema,
      scoreType: scoreTypeSchema,
      points: v.pipe(v.array(v.object({ score: decimalSchema, rank: rankSchema })), v.nonEmpty()),
    }),
  ),
  examConfig: v.object({
    examDate: dateTimeSchema,
    examEndDate: v.optional(dateTimeSchema),
    catalogueVersion: versionSchema,
    dataYear: countSchema,
    minBasicRawScore: decimalSchema,
    isSample: v.boolean(),
  }),
});
