import type { Programme, ProgrammeYear } from "@/features/catalogue/types";

/** The years in which any of `programmes` was offered, newest first. */
export function listHistoryYears(programmes: Programme[]): number[] {
  const years = programmes.flatMap(({ history }) => history.map(({ year }) => year));
  return [...new Set(years)].sort((left, right) => right - left);
}

export function findHistoryYear({ history }: Programme, year: number): ProgrammeYear | undefined {
  return history.find((programmeYear) => programmeYear.year === year);
}
