import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bank } from '../../../api/endpoints/banks';
import {
  AppText,
  ListRow,
  Notice,
  RowGroup,
  Section,
} from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatDate } from '../../../utils/dates';
import { formatDialNumber } from '../bankLabels';
import { USSD_CODE } from '../bankLinks';
import { useBankingActions } from '../hooks/useBankingActions';
import { DialCard } from './DialCard';

export function BalanceEnquiry({ bank }: { bank: Bank }): ReactElement {
  const { missedCallNo, smsNumber, smsFormat, verifiedDate } = bank;
  const { t } = useTranslation('banking');
  const date = formatDate(verifiedDate ?? bank.asOfDate, useLanguage());
  const { dialNumber, dialUssdCode, composeSms } = useBankingActions();
  return (
    <Section title={t('balance')}>
      {missedCallNo ? (
        <DialCard
          caption={t('missedCall.title')}
          number={formatDialNumber(missedCallNo)}
          instruction={t('missedCall.instruction')}
          action={{
            label: t('missedCall.action'),
            onPress: () => dialNumber(missedCallNo),
          }}
        />
      ) : (
        <Notice message={t('missedCall.unavailable')} />
      )}
      <RowGroup>
        {smsNumber !== null && smsFormat !== null && (
          <ListRow
            icon="chatbox-outline"
            accent="blue"
            title={t('sms.title')}
            subtitle={t('sms.instruction', {
              smsFormat,
              smsNumber: formatDialNumber(smsNumber),
            })}
            onPress={() => composeSms(smsNumber, smsFormat)}
          />
        )}
        <ListRow
          icon="keypad-outline"
          accent="violet"
          title={t('ussd.action', { code: USSD_CODE })}
          subtitle={t('ussd.instruction')}
          onPress={dialUssdCode}
        />
      </RowGroup>
      {!!(missedCallNo ?? smsNumber) && (
        <AppText variant="caption" tone="textSecondary">
          {t(verifiedDate ? 'verified' : 'unverified', { date })}
        </AppText>
      )}
    </Section>
  );
}
