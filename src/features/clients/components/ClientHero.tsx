import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, HeroCard, HeroStatistics } from '../../../components/common';
import type { Client, Policy } from '../../../database/records';
import { useLanguage } from '../../../hooks/useLanguage';
import { createStyles, radii, spacing, useTheme } from '../../../theme';
import { sumLifeCover } from '../../../utils/cover';
import { formatDate } from '../../../utils/dates';
import { formatRupeesInWords } from '../../../utils/money';
import { formatPhoneNumber } from '../../../utils/phoneNumber';
import { joinDetails } from '../../../utils/text';
import { ClientAvatar } from './ClientAvatar';

export function ClientHero({
  client,
  policies,
}: {
  client: Client;
  policies: readonly Policy[];
}): ReactElement {
  const { t } = useTranslation('clients');
  const language = useLanguage();
  const styles = useStyles();
  const { hero } = useTheme().colors;
  const [nextDue] = policies
    .flatMap(policy => (policy.status === 'active' && policy.nextDue) || [])
    .sort();
  return (
    <HeroCard>
      <View style={styles.identity}>
        <View style={styles.avatar}>
          <ClientAvatar client={client} size={56} />
        </View>
        <View style={styles.texts}>
          <AppText variant="title" role="heading" color={hero.text}>
            {client.name}
          </AppText>
          <AppText variant="small" color={hero.caption} selectable>
            {joinDetails([
              formatPhoneNumber(client.phone),
              client.city,
              t(`stages.${client.pipelineStage}`),
            ])}
          </AppText>
        </View>
      </View>
      {policies.length > 0 && (
        <HeroStatistics
          statistics={[
            {
              label: t('detail.lifeCover'),
              value: formatRupeesInWords(sumLifeCover(policies), language),
            },
            { label: t('policy.sectionTitle'), value: String(policies.length) },
            {
              label: t('detail.nextDue'),
              value: nextDue ? formatDate(nextDue, language, 'dayMonth') : '–',
            },
          ]}
        />
      )}
    </HeroCard>
  );
}

const useStyles = createStyles(colors => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: { borderRadius: radii.pill, backgroundColor: colors.card },
  texts: { flex: 1 },
}));
