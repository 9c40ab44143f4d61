import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../../components/common';
import type { RecordKey } from '../../../database/records';
import { useSyncStatus } from '../../../hooks/api/useSyncStatus';
import { getAccountQueryKey, useAccount } from '../../../services/account';
import { useIsOnline } from '../../../store/connectionStore';

function PendingMarker({ entity, id }: RecordKey): ReactElement | null {
  const { t } = useTranslation('sync');
  const account = useAccount();
  const pendingCount = useSyncStatus(status => status.pendingCount);
  const { data: isPending } = useQuery({
    // An acknowledgement changes no record, so the count is part of the key.
    queryKey: getAccountQueryKey(account, 'outbox', entity, id, pendingCount),
    queryFn: async () =>
      account ? account.hasUnsyncedChange({ entity, id }) : false,
    gcTime: 0,
  });
  return isPending ? (
    <Tag icon="cloud-upload-outline" label={t('marker.pending')} />
  ) : null;
}

/** Marks a rejected record, and a pending one while sync cannot run. Otherwise it renders nothing. */
export function SyncMarker({ entity, id }: RecordKey): ReactElement | null {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const isRejected = useSyncStatus(status =>
    status.rejectedMutations.some(
      mutation => mutation.entity === entity && mutation.record.id === id,
    ),
  );
  const mayBePending = useSyncStatus(
    status =>
      status.unsyncedCounts[entity] !== undefined &&
      (!isOnline || status.failure !== null),
  );
  if (isRejected) {
    return (
      <Tag
        icon="alert-circle-outline"
        accent="red"
        label={t('marker.rejected')}
      />
    );
  }
  return mayBePending ? <PendingMarker entity={entity} id={id} /> : null;
}
