import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ListRow,
  RowGroup,
  SearchField,
  Section,
} from '../../../components/common';
import {
  CALCULATOR_IDS,
  CATALOG,
  getBadge,
  GROUP_IDS,
  searchCalculators,
  type CalculatorId,
} from '../catalog';
import { useRecentCalculators } from '../hooks/useRecentItems';
import { CalculatorGrid } from './CalculatorGrid';

const SHOWN_RECENT_COUNT = 4;

/** A search field above either its matches or the recent calculators and every group. */
export function CalculatorSearch({
  onSelect,
}: {
  onSelect: (id: CalculatorId) => void;
}): ReactElement {
  const { t } = useTranslation('calculators');
  const [recentIds] = useRecentCalculators();
  const [query, setQuery] = useState('');

  function renderGroups(): ReactNode {
    return (
      <>
        {recentIds.length > 0 && (
          <Section title={t('list.recent')}>
            <CalculatorGrid
              ids={recentIds.slice(0, SHOWN_RECENT_COUNT)}
              onSelect={onSelect}
            />
          </Section>
        )}
        {GROUP_IDS.map(groupId => (
          <Section key={groupId} title={t(`groups.${groupId}`)}>
            <CalculatorGrid
              ids={CALCULATOR_IDS.filter(id => CATALOG[id].group === groupId)}
              onSelect={onSelect}
            />
          </Section>
        ))}
      </>
    );
  }

  function renderMatches(ids: CalculatorId[]): ReactNode {
    return ids.length === 0 ? (
      <EmptyState
        icon="search-outline"
        title={t('list.noMatch')}
        message={t('list.noMatchMessage')}
        action={{ label: t('list.showAll'), onPress: () => setQuery('') }}
      />
    ) : (
      <RowGroup>
        {ids.map(id => (
          <ListRow
            key={id}
            {...getBadge(id)}
            title={t(`names.${id}`)}
            subtitle={t(`descriptions.${id}`)}
            onPress={() => onSelect(id)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <SearchField
        label={t('list.search')}
        placeholder={t('list.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
      />
      {query.trim() ? renderMatches(searchCalculators(query)) : renderGroups()}
    </>
  );
}
