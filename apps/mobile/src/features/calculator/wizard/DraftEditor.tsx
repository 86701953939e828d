import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { type Action, Button } from "@/components/Button";
import { Figure } from "@/components/Figure";
import { Grid } from "@/components/Grid";
import { MascotTip } from "@/components/MascotTip";
import { ScrollBody } from "@/components/Screen";
import { Column } from "@/components/Stack";
import { StepHeading, Wizard } from "@/components/Wizard";
import type { ReferenceData } from "@/features/catalogue/catalogue";
import type { Subject } from "@/features/catalogue/types";
import { useFormatters } from "@/i18n/formatters";
import { useWindowClass } from "@/theme";

import { NetsCard } from "../NetsCard";
import { DiplomaStep } from "./DiplomaStep";
import { STEPS } from "./draft";
import type { DraftStore } from "./draft-store";
import { ReviewCard } from "./ReviewCard";
import { ScoreTypePicker } from "./ScoreTypePicker";
import {
  isStepValid,
  listActiveSteps,
  listAskedSubjects,
  listStepSubjects,
  parseAnswers,
  sumDraftNets,
} from "./steps";
import { SubjectCard } from "./SubjectCard";

interface DraftEditorProps {
  referenceData: ReferenceData;
  draftStore: DraftStore;
  /** Shown on the step where the draft opened. */
  notice: ReactNode;
  onSubmit: () => void;
  onClose: () => void;
}

export function DraftEditor({
  referenceData,
  draftStore,
  notice,
  onSubmit,
  onClose,
}: DraftEditorProps) {
  const { t } = useTranslation();
  const { isTablet } = useWindowClass();
  const step = useStore(draftStore, (draft) => draft.step);
  const scoreTypes = useStore(draftStore, (draft) => draft.scoreTypes);
  const askedSubjects = listAskedSubjects(referenceData, scoreTypes);
  const stepSubjects = listStepSubjects(step, askedSubjects);
  const activeSteps = listActiveSteps(askedSubjects);
  const previousStep = activeSteps[activeSteps.indexOf(step) - 1];
  const nextStep = activeSteps[activeSteps.indexOf(step) + 1];

  return (
    <Wizard
      stepNumber={STEPS.indexOf(step) + 1}
      stepCount={STEPS.length}
      onClose={onClose}
      onBack={previousStep && (() => draftStore.setState({ step: previousStep }))}
      summary={
        stepSubjects.length > 0 && <TotalNet draftStore={draftStore} subjects={stepSubjects} />
      }
      primaryButton={
        <AdvanceButton
          draftStore={draftStore}
          subjects={askedSubjects}
          label={nextStep ? t("common.next") : t("calculator.wizard.calculate")}
          onPress={nextStep ? () => draftStore.setState({ step: nextStep }) : onSubmit}
        />
      }
    >
      <ScrollBody key={step}>
        <StepHeading
          title={t(`calculator.wizard.step.${step}.title`)}
          description={t(`calculator.wizard.step.${step}.description`)}
        />
        {step === draftStore.getInitialState().step && notice}
        {step === "TYT" && <ScoreTypePicker draftStore={draftStore} />}
        <Grid>
          <Column gap="md">
            {stepSubjects.map((subject) => (
              <SubjectCard key={subject.code} subject={subject} draftStore={draftStore} />
            ))}
            {step === "diploma" && <DiplomaStep draftStore={draftStore} />}
            {step === "review" && <ReviewCard draftStore={draftStore} />}
          </Column>
          {(step === "review" || isTablet) && (
            <DraftNets draftStore={draftStore} subjects={askedSubjects} />
          )}
        </Grid>
        <MascotTip title={t("common.tip")} text={t(`calculator.wizard.step.${step}.tip`)} />
      </ScrollBody>
    </Wizard>
  );
}

// These parts subscribe to the answers themselves, so that a stepper tap does not render the editor.
interface DraftViewProps {
  draftStore: DraftStore;
  subjects: Subject[];
}

function DraftNets({ draftStore, subjects }: DraftViewProps) {
  return <NetsCard subjects={subjects} answers={parseAnswers(useStore(draftStore), subjects)} />;
}

function TotalNet({ draftStore, subjects }: DraftViewProps) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const totalNet = useStore(draftStore, (draft) => sumDraftNets(draft, subjects));
  return <Figure label={t("calculator.totalNet")} value={formatDecimal(totalNet)} />;
}

function AdvanceButton({ draftStore, subjects, ...action }: DraftViewProps & Action) {
  const isValid = useStore(draftStore, (draft) => isStepValid(draft, subjects));
  return <Button fill isDisabled={!isValid} {...action} />;
}
