import type { ScoreType } from "@/features/catalogue/types";

import { type Calculation, listRelevantCalculations } from "../calculation";

export const TREND_METRICS = ["rank", "placement", "totalNet"] as const;

export type TrendMetric = (typeof TREND_METRICS)[number];

export interface TrendPoint {
  timestamp: number;
  value: number;
}

/** The values of `metric` over time, oldest first. Calculations without one are left out. */
export function buildTrend(
  calculations: Calculation[],
  scoreType: ScoreType,
  metric: TrendMetric,
): TrendPoint[] {
  return listRelevantCalculations(calculations, scoreType)
    .flatMap((calculation) => {
      const value =
        metric === "rank"
          ? calculation.rankEstimate[scoreType]?.rank
          : calculation[metric][scoreType];
      return typeof value === "number"
        ? [{ timestamp: Date.parse(calculation.createdAt), value }]
        : [];
    })
    .sort((left, right) => left.timestamp - right.timestamp);
}

/** The change between the last two points; positive is better. Null with fewer than two. */
export function calculateImprovement(trend: TrendPoint[], metric: TrendMetric): number | null {
  const [previous, latest] = trend.slice(-2);
  if (!previous || !latest) return null;
  return metric === "rank" ? previous.value - latest.value : latest.value - previous.value;
}
