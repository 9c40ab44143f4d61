import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../api/types';

/** Each record as the API accepts it, where fields with a default are optional. */
interface ApiRecords {
  client: Schemas['Client'];
  policy: Schemas['Policy'];
  goal: Schemas['Goal'];
  needsAnalysis: Schemas['NeedsAnalysis'];
  calcRun: Schemas['CalcRun'];
  task: Schemas['Task'];
  attempt: Schemas['Attempt'];
  creation: Omit<Schemas['Creation'], 'templateId'> & {
    /** Null when made from the agent's own picture. Such a creation is never synced. */
    templateId: string | null;
  };
  shareEvent: Schemas['ShareEvent'];
}

export type Entity = keyof ApiRecords;

type Records = { [E in Entity]: Required<Omit<ApiRecords[E], 'deleted'>> };
type Drafts = {
  [E in Entity]: Omit<ApiRecords[E], 'id' | 'updatedAt' | 'deleted'> & {
    id?: string;
  };
};

/** A stored record that is not deleted. Every field is present. */
export type RecordOf<E extends Entity> = Records[E];
/** Input to a save. Without `id` it creates a record. */
export type RecordDraft<E extends Entity> = Drafts[E];
export type RecordPatch<E extends Entity> = Partial<Drafts[E]> & { id: string };

export type Client = RecordOf<'client'>;
export type Policy = RecordOf<'policy'>;
export type Goal = RecordOf<'goal'>;
export type NeedsAnalysis = RecordOf<'needsAnalysis'>;
export type CalcRun = RecordOf<'calcRun'>;
export type Task = RecordOf<'task'>;
export type Attempt = RecordOf<'attempt'>;
export type Creation = RecordOf<'creation'>;
export type ShareEvent = RecordOf<'shareEvent'>;

/** The fields that storage and sync read. A tombstone has only `id`, `updatedAt` and `deleted`. */
export interface StoredRecord {
  id: string;
  updatedAt: string;
  deleted?: boolean;
  clientId?: string | null;
  [field: string]: unknown;
}

export interface RecordKey {
  entity: Entity;
  id: string;
}

export interface RecordChange {
  entity: Entity;
  record: StoredRecord;
}

type OptionalKey<Value> = {
  [Key in keyof Value]-?: undefined extends Value[Key] ? Key : never;
}[keyof Value];

type Defaults<Draft> = Required<
  Pick<Draft, Exclude<OptionalKey<Draft>, 'id' | 'createdAt'>>
>;

/** Values of the fields that a draft may omit. The type requires one for each optional API field. */
export const RECORD_DEFAULTS: { [E in Entity]: Defaults<Drafts[E]> } = {
  client: {
    dob: null,
    city: null,
    notes: null,
    pipelineStage: 'client',
    tags: [],
    language: null,
    salutation: null,
    anniversaryDate: null,
    householdId: null,
    isMessagingOptedOut: false,
  },
  policy: {
    nextDue: null,
    policyType: 'life',
    maturityDate: null,
    nomineeName: null,
  },
  goal: { clientId: null, title: null },
  needsAnalysis: {
    ageYears: null,
    retirementAgeYears: null,
    workingYearCount: null,
    discountRatePct: null,
  },
  calcRun: { clientId: null },
  task: { due: null, clientId: null, source: 'agent', notes: null },
  attempt: { questionIds: [], questions: [] },
  creation: {
    heading: null,
    message: null,
    style: 'classic',
    brandColor: null,
    hiddenFields: [],
  },
  shareEvent: {
    creationId: null,
    recipientPhone: null,
    clientId: null,
    purpose: null,
    reference: null,
  },
};

export const ENTITIES = Object.keys(RECORD_DEFAULTS) as Entity[];

export function createId(): string {
  return createUuid();
}

/** A map key that is unique across entities. */
export function formatRecordKey(entity: Entity, id: string): string {
  return `${entity}:${id}`;
}

export function getRecordKey({ entity, record }: RecordChange): RecordKey {
  return { entity, id: record.id };
}
