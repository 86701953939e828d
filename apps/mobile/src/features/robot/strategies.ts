import { LIKELY_PROBABILITY, type RiskBand } from "@/features/admission/assessment";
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
    minSafeProbability: 0.95,
    allowsUnfilled: false,
  },
};
