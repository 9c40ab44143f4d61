import { useMemo } from 'react';
import {
  useCombinedContent,
  type CombinedContent,
} from '../../../hooks/api/useContent';
import type { ReferenceItem, ReferenceKind } from '../kinds';
import { searchTranslations } from '../referenceItems';
import { useContentLanguage } from './useReferencePreferences';

interface ReferenceItems {
  query: CombinedContent<ReferenceKind>;
  /** One translation of each item that matches, following the language filter. */
  items: ReferenceItem[];
}

export function useReferenceItems(
  kinds: readonly ReferenceKind[],
  searchText = '',
): ReferenceItems {
  const query = useCombinedContent(kinds);
  const [language] = useContentLanguage();
  const items = useMemo(
    () => searchTranslations(query.data ?? [], searchText, language),
    [query.data, language, searchText],
  );
  return { query, items };
}
