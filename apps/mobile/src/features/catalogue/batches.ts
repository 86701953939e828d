/** Lets pending touches and renders run. A resolved promise would not: it is only a microtask. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Maps each slice of `batchSize` items in its own task, so that long work never freezes the UI. */
export async function mapBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  mapBatch: (batch: Item[]) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    await yieldToEventLoop();
    results.push(mapBatch(items.slice(startIndex, startIndex + batchSize)));
  }
  return results;
}
