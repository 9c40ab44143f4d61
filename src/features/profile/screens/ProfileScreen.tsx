import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup, Screen, Section } from '../../../components/common';
import { DestinationRow } from '../../../navigation/DestinationRow';
import { useAccount } from '../../../services/account';
import { SyncStatusRow, useSignOut } from '../../sync';
import { ProfileCard } from '../components/ProfileCard';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common', 'sync']);
  const isSignedIn = useAccount() !== null;
  const { requestSignOut, signOutDialog } = useSignOut();
  return (
    <Screen kind="tab" title={t('common:tabs.Profile')}>
      <ProfileCard />
      <Section title={t('common:menu.brand')}>
        <RowGroup>
          <DestinationRow name="card" subtitle={t('hints.card')} />
          <DestinationRow name="website" subtitle={t('hints.website')} />
          <DestinationRow name="creations" subtitle={t('hints.creations')} />
        </RowGroup>
      </Section>
      <Section title={t('app')}>
        <RowGroup>
          {isSignedIn && <SyncStatusRow />}
          <DestinationRow name="reminders" />
          <DestinationRow name="settings" />
        </RowGroup>
      </Section>
      {isSignedIn && (
        <Button
          variant="dangerTinted"
          icon="log-out-outline"
          label={t('sync:signOut.action')}
          onPress={requestSignOut}
        />
      )}
      {signOutDialog}
    </Screen>
  );
}
