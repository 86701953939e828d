import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import type { ReferenceData } from "@/features/catalogue/catalogue";
import { collapseWhitespace } from "@/lib/text";
import { showToast } from "@/lib/toast";
import { useRecordId } from "@/lib/use-record-id";

import type { Calculation } from "../calculation";
import { calculationStore } from "../calculation-store";
import { createCalculation } from "../create-calculation";
import { createBlankDraft, createPrefilledDraft } from "./draft";
import { createDraftStore, discardSavedDraft, savedDraftStore } from "./draft-store";
import { DraftEditor } from "./DraftEditor";
import { parseDiplomaGrade } from "./field-parsers";
import { listAskedSubjects, parseAnswers } from "./steps";

interface CalculatorWizardProps {
  referenceData: ReferenceData;
  /** Prefills every field. */
  sourceCalculation?: Calculation;
  onCalculated: (calculationId: string) => void;
  onClose: () => void;
}

export function CalculatorWizard({
  referenceData,
  sourceCalculation,
  onCalculated,
  onClose,
}: CalculatorWizardProps) {
  const { t } = useTranslation();
  const [latestCalculation] = calculationStore.useRecords();
  const newDraft = sourceCalculation
    ? createPrefilledDraft(sourceCalculation)
    : createBlankDraft(latestCalculation);
  const calculationId = useRecordId();
  const [resumedDraft, setResumedDraft] = useState(savedDraftStore.getValue);
  const [draftStore, setDraftStore] = useState(() => createDraftStore(resumedDraft ?? newDraft));

  function restartWizard() {
    discardSavedDraft(() => {
      setResumedDraft(null);
      setDraftStore(createDraftStore(newDraft));
    });
  }

  function closeWizard() {
    if (savedDraftStore.getValue())
      showToast({ tone: "info", message: t("calculator.draft.kept") });
    onClose();
  }

  function saveCalculation() {
    const draft = draftStore.getState();
    const diplomaGrade = parseDiplomaGrade(draft.diplomaGrade);
    if (diplomaGrade === null) return;
    const input = {
      id: calculationId,
      createdAt: new Date().toISOString(),
      name: collapseWhitespace(draft.name),
      scoreTypes: draft.scoreTypes,
      answers: parseAnswers(draft, listAskedSubjects(referenceData, draft.scoreTypes)),
      diplomaGrade,
      placedLastYear: draft.placedLastYear,
    };
    calculationStore.saveRecord(createCalculation(input, referenceData));
    savedDraftStore.setValue(null);
    onCalculated(calculationId);
  }

  return (
    <DraftEditor
      referenceData={referenceData}
      draftStore={draftStore}
      onSubmit={saveCalculation}
      onClose={closeWizard}
      notice={
        resumedDraft && (
          <Notice
            accent="blue"
            icon="time"
            message={t("calculator.draft.resumed")}
            action={{ label: t("calculator.draft.startOver"), onPress: restartWizard }}
          />
        )
      }
    />
  );
}
