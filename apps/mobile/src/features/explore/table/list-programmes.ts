import { type Catalogue, getLatestYear } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";

import { filterProgrammes, type ProgrammeFilters } from "../filters/programme-filters";

export interface SortOrder {
  column: "minScore" | "minRank";
  isAscending: boolean;
}

/** Each column's order that puts the most selective programme first. */
export const DEFAULT_SORT_ORDERS = {
  minScore: { column: "minScore", isAscending: false },
  minRank: { column: "minRank", isAscending: true },
} as const;

/** Programmes without a cut-off come last in both directions. */
export function sortProgrammes(
  programmes: Programme[],
  { column, isAscending }: SortOrder,
): Programme[] {
  const sortableRows: { programme: Programme; sortKey: number }[] = [];
  const programmesWithoutCutoff: Programme[] = [];
  for (const programme of programmes) {
    const latestYear = getLatestYear(programme);
    const cutoff = latestYear?.minRank ? latestYear[column] : null;
    if (cutoff === null) programmesWithoutCutoff.push(programme);
    else sortableRows.push({ programme, sortKey: isAscending ? cutoff : -cutoff });
  }
  return sortableRows
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ programme }) => programme)
    .concat(programmesWithoutCutoff);
}

export function listProgrammes(
  catalogue: Catalogue,
  programmes: Programme[],
  filters: ProgrammeFilters,
  sortOrder: SortOrder,
): Programme[] {
  return sortProgrammes(filterProgrammes(catalogue, programmes, filters), sortOrder);
}
