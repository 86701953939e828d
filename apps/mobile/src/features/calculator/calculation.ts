import * as v from "valibot";

import { scoreTypeSchema } from "@/features/catalogue/schemas";
import { SCORE_TYPES, type ScoreType } from "@/features/catalogue/types";

export function mapScoreTypes<Value>(
  getValue: (scoreType: ScoreType) => Value,
): Record<ScoreType, Value> {
  return {
    SAY: getValue("SAY"),
    EA: getValue("EA"),
    SOZ: getValue("SOZ"),
    DIL: getValue("DIL"),
    TYT: getValue("TYT"),
  };
}

function createScoreTypeMapSchema<Schema extends v.GenericSchema>(schema: Schema) {
  return v.object(mapScoreTypes(() => v.nullable(schema)));
}

const rankEstimateSchema = v.object({
  rank: v.number(),
  low: v.number(),
  high: v.number(),
  dataYear: v.number(),
});

const ineligibilityReasonSchema = v.picklist(["lowBasicScore", "noBasicNet", "noFieldNet"]);

export const calculationSchema = v.object({
  id: v.string(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  /** Empty when the user gave none. */
  name: v.string(),
  /** The types that the user asked for. Every type is computed. */
  scoreTypes: v.array(scoreTypeSchema),
  answers: v.record(v.string(), v.object({ correct: v.number(), incorrect: v.number() })),
  diplomaGrade: v.number(),
  placedLastYear: v.boolean(),
  dataYear: v.number(),
  minBasicRawScore: v.number(),
  nets: v.record(v.string(), v.number()),
  totalNet: createScoreTypeMapSchema(v.number()),
  raw: createScoreTypeMapSchema(v.number()),
  placement: createScoreTypeMapSchema(v.number()),
  /** Null for an ineligible type, and for a score below the rank table. */
  rankEstimate: createScoreTypeMapSchema(rankEstimateSchema),
  ineligibilityReason: createScoreTypeMapSchema(ineligibilityReasonSchema),
});

export type Calculation = v.InferOutput<typeof calculationSchema>;
export type RankEstimate = v.InferOutput<typeof rankEstimateSchema>;
export type IneligibilityReason = v.InferOutput<typeof ineligibilityReasonSchema>;
export type Answer = Calculation["answers"][string];
export type Nets = Calculation["nets"];

/** The eligible score types, those that the user asked for first. */
export function listEligibleScoreTypes({ scoreTypes, placement }: Calculation): ScoreType[] {
  return [...new Set([...scoreTypes, ...SCORE_TYPES])].filter((type) => placement[type] !== null);
}

/**
 * The `calculations` that asked for `scoreType`, or all of them if none did. A SAY exam also has an
 * EA score, but with blank literature, so it must not replace the score of an EA exam.
 */
export function listRelevantCalculations(
  calculations: readonly Calculation[],
  scoreType: ScoreType,
): readonly Calculation[] {
  const requested = calculations.filter(({ scoreTypes }) => scoreTypes.includes(scoreType));
  // Every calculation has the whole basic test.
  return scoreType === "TYT" || requested.length === 0 ? calculations : requested;
}

/** The score type that stands for the calculation wherever only one is shown. */
export function getPrimaryScoreType(calculation: Calculation): ScoreType {
  return listEligibleScoreTypes(calculation)[0] ?? calculation.scoreTypes[0] ?? "TYT";
}
