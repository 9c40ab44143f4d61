import type { EntityCounts } from '../../database/outboxTable';
import { countRejections, INITIAL_SYNC_STATUS } from '../sync/syncStatus';
import type { Account } from './openAccount';

/** What exists only on this phone. */
export interface UnsyncedSummary {
  /** Pending and rejected changes per entity. */
  recordCounts: EntityCounts;
  /** A profile edit, photo or logo that the server does not have. */
  hasProfileChange: boolean;
  /** Creations made from the agent's own pictures, which are never synced. */
  localCreationCount: number;
  /** Changes that a sync would save. */
  pendingCount: number;
  rejectedCount: number;
}

export async function getUnsyncedSummary(
  account: Account | null,
): Promise<UnsyncedSummary> {
  const status = account
    ? await account.syncEngine.refreshStatus()
    : INITIAL_SYNC_STATUS;
  const creations = account ? await account.repositories.creation.list() : [];
  return {
    recordCounts: status.unsyncedCounts,
    hasProfileChange:
      status.profileStatus !== 'synced' || status.rejectedImages.length > 0,
    localCreationCount: creations.filter(
      creation => creation.templateId === null,
    ).length,
    pendingCount: status.pendingCount,
    rejectedCount: countRejections(status),
  };
}

export function hasUnsyncedData(summary: UnsyncedSummary): boolean {
  return (
    summary.pendingCount + summary.rejectedCount + summary.localCreationCount >
    0
  );
}
