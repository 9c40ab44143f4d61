import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Section } from '../../../components/common';
import type { SyncStatus } from '../../../services/sync/syncStatus';
import { RejectedRecord } from './RejectedRecord';
import { RejectionCard } from './RejectionCard';

const PAGE_SIZE = 20;

export function RejectionList({
  status,
}: {
  status: SyncStatus;
}): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { rejectedMutations, rejectedImages, profileStatus } = status;
  const brandKitRejections = [
    ...(profileStatus === 'rejected'
      ? [{ title: t('brandKit'), reason: t('reasons.profile') }]
      : []),
    ...rejectedImages.map(({ name, rejection }) => ({
      title: t(`images.${name}`),
      reason: t(`reasons.${rejection}`),
    })),
  ];

  return (
    <Section title={t('rejectedTitle')}>
      <AppText variant="small" tone="textSecondary">
        {t('rejectedHint')}
      </AppText>
      {brandKitRejections.map(({ title, reason }) => (
        <RejectionCard
          key={title}
          icon="color-palette-outline"
          title={title}
          reason={reason}
        >
          <Button
            variant="tinted"
            size="small"
            label={t('fix')}
            accessibilityLabel={t('fixLabel', { title })}
            onPress={() => navigation.navigate('BrandKit')}
          />
        </RejectionCard>
      ))}
      {rejectedMutations.slice(0, visibleCount).map(mutation => (
        <RejectedRecord key={mutation.id} mutation={mutation} />
      ))}
      {rejectedMutations.length > visibleCount && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
