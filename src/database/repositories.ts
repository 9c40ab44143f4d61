import type { RecordStore } from './recordStore';
import type { RecordSave, RecordUpdate, WriteRequest } from './recordWriter';
import {
  ENTITIES,
  type Entity,
  type RecordDraft,
  type RecordOf,
  type RecordPatch,
} from './records';

export interface Repository<E extends Entity> {
  /** Unsorted, without deleted records. The array is the same object until a record changes. */
  list(): Promise<readonly RecordOf<E>[]>;
  get(id: string): Promise<RecordOf<E> | null>;
  /** Creates a record, or merges `draft` onto the stored record with its id. */
  save(draft: RecordDraft<E>): Promise<RecordOf<E>>;
  saveMany(drafts: readonly RecordDraft<E>[]): Promise<RecordOf<E>[]>;
  update(patch: RecordPatch<E>): Promise<RecordOf<E>>;
  /** A deletion is final. Deleting a client also deletes or unlinks the records that refer to it. */
  remove(id: string): Promise<void>;
  removeMany(ids: readonly string[]): Promise<void>;
}

export type Repositories = { [E in Entity]: Repository<E> };

/** The store keeps JSON of every entity alike. This is where it gets its type back. */
function createRepository<E extends Entity>(
  store: RecordStore,
  entity: E,
): Repository<E> {
  async function writeRecords(request: WriteRequest): Promise<RecordOf<E>[]> {
    const changes = await store.write(request);
    return changes.map(change => change.record as unknown as RecordOf<E>);
  }

  function saveMany(drafts: readonly RecordDraft<E>[]): Promise<RecordOf<E>[]> {
    return writeRecords({
      saves: drafts.map(draft => ({ entity, draft }) as RecordSave),
    });
  }

  async function writeRecord(request: WriteRequest): Promise<RecordOf<E>> {
    const [record] = await writeRecords(request);
    return record as RecordOf<E>;
  }

  async function removeMany(ids: readonly string[]): Promise<void> {
    await store.write({ removals: ids.map(id => ({ entity, id })) });
  }

  return {
    list: async () =>
      (await store.listRecords(entity)) as unknown as readonly RecordOf<E>[],
    get: async id =>
      (await store.getRecord({ entity, id })) as RecordOf<E> | null,
    save: draft => writeRecord({ saves: [{ entity, draft } as RecordSave] }),
    saveMany,
    update: patch =>
      writeRecord({ updates: [{ entity, patch } as RecordUpdate] }),
    remove: id => removeMany([id]),
    removeMany,
  };
}

export function createRepositories(store: RecordStore): Repositories {
  return Object.fromEntries(
    ENTITIES.map(entity => [entity, createRepository(store, entity)]),
  ) as Repositories;
}
