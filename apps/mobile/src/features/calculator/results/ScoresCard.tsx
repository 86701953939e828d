import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card, Divider } from "@/components/Card";
import { Column, Row } from "@/components/Stack";
import { TableRow } from "@/components/TableRow";
import { ValueRow } from "@/components/ValueRow";
import { ScoreTypeBadge } from "@/features/catalogue/ScoreTypeBadge";
import { SCORE_TYPES } from "@/features/catalogue/types";
import { useFormatters } from "@/i18n/formatters";

import { type Calculation, listEligibleScoreTypes } from "../calculation";
import { calculateDiplomaContribution } from "../scoring";
import { useCalculationLabels } from "../use-calculation-labels";

const COLUMN_WEIGHTS = [4.5, 6, 7, 6.5];

export function ScoresCard({ calculation }: { calculation: Calculation }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const { getRankText, explainMissingRank } = useCalculationLabels();
  const { raw, placement, ineligibilityReason, diplomaGrade, placedLastYear } = calculation;
  return (
    <Card>
      <TableRow
        isHeader
        columnWeights={COLUMN_WEIGHTS}
        cells={[
          t("calculator.results.type"),
          t("calculator.results.raw"),
          t("calculator.results.placement"),
          t("calculator.metric.rank"),
        ]}
      />
      {listEligibleScoreTypes(calculation).map((scoreType) => (
        <TableRow
          key={scoreType}
          columnWeights={COLUMN_WEIGHTS}
          cells={[
            <ScoreTypeBadge key={scoreType} scoreType={scoreType} />,
            formatDecimal(raw[scoreType]),
            formatDecimal(placement[scoreType]),
            getRankText(calculation, scoreType),
          ]}
        />
      ))}
      {SCORE_TYPES.filter((scoreType) => ineligibilityReason[scoreType]).map((scoreType) => (
        <Row key={scoreType} accessible>
          <ScoreTypeBadge scoreType={scoreType} />
          <Column fill>
            <AppText variant="caption" color="secondaryText" align="right">
              {t("calculator.notEligible")}: {explainMissingRank(calculation, scoreType)}
            </AppText>
          </Column>
        </Row>
      ))}
      <Divider />
      <ValueRow
        label={t("calculator.diplomaContribution")}
        value={`+${formatDecimal(calculateDiplomaContribution(diplomaGrade, placedLastYear))}`}
      />
    </Card>
  );
}
