export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) appendToGroup(groups, getKey(item), item);
  return groups;
}

/** Removes `item` if it is present, and appends it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** The `count` items with the smallest keys, ascending. Much faster than sorting a long array. */
export function takeSmallest<Item>(
  items: readonly Item[],
  count: number,
  getKey: (item: Item) => number,
): Item[] {
  const smallest: { item: Item; key: number }[] = [];
  let maxKey = Infinity;
  for (const item of items) {
    const key = getKey(item);
    if (key >= maxKey) continue;
    const index = smallest.findIndex((other) => other.key > key);
    smallest.splice(index === -1 ? smallest.length : index, 0, { item, key });
    if (smallest.length > count) smallest.pop();
    maxKey = smallest[count - 1]?.key ?? Infinity;
  }
  return smallest.map(({ item }) => item);
}
