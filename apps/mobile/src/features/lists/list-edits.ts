import type { ProgrammeReference } from "@/features/candidate/programme-reference";
import type { CandidateRanks } from "@/features/candidate/ranks";

import { type ListEntry, MAX_ENTRY_COUNT, type PreferenceList } from "./preference-list";

/** Numbers the entries from 1. An entry whose position changes must be typed into AİS again. */
function replaceEntries(
  list: PreferenceList,
  entries: (ProgrammeReference & Partial<ListEntry>)[],
): PreferenceList {
  return {
    ...list,
    entries: entries.map((entry, index) => {
      const position = index + 1;
      return {
        ...entry,
        position,
        isChecked: entry.isChecked === true && entry.position === position,
      };
    }),
  };
}

export function findEntry(list: PreferenceList, programmeCode: string): ListEntry | undefined {
  return list.entries.find((entry) => entry.programmeCode === programmeCode);
}

function listMissingReferences(
  list: PreferenceList,
  references: ProgrammeReference[],
): ProgrammeReference[] {
  const uniqueReferences = new Map(
    references.map((reference) => [reference.programmeCode, reference]),
  );
  return [...uniqueReferences.values()].filter(
    ({ programmeCode }) => !findEntry(list, programmeCode),
  );
}

export function getAdditionError(
  list: PreferenceList,
  references: ProgrammeReference[],
): "alreadyAdded" | "listFull" | null {
  const missingCount = listMissingReferences(list, references).length;
  if (missingCount === 0) return "alreadyAdded";
  return list.entries.length + missingCount > MAX_ENTRY_COUNT ? "listFull" : null;
}

/** Inserts the references that the list lacks at `index`: all of them, or none if they do not fit. */
export function addEntries(
  list: PreferenceList,
  references: ProgrammeReference[],
  index = list.entries.length,
): PreferenceList {
  if (getAdditionError(list, references)) return list;
  const { entries } = list;
  return replaceEntries(list, [
    ...entries.slice(0, index),
    ...listMissingReferences(list, references),
    ...entries.slice(index),
  ]);
}

export function removeEntry(list: PreferenceList, programmeCode: string): PreferenceList {
  return replaceEntries(
    list,
    list.entries.filter((entry) => entry.programmeCode !== programmeCode),
  );
}

export function moveEntry(
  list: PreferenceList,
  fromIndex: number,
  toIndex: number,
): PreferenceList {
  const entries = [...list.entries];
  entries.splice(toIndex, 0, ...entries.splice(fromIndex, 1));
  return replaceEntries(list, entries);
}

/** Gives a renumbered programme its new code. If the list has both, the higher entry stays. */
export function replaceEntry(
  list: PreferenceList,
  oldCode: string,
  reference: ProgrammeReference,
): PreferenceList {
  const entries = list.entries.map((entry) =>
    entry.programmeCode === oldCode ? reference : entry,
  );
  const codes = entries.map(({ programmeCode }) => programmeCode);
  return replaceEntries(
    list,
    entries.filter(({ programmeCode }, index) => codes.indexOf(programmeCode) === index),
  );
}

export function toggleEntryCheck(list: PreferenceList, programmeCode: string): PreferenceList {
  const entries = list.entries.map((entry) =>
    entry.programmeCode === programmeCode ? { ...entry, isChecked: !entry.isChecked } : entry,
  );
  return { ...list, entries };
}

export function setListRanks(list: PreferenceList, ranks: CandidateRanks): PreferenceList {
  const sourceRank = list.sourceScoreType && ranks[list.sourceScoreType]?.rank;
  return { ...list, ranks, sourceRank: sourceRank ?? null };
}
