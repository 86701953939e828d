import { assessProgramme, RISK_BANDS, type RiskBand } from "@/features/admission/assessment";
import type { Catalogue } from "@/features/catalogue/catalogue";
import { type Programme, type ScoreType, TUITIONS } from "@/features/catalogue/types";
import {
  createFilterPredicate,
  type ProgrammeFilters,
} from "@/features/explore/filters/programme-filters";
import type { Strategy } from "@/features/lists/preference-list";
import { takeSmallest } from "@/lib/arrays";

import { applyDefaultExclusions } from "./robot-filters";
import { type RankedProgramme, spreadPicks } from "./spread-picks";
import { isSuggestible, STRATEGY_RULES } from "./strategies";

export interface RobotQuery {
  scoreType: ScoreType;
  rank: number;
  strategy: Strategy;
  filters: ProgrammeFilters;
}

export interface BandSuggestions {
  band: RiskBand;
  /** The suggestions, ordered by cut-off, with unfilled programmes last. */
  picks: Programme[];
  matchCount: number;
  /** Every programme that could have been suggested in this band, in no particular order. */
  listMatches: () => Programme[];
}

/** Unfilled programmes have no cut-off to order them by, so the lowest fee comes first. */
function takeCheapest(programmes: Programme[], count: number): Programme[] {
  return takeSmallest(programmes, count, ({ tuition }) => TUITIONS.indexOf(tuition ?? "full"));
}

/** One group for each band that the strategy draws on, riskiest first. */
export function suggestProgrammes(catalogue: Catalogue, query: RobotQuery): BandSuggestions[] {
  const rule = STRATEGY_RULES[query.strategy];
  const { bandCounts } = rule;
  const matchesFilters = createFilterPredicate(catalogue, applyDefaultExclusions(query.filters));

  const rankedByBand: Record<RiskBand, RankedProgramme[]> = { risky: [], balanced: [], safe: [] };
  const unfilledProgrammes: Programme[] = [];
  for (const programme of catalogue.programmesByScoreType.get(query.scoreType) ?? []) {
    if (!matchesFilters(programme)) continue;
    const assessment = assessProgramme(programme, query.rank);
    if (!isSuggestible(assessment, rule)) continue;
    if (assessment.status === "ranked") rankedByBand[assessment.band].push(assessment);
    else unfilledProgrammes.push(programme);
  }

  return RISK_BANDS.filter((band) => bandCounts[band] > 0).map((band) => {
    const fallbacks = band === "safe" ? unfilledProgrammes : [];
    const rankedPicks = spreadPicks(rankedByBand[band], bandCounts[band]);
    return {
      band,
      picks: rankedPicks.concat(takeCheapest(fallbacks, bandCounts[band] - rankedPicks.length)),
      matchCount: rankedByBand[band].length + fallbacks.length,
      listMatches: () => rankedByBand[band].map(({ programme }) => programme).concat(fallbacks),
    };
  });
}
