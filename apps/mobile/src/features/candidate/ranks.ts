import * as v from "valibot";

import { type Calculation, listRelevantCalculations } from "@/features/calculator/calculation";
import { scoreTypeSchema } from "@/features/catalogue/schemas";
import { SCORE_TYPES, type ScoreType } from "@/features/catalogue/types";

/** Above the largest number of candidates that the exam has had. */
export const MAX_RANK = 5_000_000;

const candidateRankSchema = v.object({
  rank: v.number(),
  source: v.picklist(["official", "estimate", "manual"]),
});

export const candidateRanksSchema = v.record(scoreTypeSchema, candidateRankSchema);

export type CandidateRank = v.InferOutput<typeof candidateRankSchema>;
export type CandidateRanks = v.InferOutput<typeof candidateRanksSchema>;

/** Accepts plain digits, or thousands grouped by points, commas or spaces. Otherwise returns null. */
export function parseRank(text: string): number | null {
  if (!/^(\d+|[1-9]\d{0,2}([.,\s])\d{3}(\2\d{3})*)$/.test(text.trim())) return null;
  const rank = Number(text.replace(/\D/g, ""));
  return rank >= 1 && rank <= MAX_RANK ? rank : null;
}

export function isInvalidRankText(text: string): boolean {
  return text.trim() !== "" && parseRank(text) === null;
}

export function listRankedScoreTypes(ranks: CandidateRanks): ScoreType[] {
  return SCORE_TYPES.filter((scoreType) => ranks[scoreType]);
}

/** For each score type, the estimate of the first relevant calculation that has one. */
export function getEstimatedRanks(calculations: readonly Calculation[]): CandidateRanks {
  const ranks: CandidateRanks = {};
  for (const scoreType of SCORE_TYPES) {
    const calculation = listRelevantCalculations(calculations, scoreType).find(
      ({ rankEstimate }) => rankEstimate[scoreType],
    );
    const estimate = calculation?.rankEstimate[scoreType];
    if (estimate) ranks[scoreType] = { rank: estimate.rank, source: "estimate" };
  }
  return ranks;
}
