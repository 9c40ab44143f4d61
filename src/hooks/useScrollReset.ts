import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/** Returns the ref of a list that scrolls to its start when `filterKey` changes. Unlike a `key`, it keeps the mounted rows. */
export function useScrollReset<Item>(
  filterKey: unknown,
): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);
  return listRef;
}
