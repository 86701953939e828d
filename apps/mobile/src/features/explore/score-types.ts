import { type Programme, SCORE_TYPES, type ScoreType } from "@/features/catalogue/types";

/** The score types that occur among `programmes`, in display order. */
export function listScoreTypes(programmes: Programme[]): ScoreType[] {
  const scoreTypes = new Set(programmes.map(({ scoreType }) => scoreType));
  return SCORE_TYPES.filter((scoreType) => scoreTypes.has(scoreType));
}
