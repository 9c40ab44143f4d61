import type { Entity, StoredRecord } from '../../../src/database/records';

/** The entities of the simulation, each with the one text field that its edits change. */
export const LABEL_FIELDS = {
  client: 'name',
  policy: 'planName',
  goal: 'title',
  task: 'title',
  calcRun: 'calcType',
  creation: 'heading',
  shareEvent: 'channel',
} satisfies Partial<Record<Entity, string>>;

export type SimulatedEntity = keyof typeof LABEL_FIELDS;
export const SIMULATED_ENTITIES = Object.keys(
  LABEL_FIELDS,
) as SimulatedEntity[];

export interface RecordSummary {
  label: string;
  clientId: string | null;
}

/** The live records by id. */
export type AccountSummary = Record<string, RecordSummary>;

export function summarizeRecord(
  entity: SimulatedEntity,
  record: StoredRecord,
): RecordSummary {
  return {
    label: String(record[LABEL_FIELDS[entity]]),
    clientId: record.clientId ?? null,
  };
}

interface Version extends RecordSummary {
  entity: SimulatedEntity;
  updatedAt: string;
}

/**
 * Derives the expected final state from the users' actions alone. It knows nothing of
 * outboxes, cursors, or the order in which requests reached the server.
 */
export class ReferenceModel {
  private readonly latestVersions = new Map<string, Version>();
  private readonly deletedIds = new Set<string>();

  recordSave(entity: SimulatedEntity, record: StoredRecord): void {
    const version = {
      entity,
      updatedAt: record.updatedAt,
      ...summarizeRecord(entity, record),
    };
    const latest = this.latestVersions.get(record.id);
    // The later write wins, and the greater content breaks a tie.
    if (
      !latest ||
      version.updatedAt + version.label > latest.updatedAt + latest.label
    ) {
      this.latestVersions.set(record.id, version);
    }
  }

  recordDeletion(id: string): void {
    this.deletedIds.add(id);
  }

  getExpectedState(): AccountSummary {
    const state: AccountSummary = {};
    for (const [id, { entity, label, clientId }] of this.latestVersions) {
      const hasDeletedClient =
        clientId !== null && this.deletedIds.has(clientId);
      const isDeletedWithClient =
        hasDeletedClient && (entity === 'policy' || entity === 'goal');
      if (!this.deletedIds.has(id) && !isDeletedWithClient) {
        state[id] = { label, clientId: hasDeletedClient ? null : clientId };
      }
    }
    return state;
  }
}
