import type { SqlExecutor } from '../platform/storage';
import type { Entity, RecordChange, RecordKey, StoredRecord } from './records';
import { encodeKeys, executeForRows, KEY_SUBQUERY } from './sql';

export interface RecordRow {
  entity: Entity;
  data: string;
}

export function parseRecordRow(row: RecordRow): RecordChange {
  return { entity: row.entity, record: JSON.parse(row.data) as StoredRecord };
}

/** Includes tombstones. Unknown keys are left out. */
export async function selectRecords(
  executor: SqlExecutor,
  keys: readonly RecordKey[],
): Promise<RecordChange[]> {
  if (keys.length === 0) {
    return [];
  }
  const rows = await executor.execute<RecordRow>(
    `SELECT entity, data FROM records WHERE (entity, id) IN ${KEY_SUBQUERY}`,
    [encodeKeys(keys)],
  );
  return rows.map(parseRecordRow);
}

/** Includes tombstones. Rows come in insertion order, so a client precedes its policies. */
export async function selectAllRecords(
  executor: SqlExecutor,
): Promise<RecordChange[]> {
  const rows = await executor.execute<RecordRow>(
    'SELECT entity, data FROM records ORDER BY rowid',
  );
  return rows.map(parseRecordRow);
}

export async function selectLiveRecords(
  executor: SqlExecutor,
  entity: Entity,
): Promise<StoredRecord[]> {
  const rows = await executor.execute<{ data: string }>(
    'SELECT data FROM records WHERE entity = ? AND is_deleted = 0',
    [entity],
  );
  return rows.map(row => JSON.parse(row.data) as StoredRecord);
}

export async function selectRecordsOfClients(
  executor: SqlExecutor,
  clientIds: readonly string[],
): Promise<RecordChange[]> {
  if (clientIds.length === 0) {
    return [];
  }
  const rows = await executor.execute<RecordRow>(
    'SELECT entity, data FROM records WHERE client_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(clientIds)],
  );
  return rows.map(parseRecordRow);
}

export function upsertRecords(
  executor: SqlExecutor,
  changes: readonly RecordChange[],
): Promise<void> {
  return executeForRows(
    executor,
    changes.map(({ entity, record }) => [
      entity,
      record.id,
      record.clientId ?? null,
      record.deleted ? 1 : 0,
      JSON.stringify(record),
    ]),
    placeholders =>
      `INSERT INTO records (entity, id, client_id, is_deleted, data) VALUES ${placeholders}
       ON CONFLICT (entity, id) DO UPDATE SET
         client_id = excluded.client_id, is_deleted = excluded.is_deleted, data = excluded.data`,
  );
}
