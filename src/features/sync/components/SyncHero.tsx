import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  HeroCard,
  HeroStatistics,
  Icon,
} from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import {
  countRejections,
  type SyncStatus,
} from '../../../services/sync/syncStatus';
import { createStyles, radii, spacing, useTheme } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/money';
import { useSyncState } from '../hooks/useSyncState';

export function SyncHero({ status }: { status: SyncStatus }): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const { hero } = useTheme().colors;
  const language = useLanguage();
  const { state, icon } = useSyncState();
  return (
    <HeroCard>
      <View style={styles.summary}>
        <View style={styles.badge}>
          <Icon name={icon} size={26} color={hero.text} />
        </View>
        <View style={styles.texts} aria-live="polite">
          <AppText variant="title" color={hero.text}>
            {t(`states.${state}`)}
          </AppText>
          <AppText variant="small" color={hero.caption}>
            {status.lastSyncedAt
              ? t('lastSynced', {
                  time: formatDate(status.lastSyncedAt, language, 'dateTime'),
                })
              : t('neverSynced')}
          </AppText>
        </View>
      </View>
      <HeroStatistics
        statistics={[
          {
            label: t('pendingCount'),
            value: formatNumber(status.pendingCount),
          },
          {
            label: t('rejectedCount'),
            value: formatNumber(countRejections(status)),
          },
        ]}
      />
    </HeroCard>
  );
}

const useStyles = createStyles(({ hero }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: {
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: hero.strip,
  },
  texts: { flex: 1 },
}));
