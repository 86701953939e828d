import { type Calculation, listEligibleScoreTypes } from "@/features/calculator/calculation";
import {
  type CandidateRanks,
  getEstimatedRanks,
  listRankedScoreTypes,
  parseRank,
} from "@/features/candidate/ranks";
import type { ScoreType } from "@/features/catalogue/types";

/** A set of ranks that the robot can start from: the official ones, or a calculation's. */
export interface RankSource {
  id: string;
  calculation?: Calculation;
  ranks: CandidateRanks;
  /** The types that have a rank, the likeliest choice first. */
  scoreTypes: ScoreType[];
}

/** The state of the robot's first step. */
export interface RankChoice {
  /** Undefined when the rank is typed in. */
  source: RankSource | undefined;
  scoreType: ScoreType;
  rankText: string;
}

export function listRankSources(
  officialRanks: CandidateRanks,
  calculations: Calculation[],
): RankSource[] {
  const officialSource = {
    id: "official",
    ranks: officialRanks,
    scoreTypes: listRankedScoreTypes(officialRanks),
  };
  const calculationSources = calculations.map((calculation) => {
    const ranks = getEstimatedRanks([calculation]);
    const scoreTypes = listEligibleScoreTypes(calculation).filter((scoreType) => ranks[scoreType]);
    return { id: calculation.id, calculation, ranks, scoreTypes };
  });
  return [officialSource, ...calculationSources].filter(({ scoreTypes }) => scoreTypes.length > 0);
}

export function getChosenRanks({ source, scoreType, rankText }: RankChoice): CandidateRanks {
  if (source) return source.ranks;
  const rank = parseRank(rankText);
  return rank === null ? {} : { [scoreType]: { rank, source: "manual" } };
}
