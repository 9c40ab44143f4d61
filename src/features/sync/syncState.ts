import {
  countRejections,
  type SyncStatus,
} from '../../services/sync/syncStatus';

export type SyncState =
  'syncing' | 'rejected' | 'offline' | 'failed' | 'pending' | 'synced';

/** The one fact about `status` that matters most to the agent. */
export function getSyncState(status: SyncStatus, isOnline: boolean): SyncState {
  if (status.isSyncing && isOnline) {
    return 'syncing';
  }
  if (countRejections(status) > 0) {
    return 'rejected';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (status.failure) {
    return 'failed';
  }
  return status.pendingCount > 0 || status.lastSyncedAt === null
    ? 'pending'
    : 'synced';
}
