/** Maps `items` in order, with at most `concurrency` calls of `mapItem` pending. */
export async function mapConcurrently<Item, Result>(
  items: readonly Item[],
  concurrency: number,
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const sharedIterator = items.entries();
  const runWorker = async (): Promise<void> => {
    for (const [index, item] of sharedIterator) {
      results[index] = await mapItem(item);
    }
  };
  await Promise.all(Array.from({ length: concurrency }, runWorker));
  return results;
}
