import { useMemo } from "react";

import { buildWordIndex, findTokenMatches, intersectSets, tokenizeText } from "./word-index";

/** The `items` that match every word of `query`, in their own order. `getText` must be stable. */
export function useTextFilter<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const index = useMemo(
    () => buildWordIndex(items, (item) => tokenizeText(getText(item))),
    [items, getText],
  );
  return useMemo(() => {
    const tokenMatches = tokenizeText(query).map((token) => findTokenMatches(index, token));
    return intersectSets([new Set(items), ...tokenMatches]);
  }, [index, items, query]);
}
