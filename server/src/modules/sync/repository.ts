import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../../database/connection.js';
import { getClientId, type RecordKey, type StoredChange } from './changes.js';
import type { Client } from './recordSchemas.js';
import type { Change } from './schemas.js';

const MAX_PAGE_ROW_COUNT = 1000;
/** A page must arrive within the app's 10 s timeout on a slow network. Its last record may exceed this. */
const MAX_PAGE_BYTE_COUNT = 512 * 1024;

export interface ChangePage {
  changes: Change[];
  cursor: number;
  hasMore: boolean;
}

/**
 * Binds `values` as one parameter of lines, which is cheaper than escaping an array. No value may
 * hold a line break; ids and the output of `JSON.stringify` never do. An empty value becomes NULL.
 */
function toTextArray(values: (string | null)[]): RawBuilder<string[]> {
  return sql`string_to_array(${values.join('\n')}, chr(10), '')`;
}

export async function getSyncEpoch(database: Database): Promise<string> {
  const { epoch } = await database
    .selectFrom('syncEpoch')
    .select('epoch')
    .executeTakeFirstOrThrow();
  return epoch;
}

export async function rotateSyncEpoch(database: Database): Promise<string> {
  const { epoch } = await database
    .updateTable('syncEpoch')
    .set({ epoch: sql`gen_random_uuid()` })
    .returning('epoch')
    .executeTakeFirstOrThrow();
  return epoch;
}

/** Returns the account's last revision and holds its row lock until the transaction ends. */
export async function lockRevision(
  transaction: Database,
  accountId: string,
): Promise<number> {
  const { revision } = await transaction
    .insertInto('syncRevisions')
    .values({ accountId })
    .onConflict(conflict =>
      conflict
        .column('accountId')
        .doUpdateSet({ revision: sql`sync_revisions.revision` }),
    )
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

/** Selects the records with `keys`, and the records that refer to one of `clientIds`. */
export async function selectRecords(
  database: Database,
  accountId: string,
  keys: RecordKey[],
  clientIds: string[],
): Promise<StoredChange[]> {
  // LATERAL with LIMIT forces an index lookup per key. Statistics lag during a first upload,
  // and the planner would otherwise scan the whole account for every batch.
  const { rows } = await sql<StoredChange>`
    select stored.* from unnest(${toTextArray(keys.map(key => key.entity))}, ${toTextArray(keys.map(key => key.id))}::uuid[]) as key (entity, id),
      lateral (
        select entity, data as record, mutation_ids from sync_records
        where account_id = ${accountId} and entity = key.entity and id = key.id limit 1
      ) as stored
    union all
    select entity, data, mutation_ids from sync_records where account_id = ${accountId} and client_id = any(${clientIds}::uuid[])
  `.execute(database);
  return rows;
}

/** Stores `changes` under the revisions that follow `lastRevision`. Their keys must be distinct. */
export async function upsertRecords(
  transaction: Database,
  accountId: string,
  lastRevision: number,
  changes: StoredChange[],
): Promise<void> {
  await sql`
    with new_revision as (
      update sync_revisions set revision = ${lastRevision + changes.length} where account_id = ${accountId}
    )
    insert into sync_records (account_id, entity, id, client_id, data, mutation_ids, revision)
    select ${accountId}, entity, id::uuid, client_id::uuid, data::json, string_to_array(mutation_ids, ','), ${lastRevision} + position
    from unnest(
      ${toTextArray(changes.map(change => change.entity))},
      ${toTextArray(changes.map(change => change.record.id))},
      ${toTextArray(changes.map(change => getClientId(change.record)))},
      ${toTextArray(changes.map(change => change.mutationIds.join(',')))},
      ${toTextArray(changes.map(change => JSON.stringify(change.record)))}
    ) with ordinality as change (entity, id, client_id, mutation_ids, data, position)
    on conflict (account_id, entity, id) do update
      set client_id = excluded.client_id, data = excluded.data, mutation_ids = excluded.mutation_ids, revision = excluded.revision
  `.execute(transaction);
}

/** `revision > 0` repeats the predicate of the revision index. */
export async function selectChangePage(
  database: Database,
  accountId: string,
  cursor: number,
): Promise<ChangePage> {
  const { rows } = await sql<
    Change & { revision: number; lastRevision: number }
  >`
    select entity, record, revision, (select revision from sync_revisions where account_id = ${accountId}) as last_revision
    from (
      select entity, data as record, revision,
        sum(octet_length(data::text)) over (order by revision rows between unbounded preceding and 1 preceding) as byte_offset
      from sync_records
      where account_id = ${accountId} and revision > ${cursor} and revision > 0 order by revision limit ${MAX_PAGE_ROW_COUNT}
    ) as candidate
    where coalesce(byte_offset, 0) < ${MAX_PAGE_BYTE_COUNT}
    order by revision
  `.execute(database);
  const lastRow = rows.at(-1);
  return {
    changes: rows.map(({ entity, record }) => ({ entity, record })),
    cursor: lastRow?.revision ?? cursor,
    hasMore: lastRow !== undefined && lastRow.revision < lastRow.lastRevision,
  };
}

export async function selectClientsByPhone(
  database: Database,
  accountId: string,
  phone: string,
): Promise<Client[]> {
  const { rows } = await sql<{ data: Client }>`
    select data from sync_records where account_id = ${accountId} and entity = 'client' and data ->> 'phone' = ${phone} order by revision
  `.execute(database);
  return rows.map(row => row.data);
}
