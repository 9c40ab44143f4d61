/** Groups in first-seen order, keeping the order of `items` within each group. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function indexById<Item extends { id: string }>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

/** Compares by code unit. It orders ISO dates, and is much faster than `localeCompare` on Hermes. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function sortNewestFirst<Item extends { createdAt: string }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort((first, second) =>
    compareText(second.createdAt, first.createdAt),
  );
}

/** Returns the distinct values, most frequent first. */
export function listByFrequency(values: readonly string[]): string[] {
  return [...groupItems(values, value => value)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([value]) => value);
}
