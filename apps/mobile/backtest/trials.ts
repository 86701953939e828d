import { calculateAdmissionProbability } from "@/features/admission/admission-probability";
import { type Catalogue, getLatestYear } from "@/features/catalogue/catalogue";
import { type Programme, SCORE_TYPES, type ScoreType } from "@/features/catalogue/types";
import { DEFAULT_ROBOT_FILTERS } from "@/features/robot/robot-filters";
import { suggestProgrammes } from "@/features/robot/suggest-programmes";

const CUTOFF_PERCENTAGES = [50, 60, 70, 80, 90, 100, 110, 120, 130, 140, 150];

/** Ten ranks a decade, from 1,000 to 1,000,000. */
export const ROBOT_RANKS = Array.from({ length: 31 }, (_, index) =>
  Math.round(1_000 * 10 ** (index / 10)),
);

/** One candidate's application to one programme in the target year. */
export interface Trial {
  scoreType: ScoreType;
  isAdmitted: boolean;
}

export interface ForecastTrial extends Trial {
  probability: number;
  meetsPreviousCutoff: boolean;
}

/** One year's cut-off by code of each offered programme: Infinity when it did not fill. */
type YearResults = ReadonlyMap<string, number>;

export function collectResults(programmes: readonly Programme[], targetYear: number): YearResults {
  const results = new Map<string, number>();
  for (const { code, history } of programmes) {
    const row = history.find(({ year }) => year === targetYear);
    if (row) results.set(code, row.minRank ?? Infinity);
  }
  if (results.size === 0) throw new Error(`no programme has a result for targetYear ${targetYear}`);
  return results;
}

function buildProgrammeTrials(programme: Programme, results: YearResults): ForecastTrial[] {
  const { code, scoreType, forecast, minRankRequirement = Infinity } = programme;
  const previousCutoff = getLatestYear(programme)?.minRank;
  const cutoff = results.get(code);
  if (!previousCutoff || cutoff === undefined) return [];
  if (!forecast) throw new Error(`programme ${code} has a cut-off but no forecast`);

  return CUTOFF_PERCENTAGES.map((percentage) => (previousCutoff * percentage) / 100)
    .filter((rank) => rank <= minRankRequirement)
    .map((rank) => ({
      scoreType,
      isAdmitted: rank <= cutoff,
      probability: calculateAdmissionProbability(rank, forecast),
      meetsPreviousCutoff: rank <= previousCutoff,
    }));
}

/** Evaluates ranks around each cut-off of the data year against the next year's `results`. */
export function buildForecastTrials(catalogue: Catalogue, results: YearResults): ForecastTrial[] {
  return catalogue.programmes
    .filter((programme) => getLatestYear(programme)?.year === catalogue.examConfig.dataYear)
    .flatMap((programme) => buildProgrammeTrials(programme, results));
}

function suggestRiskFree(catalogue: Catalogue, scoreType: ScoreType, rank: number): Programme[] {
  return suggestProgrammes(catalogue, {
    scoreType,
    rank,
    strategy: "riskfree",
    filters: DEFAULT_ROBOT_FILTERS,
  }).flatMap(({ picks }) => picks);
}

/** Evaluates every score type's risk-free picks for `rank` against the next year's `results`. */
export function buildRiskFreeTrials(
  catalogue: Catalogue,
  results: YearResults,
  rank: number,
): Trial[] {
  const picks = SCORE_TYPES.flatMap((scoreType) => suggestRiskFree(catalogue, scoreType, rank));
  return picks.flatMap(({ code, scoreType }) => {
    const cutoff = results.get(code);
    return cutoff === undefined ? [] : [{ scoreType, isAdmitted: rank <= cutoff }];
  });
}
