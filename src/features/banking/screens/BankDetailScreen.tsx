import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bank } from '../../../api/endpoints/banks';
import {
  Disclaimer,
  EmptyState,
  ListRow,
  Notice,
  QueryState,
  RowGroup,
  Screen,
  Section,
  TextField,
} from '../../../components/common';
import { useBanks } from '../../../hooks/api/useBanks';
import type { ScreenProps } from '../../../navigation/types';
import { BalanceEnquiry } from '../components/BalanceEnquiry';
import { FavouriteButton } from '../components/FavouriteButton';
import { MapSearchButtons } from '../components/MapSearchButtons';
import { useBankingActions } from '../hooks/useBankingActions';

function BankServices({ bank }: { bank: Bank }): ReactElement {
  const { t } = useTranslation('banking');
  const { openWebsite, searchStore } = useBankingActions();
  const [areaName, setAreaName] = useState('');
  return (
    <>
      <BalanceEnquiry bank={bank} />
      <Section title={t('online')}>
        <RowGroup>
          <ListRow
            icon="globe-outline"
            accent="cyan"
            title={t('netBanking')}
            subtitle={bank.netBankingUrl.replace('https://', '')}
            onPress={() => openWebsite(bank.netBankingUrl)}
          />
          <ListRow
            icon="phone-portrait-outline"
            accent="orange"
            title={t('mobileBanking.title')}
            subtitle={t('mobileBanking.instruction')}
            onPress={() => searchStore(bank.name)}
          />
        </RowGroup>
      </Section>
      <Section title={t('map.title')}>
        <TextField
          label={t('map.area')}
          placeholder={t('map.nearMe')}
          value={areaName}
          onChangeText={setAreaName}
        />
        <MapSearchButtons bankName={bank.name} areaName={areaName} />
      </Section>
      <Notice tone="warning" message={t('safety')} />
      <Disclaimer />
    </>
  );
}

export default function BankDetailScreen({
  route,
  navigation,
}: ScreenProps<'BankDetail'>): ReactElement {
  const { t } = useTranslation('banking');
  const query = useBanks();
  const bank = query.data?.find(({ id }) => id === route.params.bankId);
  return (
    <Screen
      title={bank?.name ?? t('title')}
      headerActions={bank && <FavouriteButton bank={bank} />}
    >
      <QueryState query={query}>
        {() =>
          bank ? (
            <BankServices bank={bank} />
          ) : (
            <EmptyState
              icon="business-outline"
              title={t('withdrawn')}
              action={{ label: t('allBanks'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
