import { useCallback } from 'react';
import type { Fund } from '../../../api/endpoints/funds';
import { useLatest } from '../../../hooks/useLatest';
import { usePreference } from '../../../hooks/usePreference';
import { isCalculatorId, type CalculatorId } from '../catalog';

const MAX_RECENT_COUNT = 6;

type RecentItems<Item> = [items: Item[], addItem: (item: Item) => void];

/** Newest first. `getId` must be a stable function. */
function useRecentItems<Item>(
  key: string,
  getId: (item: Item) => unknown,
): RecentItems<Item> {
  const [items, setItems] = usePreference<Item[]>(key, []);
  const itemsRef = useLatest(items);
  const addItem = useCallback(
    (item: Item) => {
      const otherItems = itemsRef.current.filter(
        other => getId(other) !== getId(item),
      );
      setItems([item, ...otherItems].slice(0, MAX_RECENT_COUNT));
    },
    [getId, itemsRef, setItems],
  );
  return [items, addItem];
}

export function useRecentCalculators(): RecentItems<CalculatorId> {
  const [ids, addId] = useRecentItems<string>('recentCalculators', String);
  return [ids.filter(isCalculatorId), addId];
}

export type RecentFund = Pick<Fund, 'code' | 'name'>;

function getFundCode(fund: RecentFund): number {
  return fund.code;
}

export function useRecentFunds(): RecentItems<RecentFund> {
  return useRecentItems('recentFunds', getFundCode);
}
