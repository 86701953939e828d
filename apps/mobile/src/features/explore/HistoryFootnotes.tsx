import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import type { ProgrammeYear } from "@/features/catalogue/types";

import { isLastAdmittedScore } from "./use-programme-labels";

/** Explains the marks that the figures of `years` carry. */
export function HistoryFootnotes({ years }: { years: ProgrammeYear[] }) {
  const { t } = useTranslation();
  const footnotes = [
    years.some(isLastAdmittedScore) && t("explore.lastAdmittedFootnote"),
    years.some((year) => year.isRankEstimated) && t("explore.estimatedRankFootnote"),
  ].filter(Boolean);
  if (footnotes.length === 0) return null;
  return (
    <AppText variant="caption" color="secondaryText">
      {footnotes.join("\n")}
    </AppText>
  );
}
