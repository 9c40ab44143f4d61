import { isDeepStrictEqual } from 'node:util';

import type { Database } from '../../database/connection.js';
import { getChangeKey, type RecordKey } from './changes.js';
import { pushMutations, type PushOutcome } from './push.js';
import {
  getSyncEpoch,
  selectChangePage,
  selectRecords,
  type ChangePage,
} from './repository.js';
import type { Change, SyncRequest, SyncResponse } from './schemas.js';

/** A device that was up to date lacks only what it has just written, unless a deletion cascaded. */
function getPageOfOwnWrites(
  { changes, writes, previousRevision }: PushOutcome,
  cursor: number,
): ChangePage | null {
  return previousRevision === cursor && writes.length <= changes.length
    ? { changes: writes, cursor: cursor + writes.length, hasMore: false }
    : null;
}

/** The version that beat a mutation, or followed a replayed one, may lie before the device's cursor. */
async function selectMissingWinners(
  database: Database,
  accountId: string,
  push: PushOutcome,
  page: ChangePage,
): Promise<Change[]> {
  const writtenRecords = new Set(push.writes.map(change => change.record));
  const unwrittenChanges = push.changes.filter(
    change => !writtenRecords.has(change.record),
  );
  if (unwrittenChanges.length === 0) {
    return [];
  }
  const missingKeys = new Map<string, RecordKey>(
    unwrittenChanges.map(change => [
      getChangeKey(change),
      { entity: change.entity, id: change.record.id },
    ]),
  );
  for (const change of [...push.writes, ...page.changes]) {
    missingKeys.delete(getChangeKey(change));
  }
  return missingKeys.size > 0
    ? selectRecords(database, accountId, [...missingKeys.values()], [])
    : [];
}

/** Compares field by field, because most fields are primitives that need no deep comparison. */
function isSameRecord(sentRecord: unknown, record: object): boolean {
  const sentFields = (sentRecord ?? {}) as Record<string, unknown>;
  const fields = record as Record<string, unknown>;
  const names = Object.keys(fields);
  return (
    Object.keys(sentFields).length === names.length &&
    names.every(
      name =>
        sentFields[name] === fields[name] ||
        isDeepStrictEqual(sentFields[name], fields[name]),
    )
  );
}

function removeEchoes(changes: Change[], push: PushOutcome): Change[] {
  const sentRecords = new Map(
    push.changes.map(change => [getChangeKey(change), change.sentRecord]),
  );
  return changes.filter(
    change =>
      !isSameRecord(sentRecords.get(getChangeKey(change)), change.record),
  );
}

/** Pushes the request's mutations, then pulls one page of changes. */
export async function syncAccount(
  database: Database,
  accountId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const [syncEpoch, push] = await Promise.all([
    getSyncEpoch(database),
    pushMutations(database, accountId, request.mutations),
  ]);
  const isCursorStale =
    request.syncEpoch !== undefined && request.syncEpoch !== syncEpoch;
  const cursor = isCursorStale ? 0 : request.cursor;

  const ownPage = request.skipEcho ? getPageOfOwnWrites(push, cursor) : null;
  const page = ownPage ?? (await selectChangePage(database, accountId, cursor));
  const changes = [
    ...page.changes,
    ...(await selectMissingWinners(database, accountId, push, page)),
  ];
  return {
    results: push.results,
    changes: (request.skipEcho ? removeEchoes(changes, push) : changes).map(
      ({ entity, record }) => ({ entity, record }),
    ),
    cursor: page.cursor,
    hasMore: page.hasMore,
    syncEpoch,
  };
}
