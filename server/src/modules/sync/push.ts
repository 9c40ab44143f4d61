import type { Database } from '../../database/connection.js';
import {
  getClientId,
  parseMutation,
  type IncomingChange,
  type RecordKey,
  type StoredChange,
} from './changes.js';
import { mergeChanges, type MergeResult } from './merge.js';
import { lockRevision, selectRecords, upsertRecords } from './repository.js';
import type { Change, Mutation, MutationResult } from './schemas.js';

export interface PushOutcome {
  results: MutationResult[];
  /** Each valid mutation, with its record as it was sent. */
  changes: (IncomingChange & { sentRecord: unknown })[];
  /** The stored records, in the order of their revisions. */
  writes: Change[];
  /** The account's last revision before the writes; null when no mutation was valid. */
  previousRevision: number | null;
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

/** Rejects each invalid mutation, and merges the others in one transaction. */
export async function pushMutations(
  database: Database,
  accountId: string,
  mutations: Mutation[],
): Promise<PushOutcome> {
  const changes: PushOutcome['changes'] = [];
  const validResults: MutationResult[] = [];
  const results = mutations.map((mutation): MutationResult => {
    const parsed = parseMutation(mutation);
    if ('rejection' in parsed) {
      return { id: mutation.id, status: 'rejected', reason: parsed.rejection };
    }
    const result: MutationResult = { id: mutation.id, status: 'applied' };
    const { entity, record } = parsed.change;
    changes.push({
      entity,
      record,
      mutationId: mutation.id,
      sentRecord: mutation.record,
    });
    validResults.push(result);
    return result;
  });
  if (changes.length === 0) {
    return { results, changes, writes: [], previousRevision: null };
  }

  return database.transaction().execute(async transaction => {
    const previousRevision = await lockRevision(transaction, accountId);
    const { statuses, writes } = await writeChanges(
      transaction,
      accountId,
      previousRevision,
      changes,
    );
    validResults.forEach((result, index) => {
      result.status = statuses[index] ?? result.status;
    });
    return { results, changes, writes, previousRevision };
  });
}
