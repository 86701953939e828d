import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { PressableCard } from "@/components/Card";
import { ProgressRing } from "@/components/ProgressRing";
import { Column, Row } from "@/components/Stack";
import { OfficialRanksDialog } from "@/features/candidate/OfficialRanksDialog";
import type { CandidateRanks } from "@/features/candidate/ranks";
import { useRanksFormatter } from "@/features/candidate/use-ranks-formatter";
import type { Programme } from "@/features/catalogue/types";
import { joinDetails } from "@/lib/text";

import { assessProgramme } from "./assessment";
import { ChanceSheet } from "./ChanceSheet";
import { RiskBadge } from "./RiskBadge";
import { useAssessmentLabels } from "./use-assessment-labels";

export function ChanceCard({ programme, ranks }: { programme: Programme; ranks: CandidateRanks }) {
  const { t } = useTranslation();
  const formatRanks = useRanksFormatter();
  const { formatChance, getAssessmentNote } = useAssessmentLabels();
  const [isOverlayOpen, setIsOverlayOpen] = useState(false);
  const { scoreType } = programme;
  const assessment = assessProgramme(programme, ranks[scoreType]?.rank);
  const { probability } = assessment;
  const isRankNeeded = assessment.status === "rankNeeded";
  const Overlay = isRankNeeded ? OfficialRanksDialog : ChanceSheet;

  return (
    <>
      <PressableCard onPress={() => setIsOverlayOpen(true)}>
        <Row gap="md">
          {probability !== undefined && (
            <ProgressRing fraction={probability} label={formatChance(probability)} />
          )}
          <Column fill gap="xxs">
            <Row spread wrap gap="xs">
              <AppText variant="strong">{t("admission.card.title")}</AppText>
              <RiskBadge assessment={assessment} />
            </Row>
            <AppText variant="caption" color="secondaryText">
              {isRankNeeded
                ? t("admission.card.rankNeeded", {
                    scoreType: t(`catalogue.scoreType.${scoreType}`),
                  })
                : joinDetails([
                    t("admission.basis", { ranks: formatRanks(ranks, [scoreType]) }),
                    getAssessmentNote(assessment),
                  ])}
            </AppText>
            <AppText variant="badge" color="blue">
              {isRankNeeded ? t("candidate.enterRank") : t("admission.card.explain")}
            </AppText>
          </Column>
        </Row>
      </PressableCard>
      {isOverlayOpen && <Overlay onClose={() => setIsOverlayOpen(false)} />}
    </>
  );
}
