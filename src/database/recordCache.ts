import type { Entity, RecordChange, StoredRecord } from './records';

interface EntityCache {
  recordsById: Map<string, StoredRecord>;
  /** Built on the first read after a change. */
  list: readonly StoredRecord[] | null;
}

interface RecordCache {
  listRecords(entity: Entity): Promise<readonly StoredRecord[]>;
  applyChanges(changes: readonly RecordChange[]): Promise<void>;
}

/** Loads an entity once and then follows committed changes, so that a save parses no other record. */
export function createRecordCache(
  loadRecords: (entity: Entity) => Promise<StoredRecord[]>,
): RecordCache {
  const caches = new Map<Entity, Promise<EntityCache>>();

  async function loadCache(entity: Entity): Promise<EntityCache> {
    try {
      const list = await loadRecords(entity);
      return {
        list,
        recordsById: new Map(list.map(record => [record.id, record])),
      };
    } catch (error) {
      caches.delete(entity);
      throw error;
    }
  }

  function updateCache(cache: EntityCache, records: StoredRecord[]): void {
    for (const record of records) {
      if (record.deleted) {
        cache.recordsById.delete(record.id);
      } else {
        cache.recordsById.set(record.id, record);
      }
      cache.list = null;
    }
  }

  return {
    async listRecords(entity) {
      const pendingCache = caches.get(entity) ?? loadCache(entity);
      caches.set(entity, pendingCache);
      const cache = await pendingCache;
      cache.list ??= [...cache.recordsById.values()];
      return cache.list;
    },
    async applyChanges(changes) {
      // A failed load leaves no cache to update.
      await Promise.allSettled(
        [...caches].map(async ([entity, pendingCache]) => {
          const records = changes
            .filter(change => change.entity === entity)
            .map(change => change.record);
          updateCache(await pendingCache, records);
        }),
      );
    },
  };
}
