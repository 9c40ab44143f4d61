import {
  RECORD_SCHEMAS,
  tombstoneSchema,
  type Entity,
} from './recordSchemas.js';
import {
  entitySchema,
  type Change,
  type Mutation,
  type Rejection,
  type SyncRecord,
} from './schemas.js';

export interface RecordKey {
  entity: Entity;
  id: string;
}

export interface IncomingChange extends Change {
  mutationId: string;
}

export interface StoredChange extends Change {
  /** The mutations that have been applied to the record. */
  mutationIds: string[];
}

export function formatRecordKey(entity: Entity, id: string): string {
  return `${entity}:${id}`;
}

export function getChangeKey({ entity, record }: Change): string {
  return formatRecordKey(entity, record.id);
}

export function getClientId(record: SyncRecord): string | null {
  return 'clientId' in record ? record.clientId : null;
}

function isDeletion(record: unknown): boolean {
  return (
    typeof record === 'object' &&
    record !== null &&
    'deleted' in record &&
    record.deleted === true
  );
}

/** Validates the record, fills its defaults and drops unknown fields. A deletion keeps no other field. */
export function parseMutation(
  mutation: Omit<Mutation, 'id'>,
): { change: Change } | { rejection: Rejection } {
  const { data: entity } = entitySchema.safeParse(mutation.entity);
  if (!entity) {
    return {
      rejection: {
        code: 'unknown_entity',
        field: null,
        message: `Expected entity to be one of: ${entitySchema.options.join(', ')}`,
      },
    };
  }
  const schema = isDeletion(mutation.record)
    ? tombstoneSchema
    : RECORD_SCHEMAS[entity];
  const { data: record, error } = schema.safeParse(mutation.record);
  if (error) {
    const [issue] = error.issues;
    return {
      rejection: {
        code: 'invalid_field',
        field: issue?.path[0]?.toString() ?? null,
        message: issue?.message ?? error.message,
      },
    };
  }
  if (!record.deleted) {
    record.createdAt ??= record.updatedAt;
  }
  return { change: { entity, record } };
}
