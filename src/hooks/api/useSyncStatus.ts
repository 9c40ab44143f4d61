import { createStore, useStore } from 'zustand';
import { useAccount } from '../../services/account';
import {
  INITIAL_SYNC_STATUS,
  type SyncStatus,
} from '../../services/sync/syncStatus';

const visitorStatusStore = createStore<SyncStatus>(() => INITIAL_SYNC_STATUS);

/** `selectValue` must return a primitive or a part of the status, as with any Zustand selector. */
export function useSyncStatus<Value>(
  selectValue: (status: SyncStatus) => Value,
): Value {
  return useStore(
    useAccount()?.syncEngine.statusStore ?? visitorStatusStore,
    selectValue,
  );
}

/** True while a new phone fetches the account's records, when an empty list does not mean no records. */
export function useIsRestoring(): boolean {
  return useSyncStatus(
    status => status.isSyncing && status.lastSyncedAt === null,
  );
}
