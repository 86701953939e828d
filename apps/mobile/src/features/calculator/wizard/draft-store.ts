import * as v from "valibot";
import { createStore, type StoreApi } from "zustand";

import { i18n } from "@/i18n";
import { requestConfirmation } from "@/lib/confirmation";
import { createValueStore } from "@/lib/user-data/persisted-stores";

import { type Draft, draftSchema } from "./draft";

/** The draft being edited. Each control subscribes to its own field, so a tap re-renders little. */
export type DraftStore = StoreApi<Draft>;

/** The unfinished draft that the next visit resumes; null when there is none. */
export const savedDraftStore = createValueStore("calculator-draft", v.nullable(draftSchema), null);

export function createDraftStore(initialDraft: Draft): DraftStore {
  const draftStore = createStore(() => initialDraft);
  draftStore.subscribe((draft) => savedDraftStore.setValue(draft));
  return draftStore;
}

/** Calls `onDiscarded` once no saved draft remains, asking the user first if there is one. */
export function discardSavedDraft(onDiscarded: () => void): void {
  if (!savedDraftStore.getValue()) {
    onDiscarded();
    return;
  }
  requestConfirmation({
    title: i18n.t("calculator.draft.discardTitle"),
    message: i18n.t("calculator.draft.discardMessage"),
    confirmLabel: i18n.t("common.delete"),
    onConfirm: () => {
      savedDraftStore.setValue(null);
      onDiscarded();
    },
  });
}
