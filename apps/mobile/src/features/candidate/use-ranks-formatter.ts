import { useTranslation } from "react-i18next";

import { SCORE_TYPES, type ScoreType } from "@/features/catalogue/types";
import { joinDetails } from "@/lib/text";

import type { CandidateRanks } from "./ranks";

/** Returns a formatter of ranks with their sources, such as "SAY 49,088 (estimate)". */
export function useRanksFormatter() {
  const { t } = useTranslation();
  return (ranks: CandidateRanks, scoreTypes: readonly ScoreType[] = SCORE_TYPES): string =>
    joinDetails(
      scoreTypes.map((scoreType) => {
        const candidateRank = ranks[scoreType];
        return (
          candidateRank &&
          t(`candidate.rankBySource.${candidateRank.source}`, {
            scoreType: t(`catalogue.scoreType.${scoreType}`),
            rank: candidateRank.rank,
          })
        );
      }),
    );
}
