import { groupBy, sumBy } from "@/lib/arrays";

const CALIBRATION_BIN_COUNT = 10;

interface Outcome {
  isAdmitted: boolean;
}

interface Prediction extends Outcome {
  probability: number;
}

function calculateError({ probability, isAdmitted }: Prediction): number {
  return probability - Number(isAdmitted);
}

export function calculateBrierScore(predictions: readonly Prediction[]): number {
  return sumBy(predictions, (prediction) => calculateError(prediction) ** 2) / predictions.length;
}

/** The gap between mean probability and admission rate in equal-width bins, weighted by size. */
export function calculateCalibrationError(predictions: readonly Prediction[]): number {
  const bins = groupBy(predictions, ({ probability }) =>
    Math.min(Math.floor(probability * CALIBRATION_BIN_COUNT), CALIBRATION_BIN_COUNT - 1),
  );
  const totalGap = sumBy([...bins.values()], (bin) => Math.abs(sumBy(bin, calculateError)));
  return totalGap / predictions.length;
}

export function calculateAdmissionRate(outcomes: readonly Outcome[]): number {
  return outcomes.filter(({ isAdmitted }) => isAdmitted).length / outcomes.length;
}
