import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FundPage } from '../../../api/endpoints/funds';
import {
  AppText,
  EmptyState,
  ListRow,
  ListSkeleton,
  QueryState,
  RowGroup,
  SearchField,
  Section,
  Sheet,
} from '../../../components/common';
import { useFundSearch } from '../../../hooks/api/useFunds';
import { useServerSearch } from '../../../hooks/useDebouncedValue';
import { useRecentFunds, type RecentFund } from '../hooks/useRecentItems';
import { useTextFormatter } from '../hooks/useTextFormatter';
import { toDate, toPhrase, toQuantity } from '../model/displayText';

interface FundPickerSheetProps {
  title: string;
  onSelect: (fund: RecentFund) => void;
  onClose: () => void;
}

type FundPickerProps = Pick<FundPickerSheetProps, 'onSelect'>;

/** Memoised, so that a keystroke does not render the rows. */
const FundLists = memo(function FundListsView({
  search,
  onSelect,
}: FundPickerProps & { search: string }): ReactElement {
  const { t } = useTranslation('calculators');
  const formatText = useTextFormatter();
  const [recentFunds] = useRecentFunds();
  const query = useFundSearch(search);

  function renderMatches({ items, nextPage }: FundPage): ReactElement {
    if (items.length === 0) {
      return (
        <EmptyState
          isCompact
          icon="search-outline"
          title={t('funds.noMatch')}
          message={t('funds.noMatchMessage')}
        />
      );
    }
    return (
      <>
        <RowGroup>
          {items.map(({ code, name, latestNav, latestNavDate }) => (
            <ListRow
              key={code}
              title={name}
              subtitle={formatText(
                toPhrase('funds.latestNav', {
                  nav: toQuantity('rupeesPerUnit', latestNav),
                  date: toDate(latestNavDate),
                }),
              )}
              onPress={() => onSelect({ code, name })}
            />
          ))}
        </RowGroup>
        {nextPage !== null && (
          <AppText variant="caption" tone="textSecondary" align="center">
            {t('funds.more')}
          </AppText>
        )}
      </>
    );
  }

  return (
    <>
      {search === '' && recentFunds.length > 0 && (
        <Section title={t('funds.recent')}>
          <RowGroup>
            {recentFunds.map(fund => (
              <ListRow
                key={fund.code}
                icon="time-outline"
                accent="slate"
                title={fund.name}
                onPress={() => onSelect(fund)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {renderMatches}
      </QueryState>
    </>
  );
});

function FundPicker({ onSelect }: FundPickerProps): ReactElement {
  const { t } = useTranslation('calculators');
  const [text, setText] = useState('');
  const search = useServerSearch(text);
  return (
    <>
      <SearchField
        label={t('funds.search')}
        value={text}
        onChangeText={setText}
      />
      <FundLists search={search} onSelect={onSelect} />
    </>
  );
}

export function FundPickerSheet({
  title,
  onSelect,
  onClose,
}: FundPickerSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <FundPicker onSelect={onSelect} />
    </Sheet>
  );
}
