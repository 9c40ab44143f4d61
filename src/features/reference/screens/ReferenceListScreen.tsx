import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FilterChips,
  Notice,
  Screen,
} from '../../../components/common';
import { useListFilter } from '../../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../../navigation/types';
import { NoMatchState } from '../components/NoMatchState';
import { ReferenceList } from '../components/ReferenceList';
import { ReferenceSearchBar } from '../components/ReferenceSearchBar';
import { useIsDownloaded } from '../hooks/useReferenceFiles';
import { useReferenceItems } from '../hooks/useReferenceItems';
import { useContentLanguage } from '../hooks/useReferencePreferences';
import { KIND_APPEARANCES, type ReferenceItem } from '../kinds';
import { listFilterLabels, sortByItemDate } from '../referenceItems';

export default function ReferenceListScreen({
  route,
}: ScreenProps<'ReferenceList'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation('reference');
  const [language] = useContentLanguage();
  const [searchText, setSearchText] = useState('');
  const [filterLabel, setFilterLabel] = useState<string | null>(null);
  const appliedSearchText = useListFilter(searchText.trim());
  const { query, items } = useReferenceItems([kind], appliedSearchText);
  const isDownloaded = useIsDownloaded();

  function listLabels(item: ReferenceItem): string[] {
    return [
      ...listFilterLabels(item, t),
      ...(isDownloaded(item) ? [t('file.downloaded')] : []),
    ];
  }

  function clearFilters(): void {
    setSearchText('');
    setFilterLabel(null);
  }

  const labelLists = query.data?.map(listLabels) ?? [];
  // The broadest label of each item comes first: insurers before plan types.
  const filterLabels = [
    ...new Set([
      ...labelLists.flatMap(labels => labels.slice(0, 1)),
      ...labelLists.flat(),
    ]),
  ];
  const filteredItems = items.filter(
    item => filterLabel === null || listLabels(item).includes(filterLabel),
  );
  const hasEnglishFallback = filteredItems.some(
    item => item.language !== language,
  );

  return (
    <Screen title={t(`kinds.${kind}`)} isScrollable={false}>
      <ReferenceSearchBar
        searchText={searchText}
        onChangeSearchText={setSearchText}
      >
        {filterLabels.length > 0 && (
          <FilterChips
            label={t('filter')}
            options={[
              { value: null, label: t('allItems') },
              ...filterLabels.map(label => ({ value: label, label })),
            ]}
            value={filterLabel}
            onChange={setFilterLabel}
          />
        )}
      </ReferenceSearchBar>
      <ReferenceList
        query={query}
        items={
          appliedSearchText === ''
            ? sortByItemDate(filteredItems)
            : filteredItems
        }
        filterKey={`${filterLabel}:${appliedSearchText}`}
        header={
          hasEnglishFallback ? (
            <Notice message={t('englishFallback')} />
          ) : undefined
        }
        emptyState={
          appliedSearchText === '' && filterLabel === null ? (
            <EmptyState
              {...KIND_APPEARANCES[kind]}
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('empty.action'), onPress: query.refetch }}
            />
          ) : (
            <NoMatchState onClear={clearFilters} />
          )
        }
      />
    </Screen>
  );
}
