import {
  countMutations,
  selectRejectedMutations,
  type EntityCounts,
  type RejectedMutation,
} from '../../database/outboxTable';
import {
  PROFILE_IMAGE_NAMES,
  type ImageRejection,
  type ProfileImageName,
} from '../../database/profileStore';
import { createValueStore } from '../../database/valueStore';
import type { SyncContext } from './syncContext';

export const LAST_SYNCED_AT_KEY = 'sync.lastSyncedAt';

/** `phone` covers a failed local write, such as on a full disk, and a failed image download. */
export type SyncFailure = 'network' | 'server' | 'phone';

/** The part of the status that the database holds. */
interface StoredSyncStatus {
  /** Null until the first complete exchange, such as while a new phone restores. */
  lastSyncedAt: string | null;
  /** Changes that wait to be sent, including the profile. */
  pendingCount: number;
  /** Pending and rejected records per entity. */
  unsyncedCounts: EntityCounts;
  rejectedMutations: RejectedMutation[];
  profileStatus: 'synced' | 'pending' | 'rejected';
  rejectedImages: { name: ProfileImageName; rejection: ImageRejection }[];
}

export interface SyncStatus extends StoredSyncStatus {
  isSyncing: boolean;
  /** Why the last run failed. */
  failure: SyncFailure | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isSyncing: false,
  failure: null,
  lastSyncedAt: null,
  pendingCount: 0,
  unsyncedCounts: {},
  rejectedMutations: [],
  profileStatus: 'synced',
  rejectedImages: [],
};

export function countRejections(status: StoredSyncStatus): number {
  const profileCount = status.profileStatus === 'rejected' ? 1 : 0;
  return (
    status.rejectedMutations.length +
    status.rejectedImages.length +
    profileCount
  );
}

export async function readSyncStatus({
  database,
  profileStore,
}: SyncContext): Promise<StoredSyncStatus> {
  const [lastSyncedAt, unsyncedCounts, rejectedMutations, profile] =
    await Promise.all([
      createValueStore(database).getValue<string>(LAST_SYNCED_AT_KEY),
      countMutations(database),
      selectRejectedMutations(database),
      profileStore.getProfile(),
    ]);
  const profileStatus = profile?.syncStatus ?? 'synced';
  const mutationCount = Object.values(unsyncedCounts).reduce(
    (sum, count) => sum + count,
    0,
  );
  return {
    lastSyncedAt,
    pendingCount:
      mutationCount -
      rejectedMutations.length +
      (profileStatus === 'pending' ? 1 : 0),
    unsyncedCounts,
    rejectedMutations,
    profileStatus,
    rejectedImages: PROFILE_IMAGE_NAMES.flatMap(name => {
      const rejection = profile?.[name].rejection;
      return rejection ? [{ name, rejection }] : [];
    }),
  };
}
