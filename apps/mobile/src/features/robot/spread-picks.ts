import type { Programme } from "@/features/catalogue/types";
import { groupBy, takeSmallest } from "@/lib/arrays";

const MIN_PREFERRED_RATIO = 0.4;
const MAX_PREFERRED_RATIO = 1.5;

export interface RankedProgramme {
  programme: Programme;
  riskRatio: number;
}

/** Splits the ratios into `count` equal intervals, and takes the most selective of each in turn. */
function pickEvenly(candidates: RankedProgramme[], count: number): RankedProgramme[] {
  const ratios = candidates.map(({ riskRatio }) => riskRatio);
  const minRatio = ratios.reduce((min, ratio) => (ratio < min ? ratio : min));
  const maxRatio = ratios.reduce((max, ratio) => (ratio > max ? ratio : max));
  const intervalWidth = (maxRatio - minRatio) / count || 1;
  const intervals = groupBy(candidates, ({ riskRatio }) =>
    Math.min(Math.floor((maxRatio - riskRatio) / intervalWidth), count - 1),
  );

  // Every interval gives one pick, so none can be asked for more than the rest.
  const maxPickCount = count - intervals.size + 1;
  const turns = [...intervals].flatMap(([intervalIndex, members]) =>
    takeSmallest(members, maxPickCount, ({ riskRatio }) => -riskRatio).map((candidate, round) => ({
      candidate,
      order: round * count + intervalIndex,
    })),
  );
  return takeSmallest(turns, count, ({ order }) => order).map(({ candidate }) => candidate);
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
