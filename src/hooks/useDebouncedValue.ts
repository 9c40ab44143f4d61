import { useEffect, useState } from 'react';

/** Returns `value` once it has been unchanged for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}

const LIST_FILTER_DELAY_MS = 50;

/**
 * Delays a virtualised list's filter, so that a typed letter appears before the rows change.
 * useDeferredValue cannot do this: FlashList mutates its state while rendering, and crashes
 * when React interrupts a render that shrinks the list.
 */
export function useListFilter<Filter>(filter: Filter): Filter {
  return useDebouncedValue(filter, LIST_FILTER_DELAY_MS);
}

const SERVER_SEARCH_DELAY_MS = 250;
/** The server refuses a longer `search` parameter. */
const MAX_SEARCH_LENGTH = 100;

/** Turns typed text into the `search` parameter of a request, once typing pauses. */
export function useServerSearch(searchText: string): string {
  return useDebouncedValue(
    searchText.trim().slice(0, MAX_SEARCH_LENGTH),
    SERVER_SEARCH_DELAY_MS,
  );
}
