import { SCORE_TYPES } from "@/features/catalogue/types";
import { sumBy } from "@/lib/arrays";

import { calculateAdmissionRate, calculateBrierScore, calculateCalibrationError } from "./metrics";
import type { Targets } from "./targets";
import type { ForecastTrial, Trial } from "./trials";

interface YearEvaluation {
  targetYear: number;
  maxBrierScore: number;
  forecastTrials: ForecastTrial[];
  riskFreeTrials: Trial[];
}

interface TargetCheck {
  metric: string;
  actual: number;
  target: string;
  isMet: boolean;
}

function roundMetric(value: number): number {
  return Number(value.toFixed(4));
}

function summarizeTrials(forecastTrials: ForecastTrial[], riskFreeTrials: Trial[]) {
  const baselinePredictions = forecastTrials.map(({ isAdmitted, meetsPreviousCutoff }) => ({
    isAdmitted,
    probability: Number(meetsPreviousCutoff),
  }));
  return {
    trials: forecastTrials.length,
    Brier: roundMetric(calculateBrierScore(forecastTrials)),
    "yes/no Brier": roundMetric(calculateBrierScore(baselinePredictions)),
    "calibration error": roundMetric(calculateCalibrationError(forecastTrials)),
    "risk-free picks": riskFreeTrials.length,
    "risk-free rate": roundMetric(calculateAdmissionRate(riskFreeTrials)),
  };
}

/** One table row for all trials, then one for each score type. */
export function summarizeYear({ forecastTrials, riskFreeTrials }: YearEvaluation) {
  const rows = SCORE_TYPES.map((scoreType) => {
    const hasScoreType = (trial: Trial) => trial.scoreType === scoreType;
    const row = summarizeTrials(
      forecastTrials.filter(hasScoreType),
      riskFreeTrials.filter(hasScoreType),
    );
    return [scoreType, row] as const;
  });
  return { All: summarizeTrials(forecastTrials, riskFreeTrials), ...Object.fromEntries(rows) };
}

function checkMaximum(metric: string, value: number, maximum: number): TargetCheck {
  return { metric, actual: roundMetric(value), target: `≤ ${maximum}`, isMet: value <= maximum };
}

function checkMinimum(metric: string, value: number, minimum: number): TargetCheck {
  return { metric, actual: roundMetric(value), target: `≥ ${minimum}`, isMet: value >= minimum };
}

export function checkTargets(years: YearEvaluation[], targets: Targets): TargetCheck[] {
  const { maxMeanCalibrationError, minRiskFreeRate } = targets;
  const checks = years.map(({ targetYear, forecastTrials, maxBrierScore }) =>
    checkMaximum(`Brier score ${targetYear}`, calculateBrierScore(forecastTrials), maxBrierScore),
  );

  const meanCalibrationError =
    sumBy(years, ({ forecastTrials }) => calculateCalibrationError(forecastTrials)) / years.length;
  checks.push(
    checkMaximum("Mean calibration error", meanCalibrationError, maxMeanCalibrationError),
  );

  if (minRiskFreeRate !== undefined) {
    for (const { targetYear, riskFreeTrials } of years) {
      const rate = calculateAdmissionRate(riskFreeTrials);
      checks.push(checkMinimum(`Risk-free rate ${targetYear}`, rate, minRiskFreeRate));
    }
  }
  return checks;
}
