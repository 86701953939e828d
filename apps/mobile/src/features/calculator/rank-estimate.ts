import type { RankTable } from "@/features/catalogue/types";

import type { RankEstimate } from "./calculation";

const BAND_RATIO = 0.1;

function interpolateRank(score: number, { points }: RankTable): number | null {
  const lowerIndex = points.findIndex((point) => point.score <= score);
  const lower = points[lowerIndex];
  const upper = points[lowerIndex - 1];
  if (!lower) return null;
  if (!upper) return score > lower.score ? 1 : lower.rank;
  const fraction = (score - lower.score) / (upper.score - lower.score);
  return Math.round(lower.rank + fraction * (upper.rank - lower.rank));
}

/** Returns null when `placementScore` is below the lowest point of `rankTable`. */
export function estimateRank(placementScore: number, rankTable: RankTable): RankEstimate | null {
  const rank = interpolateRank(placementScore, rankTable);
  if (rank === null) return null;
  return {
    rank,
    low: Math.round(rank * (1 - BAND_RATIO)),
    high: Math.round(rank * (1 + BAND_RATIO)),
    dataYear: rankTable.year,
  };
}
