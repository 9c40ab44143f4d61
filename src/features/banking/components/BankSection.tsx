import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bank } from '../../../api/endpoints/banks';
import { ListRow, RowGroup, Section } from '../../../components/common';
import { joinDetails } from '../../../utils/text';
import { BankBadge } from './BankBadge';
import { FavouriteButton } from './FavouriteButton';

interface BankSectionProps {
  title: string;
  banks: Bank[];
}

export function BankSection({
  title,
  banks,
}: BankSectionProps): ReactElement | null {
  const { t } = useTranslation('banking');
  const navigation = useNavigation();
  if (banks.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {banks.map(bank => (
          <ListRow
            key={bank.id}
            title={bank.name}
            subtitle={joinDetails([
              bank.missedCallNo && t('missedCall.title'),
              bank.smsNumber && t('sms.title'),
              t('netBanking'),
            ])}
            leading={<BankBadge bank={bank} />}
            trailing={<FavouriteButton bank={bank} />}
            onPress={() =>
              navigation.navigate('BankDetail', { bankId: bank.id })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
