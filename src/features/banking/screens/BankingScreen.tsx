import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bank } from '../../../api/endpoints/banks';
import {
  Disclaimer,
  EmptyState,
  QueryState,
  Screen,
  SearchField,
} from '../../../components/common';
import { useBanks } from '../../../hooks/api/useBanks';
import { useRefresh } from '../../../hooks/useRefresh';
import { createTextSearch } from '../../../utils/textSearch';
import { USSD_CODE } from '../bankLinks';
import { BankSection } from '../components/BankSection';
import { DialCard } from '../components/DialCard';
import { MapSearchButtons } from '../components/MapSearchButtons';
import { useBankingActions } from '../hooks/useBankingActions';
import { useFavouriteBanks } from '../hooks/useFavouriteBanks';

const searchBanks = createTextSearch<Bank>(bank => ({
  primary: [bank.name],
  secondary: bank.aliases,
}));

export default function BankingScreen(): ReactElement {
  const { t } = useTranslation('banking');
  const query = useBanks();
  const refresh = useRefresh(query.refetch);
  const [searchText, setSearchText] = useState('');
  const { favouriteIds } = useFavouriteBanks();
  const { dialUssdCode } = useBankingActions();
  const isSearching = searchText.trim() !== '';

  function renderBanks(banks: Bank[]): ReactElement {
    const matches = searchBanks(banks, searchText);
    if (matches.length === 0) {
      const state = isSearching ? 'noMatch' : 'empty';
      return (
        <EmptyState
          icon="business-outline"
          title={t(`${state}.title`)}
          message={t(`${state}.message`, { code: USSD_CODE })}
          action={{
            label: t(`${state}.action`),
            onPress: isSearching ? () => setSearchText('') : refresh.onRefresh,
          }}
          isCompact
        />
      );
    }
    return (
      <BankSection
        title={t(isSearching ? 'results' : 'allBanks')}
        banks={matches}
      />
    );
  }

  return (
    <Screen title={t('title')} refresh={refresh}>
      <SearchField
        label={t('search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {!isSearching && (
        <>
          <BankSection
            title={t('favourites')}
            banks={
              query.data?.filter(bank => favouriteIds.includes(bank.id)) ?? []
            }
          />
          <DialCard
            caption={t('ussd.caption')}
            number={USSD_CODE}
            instruction={t('ussd.instruction')}
            action={{
              label: t('ussd.action', { code: USSD_CODE }),
              onPress: dialUssdCode,
            }}
          />
          <MapSearchButtons />
        </>
      )}
      <QueryState query={query}>{renderBanks}</QueryState>
      <Disclaimer />
    </Screen>
  );
}
