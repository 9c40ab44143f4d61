import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ListRow, Tag } from '../../../components/common';
import { RecordSection } from '../../../components/records';
import type { Policy } from '../../../database/records';
import { useLanguage } from '../../../hooks/useLanguage';
import { spacing } from '../../../theme';
import { compareText } from '../../../utils/collections';
import { formatDate, getToday } from '../../../utils/dates';
import { formatRupeesInWords, formatExactRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { SyncMarker } from '../../sync';
import { POLICY_APPEARANCES } from './policyAppearance';

const STATUS_ACCENTS = {
  active: 'emerald',
  lapsed: 'red',
  matured: 'slate',
  surrendered: 'slate',
} as const;

function PolicyRow({ policy }: { policy: Policy }): ReactElement {
  const { t } = useTranslation('clients');
  const language = useLanguage();
  const navigation = useNavigation();
  const { id, clientId, policyType, status, nextDue, premium, sumAssured } =
    policy;
  const amounts = joinDetails([
    sumAssured > 0 &&
      t('policy.cover', { amount: formatRupeesInWords(sumAssured, language) }),
    premium > 0 &&
      `${formatExactRupees(premium)} ${t(`policy.modes.${policy.mode}`).toLowerCase()}`,
  ]);
  const isDueShown = status === 'active' && nextDue !== null;
  const statusLabel = isDueShown
    ? t('policy.dueOn', { date: formatDate(nextDue, language) })
    : t(`policy.statuses.${status}`);
  return (
    <ListRow
      {...POLICY_APPEARANCES[policyType]}
      title={policy.planName || t(`policy.types.${policyType}`)}
      subtitle={joinDetails([policy.insurer, policy.policyNo])}
      childrenLabel={joinDetails([amounts, statusLabel])}
      onPress={() =>
        navigation.navigate('PolicyForm', { clientId, policyId: id })
      }
    >
      {amounts !== '' && <AppText variant="caption">{amounts}</AppText>}
      <View style={styles.tags}>
        <Tag
          label={statusLabel}
          icon={isDueShown ? 'calendar-outline' : undefined}
          accent={
            isDueShown && nextDue < getToday()
              ? 'amber'
              : STATUS_ACCENTS[status]
          }
        />
        <SyncMarker entity="policy" id={id} />
      </View>
    </ListRow>
  );
}

function comparePolicies(first: Policy, second: Policy): number {
  return (
    Number(second.status === 'active') - Number(first.status === 'active') ||
    compareText(second.startDate ?? '', first.startDate ?? '')
  );
}

export function PoliciesSection({
  clientId,
  policies,
}: {
  clientId: string;
  policies: readonly Policy[];
}): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  return (
    <RecordSection
      title={t('policy.sectionTitle')}
      emptyHint={t('policy.emptyHint')}
      addAction={{
        label: t('policy.add'),
        onPress: () => navigation.navigate('PolicyForm', { clientId }),
      }}
    >
      {[...policies].sort(comparePolicies).map(policy => (
        <PolicyRow key={policy.id} policy={policy} />
      ))}
    </RecordSection>
  );
}

const styles = StyleSheet.create({
  tags: { gap: spacing.xs, marginTop: spacing.xs },
});
