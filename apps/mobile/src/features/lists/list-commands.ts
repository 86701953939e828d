import type { ProgrammeReference } from "@/features/candidate/programme-reference";
import { i18n } from "@/i18n";
import { showToast, showUndoToast } from "@/lib/toast";

import { addEntries, findEntry, getAdditionError, removeEntry } from "./list-edits";
import { listStore, updateList } from "./list-store";
import { MAX_ENTRY_COUNT } from "./preference-list";

export function reportAdditionError(error: "alreadyAdded" | "listFull"): void {
  showToast({
    tone: "error",
    message: i18n.t(`lists.error.${error}`, { maxCount: MAX_ENTRY_COUNT }),
  });
}

/** Returns whether anything was added, and tells the user why not. */
export function addToList(
  listId: string,
  references: ProgrammeReference[],
  index?: number,
): boolean {
  const list = listStore.findRecord(listId);
  if (!list) return false;
  const error = getAdditionError(list, references);
  if (error) reportAdditionError(error);
  else updateList(listId, () => addEntries(list, references, index));
  return !error;
}

export function removeFromList(listId: string, programmeCode: string): void {
  const listBefore = listStore.findRecord(listId);
  const entry = listBefore && findEntry(listBefore, programmeCode);
  if (!entry) return;
  updateList(listId, (list) => removeEntry(list, programmeCode));
  const listAfter = listStore.findRecord(listId);

  showUndoToast(i18n.t("lists.entry.removed"), () => {
    // Restoring the whole list also restores its AİS ticks, but would drop any later edit.
    if (listStore.findRecord(listId) === listAfter) updateList(listId, () => listBefore);
    else addToList(listId, [entry], entry.position - 1);
  });
}
