import { useTranslation } from "react-i18next";

import { type Catalogue, getLatestYear } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";
import { useFormatters } from "@/i18n/formatters";
import { joinDetails } from "@/lib/text";

import { findHistoryYear, listHistoryYears } from "../history-years";
import { useProgrammeLabels } from "../use-programme-labels";

interface ComparisonRow {
  label: string;
  getText: (programme: Programme) => string | null | undefined;
}

/** The text rows of the comparison table. */
export function useComparisonRows(catalogue: Catalogue, programmes: Programme[]): ComparisonRow[] {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const labels = useProgrammeLabels(catalogue);
  return [
    ...listHistoryYears(programmes).map((year) => ({
      label: t("explore.comparison.minRank", { year }),
      getText: (programme: Programme) => labels.formatMinRank(findHistoryYear(programme, year)),
    })),
    {
      label: t("explore.comparison.minScore"),
      getText: (programme) =>
        `${t(`catalogue.scoreType.${programme.scoreType}`)} ${labels.formatMinScore(getLatestYear(programme))}`,
    },
    {
      label: `${t("explore.column.quota")} / ${t("explore.column.filled")}`,
      getText: (programme) => {
        const { quota, filled } = getLatestYear(programme) ?? {};
        return `${formatInteger(quota)} / ${formatInteger(filled)}`;
      },
    },
    { label: t("explore.mode.city"), getText: ({ city }) => city },
    {
      label: t("explore.filters.name.tuitions"),
      getText: (programme) =>
        joinDetails([labels.getUniversityKind(programme), labels.getTuition(programme)]),
    },
    { label: t("explore.filters.name.languages"), getText: labels.getLanguage },
    { label: t("explore.detail.duration"), getText: labels.getDuration },
    { label: t("explore.comparison.faculty"), getText: ({ faculty }) => faculty },
    { label: t("explore.comparison.code"), getText: ({ code }) => code },
  ];
}
