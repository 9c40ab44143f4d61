import type { Schemas } from '../../api/types';
import {
  deleteMutations,
  deleteMutationsOfRecords,
  markMutationRejected,
  selectQueuedKeys,
  selectRejectedMutations,
  updateServerRecord,
  type Mutation,
} from '../../database/outboxTable';
import { upsertRecords } from '../../database/recordTable';
import { isOwnedByClient, writeRecords } from '../../database/recordWriter';
import {
  ENTITIES,
  formatRecordKey,
  getRecordKey,
  type RecordChange,
} from '../../database/records';
import type { SqlExecutor } from '../../platform/storage';

/** `results` has one entry for each mutation of `batch`, in order. */
async function applyResults(
  transaction: SqlExecutor,
  batch: Mutation[],
  results: Schemas['SyncResult'][],
): Promise<void> {
  for (const { id, reason } of results) {
    if (reason) {
      await markMutationRejected(transaction, id, reason);
    }
  }
  const acknowledged = batch.filter(
    (_, index) => results[index]?.status !== 'rejected',
  );
  const deletedIds = await deleteMutations(
    transaction,
    acknowledged.map(mutation => mutation.id),
  );
  for (const editedInFlight of acknowledged.filter(
    mutation => !deletedIds.has(mutation.id),
  )) {
    await updateServerRecord(transaction, editedInFlight);
  }
}

/** The server deletes every other record of a deleted client, but has never stored these. */
async function removeRejectedOrphans(
  transaction: SqlExecutor,
  tombstones: RecordChange[],
  currentTime: number,
): Promise<RecordChange[]> {
  const clientIds = new Set<unknown>(
    tombstones
      .filter(({ entity }) => entity === 'client')
      .map(({ record }) => record.id),
  );
  const removals = (await selectRejectedMutations(transaction))
    .filter(
      ({ entity, record }) =>
        isOwnedByClient(entity) && clientIds.has(record.clientId),
    )
    .map(getRecordKey);
  return writeRecords(transaction, { removals }, currentTime);
}

/**
 * Stores the outcome of one exchange and returns the records that changed on the phone.
 * A pulled record yields to a queued edit, which the server will rule on; a tombstone does not.
 */
export async function applyResponse(
  transaction: SqlExecutor,
  batch: Mutation[],
  response: Schemas['SyncResponse'],
  currentTime: number,
): Promise<RecordChange[]> {
  await applyResults(transaction, batch, response.results);

  // A newer server may know entities that this version of the app does not.
  const pulledChanges: RecordChange[] = response.changes.filter(({ entity }) =>
    ENTITIES.includes(entity),
  );
  const tombstones = pulledChanges.filter(({ record }) => record.deleted);
  await deleteMutationsOfRecords(transaction, tombstones.map(getRecordKey));

  const queuedKeys = await selectQueuedKeys(
    transaction,
    pulledChanges.map(getRecordKey),
  );
  const queuedMapKeys = new Set(
    queuedKeys.map(({ entity, id }) => formatRecordKey(entity, id)),
  );
  const changes: RecordChange[] = [];
  for (const change of pulledChanges) {
    const mapKey = formatRecordKey(change.entity, change.record.id);
    if (queuedMapKeys.has(mapKey)) {
      await updateServerRecord(transaction, change);
    } else {
      changes.push(change);
    }
  }
  await upsertRecords(transaction, changes);
  return changes.concat(
    await removeRejectedOrphans(transaction, tombstones, currentTime),
  );
}
