import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Figure } from "@/components/Figure";
import { Grid } from "@/components/Grid";
import { OptionCard } from "@/components/OptionCard";
import { Column } from "@/components/Stack";
import { TextButton } from "@/components/TextButton";
import { ScoreTypeTabs } from "@/features/calculator/ScoreTypeTabs";
import { useCalculationLabels } from "@/features/calculator/use-calculation-labels";
import { RankField } from "@/features/candidate/RankField";
import { useRanksFormatter } from "@/features/candidate/use-ranks-formatter";
import { SCORE_TYPES } from "@/features/catalogue/types";
import { useFormatters } from "@/i18n/formatters";

import type { RankChoice, RankSource } from "./rank-choice";

const PAGE_SIZE = 3;

interface RankStepProps {
  sources: RankSource[];
  choice: RankChoice;
  onChange: (choice: RankChoice) => void;
}

export function RankStep({ sources, choice, onChange }: RankStepProps) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { source, scoreType, rankText } = choice;
  const rankLabel = t("candidate.rankOfType", { scoreType: t(`catalogue.scoreType.${scoreType}`) });
  return (
    <Grid tabletColumnCount={sources.length > 0 ? 2 : 1}>
      <Card
        title={t("robot.rank.scoreType")}
        description={t(`catalogue.scoreTypeName.${scoreType}`)}
      >
        <ScoreTypeTabs
          scoreTypes={source?.scoreTypes ?? SCORE_TYPES}
          value={scoreType}
          onChange={(newScoreType) => onChange({ ...choice, scoreType: newScoreType })}
        />
        {source ? (
          <Figure label={rankLabel} value={formatInteger(source.ranks[scoreType]?.rank)} />
        ) : (
          <RankField
            label={rankLabel}
            placeholder={t("robot.rank.example")}
            text={rankText}
            onChange={(text) => onChange({ ...choice, rankText: text })}
          />
        )}
      </Card>
      {sources.length > 0 && (
        <SourceOptions sources={sources} choice={choice} onChange={onChange} />
      )}
    </Grid>
  );
}

function SourceOptions({ sources, choice, onChange }: RankStepProps) {
  const { t } = useTranslation();
  const { getCalculationTitle } = useCalculationLabels();
  const formatRanks = useRanksFormatter();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleSources = sources.filter(
    ({ id }, index) => index < visibleCount || id === choice.source?.id,
  );
  return (
    <Column gap="md">
      {visibleSources.map((source) => (
        <OptionCard
          key={source.id}
          icon={source.calculation ? "calculator" : "ribbon"}
          accent={source.calculation ? "purple" : "amber"}
          title={
            source.calculation
              ? getCalculationTitle(source.calculation)
              : t("candidate.official.title")
          }
          description={formatRanks(source.ranks, source.scoreTypes.slice(0, 1))}
          isSelected={source.id === choice.source?.id}
          onPress={() =>
            onChange({ ...choice, source, scoreType: source.scoreTypes[0] ?? choice.scoreType })
          }
        />
      ))}
      {visibleSources.length < sources.length && (
        <TextButton
          icon="chevron-down"
          label={t("robot.rank.showOlder")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <OptionCard
        icon="keypad"
        accent="teal"
        title={t("robot.rank.manual")}
        description={t("robot.rank.manualHint")}
        isSelected={!choice.source}
        onPress={() => onChange({ ...choice, source: undefined })}
      />
    </Column>
  );
}
