import type { Database } from '../../database/connection.js';
import {
  getChangeKey,
  getClientId,
  parseMutation,
  type RecordKey,
} from './changes.js';
import { mergeChanges, type MergeResult } from './merge.js';
import {
  deleteMutationIds,
  getSyncEpoch,
  insertMutationIds,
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

interface ValidMutation {
  change: Change;
  result: MutationResult;
}

function selectAffectedRecords(
  transaction: Database,
  accountId: string,
  changes: Change[],
): Promise<Change[]> {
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
  changes: Change[],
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

/** Marks the mutations that lost as superseded, and returns the keys of the records that it wrote. */
function pushMutations(
  database: Database,
  accountId: string,
  mutations: ValidMutation[],
): Promise<Set<string>> {
  return database.transaction().execute(async transaction => {
    const lastRevision = await lockRevision(transaction, accountId);
    const newIds = await insertMutationIds(
      transaction,
      accountId,
      mutations.map(({ result }) => result.id),
    );
    // `delete` is true once per id, which also skips an id that is repeated within the batch.
    const newMutations = mutations.filter(({ result }) =>
      newIds.delete(result.id),
    );
    const { statuses, writes } = await writeChanges(
      transaction,
      accountId,
      lastRevision,
      newMutations.map(({ change }) => change),
    );

    const supersededResults = newMutations
      .filter((_, index) => statuses[index] === 'superseded')
      .map(({ result }) => result);
    for (const result of supersededResults) {
      result.status = 'superseded';
    }
    if (supersededResults.length > 0) {
      await deleteMutationIds(
        transaction,
        accountId,
        supersededResults.map(result => result.id),
      );
    }
    return new Set(writes.map(getChangeKey));
  });
}

function validateMutations(mutations: Mutation[]): {
  results: MutationResult[];
  validMutations: ValidMutation[];
} {
  const validMutations: ValidMutation[] = [];
  const results = mutations.map((mutation): MutationResult => {
    const parsed = parseMutation(mutation);
    if ('rejection' in parsed) {
      return { id: mutation.id, status: 'rejected', reason: parsed.rejection };
    }
    const result: MutationResult = { id: mutation.id, status: 'applied' };
    validMutations.push({ change: parsed.change, result });
    return result;
  });
  return { results, validMutations };
}

/** Pushes the request's mutations in one transaction, then pulls one page of changes. */
export async function syncAccount(
  database: Database,
  accountId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const syncEpoch = await getSyncEpoch(database);
  const { results, validMutations } = validateMutations(request.mutations);
  const writtenKeys =
    validMutations.length > 0
      ? await pushMutations(database, accountId, validMutations)
      : new Set<string>();

  const isCursorStale =
    request.syncEpoch !== undefined && request.syncEpoch !== syncEpoch;
  const page = await selectChangePage(
    database,
    accountId,
    isCursorStale ? 0 : request.cursor,
  );

  // The version that beat a mutation, or followed a replayed one, may lie before the device's cursor.
  const pageKeys = new Set(page.changes.map(getChangeKey));
  const missingKeys = new Map(
    validMutations
      .filter(
        ({ change, result }) =>
          result.status === 'superseded' ||
          !writtenKeys.has(getChangeKey(change)),
      )
      .filter(({ change }) => !pageKeys.has(getChangeKey(change)))
      .map(({ change }) => [
        getChangeKey(change),
        { entity: change.entity, id: change.record.id },
      ]),
  );
  const winners =
    missingKeys.size > 0
      ? await selectRecords(database, accountId, [...missingKeys.values()], [])
      : [];
  return { results, ...page, changes: page.changes.concat(winners), syncEpoch };
}
