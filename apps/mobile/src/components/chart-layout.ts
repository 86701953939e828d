/** Maps the extent of `values` linearly onto `start`…`end`. A single value maps to the middle. */
export function createLinearScale(values: number[], start: number, end: number) {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return (value: number): number =>
    span === 0 ? (start + end) / 2 : start + ((value - min) / span) * (end - start);
}

/** Keeps the last item, and going backwards each one at least `minDistance` before the kept one. */
export function selectSpacedItems<Item>(
  items: readonly Item[],
  getOffset: (item: Item) => number,
  minDistance: number,
): Item[] {
  const selectedItems: Item[] = [];
  let maxOffset = Infinity;
  for (const item of [...items].reverse()) {
    if (getOffset(item) > maxOffset) continue;
    selectedItems.unshift(item);
    maxOffset = getOffset(item) - minDistance;
  }
  return selectedItems;
}

/** Whether the point at `index` is drawn lower than each neighbour. Offsets grow downwards. */
export function isBelowNeighbours(offsets: number[], index: number): boolean {
  const offset = offsets[index] ?? 0;
  const neighbourOffsets = offsets.filter((_, otherIndex) => Math.abs(otherIndex - index) === 1);
  return neighbourOffsets.length > 0 && neighbourOffsets.every((other) => other < offset);
}
