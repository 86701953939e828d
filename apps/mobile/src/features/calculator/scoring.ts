import type { ReferenceData } from "@/features/catalogue/catalogue";
import type { Coefficients, RankTable, ScoreType, Subject } from "@/features/catalogue/types";
import { sumBy } from "@/lib/arrays";
import { clamp, roundTo } from "@/lib/numbers";

import type { Answer, Calculation, Nets, RankEstimate } from "./calculation";
import { estimateRank } from "./rank-estimate";

const INCORRECT_ANSWERS_PER_NET = 4;
const MIN_RAW_SCORE = 100;
export const MAX_RAW_SCORE = 500;
/** ÖSYM publishes scores with five decimals. */
const SCORE_DECIMAL_COUNT = 5;

/** Everything that scores one score type in one year. */
export interface ScoringModel extends Coefficients {
  rankTable: RankTable;
  /** The subjects that have a weight, in the order of the exam paper. */
  subjects: Subject[];
}

type ScoringInput = Pick<Calculation, "nets" | "diplomaGrade" | "placedLastYear">;

interface Scores {
  raw: number;
  placement: number;
  rankEstimate: RankEstimate | null;
}

/** One model for each year that has both coefficients and a rank table, newest first. */
export function listScoringModels(
  referenceData: ReferenceData,
  scoreType: ScoreType,
): ScoringModel[] {
  return referenceData.coefficients
    .filter((coefficients) => coefficients.scoreType === scoreType)
    .flatMap((coefficients) => {
      const rankTable = referenceData.rankTables.find(
        (table) => table.scoreType === scoreType && table.year === coefficients.year,
      );
      const subjects = referenceData.subjects.filter(({ code }) => code in coefficients.weights);
      return rankTable ? [{ ...coefficients, rankTable, subjects }] : [];
    });
}

/** The model of the data year, which catalogue validation guarantees. */
export function getScoringModel(referenceData: ReferenceData, scoreType: ScoreType): ScoringModel {
  const { dataYear } = referenceData.examConfig;
  const model = listScoringModels(referenceData, scoreType).find(({ year }) => year === dataYear);
  if (!model)
    throw new Error(`scoreType ${scoreType} has no scoring model for dataYear ${dataYear}`);
  return model;
}

export function calculateNet({ correct, incorrect }: Answer): number {
  return roundTo(correct - incorrect / INCORRECT_ANSWERS_PER_NET, 2);
}

export function sumNets(subjects: Subject[], nets: Nets): number {
  return sumBy(subjects, ({ code }) => nets[code] ?? 0);
}

export function calculateDiplomaContribution(
  diplomaGrade: number,
  placedLastYear: boolean,
): number {
  const schoolScore = diplomaGrade * 5;
  return roundTo(schoolScore * (placedLastYear ? 0.06 : 0.12), SCORE_DECIMAL_COUNT);
}

export function calculateScores(input: ScoringInput, model: ScoringModel): Scores {
  const netPoints = sumBy(
    Object.entries(model.weights),
    ([subjectCode, weight]) => (input.nets[subjectCode] ?? 0) * weight,
  );
  const raw = roundTo(
    clamp(model.base + netPoints, MIN_RAW_SCORE, MAX_RAW_SCORE),
    SCORE_DECIMAL_COUNT,
  );
  const contribution = calculateDiplomaContribution(input.diplomaGrade, input.placedLastYear);
  const placement = roundTo(raw + contribution, SCORE_DECIMAL_COUNT);
  return { raw, placement, rankEstimate: estimateRank(placement, model.rankTable) };
}
