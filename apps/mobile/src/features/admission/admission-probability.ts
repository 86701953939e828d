import type { Forecast } from "@/features/catalogue/types";

/** The probability that next year's cut-off is `rank` or worse. */
export function calculateAdmissionProbability(
  rank: number,
  { cutoffRank, logisticScale }: Forecast,
): number {
  return 1 / (1 + (rank / cutoffRank) ** (1 / logisticScale));
}

/** The central 80% of next year's cut-off: the ranks whose admission odds are 9:1 and 1:9. */
export function calculateCutoffRange({ cutoffRank, logisticScale }: Forecast) {
  const spreadFactor = 9 ** logisticScale;
  return {
    bestRank: Math.max(1, Math.round(cutoffRank / spreadFactor)),
    worstRank: Math.round(cutoffRank * spreadFactor),
  };
}
