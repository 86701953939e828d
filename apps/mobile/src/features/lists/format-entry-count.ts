import { i18n } from "@/i18n";

import { MAX_ENTRY_COUNT, type PreferenceList } from "./preference-list";

export function formatEntryCount({ entries }: PreferenceList): string {
  return i18n.t("lists.entryCount", { entryCount: entries.length, maxCount: MAX_ENTRY_COUNT });
}
