import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ListRow,
  RowGroup,
  SearchField,
  Section,
} from '../../../components/common';
import { useListFilter } from '../../../hooks/useDebouncedValue';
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

interface CalculatorSearchProps {
  onSelect: (id: CalculatorId) => void;
}

const CalculatorGroups = memo(function CalculatorGroupsView({
  onSelect,
}: CalculatorSearchProps): ReactElement {
  const { t } = useTranslation('calculators');
  const [recentIds] = useRecentCalculators();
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
});

const CalculatorMatches = memo(function CalculatorMatchesView({
  query,
  setQuery,
  onSelect,
}: CalculatorSearchProps & {
  query: string;
  setQuery: (query: string) => void;
}): ReactElement {
  const { t } = useTranslation('calculators');
  const ids = searchCalculators(query);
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
});

/** A search field above either its matches or the recent calculators and every group. */
export function CalculatorSearch({
  onSelect,
}: CalculatorSearchProps): ReactElement {
  const { t } = useTranslation('calculators');
  const [query, setQuery] = useState('');
  const appliedQuery = useListFilter(query.trim());
  return (
    <>
      <SearchField
        label={t('list.search')}
        placeholder={t('list.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
      />
      {appliedQuery ? (
        <CalculatorMatches
          query={appliedQuery}
          setQuery={setQuery}
          onSelect={onSelect}
        />
      ) : (
        <CalculatorGroups onSelect={onSelect} />
      )}
    </>
  );
}
