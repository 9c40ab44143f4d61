import type { IconName } from '../../../components/common';
import { useSyncStatus } from '../../../hooks/api/useSyncStatus';
import { useIsOnline } from '../../../store/connectionStore';
import { getSyncState, type SyncState } from '../syncState';

const STATE_ICONS: Record<SyncState, IconName> = {
  syncing: 'sync-outline',
  rejected: 'alert-circle-outline',
  offline: 'cloud-offline-outline',
  failed: 'cloud-offline-outline',
  pending: 'cloud-upload-outline',
  synced: 'cloud-done-outline',
};

export function useSyncState(): { state: SyncState; icon: IconName } {
  const isOnline = useIsOnline();
  const state = useSyncStatus(status => getSyncState(status, isOnline));
  return { state, icon: STATE_ICONS[state] };
}
