import type { Subject } from "@/features/catalogue/types";

import type { Calculation, Nets } from "./calculation";
import { calculateScores, type ScoringModel } from "./scoring";

interface NetGain {
  subject: Subject;
  pointGain: number;
  /** Null when either score is below the rank table. */
  rankGain: number | null;
}

export function getRemainingNet(subject: Subject, nets: Nets): number {
  return subject.questionCount - (nets[subject.code] ?? 0);
}

/** What one more net is worth in each subject where it is possible and counts, best first. */
export function calculateNetGains(calculation: Calculation, model: ScoringModel): NetGain[] {
  const { nets } = calculation;
  const before = calculateScores(calculation, model);
  return model.subjects
    .filter((subject) => getRemainingNet(subject, nets) >= 1)
    .map((subject) => {
      const improvedNets = { ...nets, [subject.code]: (nets[subject.code] ?? 0) + 1 };
      const after = calculateScores({ ...calculation, nets: improvedNets }, model);
      return {
        subject,
        pointGain: after.placement - before.placement,
        rankGain:
          before.rankEstimate &&
          after.rankEstimate &&
          before.rankEstimate.rank - after.rankEstimate.rank,
      };
    })
    .filter(({ pointGain }) => pointGain > 0)
    .sort((left, right) => right.pointGain - left.pointGain);
}
