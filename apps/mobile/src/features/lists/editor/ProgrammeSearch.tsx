import { AddToggle } from "@/components/AddToggle";
import { createProgrammeReference, formatFullName } from "@/features/candidate/programme-reference";
import type { Catalogue } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";
import { DepartmentSearch } from "@/features/explore/search/DepartmentSearch";

import { addToList, removeFromList } from "../list-commands";
import { findEntry } from "../list-edits";
import { useListRanks } from "../list-store";
import type { PreferenceList } from "../preference-list";

interface ProgrammeSearchProps {
  catalogue: Catalogue;
  list: PreferenceList;
  onOpenProgramme: (programmeCode: string) => void;
}

/** The department search with a button on each row that adds it to `list` or takes it out. */
export function ProgrammeSearch({ catalogue, list, onOpenProgramme }: ProgrammeSearchProps) {
  const ranks = useListRanks(list);

  function renderAction(programme: Programme) {
    const reference = createProgrammeReference(catalogue, programme);
    const isAdded = findEntry(list, programme.code) !== undefined;
    return (
      <AddToggle
        label={formatFullName(reference)}
        isAdded={isAdded}
        onPress={() =>
          isAdded ? removeFromList(list.id, programme.code) : addToList(list.id, [reference])
        }
      />
    );
  }

  return (
    <DepartmentSearch catalogue={catalogue} rowOptions={{ ranks, onOpenProgramme, renderAction }} />
  );
}
