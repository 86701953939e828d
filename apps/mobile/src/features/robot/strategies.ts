import {
  type Assessment,
  isLikely,
  LIKELY_PROBABILITY,
  type RiskBand,
} from "@/features/admission/assessment";
import type { Strategy } from "@/features/lists/preference-list";

interface StrategyRule {
  bandCounts: Record<RiskBand, number>;
  /** The chance that a safe suggestion needs, where it has a forecast. */
  minSafeProbability: number;
  allowsUnfilled: boolean;
}

export const STRATEGY_RULES: Record<Strategy, StrategyRule> = {
  balanced: {
    bandCounts: { risky: 8, balanced: 8, safe: 8 },
    minSafeProbability: LIKELY_PROBABILITY,
    allowsUnfilled: true,
  },
  safe: {
    bandCounts: { risky: 0, balanced: 6, safe: 18 },
    minSafeProbability: LIKELY_PROBABILITY,
    allowsUnfilled: true,
  },
  riskfree: {
    bandCounts: { risky: 0, balanced: 0, safe: 24 },
    // At 0.95 the back-tested admission rate is below 97% for some ranges of ranks.
    minSafeProbability: 0.97,
    allowsUnfilled: false,
  },
};

/** Whether a strategy with `rule` may suggest a programme with `assessment`. */
export function isSuggestible(assessment: Assessment, rule: StrategyRule): boolean {
  if (assessment.status === "unfilled") return rule.allowsUnfilled;
  if (assessment.status !== "ranked") return false;
  if (assessment.band === "safe") return isLikely(assessment, rule.minSafeProbability);
  return rule.bandCounts[assessment.band] > 0;
}
