import { useState } from "react";

import { ReorderableList } from "@/components/ReorderableList";
import { Column } from "@/components/Stack";

import { moveEntry, replaceEntry } from "../list-edits";
import { updateList } from "../list-store";
import type { PreferenceList } from "../preference-list";
import { type DisplayedEntry, useAssessedEntries } from "../use-assessed-entries";
import { EntryCard } from "./EntryCard";
import { EntrySheet } from "./EntrySheet";
import { ListNotices } from "./ListNotices";
import { ListSummary } from "./ListSummary";

interface EntryListProps {
  list: PreferenceList;
  onOpenProgramme: (programmeCode: string) => void;
}

export function EntryList({ list, onOpenProgramme }: EntryListProps) {
  const assessedEntries = useAssessedEntries(list);
  const entries: DisplayedEntry[] = assessedEntries ?? list.entries;
  const [selectedCode, setSelectedCode] = useState<string>();
  const selectedEntry = entries.find(({ programmeCode }) => programmeCode === selectedCode);
  return (
    <>
      <ReorderableList
        items={entries}
        getKey={({ programmeCode }) => programmeCode}
        onMove={(fromIndex, toIndex) =>
          updateList(list.id, (current) => moveEntry(current, fromIndex, toIndex))
        }
        header={
          <Column gap="sm">
            <ListSummary list={list} entries={assessedEntries} />
            <ListNotices list={list} entries={assessedEntries ?? []} />
          </Column>
        }
        renderItem={(entry, dragHandle) => (
          <EntryCard
            {...dragHandle}
            entry={entry}
            onPress={() => setSelectedCode(entry.programmeCode)}
            onReplace={(reference) =>
              updateList(list.id, (current) =>
                replaceEntry(current, entry.programmeCode, reference),
              )
            }
          />
        )}
      />
      {selectedEntry && (
        <EntrySheet
          list={list}
          entry={selectedEntry}
          onOpenProgramme={onOpenProgramme}
          onClose={() => setSelectedCode(undefined)}
        />
      )}
    </>
  );
}
