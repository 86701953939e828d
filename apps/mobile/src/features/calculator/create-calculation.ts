import type { ReferenceData } from "@/features/catalogue/catalogue";
import type { ScoreType } from "@/features/catalogue/types";

import { type Calculation, mapScoreTypes } from "./calculation";
import { checkHalfNetRule } from "./eligibility";
import { calculateNet, calculateScores, getScoringModel, sumNets } from "./scoring";

type CalculationInput = Pick<
  Calculation,
  "id" | "createdAt" | "name" | "scoreTypes" | "answers" | "diplomaGrade" | "placedLastYear"
>;

export function createCalculation(
  input: CalculationInput,
  referenceData: ReferenceData,
): Calculation {
  const { dataYear, minBasicRawScore } = referenceData.examConfig;
  const nets = Object.fromEntries(
    Object.entries(input.answers).map(([subjectCode, answer]) => [
      subjectCode,
      calculateNet(answer),
    ]),
  );
  const models = mapScoreTypes((type) => getScoringModel(referenceData, type));
  const scores = mapScoreTypes((type) => calculateScores({ ...input, nets }, models[type]));
  const ineligibilityReason = mapScoreTypes((type) =>
    scores.TYT.raw < minBasicRawScore ? "lowBasicScore" : checkHalfNetRule(nets, models[type]),
  );

  function mapEligibleTypes<Value>(getValue: (scoreType: ScoreType) => Value) {
    return mapScoreTypes((type) => (ineligibilityReason[type] ? null : getValue(type)));
  }

  return {
    ...input,
    dataYear,
    minBasicRawScore,
    nets,
    totalNet: mapEligibleTypes((type) => sumNets(models[type].subjects, nets)),
    raw: mapEligibleTypes((type) => scores[type].raw),
    placement: mapEligibleTypes((type) => scores[type].placement),
    rankEstimate: mapEligibleTypes((type) => scores[type].rankEstimate),
    ineligibilityReason,
  };
}
