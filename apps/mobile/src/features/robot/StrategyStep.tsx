import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Grid } from "@/components/Grid";
import { OptionCard } from "@/components/OptionCard";
import { Column } from "@/components/Stack";
import { BandMix } from "@/features/admission/BandMix";
import { ChanceGuide } from "@/features/admission/ChanceGuide";
import { STRATEGIES, type Strategy } from "@/features/lists/preference-list";

import { STRATEGY_RULES } from "./strategies";

const STRATEGY_STYLES = {
  balanced: { icon: "swap-vertical", accent: "amber" },
  safe: { icon: "shield-checkmark", accent: "green" },
  riskfree: { icon: "lock-closed", accent: "teal" },
} as const;

export function StrategyStep({
  value,
  onChange,
}: {
  value: Strategy;
  onChange: (strategy: Strategy) => void;
}) {
  const { t } = useTranslation();
  return (
    <Grid>
      <Column gap="md">
        {STRATEGIES.map((strategy) => (
          <OptionCard
            key={strategy}
            {...STRATEGY_STYLES[strategy]}
            title={t(`robot.strategy.${strategy}.name`)}
            description={t(`robot.strategy.${strategy}.description`)}
            isSelected={strategy === value}
            onPress={() => onChange(strategy)}
          >
            <BandMix bandCounts={STRATEGY_RULES[strategy].bandCounts} />
          </OptionCard>
        ))}
      </Column>
      <Card title={t("admission.guide.title")}>
        <ChanceGuide />
      </Card>
    </Grid>
  );
}
