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
  const itemsById = new Map<string, Item>();
  items.forEach(item => itemsById.set(item.id, item));
  return itemsById;
}

/** Compares by code unit. It orders ISO dates, and is much faster than `localeCompare` on Hermes. */
export function compareText(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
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

/** Computes once per object. The object must not be mutated afterwards. */
export function memoizeByIdentity<
  Input extends object,
  Result extends object | string,
>(computeResult: (input: Input) => Result): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return input => {
    let result = results.get(input);
    if (result === undefined) {
      result = computeResult(input);
      results.set(input, result);
    }
    return result;
  };
}
