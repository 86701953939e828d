import type { Programme } from "@/features/catalogue/types";
import { takeSmallest } from "@/lib/arrays";

const MIN_PREFERRED_RATIO = 0.4;
const MAX_PREFERRED_RATIO = 1.5;

export interface RankedProgramme {
  programme: Programme;
  riskRatio: number;
}

/** Splits the ratios into `count` equal intervals, and takes the most selective of each. */
function pickEvenly(candidates: RankedProgramme[], count: number): RankedProgramme[] {
  let minRatio = Infinity;
  let maxRatio = 0;
  for (const { riskRatio } of candidates) {
    if (riskRatio < minRatio) minRatio = riskRatio;
    if (riskRatio > maxRatio) maxRatio = riskRatio;
  }
  const intervalWidth = (maxRatio - minRatio) / count || 1;

  const picksByInterval: (RankedProgramme | undefined)[] = Array.from({ length: count });
  for (const candidate of candidates) {
    const { riskRatio } = candidate;
    const index = Math.min(Math.floor((maxRatio - riskRatio) / intervalWidth), count - 1);
    if (riskRatio > (picksByInterval[index]?.riskRatio ?? 0)) picksByInterval[index] = candidate;
  }
  const picks = picksByInterval.filter((pick) => pick !== undefined);
  if (picks.length === count) return picks;

  // Some intervals were empty, so the missing picks are spread over the other candidates.
  const otherCandidates = candidates.filter((candidate) => !picks.includes(candidate));
  return picks.concat(pickEvenly(otherCandidates, count - picks.length));
}

function isPreferred({ riskRatio }: RankedProgramme): boolean {
  return riskRatio >= MIN_PREFERRED_RATIO && riskRatio <= MAX_PREFERRED_RATIO;
}

/**
 * Picks up to `count` of one band's `candidates`, most selective first. They are spread over the
 * preferred ratios, and go beyond them only when too few lie within.
 */
export function spreadPicks(candidates: RankedProgramme[], count: number): Programme[] {
  const preferredCandidates = candidates.filter(isPreferred);
  const picks =
    preferredCandidates.length > count
      ? pickEvenly(preferredCandidates, count)
      : takeSmallest(candidates, count, ({ riskRatio }) => Math.abs(riskRatio - 1));
  return picks
    .sort((left, right) => right.riskRatio - left.riskRatio)
    .map(({ programme }) => programme);
}
