import { postSync } from '../../api/endpoints/sync';
import type { Schemas } from '../../api/types';
import {
  enqueueMutations,
  selectBatch,
  type Batch,
  type BatchLimits,
  type Mutation,
} from '../../database/outboxTable';
import { selectAllRecords } from '../../database/recordTable';
import { isLocalOnly } from '../../database/recordWriter';
import { getRecordKey } from '../../database/records';
import { createValueStore } from '../../database/valueStore';
import type { SqlExecutor } from '../../platform/storage';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { applyResponse } from './applyResponse';
import type { SyncContext } from './syncContext';

const CHECKPOINT_KEY = 'sync.checkpoint';

interface Checkpoint {
  cursor: number;
  syncEpoch?: string;
}

interface Exchange {
  mutations: Mutation[];
  response: Schemas['SyncResponse'];
  isServerRestored: boolean;
  nextCheckpoint: Checkpoint;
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

async function exchangeBatch(
  { apiClient, requestConfig }: SyncContext,
  checkpoint: Checkpoint,
  { mutations }: Batch,
): Promise<Exchange> {
  const response = await postSync(
    apiClient,
    { ...checkpoint, skipEcho: true, mutations },
    requestConfig,
  );
  if (response.results.length !== mutations.length) {
    throw new Error(
      `POST /sync returned ${response.results.length} results for ${mutations.length} mutations`,
    );
  }
  const { cursor, syncEpoch } = response;
  const isServerRestored =
    checkpoint.syncEpoch !== undefined && checkpoint.syncEpoch !== syncEpoch;
  return {
    mutations,
    response,
    isServerRestored,
    nextCheckpoint: { cursor: isServerRestored ? 0 : cursor, syncEpoch },
  };
}

/** Its caller awaits the result later, and until then a failure must not count as unhandled. */
function startExchange(
  context: SyncContext,
  checkpoint: Checkpoint,
  batch: Batch,
): Promise<Exchange> {
  const exchange = exchangeBatch(context, checkpoint, batch);
  exchange.catch(() => undefined);
  return exchange;
}

/** A response commits together with its cursor, so an interruption at any point loses nothing. */
async function commitExchange(
  { recordStore }: SyncContext,
  exchange: Exchange,
): Promise<void> {
  await recordStore.commit('server', async (transaction, currentTime) => {
    await createValueStore(transaction).setValue(
      CHECKPOINT_KEY,
      exchange.nextCheckpoint,
    );
    if (exchange.isServerRestored) {
      await enqueueAllRecords(transaction);
      return [];
    }
    return applyResponse(
      transaction,
      exchange.mutations,
      exchange.response,
      currentTime,
    );
  });
}

/**
 * Sends the outbox from `firstBatch` to its end and pulls every page. One request is in flight at a
 * time; meanwhile the previous response is committed and the next batch is read.
 */
async function exchangeBatches(
  context: SyncContext,
  limits: BatchLimits,
  firstBatch: Batch,
  onBatchCommitted: () => void,
): Promise<{ isServerRestored: boolean }> {
  const { database } = context;
  const checkpoint =
    await createValueStore(database).getValue<Checkpoint>(CHECKPOINT_KEY);
  let batch = firstBatch;
  let pendingExchange = startExchange(
    context,
    checkpoint ?? { cursor: 0 },
    batch,
  );

  while (true) {
    batch = await selectBatch(database, limits, batch.lastSequence);
    const exchange = await pendingExchange;
    const { isServerRestored, nextCheckpoint, response } = exchange;
    const hasNextRequest =
      !isServerRestored && (response.hasMore || batch.mutations.length > 0);
    if (hasNextRequest) {
      pendingExchange = startExchange(context, nextCheckpoint, batch);
      await yieldToEventLoop();
    }
    await commitExchange(context, exchange);
    onBatchCommitted();
    if (!hasNextRequest) {
      return { isServerRestored };
    }
  }
}

/** Exchanges batches until the outbox has only rejected mutations and the server has no more changes. */
export async function syncRecords(
  context: SyncContext,
  limits: BatchLimits,
  onBatchCommitted: () => void,
): Promise<void> {
  let batch = await selectBatch(context.database, limits);
  let needsPull = true;
  // A record that is edited during a pass keeps its outbox position, so it needs another pass.
  while (needsPull || batch.mutations.length > 0) {
    const pass = await exchangeBatches(
      context,
      limits,
      batch,
      onBatchCommitted,
    );
    needsPull = pass.isServerRestored;
    batch = await selectBatch(context.database, limits);
  }
}
