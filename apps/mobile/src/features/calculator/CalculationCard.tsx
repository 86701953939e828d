import { useTranslation } from "react-i18next";
import { type AccessibilityProps, StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { PressableCard } from "@/components/Card";
import { Figure } from "@/components/Figure";
import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/Stack";
import { ScoreTypeBadge } from "@/features/catalogue/ScoreTypeBadge";
import { useFormatters } from "@/i18n/formatters";

import { type Calculation, getPrimaryScoreType } from "./calculation";
import { useCalculationLabels } from "./use-calculation-labels";

interface CalculationCardProps extends AccessibilityProps {
  calculation: Calculation;
  title: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function CalculationCard({ calculation, title, ...props }: CalculationCardProps) {
  const { t } = useTranslation();
  const { formatDecimal, formatShortDate } = useFormatters();
  const { getRankText } = useCalculationLabels();
  const scoreType = getPrimaryScoreType(calculation);
  return (
    <PressableCard style={styles.card} {...props}>
      <Row gap="xs">
        <Column fill>
          <AppText variant="strong">{title}</AppText>
        </Column>
        <AppText variant="small" color="secondaryText">
          {formatShortDate(calculation.createdAt)}
        </AppText>
        <Icon name="chevron-forward" size={16} />
      </Row>
      <Row spread wrap>
        <Figure label={t("calculator.estimatedRank")} value={getRankText(calculation, scoreType)} />
        <Figure
          label={t("calculator.placementScore")}
          value={formatDecimal(calculation.placement[scoreType])}
        />
        <ScoreTypeBadge scoreType={scoreType} />
      </Row>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "space-between" },
});
