import { useTranslation } from "react-i18next";

import { useFormatters } from "@/i18n/formatters";
import { clamp } from "@/lib/numbers";

import type { Assessment } from "./assessment";

export function useAssessmentLabels() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return {
    /** A forecast is never certain, so the chance shows as 1% to 99%. */
    formatChance: (probability: number) => formatPercent(clamp(probability, 0.01, 0.99)),

    getAssessmentNote(assessment: Assessment): string | undefined {
      if (assessment.status === "unfilled") return t("admission.notFilledLastYear");
      if (assessment.status !== "ineligible") return undefined;
      return t("admission.rankRequirement", { rank: assessment.minRankRequirement });
    },
  };
}
