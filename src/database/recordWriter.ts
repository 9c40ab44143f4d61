import type { SqlExecutor } from '../platform/storage';
import { enqueueMutations, type OutboxEntry } from './outboxTable';
import {
  selectRecords,
  selectRecordsOfClients,
  upsertRecords,
} from './recordTable';
import {
  createId,
  formatRecordKey,
  RECORD_DEFAULTS,
  type Entity,
  type RecordChange,
  type RecordDraft,
  type RecordKey,
  type RecordPatch,
  type StoredRecord,
} from './records';

export type RecordSave = {
  [E in Entity]: { entity: E; draft: RecordDraft<E> };
}[Entity];
export type RecordUpdate = {
  [E in Entity]: { entity: E; patch: RecordPatch<E> };
}[Entity];

export interface WriteRequest {
  saves?: readonly RecordSave[];
  updates?: readonly RecordUpdate[];
  removals?: readonly RecordKey[];
}

/** A save or update named a record that is deleted, or an update named an unknown one. */
export class DeletedRecordError extends Error {
  constructor(entity: Entity, id: string) {
    super(`Record ${formatRecordKey(entity, id)} is deleted or does not exist`);
    this.name = 'DeletedRecordError';
  }
}

/** These are deleted with their client. Other entities only lose the link. */
const CLIENT_OWNED_ENTITIES: readonly Entity[] = [
  'policy',
  'goal',
  'needsAnalysis',
];

export function isOwnedByClient(entity: Entity): boolean {
  return CLIENT_OWNED_ENTITIES.includes(entity);
}

export function isLocalOnly({ entity, record }: RecordChange): boolean {
  return entity === 'creation' && record.templateId === null;
}

/** Later than `previous` even on a slow clock, so that an edit beats the version it was made on. */
export function getNextUpdatedAt(
  previous: string | undefined,
  currentTime: number,
): string {
  const earliestTime = previous === undefined ? 0 : Date.parse(previous) + 1;
  return new Date(Math.max(currentTime, earliestTime)).toISOString();
}

function mergeFields(
  { entity, id }: RecordKey,
  previous: StoredRecord | undefined,
  fields: object,
  currentTime: number,
): StoredRecord {
  if (previous?.deleted) {
    throw new DeletedRecordError(entity, id);
  }
  const updatedAt = getNextUpdatedAt(previous?.updatedAt, currentTime);
  const record: StoredRecord = {
    id,
    createdAt: updatedAt,
    updatedAt,
    deleted: false,
    ...RECORD_DEFAULTS[entity],
    ...previous,
  };
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      record[name] = value;
    }
  }
  record.updatedAt = updatedAt;
  return record;
}

/** Keeps `updatedAt`: the server makes the same change, and it must not outrank a concurrent edit. */
function unlinkClient({ entity, record }: RecordChange): RecordChange {
  const personalFields =
    entity === 'shareEvent' ? { recipientPhone: null } : {};
  return { entity, record: { ...record, clientId: null, ...personalFields } };
}

async function storeAndEnqueue(
  transaction: SqlExecutor,
  changes: RecordChange[],
  getPrevious: (key: RecordKey) => StoredRecord | undefined,
): Promise<void> {
  const entries: OutboxEntry[] = [];
  for (const { entity, record } of changes) {
    const previous = getPrevious({ entity, id: record.id });
    if (
      !isLocalOnly({
        entity,
        record: record.deleted && previous ? previous : record,
      })
    ) {
      entries.push({ entity, id: record.id, serverRecord: previous });
    }
  }
  await upsertRecords(transaction, changes);
  await enqueueMutations(transaction, entries);
}

function indexRecords(
  changes: RecordChange[],
): (key: RecordKey) => StoredRecord | undefined {
  const records = new Map(
    changes.map(({ entity, record }) => [
      formatRecordKey(entity, record.id),
      record,
    ]),
  );
  return ({ entity, id }) => records.get(formatRecordKey(entity, id));
}

async function saveRecords(
  transaction: SqlExecutor,
  { saves = [], updates = [] }: WriteRequest,
  currentTime: number,
): Promise<RecordChange[]> {
  const edits = [
    ...saves.map(({ entity, draft }) => ({
      entity,
      fields: draft,
      mustExist: false,
    })),
    ...updates.map(({ entity, patch }) => ({
      entity,
      fields: patch,
      mustExist: true,
    })),
  ];
  const knownKeys = edits.flatMap(({ entity, fields: { id } }) =>
    id ? [{ entity, id }] : [],
  );
  const getPrevious = indexRecords(await selectRecords(transaction, knownKeys));

  const editedRecords = new Map<string, StoredRecord>();
  const changes = edits.map(({ entity, fields, mustExist }) => {
    const key = { entity, id: fields.id ?? createId() };
    const mapKey = formatRecordKey(entity, key.id);
    const previous = editedRecords.get(mapKey) ?? getPrevious(key);
    if (mustExist && !previous) {
      throw new DeletedRecordError(entity, key.id);
    }
    const record = mergeFields(key, previous, fields, currentTime);
    editedRecords.set(mapKey, record);
    return { entity, record };
  });
  await storeAndEnqueue(transaction, changes, getPrevious);
  return changes;
}

async function removeRecords(
  transaction: SqlExecutor,
  keys: readonly RecordKey[],
  currentTime: number,
): Promise<RecordChange[]> {
  const targets = (await selectRecords(transaction, keys)).filter(
    ({ record }) => !record.deleted,
  );
  const clientIds = targets
    .filter(({ entity }) => entity === 'client')
    .map(({ record }) => record.id);
  const getTarget = indexRecords(targets);
  const linkedRecords = (
    await selectRecordsOfClients(transaction, clientIds)
  ).filter(({ entity, record }) => !getTarget({ entity, id: record.id }));

  const removed = [
    ...targets,
    ...linkedRecords.filter(({ entity }) => isOwnedByClient(entity)),
  ];
  const tombstones = removed.map(({ entity, record }) => ({
    entity,
    record: {
      id: record.id,
      updatedAt: getNextUpdatedAt(record.updatedAt, currentTime),
      deleted: true,
    },
  }));
  await storeAndEnqueue(transaction, tombstones, indexRecords(removed));

  const unlinked = linkedRecords
    .filter(({ entity }) => !isOwnedByClient(entity))
    .map(unlinkClient);
  await upsertRecords(transaction, unlinked);
  return [...tombstones, ...unlinked];
}

/**
 * Writes records together with their outbox rows. The result lists saves, then updates,
 * in request order, followed by the effects of removals.
 */
export async function writeRecords(
  transaction: SqlExecutor,
  request: WriteRequest,
  currentTime: number,
): Promise<RecordChange[]> {
  const saved = await saveRecords(transaction, request, currentTime);
  const removed = await removeRecords(
    transaction,
    request.removals ?? [],
    currentTime,
  );
  return saved.concat(removed);
}
