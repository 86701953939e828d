import { differenceInHours } from "date-fns/differenceInHours";
import { isBefore } from "date-fns/isBefore";

import type { ExamConfig } from "@/features/catalogue/types";

const HOURS_PER_DAY = 24;

type Countdown =
  { phase: "upcoming"; dayCount: number; hourCount: number } | { phase: "underWay" | "completed" };

export function calculateCountdown({ examDate, examEndDate }: ExamConfig, now: Date): Countdown {
  if (isBefore(now, examDate)) {
    const totalHours = differenceInHours(examDate, now);
    return {
      phase: "upcoming",
      dayCount: Math.floor(totalHours / HOURS_PER_DAY),
      hourCount: totalHours % HOURS_PER_DAY,
    };
  }
  return { phase: examEndDate && isBefore(now, examEndDate) ? "underWay" : "completed" };
}
