import { clampUpdatedAt } from '../../utils/timestamps.js';
import {
  formatRecordKey,
  getChangeKey,
  getClientId,
  type IncomingChange,
  type StoredChange,
} from './changes.js';
import type { Entity } from './recordSchemas.js';
import type { Change, SyncRecord } from './schemas.js';

/** These are deleted with their client. Other entities only lose the link. */
const CLIENT_OWNED_ENTITIES: readonly Entity[] = [
  'policy',
  'goal',
  'needsAnalysis',
];

export interface MergeResult {
  /** The outcome of each incoming change, in order. */
  statuses: ('applied' | 'superseded')[];
  /** The records to store, one per key. */
  writes: StoredChange[];
}

/** A clamped time is later than `stored`, because the device's own time was. */
function clampRecordTime(
  record: SyncRecord,
  stored: SyncRecord | undefined,
  now: Date,
): SyncRecord {
  const claimedTime = new Date(record.updatedAt);
  if (clampUpdatedAt(claimedTime, now) === claimedTime) {
    return record;
  }
  const earliestTime = stored ? Date.parse(stored.updatedAt) + 1 : 0;
  return {
    ...record,
    updatedAt: new Date(Math.max(now.getTime(), earliestTime)).toISOString(),
  };
}

/** Positive when `incoming` wins, and 0 when both are the same. Content breaks a tie, so arrival order has no effect. */
function compareVersions(incoming: SyncRecord, stored: SyncRecord): number {
  if (incoming.deleted || stored.deleted) {
    return Number(incoming.deleted) - Number(stored.deleted);
  }
  const timeDifference =
    Date.parse(incoming.updatedAt) - Date.parse(stored.updatedAt);
  if (timeDifference !== 0) {
    return timeDifference;
  }
  return Buffer.compare(
    Buffer.from(JSON.stringify(incoming)),
    Buffer.from(JSON.stringify(stored)),
  );
}

/** Keeps `updatedAt`, so that the unlinking does not outrank a concurrent edit. */
function detachFromClient({ entity, record }: Change): SyncRecord {
  if (CLIENT_OWNED_ENTITIES.includes(entity)) {
    return { id: record.id, updatedAt: record.updatedAt, deleted: true };
  }
  const personalFields =
    entity === 'shareEvent' ? { recipientPhone: null } : {};
  return { ...record, clientId: null, ...personalFields } as SyncRecord;
}

/**
 * Applies last-write-wins and final deletion. `storedChanges` must hold the stored version of each
 * incoming record, each client that one refers to, and each record of a client that one deletes.
 */
export function mergeChanges(
  storedChanges: StoredChange[],
  incomingChanges: IncomingChange[],
  now: Date,
): MergeResult {
  const current = new Map(
    storedChanges.map(change => [getChangeKey(change), change]),
  );
  const writes = new Map<string, StoredChange>();

  function writeChange(key: string, change: StoredChange): void {
    current.set(key, change);
    writes.set(key, change);
  }

  function hasDeletedClient(record: SyncRecord): boolean {
    const clientId = getClientId(record);
    return (
      clientId !== null &&
      current.get(formatRecordKey('client', clientId))?.record.deleted === true
    );
  }

  /** Returns false when the change loses to the stored version. */
  function applyChange(change: IncomingChange): boolean {
    const key = getChangeKey(change);
    const { record: storedRecord, mutationIds = [] } = current.get(key) ?? {};
    if (mutationIds.includes(change.mutationId)) {
      return true;
    }
    const record = clampRecordTime(change.record, storedRecord, now);
    const comparison = storedRecord ? compareVersions(record, storedRecord) : 1;
    if (comparison > 0) {
      writeChange(key, {
        entity: change.entity,
        record,
        mutationIds: [...mutationIds, change.mutationId],
      });
    }
    return comparison >= 0;
  }

  const isWinner = incomingChanges.map(applyChange);

  // This covers the stored records of a client deleted now, and new records of a client deleted earlier.
  for (const [key, change] of current) {
    if (hasDeletedClient(change.record)) {
      writeChange(key, { ...change, record: detachFromClient(change) });
    }
  }

  const statuses = incomingChanges.map(({ entity, record }, index) => {
    const isDeletedWithClient =
      CLIENT_OWNED_ENTITIES.includes(entity) && hasDeletedClient(record);
    return isWinner[index] && !isDeletedWithClient ? 'applied' : 'superseded';
  });
  return { statuses, writes: [...writes.values()] };
}
