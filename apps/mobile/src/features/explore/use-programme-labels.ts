import { useTranslation } from "react-i18next";

import { type Catalogue, getUniversity } from "@/features/catalogue/catalogue";
import type { Programme, ProgrammeYear } from "@/features/catalogue/types";
import { useLanguage } from "@/i18n";
import { MISSING_VALUE, useFormatters } from "@/i18n/formatters";
import { translateLanguageName } from "@/i18n/language-names";
import { joinDetails } from "@/lib/text";

import { getDistinguishingDetail } from "./distinguishing-detail";

/** In a year when the programme did not fill, its lowest score is not a cut-off. */
export function isLastAdmittedScore({ minScore, minRank }: ProgrammeYear): boolean {
  return minScore !== null && minRank === null;
}

export function useProgrammeLabels(catalogue: Catalogue) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatInteger, formatDecimal } = useFormatters();

  const getTuition = ({ tuition }: Programme) => t(`catalogue.tuition.${tuition ?? "unknown"}`);
  const getUniversityKind = (programme: Programme) =>
    t(`catalogue.universityKind.${getUniversity(catalogue, programme).kind}`);
  const getLanguage = (programme: Programme) =>
    programme.language && translateLanguageName(programme.language, language);
  const getEducationType = ({ educationType }: Programme) =>
    t(`catalogue.educationType.${educationType}`);

  return {
    getTuition,
    getUniversityKind,
    getLanguage,
    getEducationType,

    getDuration: ({ durationYears }: Programme) =>
      durationYears === undefined
        ? undefined
        : t("explore.durationYears", { count: durationYears }),

    /** The English name of a department, when the app is in English. */
    translateDepartment: (name: string) =>
      language === "en" ? catalogue.departmentsByName.get(name)?.englishName : undefined,

    /** One line for a row. A programme's name already holds its language and education type. */
    formatProgrammeSummary(
      programme: Programme,
      { isNameShown }: { isNameShown: boolean },
    ): string {
      const detail = getDistinguishingDetail(catalogue, programme);
      const qualifiers = [
        programme.language !== "Türkçe" && getLanguage(programme),
        programme.educationType !== "formal" && getEducationType(programme),
        detail,
      ];
      return joinDetails([
        programme.city,
        getUniversityKind(programme),
        getTuition(programme),
        ...(isNameShown ? [detail !== programme.name && detail] : qualifiers),
      ]);
    },

    /** The asterisk refers to the "explore.lastAdmittedFootnote" text. */
    formatMinScore: (year: ProgrammeYear | undefined) =>
      formatDecimal(year?.minScore) + (year && isLastAdmittedScore(year) ? "*" : ""),

    formatMinRank(year: ProgrammeYear | undefined): string {
      if (!year) return MISSING_VALUE;
      if (year.minRank === null) return t("explore.notFilled");
      return (year.isRankEstimated ? "≈" : "") + formatInteger(year.minRank);
    },
  };
}
