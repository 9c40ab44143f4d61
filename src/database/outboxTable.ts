import type { Schemas } from '../api/types';
import type { SqlExecutor } from '../platform/storage';
import { parseRecordRow, type RecordRow } from './recordTable';
import {
  createId,
  type RecordChange,
  type RecordKey,
  type StoredRecord,
} from './records';
import { encodeKeys, executeForRows, KEY_SUBQUERY } from './sql';

export type Rejection = Schemas['SyncRejection'];

export interface Mutation extends RecordChange {
  id: string;
}

export interface RejectedMutation extends Mutation {
  rejection: Rejection;
  /** Null when the server has never had the record. */
  serverRecord: StoredRecord | null;
}

export interface OutboxEntry extends RecordKey {
  /** Used only when the record has no outbox row yet. */
  serverRecord: StoredRecord | undefined;
}

export interface Batch {
  mutations: Mutation[];
  /** The outbox position after which the next batch starts. */
  lastSequence: number;
}

export interface BatchLimits {
  mutationCount: number;
  /** Total length of the records' JSON. A batch always holds its first mutation. */
  characterCount: number;
}

const OUTBOX_WITH_RECORDS = `outbox JOIN records
  ON records.entity = outbox.entity AND records.id = outbox.record_id`;

/** Gives each record a new mutation id, so that an acknowledgement of the previous one leaves it queued. */
export function enqueueMutations(
  executor: SqlExecutor,
  entries: readonly OutboxEntry[],
): Promise<void> {
  return executeForRows(
    executor,
    entries.map(({ entity, id, serverRecord }) => [
      entity,
      id,
      createId(),
      serverRecord ? JSON.stringify(serverRecord) : null,
    ]),
    placeholders =>
      `INSERT INTO outbox (entity, record_id, mutation_id, server_data) VALUES ${placeholders}
       ON CONFLICT (entity, record_id) DO UPDATE SET
         mutation_id = excluded.mutation_id, rejection = NULL`,
  );
}

/** The oldest mutations after `afterSequence` that are not rejected. */
export async function selectBatch(
  executor: SqlExecutor,
  limits: BatchLimits,
  afterSequence = 0,
): Promise<Batch> {
  const rows = await executor.execute<
    RecordRow & { mutation_id: string; sequence: number }
  >(
    `SELECT sequence, mutation_id, outbox.entity, data FROM ${OUTBOX_WITH_RECORDS}
     WHERE rejection IS NULL AND sequence > ? ORDER BY sequence LIMIT ?`,
    [afterSequence, limits.mutationCount],
  );
  const batch: Batch = { mutations: [], lastSequence: afterSequence };
  let characterCount = 0;
  for (const row of rows) {
    characterCount += row.data.length;
    if (batch.mutations.length > 0 && characterCount > limits.characterCount) {
      break;
    }
    batch.mutations.push({ id: row.mutation_id, ...parseRecordRow(row) });
    batch.lastSequence = row.sequence;
  }
  return batch;
}

/** Returns the ids that it found. The others have been replaced by a later edit. */
export async function deleteMutations(
  executor: SqlExecutor,
  mutationIds: readonly string[],
): Promise<Set<string>> {
  const rows = await executor.execute<{ mutation_id: string }>(
    'DELETE FROM outbox WHERE mutation_id IN (SELECT value FROM json_each(?)) RETURNING mutation_id',
    [JSON.stringify(mutationIds)],
  );
  return new Set(rows.map(row => row.mutation_id));
}

export async function deleteMutationsOfRecords(
  executor: SqlExecutor,
  keys: readonly RecordKey[],
): Promise<void> {
  await executor.execute(
    `DELETE FROM outbox WHERE (entity, record_id) IN ${KEY_SUBQUERY}`,
    [encodeKeys(keys)],
  );
}

export async function markMutationRejected(
  executor: SqlExecutor,
  mutationId: string,
  rejection: Rejection,
): Promise<void> {
  await executor.execute(
    'UPDATE outbox SET rejection = ? WHERE mutation_id = ?',
    [JSON.stringify(rejection), mutationId],
  );
}

/** Queues every rejected mutation again. */
export async function clearRejections(executor: SqlExecutor): Promise<void> {
  await executor.execute(
    'UPDATE outbox SET rejection = NULL WHERE rejection IS NOT NULL',
  );
}

export async function updateServerRecord(
  executor: SqlExecutor,
  { entity, record }: RecordChange,
): Promise<void> {
  await executor.execute(
    'UPDATE outbox SET server_data = ? WHERE entity = ? AND record_id = ?',
    [JSON.stringify(record), entity, record.id],
  );
}

/** Those of `keys` that have a pending or rejected mutation. */
export function selectQueuedKeys(
  executor: SqlExecutor,
  keys: readonly RecordKey[],
): Promise<RecordKey[]> {
  return executor.execute<RecordKey>(
    `SELECT entity, record_id AS id FROM outbox WHERE (entity, record_id) IN ${KEY_SUBQUERY}`,
    [encodeKeys(keys)],
  );
}

export async function selectRejectedMutations(
  executor: SqlExecutor,
): Promise<RejectedMutation[]> {
  const rows = await executor.execute<
    RecordRow & {
      mutation_id: string;
      rejection: string;
      server_data: string | null;
    }
  >(
    `SELECT mutation_id, outbox.entity, data, rejection, server_data FROM ${OUTBOX_WITH_RECORDS}
     WHERE rejection IS NOT NULL ORDER BY sequence`,
  );
  return rows.map(row => ({
    id: row.mutation_id,
    ...parseRecordRow(row),
    rejection: JSON.parse(row.rejection) as Rejection,
    serverRecord:
      row.server_data === null
        ? null
        : (JSON.parse(row.server_data) as StoredRecord),
  }));
}

export type EntityCounts = Partial<Record<RecordKey['entity'], number>>;

/** Pending and rejected mutations per entity. */
export async function countMutations(
  executor: SqlExecutor,
): Promise<EntityCounts> {
  const rows = await executor.execute<{ entity: string; row_count: number }>(
    'SELECT entity, count(*) AS row_count FROM outbox GROUP BY entity',
  );
  return Object.fromEntries(rows.map(row => [row.entity, row.row_count]));
}
