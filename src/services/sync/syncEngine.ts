import { isAxiosError } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createTokenConfig } from '../../api/endpoints/session';
import { isNetworkError } from '../../api/errors';
import { clearRejections, type BatchLimits } from '../../database/outboxTable';
import type { ChangeOrigin } from '../../database/recordStore';
import { createValueStore } from '../../database/valueStore';
import { createOperationQueue } from '../../utils/operationQueue';
import { discardRejectedMutation } from './discardMutation';
import { createScheduler } from './scheduler';
import type { SyncContext } from './syncContext';
import { downloadMissingImages, syncProfile } from './syncProfile';
import { syncRecords } from './syncRecords';
import {
  INITIAL_SYNC_STATUS,
  LAST_SYNCED_AT_KEY,
  readSyncStatus,
  type SyncFailure,
  type SyncStatus,
} from './syncStatus';

const FULL_BATCH: BatchLimits = { mutationCount: 500, characterCount: 256_000 };
/** Used after a failure, in case the network is too slow to send a full batch within the timeout. */
const SMALL_BATCH: BatchLimits = { mutationCount: 50, characterCount: 25_000 };

export interface SyncEngine {
  statusStore: StoreApi<SyncStatus>;
  /** Reloads the status from the database and returns it. */
  refreshStatus(): Promise<SyncStatus>;
  /** Resolves to whether the run succeeded, and never rejects. */
  syncNow(): Promise<boolean>;
  /** Resolves when this phone has the profile's photo and logo. Rejects with DownloadError. */
  downloadProfileImages(): Promise<void>;
  /** While online, the engine runs at once, after each write, on retries and periodically. */
  setOnline(isOnline: boolean): void;
  retryRejected(): Promise<boolean>;
  discardRejected(mutationId: string): Promise<void>;
  /** Aborts requests, and resolves when the engine no longer touches the database or files. */
  stop(): Promise<void>;
}

type SyncEngineOptions = Omit<SyncContext, 'requestConfig' | 'signal'> & {
  token: string;
};

function classifyFailure(error: unknown): SyncFailure {
  if (isNetworkError(error)) {
    return 'network';
  }
  return isAxiosError(error) ? 'server' : 'phone';
}

export async function createSyncEngine({
  token,
  ...services
}: SyncEngineOptions): Promise<SyncEngine> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const context: SyncContext = {
    ...services,
    signal,
    requestConfig: createTokenConfig(token, signal),
  };
  const { database, profileStore, recordStore } = context;
  const statusStore = createStore<SyncStatus>(() => INITIAL_SYNC_STATUS);
  const enqueueDownload = createOperationQueue();
  let batchLimits = FULL_BATCH;

  async function refreshStatus(): Promise<SyncStatus> {
    statusStore.setState(await readSyncStatus(context));
    return statusStore.getState();
  }

  /** A failed read leaves the previous status, and the next run reports the storage failure. */
  async function tryRefreshStatus(): Promise<void> {
    await refreshStatus().catch(() => undefined);
  }

  async function exchangeRecords(): Promise<void> {
    const limits = batchLimits;
    batchLimits = SMALL_BATCH;
    await syncRecords(context, limits, tryRefreshStatus);
    batchLimits = FULL_BATCH;
    await createValueStore(database).setValue(
      LAST_SYNCED_AT_KEY,
      new Date().toISOString(),
    );
  }

  function downloadProfileImages(): Promise<void> {
    return enqueueDownload(() => downloadMissingImages(context));
  }

  async function runSync(): Promise<boolean> {
    statusStore.setState({ isSyncing: true });
    // A failing image must not hold back the records, nor the other way round.
    const outcomes = await Promise.allSettled([
      exchangeRecords(),
      syncProfile(context).then(downloadProfileImages),
    ]);
    const [failure = null] = outcomes.flatMap(outcome =>
      outcome.status === 'rejected' ? [classifyFailure(outcome.reason)] : [],
    );
    await tryRefreshStatus();
    statusStore.setState({ isSyncing: false, failure });
    return failure === null;
  }

  const scheduler = createScheduler(runSync);

  function handleChange(origin: ChangeOrigin): void {
    if (origin === 'local') {
      tryRefreshStatus();
      scheduler.runSoon();
    }
  }

  recordStore.subscribe(({ origin }) => handleChange(origin));
  profileStore.subscribe(handleChange);
  await refreshStatus();

  return {
    statusStore,
    refreshStatus,
    syncNow: scheduler.runNow,
    downloadProfileImages,
    setOnline: scheduler.setEnabled,
    async retryRejected() {
      await clearRejections(database);
      return scheduler.runNow();
    },
    async discardRejected(mutationId) {
      await recordStore.commit('local', (transaction, currentTime) =>
        discardRejectedMutation(transaction, mutationId, currentTime),
      );
    },
    async stop() {
      abortController.abort();
      await scheduler.stop();
      await enqueueDownload(() => Promise.resolve());
    },
  };
}
