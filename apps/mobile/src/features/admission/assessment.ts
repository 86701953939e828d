import { getLatestYear } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";

import { calculateAdmissionProbability } from "./admission-probability";

export const RISK_BANDS = ["risky", "balanced", "safe"] as const;

export type RiskBand = (typeof RISK_BANDS)[number];

const MAX_SAFE_RATIO = 0.8;
const MAX_BALANCED_RATIO = 1.1;
export const LIKELY_PROBABILITY = 0.8;

export type Assessment =
  | { status: "discontinued" | "rankNeeded" | "new"; band?: undefined; probability?: undefined }
  | { status: "ineligible"; band?: undefined; probability?: undefined; minRankRequirement: number }
  | { status: "unfilled"; band: "safe"; probability?: undefined }
  | {
      status: "ranked";
      band: RiskBand;
      programme: Programme;
      riskRatio: number;
      probability: number | undefined;
    };

function getRiskBand(riskRatio: number): RiskBand {
  if (riskRatio <= MAX_SAFE_RATIO) return "safe";
  return riskRatio <= MAX_BALANCED_RATIO ? "balanced" : "risky";
}

/** Classifies a programme for a rank of the programme's own score type. Every screen uses this. */
export function assessProgramme(
  programme: Programme | undefined,
  rank: number | undefined,
): Assessment {
  if (!programme) return { status: "discontinued" };
  if (rank === undefined) return { status: "rankNeeded" };

  const { minRankRequirement, forecast } = programme;
  if (minRankRequirement !== undefined && rank > minRankRequirement) {
    return { status: "ineligible", minRankRequirement };
  }

  const latestYear = getLatestYear(programme);
  if (!latestYear) return { status: "new" };
  if (latestYear.minRank === null) return { status: "unfilled", band: "safe" };

  const riskRatio = rank / latestYear.minRank;
  const probability = forecast && calculateAdmissionProbability(rank, forecast);
  return { status: "ranked", band: getRiskBand(riskRatio), programme, riskRatio, probability };
}

/** Whether the chance reaches `minProbability`. Without a forecast, the safe band counts. */
export function isLikely(
  { band, probability }: Assessment,
  minProbability = LIKELY_PROBABILITY,
): boolean {
  return probability === undefined ? band === "safe" : probability >= minProbability;
}
