import type { ReferenceData } from "@/features/catalogue/catalogue";
import type { ScoreType, Subject } from "@/features/catalogue/types";
import { sumBy } from "@/lib/arrays";

import type { Calculation } from "../calculation";
import { calculateNet, getScoringModel } from "../scoring";
import { BLANK_ANSWER, type Draft, type Step, STEPS } from "./draft";
import { parseAnswer, parseDiplomaGrade } from "./field-parsers";

/** The basic test's subjects, and those that count towards any of `scoreTypes`. */
export function listAskedSubjects(
  referenceData: ReferenceData,
  scoreTypes: ScoreType[],
): Subject[] {
  const models = scoreTypes.map((scoreType) => getScoringModel(referenceData, scoreType));
  return referenceData.subjects.filter(
    ({ code, session }) => session === "TYT" || models.some(({ weights }) => code in weights),
  );
}

export function listStepSubjects(step: Step, askedSubjects: Subject[]): Subject[] {
  return askedSubjects.filter(({ session }) => session === step);
}

/** A session's step is skipped when none of its subjects is asked. */
export function listActiveSteps(askedSubjects: Subject[]): Step[] {
  return STEPS.filter(
    (step) =>
      step === "diploma" || step === "review" || listStepSubjects(step, askedSubjects).length > 0,
  );
}

/** The answers to `subjects` that are valid. */
export function parseAnswers(draft: Draft, subjects: Subject[]): Calculation["answers"] {
  const answers: Calculation["answers"] = {};
  for (const { code, questionCount } of subjects) {
    const { answer } = parseAnswer(draft.answers[code] ?? BLANK_ANSWER, questionCount);
    if (answer) answers[code] = answer;
  }
  return answers;
}

export function sumDraftNets(draft: Draft, subjects: Subject[]): number {
  return sumBy(Object.values(parseAnswers(draft, subjects)), calculateNet);
}

function hasValidAnswers(draft: Draft, subjects: Subject[]): boolean {
  return (
    draft.scoreTypes.length > 0 &&
    Object.keys(parseAnswers(draft, subjects)).length === subjects.length
  );
}

export function isStepValid(draft: Draft, askedSubjects: Subject[]): boolean {
  const hasValidGrade = parseDiplomaGrade(draft.diplomaGrade) !== null;
  switch (draft.step) {
    case "diploma":
      return hasValidGrade;
    case "review":
      return hasValidGrade && hasValidAnswers(draft, askedSubjects);
    default:
      return hasValidAnswers(draft, listStepSubjects(draft.step, askedSubjects));
  }
}
