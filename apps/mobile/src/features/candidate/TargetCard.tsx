import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { PressableCard } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { LabelRow } from "@/components/LabelRow";
import { Notice } from "@/components/Notice";
import { SegmentBar } from "@/components/SegmentBar";
import { Column, Row } from "@/components/Stack";
import { type Calculation, listRelevantCalculations } from "@/features/calculator/calculation";
import { useCalculationLabels } from "@/features/calculator/use-calculation-labels";
import { useCatalogue } from "@/features/catalogue/catalogue-store";
import type { ScoreType } from "@/features/catalogue/types";
import { useFormatters } from "@/i18n/formatters";

import { targetStore } from "./candidate-store";
import { formatFullName, resolveProgrammeCode } from "./programme-reference";
import { calculateTargetGap, type TargetGap } from "./target-gap";

interface TargetCardProps {
  /** The first one that has a score of the target's type is compared with the target. */
  calculations: Calculation[];
  onOpenProgramme: (programmeCode: string) => void;
}

export function TargetCard({ calculations, onOpenProgramme }: TargetCardProps) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const target = targetStore.useValue();
  if (!target || !catalogue) return null;

  const programme = resolveProgrammeCode(catalogue, target.programmeCode);
  if (!programme) {
    return (
      <Notice
        message={t("candidate.target.discontinued", { name: formatFullName(target) })}
        action={{ label: t("candidate.target.remove"), onPress: () => targetStore.setValue(null) }}
      />
    );
  }

  const calculation = listRelevantCalculations(calculations, programme.scoreType).find(
    ({ placement }) => placement[programme.scoreType] !== null,
  );
  return (
    <PressableCard onPress={() => onOpenProgramme(programme.code)}>
      <LabelRow
        icon="flag"
        accent="pink"
        title={t("candidate.target.title", { name: programme.name })}
        description={target.universityName}
      >
        <Icon name="chevron-forward" />
      </LabelRow>
      <GapSummary
        gap={calculateTargetGap(programme, calculation, catalogue)}
        scoreType={programme.scoreType}
      />
    </PressableCard>
  );
}

function GapSummary({ gap, scoreType }: { gap: TargetGap; scoreType: ScoreType }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const { getSubjectName } = useCalculationLabels();
  if (gap.status === "noCutoff" || gap.status === "noScore") {
    return (
      <AppText color="secondaryText">
        {t(`candidate.target.${gap.status}`, { scoreType: t(`catalogue.scoreType.${scoreType}`) })}
      </AppText>
    );
  }

  const { status, score, minScore, extraNets } = gap;
  const accent = status === "reached" ? "green" : "blue";
  const points = formatDecimal(Math.abs(minScore - score));
  const nets = extraNets.map(({ subject, netCount }) =>
    t("candidate.target.extraNet", {
      netCount,
      subject: `${subject.session} ${getSubjectName(subject)}`,
    }),
  );
  return (
    <Column gap="xs">
      <Row spread wrap gap="xs">
        <AppText variant="strong" color={accent}>
          {t(
            status === "reached" ? "candidate.target.pointsAbove" : "candidate.target.pointsBelow",
            { points },
          )}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {formatDecimal(score)} / {formatDecimal(minScore)}
        </AppText>
      </Row>
      <SegmentBar segments={[{ accent, value: score }]} total={minScore} />
      <AppText variant="caption" color="secondaryText">
        {t(`candidate.target.${status}`, { nets: nets.join(", ") })}
      </AppText>
    </Column>
  );
}
