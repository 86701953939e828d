import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SegmentBar } from "@/components/SegmentBar";
import { Column, Row } from "@/components/Stack";
import { useFormatters } from "@/i18n/formatters";

import type { Calculation } from "../calculation";
import { calculateScores, type ScoringModel } from "../scoring";

export function OtherYearsCard({
  calculation,
  models,
}: {
  calculation: Calculation;
  models: ScoringModel[];
}) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  if (models.length < 2) return null;

  const rows = models.map((model) => ({
    year: model.year,
    rank: calculateScores(calculation, model).rankEstimate?.rank,
  }));
  const worstRank = Math.max(...rows.map(({ rank }) => rank ?? 0));
  return (
    <Card
      title={t("calculator.results.otherYears")}
      description={t("calculator.results.otherYearsHint")}
    >
      <Column gap="sm">
        {rows.map(({ year, rank }) => (
          <Row key={year} gap="md" accessible>
            <AppText variant="small" color="secondaryText">
              {year}
            </AppText>
            <Column fill>
              <SegmentBar
                total={worstRank}
                segments={[
                  { accent: "blue", value: rank ?? 0, isFaded: year !== calculation.dataYear },
                ]}
              />
            </Column>
            <AppText variant="label" align="right" style={styles.rank}>
              {rank ? formatInteger(rank) : t("calculator.outsideTable")}
            </AppText>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 68 },
});
