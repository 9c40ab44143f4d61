import { useMemo } from 'react';
import {
  useCombinedContent,
  type CombinedContent,
} from '../../../hooks/api/useContent';
import { selectByLanguage } from '../../../utils/contentLanguage';
import type { ReferenceItem, ReferenceKind } from '../kinds';
import { searchReferenceItems } from '../referenceItems';
import { useContentLanguage } from './useReferencePreferences';

interface ReferenceItems {
  query: CombinedContent<ReferenceKind>;
  /** One translation of each item that matches, following the language filter. */
  items: ReferenceItem[];
}

/** `searchText` matches any translation, so that an English word finds a Hindi page. */
export function useReferenceItems(
  kinds: readonly ReferenceKind[],
  searchText = '',
): ReferenceItems {
  const query = useCombinedContent(kinds);
  const [language] = useContentLanguage();
  const items = useMemo(() => {
    const translations = query.data ?? [];
    const itemsByItemId = new Map(
      selectByLanguage(translations, language).map(item => [item.itemId, item]),
    );
    const matchingItemIds = new Set(
      searchReferenceItems(translations, searchText).map(item => item.itemId),
    );
    return [...matchingItemIds].flatMap(
      itemId => itemsByItemId.get(itemId) ?? [],
    );
  }, [query.data, language, searchText]);
  return { query, items };
}
