import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";

import type { Assessment } from "./assessment";
import { RiskBadge } from "./RiskBadge";
import { useAssessmentLabels } from "./use-assessment-labels";

/** The risk badge with its chance or note, as children for a wrapping Row. */
export function AssessmentLine({ assessment }: { assessment: Assessment }) {
  const { t } = useTranslation();
  const { formatChance, getAssessmentNote } = useAssessmentLabels();
  const { probability } = assessment;
  const note = getAssessmentNote(assessment);
  return (
    <>
      <RiskBadge assessment={assessment} />
      {probability !== undefined && (
        <AppText variant="badge">
          {t("admission.chance", { percent: formatChance(probability) })}
        </AppText>
      )}
      {note !== undefined && (
        <AppText variant="small" color="secondaryText">
          {note}
        </AppText>
      )}
    </>
  );
}
