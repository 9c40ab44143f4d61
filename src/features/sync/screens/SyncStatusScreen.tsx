import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  Section,
  showSaveError,
} from '../../../components/common';
import type { EntityCounts } from '../../../database/outboxTable';
import { useSyncStatus } from '../../../hooks/api/useSyncStatus';
import { useAccount, type Account } from '../../../services/account';
import {
  countRejections,
  type SyncStatus,
} from '../../../services/sync/syncStatus';
import { useIsOnline } from '../../../store/connectionStore';
import { SignInPrompt } from '../../auth';
import { RejectionList } from '../components/RejectionList';
import { SyncHero } from '../components/SyncHero';
import { UnsyncedList } from '../components/UnsyncedList';

function countPendingRecords({
  unsyncedCounts,
  rejectedMutations,
}: SyncStatus): EntityCounts {
  const counts = { ...unsyncedCounts };
  for (const { entity } of rejectedMutations) {
    counts[entity] = (counts[entity] ?? 1) - 1;
  }
  return counts;
}

function AccountSyncStatus({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const status = useSyncStatus(value => value);
  const isOnline = useIsOnline();

  function syncNow(): void {
    account.syncEngine.retryRejected().catch(showSaveError);
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="sync-outline"
          label={t('syncNow')}
          isLoading={status.isSyncing}
          isDisabled={!isOnline}
          onPress={syncNow}
        />
      }
    >
      <SyncHero status={status} />
      {isOnline && status.failure && (
        <Notice tone="warning" message={t(`failures.${status.failure}`)} />
      )}
      {countRejections(status) > 0 && <RejectionList status={status} />}
      {status.pendingCount > 0 && (
        <Section title={t('pendingTitle')}>
          <UnsyncedList
            recordCounts={countPendingRecords(status)}
            hasProfileChange={status.profileStatus === 'pending'}
          />
        </Section>
      )}
      <Section title={t('about.title')}>
        <RowGroup>
          <ListRow
            icon="flash-outline"
            title={t('about.automaticTitle')}
            subtitle={t('about.automatic')}
          />
          <ListRow
            icon="phone-portrait-outline"
            accent="blue"
            title={t('about.restoreTitle')}
            subtitle={t('about.restore')}
          />
          <ListRow
            icon="images-outline"
            accent="violet"
            title={t('about.localTitle')}
            subtitle={t('about.local')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}

export default function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const account = useAccount();
  return account ? (
    <AccountSyncStatus account={account} />
  ) : (
    <Screen title={t('title')}>
      <SignInPrompt
        icon="cloud-done-outline"
        title={t('visitor.title')}
        message={t('visitor.message')}
      />
    </Screen>
  );
}
