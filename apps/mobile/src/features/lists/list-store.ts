import { useMemo } from "react";

import { useCandidateRanks } from "@/features/candidate/candidate-store";
import type { ProgrammeReference } from "@/features/candidate/programme-reference";
import type { CandidateRanks } from "@/features/candidate/ranks";
import { createRecordStore } from "@/lib/user-data/persisted-stores";

import { addEntries, setListRanks } from "./list-edits";
import { type PreferenceList, preferenceListSchema } from "./preference-list";

export const listStore = createRecordStore("list", preferenceListSchema);

export interface ListContent extends Partial<
  Pick<PreferenceList, "strategy" | "sourceScoreType" | "ranks">
> {
  entries: ProgrammeReference[];
}

export function createList(id: string, name: string, content: ListContent): void {
  const { entries, strategy = null, sourceScoreType = null, ranks = {} } = content;
  const createdAt = new Date().toISOString();
  const emptyList = {
    id,
    name,
    createdAt,
    updatedAt: createdAt,
    strategy,
    sourceScoreType,
    sourceRank: null,
    ranks,
    entries: [],
  };
  listStore.saveRecord(addEntries(setListRanks(emptyList, ranks), entries));
}

/** Applies `edit` to the list as it is now, so that quick successive edits all take effect. */
export function updateList(listId: string, edit: (list: PreferenceList) => PreferenceList): void {
  const list = listStore.findRecord(listId);
  if (list) listStore.saveRecord({ ...edit(list), updatedAt: new Date().toISOString() });
}

/** The ranks that judge the entries of `list`. */
export function useListRanks({ ranks }: PreferenceList): CandidateRanks {
  const candidateRanks = useCandidateRanks();
  return useMemo(() => ({ ...candidateRanks, ...ranks }), [candidateRanks, ranks]);
}
