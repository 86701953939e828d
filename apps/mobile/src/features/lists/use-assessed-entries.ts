import { useMemo } from "react";

import { useCatalogue } from "@/features/catalogue/catalogue-store";

import { type AssessedEntry, assessEntries } from "./list-review";
import { useListRanks } from "./list-store";
import type { ListEntry, PreferenceList } from "./preference-list";

/** An entry with its assessment, or without one while there is no catalogue. */
export type DisplayedEntry = ListEntry & Partial<AssessedEntry>;

/** Null while there is no catalogue, when nothing can be said about an entry. */
export function useAssessedEntries(list: PreferenceList): AssessedEntry[] | null {
  const catalogue = useCatalogue();
  const ranks = useListRanks(list);
  return useMemo(
    () => catalogue && assessEntries(list.entries, catalogue, ranks),
    [catalogue, list.entries, ranks],
  );
}
