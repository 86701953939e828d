import { useTranslation } from "react-i18next";

import { listStore } from "./list-store";

/** The first numbered name that no list has yet. */
export function useDefaultListName(): string {
  const { t } = useTranslation();
  const usedNames = new Set(listStore.useRecords().map(({ name }) => name));
  let number = 1;
  while (usedNames.has(t("lists.defaultName", { number }))) number += 1;
  return t("lists.defaultName", { number });
}
