import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { TableRow } from "@/components/TableRow";
import { useFormatters } from "@/i18n/formatters";

import type { Calculation } from "../calculation";
import { calculateNetGains } from "../net-gains";
import type { ScoringModel } from "../scoring";
import { useCalculationLabels } from "../use-calculation-labels";

const COLUMN_WEIGHTS = [10, 3, 5.5];

export function NetGainsCard({
  calculation,
  model,
}: {
  calculation: Calculation;
  model: ScoringModel;
}) {
  const { t } = useTranslation();
  const { formatDecimal, formatInteger } = useFormatters();
  const { getSubjectName } = useCalculationLabels();
  const gains = calculateNetGains(calculation, model);
  if (gains.length === 0) return null;
  return (
    <Card
      title={t("calculator.results.netGains")}
      description={t("calculator.results.netGainsHint", { year: model.year })}
    >
      <TableRow
        isHeader
        columnWeights={COLUMN_WEIGHTS}
        cells={[
          t("calculator.results.subject"),
          t("calculator.results.pointGain"),
          t("calculator.results.rankGain"),
        ]}
      />
      {gains.map(({ subject, pointGain, rankGain }) => (
        <TableRow
          key={subject.code}
          columnWeights={COLUMN_WEIGHTS}
          cells={[
            <AppText key={subject.code}>
              {subject.session} {getSubjectName(subject)}
            </AppText>,
            `+${formatDecimal(pointGain)}`,
            formatInteger(rankGain),
          ]}
        />
      ))}
    </Card>
  );
}
