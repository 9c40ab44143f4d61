import type { SqlDatabase, SqlExecutor } from '../platform/storage';
import { createEmitter } from '../utils/emitter';
import { createRecordCache } from './recordCache';
import { selectLiveRecords, selectRecords } from './recordTable';
import { writeRecords, type WriteRequest } from './recordWriter';
import type { Entity, RecordChange, RecordKey, StoredRecord } from './records';

export type ChangeOrigin = 'local' | 'server';

export interface RecordChangeEvent {
  origin: ChangeOrigin;
  entities: ReadonlySet<Entity>;
  changes: readonly RecordChange[];
}

export interface RecordStore {
  listRecords(entity: Entity): Promise<readonly StoredRecord[]>;
  getRecord(key: RecordKey): Promise<StoredRecord | null>;
  /** Commits the whole request with its outbox rows, or nothing. */
  write(request: WriteRequest): Promise<RecordChange[]>;
  /** Runs `operation` in one transaction and publishes the changes that it returns. */
  commit(
    origin: ChangeOrigin,
    operation: (
      transaction: SqlExecutor,
      currentTime: number,
    ) => Promise<RecordChange[]>,
  ): Promise<RecordChange[]>;
  subscribe(listener: (event: RecordChangeEvent) => void): () => void;
}

/** The one path by which records are written. */
export function createRecordStore(
  database: SqlDatabase,
  getCurrentTime: () => number = () => Date.now(),
): RecordStore {
  const cache = createRecordCache(entity =>
    selectLiveRecords(database, entity),
  );
  const emitter = createEmitter<RecordChangeEvent>();

  const commit: RecordStore['commit'] = async (origin, operation) => {
    const changes = await database.runTransaction(transaction =>
      operation(transaction, getCurrentTime()),
    );
    if (changes.length > 0) {
      await cache.applyChanges(changes);
      emitter.emit({
        origin,
        changes,
        entities: new Set(changes.map(change => change.entity)),
      });
    }
    return changes;
  };

  return {
    listRecords: cache.listRecords,
    async getRecord(key) {
      const [stored] = await selectRecords(database, [key]);
      return stored && !stored.record.deleted ? stored.record : null;
    },
    write: request =>
      commit('local', (transaction, currentTime) =>
        writeRecords(transaction, request, currentTime),
      ),
    commit,
    subscribe: emitter.subscribe,
  };
}
