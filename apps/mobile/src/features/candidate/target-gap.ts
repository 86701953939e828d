import type { Calculation, Nets } from "@/features/calculator/calculation";
import { getRemainingNet } from "@/features/calculator/net-gains";
import {
  getScoringModel,
  MAX_RAW_SCORE,
  calculateScores,
  type ScoringModel,
} from "@/features/calculator/scoring";
import { getLatestYear, type ReferenceData } from "@/features/catalogue/catalogue";
import type { Programme, Subject } from "@/features/catalogue/types";

interface ExtraNet {
  subject: Subject;
  netCount: number;
}

export type TargetGap =
  | { status: "noCutoff" }
  | { status: "noScore" }
  | {
      status: "reached" | "reachable" | "unreachable";
      score: number;
      minScore: number;
      /** Nets that close the gap together. Empty unless the target is reachable. */
      extraNets: ExtraNet[];
    };

/** Draws on the subjects with the most points left first. Empty when all of them are not enough. */
function planExtraNets(pointGap: number, nets: Nets, model: ScoringModel): ExtraNet[] {
  const options = model.subjects
    .map((subject) => ({
      subject,
      weight: model.weights[subject.code] ?? 0,
      remainingNet: getRemainingNet(subject, nets),
    }))
    .sort((left, right) => right.weight * right.remainingNet - left.weight * left.remainingNet);

  const extraNets: ExtraNet[] = [];
  let remainingGap = pointGap;
  for (const { subject, weight, remainingNet } of options) {
    const netCount = Math.min(Math.ceil(remainingGap / weight), remainingNet);
    extraNets.push({ subject, netCount });
    remainingGap -= netCount * weight;
    if (remainingGap <= 0) return extraNets;
  }
  return [];
}

export function calculateTargetGap(
  programme: Programme,
  calculation: Calculation | undefined,
  referenceData: ReferenceData,
): TargetGap {
  const { minScore, minRank } = getLatestYear(programme) ?? {};
  // Without a rank the programme did not fill, so its lowest score was no cut-off.
  if (!minScore || !minRank) return { status: "noCutoff" };
  if (!calculation || calculation.ineligibilityReason[programme.scoreType])
    return { status: "noScore" };

  // Rescored, because a score is comparable only with cut-offs of the same year.
  const model = getScoringModel(referenceData, programme.scoreType);
  const { raw, placement: score } = calculateScores(calculation, model);
  const pointGap = minScore - score;
  if (pointGap <= 0) return { status: "reached", score, minScore, extraNets: [] };

  const extraNets =
    raw + pointGap > MAX_RAW_SCORE ? [] : planExtraNets(pointGap, calculation.nets, model);
  return { status: extraNets.length > 0 ? "reachable" : "unreachable", score, minScore, extraNets };
}
