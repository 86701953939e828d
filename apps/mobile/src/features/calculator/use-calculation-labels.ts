import { useTranslation } from "react-i18next";

import type { ScoreType, Subject } from "@/features/catalogue/types";
import { useLanguage } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";

import type { Calculation } from "./calculation";

export function useCalculationLabels() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatInteger, formatDate } = useFormatters();

  return {
    getSubjectName: (subject: Subject) => (language === "tr" ? subject.name : subject.englishName),

    getCalculationTitle: ({ name, createdAt }: Calculation) => name || formatDate(createdAt),

    getRankText({ rankEstimate, ineligibilityReason }: Calculation, scoreType: ScoreType): string {
      if (ineligibilityReason[scoreType]) return t("calculator.notEligible");
      const estimate = rankEstimate[scoreType];
      return estimate ? formatInteger(estimate.rank) : t("calculator.outsideTable");
    },

    /** Says why the calculation has no rank for `scoreType`. */
    explainMissingRank(calculation: Calculation, scoreType: ScoreType): string {
      const reason = calculation.ineligibilityReason[scoreType] ?? "outsideTable";
      return t(`calculator.missingRank.${reason}`, {
        minScore: calculation.minBasicRawScore,
        scoreType: t(`catalogue.scoreType.${scoreType}`),
      });
    },
  };
}
