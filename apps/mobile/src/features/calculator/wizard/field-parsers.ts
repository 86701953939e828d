import type { Answer } from "../calculation";
import type { AnswerText } from "./draft";

const MIN_DIPLOMA_GRADE = 50;
const MAX_DIPLOMA_GRADE = 100;

type ParsedAnswer =
  | { answer: Answer; error?: undefined }
  | { answer?: undefined; error: "invalidCount" | "overLimit" };

/** An empty field is 0. Returns null for anything but a non-negative integer. */
export function parseCount(text: string): number | null {
  return /^\d*$/.test(text.trim()) ? Number(text) : null;
}

export function parseAnswer(text: AnswerText, questionCount: number): ParsedAnswer {
  const correct = parseCount(text.correct);
  const incorrect = parseCount(text.incorrect);
  if (correct === null || incorrect === null) return { error: "invalidCount" };
  if (correct + incorrect > questionCount) return { error: "overLimit" };
  return { answer: { correct, incorrect } };
}

/** Accepts a decimal comma or point. Returns null unless `text` is a number from 50 to 100. */
export function parseDiplomaGrade(text: string): number | null {
  if (!/^\d+([.,]\d*)?$/.test(text.trim())) return null;
  const grade = Number(text.replace(",", "."));
  return grade >= MIN_DIPLOMA_GRADE && grade <= MAX_DIPLOMA_GRADE ? grade : null;
}
