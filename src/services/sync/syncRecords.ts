import { postSync } from '../../api/endpoints/sync';
import {
  enqueueMutations,
  selectBatch,
  type BatchLimits,
} from '../../database/outboxTable';
import { selectAllRecords } from '../../database/recordTable';
import { isLocalOnly } from '../../database/recordWriter';
import { getRecordKey } from '../../database/records';
import { createValueStore } from '../../database/valueStore';
import type { SqlExecutor } from '../../platform/storage';
import { applyResponse } from './applyResponse';
import type { SyncContext } from './syncContext';

const CHECKPOINT_KEY = 'sync.checkpoint';

interface Checkpoint {
  cursor: number;
  syncEpoch?: string;
}

/** Each record keeps its `updatedAt`, so the newest version on any phone wins again. */
async function enqueueAllRecords(transaction: SqlExecutor): Promise<void> {
  const changes = (await selectAllRecords(transaction)).filter(
    change => !isLocalOnly(change),
  );
  await enqueueMutations(
    transaction,
    changes.map(change => ({
      ...getRecordKey(change),
      serverRecord: change.record,
    })),
  );
}

/**
 * Exchanges batches until the outbox has only rejected mutations and the server has no more changes.
 * Each response commits together with its cursor, so an interruption at any point loses nothing.
 */
export async function syncRecords(
  { database, recordStore, apiClient, requestConfig }: SyncContext,
  limits: BatchLimits,
  onBatchCommitted: () => void,
): Promise<void> {
  let checkpoint = (await createValueStore(database).getValue<Checkpoint>(
    CHECKPOINT_KEY,
  )) ?? { cursor: 0 };
  let batch = await selectBatch(database, limits);
  let hasMore = true;

  while (hasMore || batch.length > 0) {
    const response = await postSync(
      apiClient,
      { ...checkpoint, skipEcho: true, mutations: batch },
      requestConfig,
    );
    if (response.results.length !== batch.length) {
      throw new Error(
        `POST /sync returned ${response.results.length} results for ${batch.length} mutations`,
      );
    }
    const { cursor, syncEpoch } = response;
    const isServerRestored =
      checkpoint.syncEpoch !== undefined && checkpoint.syncEpoch !== syncEpoch;
    const nextCheckpoint = { cursor: isServerRestored ? 0 : cursor, syncEpoch };

    await recordStore.commit('server', async (transaction, currentTime) => {
      await createValueStore(transaction).setValue(
        CHECKPOINT_KEY,
        nextCheckpoint,
      );
      if (isServerRestored) {
        await enqueueAllRecords(transaction);
        return [];
      }
      return applyResponse(transaction, batch, response, currentTime);
    });
    onBatchCommitted();

    checkpoint = nextCheckpoint;
    hasMore = response.hasMore || isServerRestored;
    batch = await selectBatch(database, limits);
  }
}
