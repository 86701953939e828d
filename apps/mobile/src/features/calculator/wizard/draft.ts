import * as v from "valibot";

import { scoreTypeSchema } from "@/features/catalogue/schemas";
import { i18n } from "@/i18n";

import { type Calculation } from "../calculation";

export const STEPS = ["TYT", "AYT", "YDT", "diploma", "review"] as const;

export type Step = (typeof STEPS)[number];

/** The wizard's fields as typed, valid or not. */
export const draftSchema = v.object({
  step: v.picklist(STEPS),
  name: v.string(),
  scoreTypes: v.array(scoreTypeSchema),
  answers: v.record(v.string(), v.object({ correct: v.string(), incorrect: v.string() })),
  diplomaGrade: v.string(),
  placedLastYear: v.boolean(),
});

export type Draft = v.InferOutput<typeof draftSchema>;
export type AnswerText = Draft["answers"][string];

export const BLANK_ANSWER: AnswerText = { correct: "", incorrect: "" };

function formatGrade(grade: number): string {
  return grade.toLocaleString(i18n.language, { maximumFractionDigits: 8 });
}

/** Blank answers, with the fields that rarely change between exams taken from `previous`. */
export function createBlankDraft(previous: Calculation | undefined): Draft {
  return {
    step: "TYT",
    name: "",
    answers: {},
    scoreTypes: previous?.scoreTypes ?? ["SAY"],
    diplomaGrade: previous ? formatGrade(previous.diplomaGrade) : "",
    placedLastYear: previous?.placedLastYear ?? false,
  };
}

export function createPrefilledDraft(calculation: Calculation): Draft {
  const answers = Object.entries(calculation.answers).map(
    ([subjectCode, { correct, incorrect }]): [string, AnswerText] => [
      subjectCode,
      { correct: String(correct), incorrect: String(incorrect) },
    ],
  );
  return {
    ...createBlankDraft(calculation),
    name: calculation.name,
    answers: Object.fromEntries(answers),
  };
}
