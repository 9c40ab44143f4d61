import { isDeepStrictEqual } from 'node:util';

import type { Database } from '../../database/connection.js';
import {
  formatRecordKey,
  getChangeKey,
  getClientId,
  parseMutation,
  type IncomingChange,
  type RecordKey,
  type StoredChange,
} from './changes.js';
import { mergeChanges, type MergeResult } from './merge.js';
import {
  getSyncEpoch,
  lockRevision,
  selectChangePage,
  selectRecords,
  upsertRecords,
} from './repository.js';
import type {
  Change,
  Mutation,
  MutationResult,
  SyncRequest,
  SyncResponse,
} from './schemas.js';

interface PushOutcome {
  results: MutationResult[];
  /** The records as they were sent, by key. */
  sentRecords: Map<string, unknown>;
  /** The records of valid mutations that got no new revision. */
  unchangedKeys: RecordKey[];
}

function selectAffectedRecords(
  transaction: Database,
  accountId: string,
  changes: Change[],
): Promise<StoredChange[]> {
  const linkedClientIds = new Set(
    changes.flatMap(({ record }) => getClientId(record) ?? []),
  );
  const keys: RecordKey[] = [
    ...changes.map(({ entity, record }) => ({ entity, id: record.id })),
    ...[...linkedClientIds].map(id => ({ entity: 'client' as const, id })),
  ];
  const deletedClientIds = changes
    .filter(({ entity, record }) => entity === 'client' && record.deleted)
    .map(({ record }) => record.id);
  return selectRecords(transaction, accountId, keys, deletedClientIds);
}

/** Merges `changes` into the account. `lastRevision` comes from `lockRevision` in the same transaction. */
export async function writeChanges(
  transaction: Database,
  accountId: string,
  lastRevision: number,
  changes: IncomingChange[],
): Promise<MergeResult> {
  const storedChanges = await selectAffectedRecords(
    transaction,
    accountId,
    changes,
  );
  const mergeResult = mergeChanges(storedChanges, changes, new Date());
  if (mergeResult.writes.length > 0) {
    await upsertRecords(
      transaction,
      accountId,
      lastRevision,
      mergeResult.writes,
    );
  }
  return mergeResult;
}

async function commitChanges(
  database: Database,
  accountId: string,
  changes: IncomingChange[],
): Promise<MergeResult> {
  if (changes.length === 0) {
    return { statuses: [], writes: [] };
  }
  return database
    .transaction()
    .execute(async transaction =>
      writeChanges(
        transaction,
        accountId,
        await lockRevision(transaction, accountId),
        changes,
      ),
    );
}

async function pushMutations(
  database: Database,
  accountId: string,
  mutations: Mutation[],
): Promise<PushOutcome> {
  const sentRecords = new Map<string, unknown>();
  const changes: IncomingChange[] = [];
  const outcomes = mutations.map(mutation => {
    const parsed = parseMutation(mutation);
    if ('rejection' in parsed) {
      return { id: mutation.id, reason: parsed.rejection };
    }
    sentRecords.set(getChangeKey(parsed.change), mutation.record);
    changes.push({ ...parsed.change, mutationId: mutation.id });
    return { id: mutation.id, changeIndex: changes.length - 1 };
  });

  const { statuses, writes } = await commitChanges(
    database,
    accountId,
    changes,
  );
  const writtenKeys = new Set(writes.map(getChangeKey));
  return {
    results: outcomes.map(({ id, reason, changeIndex = -1 }) => ({
      id,
      status: statuses[changeIndex] ?? 'rejected',
      reason,
    })),
    sentRecords,
    unchangedKeys: changes
      .filter(change => !writtenKeys.has(getChangeKey(change)))
      .map(({ entity, record }) => ({ entity, id: record.id })),
  };
}

/** The version that beat a mutation, or followed a replayed one, may lie before the device's cursor. */
async function selectMissingWinners(
  database: Database,
  accountId: string,
  keys: RecordKey[],
  pageChanges: Change[],
): Promise<Change[]> {
  const missingKeys = new Map(
    keys.map(key => [formatRecordKey(key.entity, key.id), key]),
  );
  pageChanges.forEach(change => missingKeys.delete(getChangeKey(change)));
  const winners =
    missingKeys.size > 0
      ? await selectRecords(database, accountId, [...missingKeys.values()], [])
      : [];
  return winners.map(({ entity, record }) => ({ entity, record }));
}

/** Pushes the request's mutations in one transaction, then pulls one page of changes. */
export async function syncAccount(
  database: Database,
  accountId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const syncEpoch = await getSyncEpoch(database);
  const { results, sentRecords, unchangedKeys } = await pushMutations(
    database,
    accountId,
    request.mutations,
  );

  const isCursorStale =
    request.syncEpoch !== undefined && request.syncEpoch !== syncEpoch;
  const page = await selectChangePage(
    database,
    accountId,
    isCursorStale ? 0 : request.cursor,
  );
  const winners = await selectMissingWinners(
    database,
    accountId,
    unchangedKeys,
    page.changes,
  );
  const isEcho = (change: Change): boolean =>
    isDeepStrictEqual(sentRecords.get(getChangeKey(change)), change.record);
  const changes = page.changes
    .concat(winners)
    .filter(change => !(request.skipEcho && isEcho(change)));
  return {
    results,
    changes,
    cursor: page.cursor,
    hasMore: page.hasMore,
    syncEpoch,
  };
}
