import {
  type Assessment,
  assessProgramme,
  isLikely,
  type RiskBand,
} from "@/features/admission/assessment";
import { NARROW_RESTRICTIONS } from "@/features/admission/restrictions";
import type { CandidateRanks } from "@/features/candidate/ranks";
import type { Catalogue } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";
import { findHistoryYear, listHistoryYears } from "@/features/explore/history-years";

import type { ListEntry } from "./preference-list";

export interface AssessedEntry extends ListEntry {
  programme: Programme | undefined;
  /** The candidate's rank in the programme's score type. */
  rank: number | undefined;
  assessment: Assessment;
}

export function assessEntries(
  entries: ListEntry[],
  catalogue: Catalogue,
  ranks: CandidateRanks,
): AssessedEntry[] {
  return entries.map((entry) => {
    const programme = catalogue.programmesByCode.get(entry.programmeCode);
    const rank = programme && ranks[programme.scoreType]?.rank;
    return { ...entry, programme, rank, assessment: assessProgramme(programme, rank) };
  });
}

export function countBands(items: { assessment: Assessment }[]): Record<RiskBand, number> {
  const bandCounts = { risky: 0, balanced: 0, safe: 0 };
  for (const { assessment } of items) {
    if (assessment.band) bandCounts[assessment.band] += 1;
  }
  return bandCounts;
}

/** The risky entries below the first safe one, which placement is unlikely to reach. */
export function findOrderWarning(
  entries: AssessedEntry[],
): { safePosition: number; riskyPositions: number[] } | null {
  const safePosition = entries.find(({ assessment }) => assessment.band === "safe")?.position;
  if (safePosition === undefined) return null;
  const riskyPositions = entries
    .filter(({ assessment, position }) => assessment.band === "risky" && position > safePosition)
    .map(({ position }) => position);
  return riskyPositions.length > 0 ? { safePosition, riskyPositions } : null;
}

/** Without any rank, nothing can be said about placement. */
export function hasAnyRank(entries: AssessedEntry[]): boolean {
  return entries.some(({ rank }) => rank !== undefined);
}

function wasAdmitted({ programme, rank, assessment }: AssessedEntry, year: number): boolean {
  if (!programme || rank === undefined || assessment.status === "ineligible") return false;
  const result = findHistoryYear(programme, year);
  return result !== undefined && (result.minRank === null || rank <= result.minRank);
}

/** For each past year, newest first, the first entry that would have admitted the candidate. */
export function simulatePlacements(
  entries: AssessedEntry[],
): { year: number; entry: AssessedEntry | undefined }[] {
  const years = listHistoryYears(entries.flatMap(({ programme }) => programme ?? []));
  return years.map((year) => ({ year, entry: entries.find((entry) => wasAdmitted(entry, year)) }));
}

const ENTRY_CHECKS = [
  {
    kind: "ineligible",
    matches: ({ assessment }: AssessedEntry) => assessment.status === "ineligible",
  },
  {
    kind: "discontinued",
    matches: ({ assessment }: AssessedEntry) => assessment.status === "discontinued",
  },
  {
    kind: "rankNeeded",
    matches: ({ assessment }: AssessedEntry) => assessment.status === "rankNeeded",
  },
  {
    kind: "restricted",
    matches: ({ programme }: AssessedEntry) =>
      programme?.restrictions?.some((restriction) => NARROW_RESTRICTIONS.includes(restriction)),
  },
  {
    kind: "feePaying",
    matches: ({ programme }: AssessedEntry) =>
      programme?.tuition && !["free", "scholarship"].includes(programme.tuition),
  },
  { kind: "feeUnknown", matches: ({ programme }: AssessedEntry) => programme?.tuition === null },
] as const;

interface ListWarning {
  kind: (typeof ENTRY_CHECKS)[number]["kind"] | "noLikelyEntry";
  positions: number[];
}

export function listWarnings(entries: AssessedEntry[]): ListWarning[] {
  const warnings = ENTRY_CHECKS.map(({ kind, matches }) => ({
    kind,
    positions: entries.filter(matches).map(({ position }) => position),
  })).filter(({ positions }) => positions.length > 0);
  const hasLikelyEntry = entries.some(({ assessment }) => isLikely(assessment));
  return hasLikelyEntry || !hasAnyRank(entries)
    ? warnings
    : [{ kind: "noLikelyEntry", positions: [] }, ...warnings];
}
