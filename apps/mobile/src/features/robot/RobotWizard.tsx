import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Figure } from "@/components/Figure";
import { MascotTip } from "@/components/MascotTip";
import { ScrollBody } from "@/components/Screen";
import { StepHeading, Wizard } from "@/components/Wizard";
import type { CandidateRanks } from "@/features/candidate/ranks";
import { useRanksFormatter } from "@/features/candidate/use-ranks-formatter";
import type { Catalogue } from "@/features/catalogue/catalogue";
import { FilterForm } from "@/features/explore/filters/FilterForm";
import { countChangedFilters } from "@/features/explore/filters/programme-filters";
import { createList } from "@/features/lists/list-store";
import { MAX_ENTRY_COUNT, parseListName } from "@/features/lists/preference-list";
import { useDefaultListName } from "@/features/lists/use-default-list-name";
import { confirmDiscard } from "@/lib/confirmation";
import { joinDetails } from "@/lib/text";
import { useRecordId } from "@/lib/use-record-id";

import { RankStep } from "./RankStep";
import { DEFAULT_ROBOT_FILTERS } from "./robot-filters";
import { SaveStep } from "./SaveStep";
import { StrategyStep } from "./StrategyStep";
import { SuggestionsStep } from "./SuggestionsStep";
import { type RobotPreset, useRobotForm } from "./use-robot-form";

const STEPS = ["rank", "strategy", "filters", "suggestions", "save"] as const;

interface RobotWizardProps {
  catalogue: Catalogue;
  preset?: RobotPreset;
  onOpenProgramme: (programmeCode: string, ranks: CandidateRanks) => void;
  onSaved: (listId: string) => void;
  onClose: () => void;
}

export function RobotWizard({
  catalogue,
  preset,
  onOpenProgramme,
  onSaved,
  onClose,
}: RobotWizardProps) {
  const { t } = useTranslation();
  const formatRanks = useRanksFormatter();
  const form = useRobotForm(catalogue, preset);
  const listId = useRecordId();
  const [nameText, setNameText] = useState(useDefaultListName());
  const [step, setStep] = useState<(typeof STEPS)[number]>("rank");

  const stepIndex = STEPS.indexOf(step);
  const previousStep = STEPS[stepIndex - 1];
  const nextStep = STEPS[stepIndex + 1];
  const name = parseListName(nameText);
  const selectedCount = form.selection.length;
  const filterCount = countChangedFilters(form.filters, DEFAULT_ROBOT_FILTERS);
  const hasInput = form.choice.rankText !== "" || filterCount > 0 || selectedCount > 0;
  const isStepIncomplete =
    !form.query ||
    (step === "suggestions" && selectedCount === 0) ||
    (step === "save" && name === null);

  function saveList() {
    if (name === null) return;
    createList(listId, name, form.listContent);
    onSaved(listId);
  }

  const querySummary = joinDetails([
    formatRanks(form.ranks, [form.choice.scoreType]),
    t(`robot.strategy.${form.strategy}.name`),
    filterCount > 0 && t("robot.filterCount", { count: filterCount }),
  ]);
  const heading = (
    <StepHeading
      title={t(`robot.step.${step}.title`)}
      description={t(`robot.step.${step}.description`, { querySummary })}
    />
  );

  return (
    <Wizard
      stepNumber={stepIndex + 1}
      stepCount={STEPS.length}
      onClose={() => (hasInput ? confirmDiscard(onClose) : onClose())}
      onBack={previousStep && (() => setStep(previousStep))}
      summary={
        step === "suggestions" && (
          <Figure
            label={t("robot.suggestions.selected")}
            value={`${selectedCount}/${MAX_ENTRY_COUNT}`}
          />
        )
      }
      primaryButton={
        <Button
          fill
          label={nextStep ? t("common.next") : t("lists.save")}
          isDisabled={isStepIncomplete}
          onPress={nextStep ? () => setStep(nextStep) : saveList}
        />
      }
    >
      {step === "suggestions" && form.query ? (
        <SuggestionsStep
          catalogue={catalogue}
          query={form.query}
          heading={heading}
          selection={form.selection}
          onChange={form.setSelection}
          onOpenProgramme={(programmeCode) => onOpenProgramme(programmeCode, form.ranks)}
        />
      ) : (
        <ScrollBody key={step}>
          {heading}
          {step === "rank" && (
            <RankStep sources={form.sources} choice={form.choice} onChange={form.setChoice} />
          )}
          {step === "strategy" && (
            <StrategyStep value={form.strategy} onChange={form.setStrategy} />
          )}
          {step === "filters" && (
            <FilterForm catalogue={catalogue} filters={form.filters} onChange={form.setFilters} />
          )}
          {step === "save" && (
            <SaveStep
              content={form.listContent}
              name={nameText}
              onChangeName={setNameText}
              onAddedToList={onSaved}
            />
          )}
          {step !== "suggestions" && step !== "save" && (
            <MascotTip title={t("common.tip")} text={t(`robot.step.${step}.tip`)} />
          )}
        </ScrollBody>
      )}
    </Wizard>
  );
}
