import { useTranslation } from "react-i18next";

import { HeroBanner } from "@/components/HeroBanner";
import type { ScoreType } from "@/features/catalogue/types";

import type { Calculation } from "../calculation";
import { useCalculationLabels } from "../use-calculation-labels";

export function RankBanner({
  calculation,
  scoreType,
}: {
  calculation: Calculation;
  scoreType: ScoreType;
}) {
  const { t } = useTranslation();
  const { getRankText, explainMissingRank } = useCalculationLabels();
  const estimate = calculation.rankEstimate[scoreType];
  return (
    <HeroBanner
      variant={estimate ? "figure" : "message"}
      caption={t("calculator.results.rankCaption", {
        scoreType: t(`catalogue.scoreType.${scoreType}`),
      })}
      footnote={
        estimate
          ? t("calculator.results.rankBand", estimate)
          : explainMissingRank(calculation, scoreType)
      }
    >
      {getRankText(calculation, scoreType)}
    </HeroBanner>
  );
}
