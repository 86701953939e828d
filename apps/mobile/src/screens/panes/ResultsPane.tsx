import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Screen, ScrollBody } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import {
  type Calculation,
  getPrimaryScoreType,
  listEligibleScoreTypes,
} from "@/features/calculator/calculation";
import { deleteCalculation } from "@/features/calculator/calculation-store";
import { ResultsDetail } from "@/features/calculator/results/ResultsDetail";
import { ScoreTypeTabs } from "@/features/calculator/ScoreTypeTabs";
import { discardSavedDraft } from "@/features/calculator/wizard/draft-store";
import { TargetCard } from "@/features/candidate/TargetCard";
import { useStackNavigation } from "@/navigation/routes";

export function ResultsPane({
  calculation,
  onBack,
}: {
  calculation: Calculation;
  onBack?: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [scoreType, setScoreType] = useState(getPrimaryScoreType(calculation));
  const calculationId = calculation.id;

  function handleDelete() {
    onBack?.();
    deleteCalculation(calculation);
  }

  return (
    <Screen
      header={
        <ScreenHeader title={calculation.name || t("calculator.results.title")} onBack={onBack}>
          <IconButton
            icon="trash-outline"
            color="secondaryText"
            label={t("common.delete")}
            onPress={handleDelete}
          />
        </ScreenHeader>
      }
      footer={
        <>
          <Button
            fill
            variant="secondary"
            label={t("calculator.results.recalculate")}
            onPress={() =>
              discardSavedDraft(() => navigation.navigate("Calculator", { calculationId }))
            }
          />
          <Button
            fill
            label={t("calculator.results.useInRobot")}
            isDisabled={!calculation.rankEstimate[scoreType]}
            onPress={() => navigation.navigate("Robot", { calculationId, scoreType })}
          />
        </>
      }
    >
      <ScrollBody>
        <ScoreTypeTabs
          scoreTypes={listEligibleScoreTypes(calculation)}
          value={scoreType}
          onChange={setScoreType}
        />
        <ResultsDetail calculation={calculation} scoreType={scoreType}>
          <TargetCard
            calculations={[calculation]}
            onOpenProgramme={(programmeCode) =>
              navigation.navigate("Detail", { kind: "programme", programmeCode })
            }
          />
        </ResultsDetail>
      </ScrollBody>
    </Screen>
  );
}
