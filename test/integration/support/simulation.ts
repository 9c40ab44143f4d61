import fc from 'fast-check';
import type {
  RecordSave,
  RecordUpdate,
} from '../../../src/database/recordWriter';
import { buildDrafts } from '../../support/recordDrafts';
import {
  LABEL_FIELDS,
  ReferenceModel,
  SIMULATED_ENTITIES,
  summarizeRecord,
  type AccountSummary,
  type SimulatedEntity,
} from './referenceModel';
import {
  createNetworkError,
  loseResponse,
  syncInOrder,
  type NetworkHandler,
  type TestDevice,
} from './testDevice';

const START_TIME = Date.parse('2025-01-01T00:00:00Z');
/** Several steps share each reading of the clock, which produces ties. */
const STEPS_PER_SECOND = 4;

const ACTION_WEIGHTS = {
  create: 6,
  edit: 9,
  remove: 1,
  sync: 5,
  syncAll: 1,
  restart: 1,
  deliverDelayed: 1,
};
const FAULTS = [
  'none',
  'lostRequest',
  'lostResponse',
  'duplicate',
  'delayed',
  'editInFlight',
  'killInFlight',
] as const;

interface Step {
  action: keyof typeof ACTION_WEIGHTS;
  deviceIndex: number;
  entity: SimulatedEntity;
  /** Selects a record. It is small, so that devices often select the same one. */
  recordIndex: number;
  fault: (typeof FAULTS)[number];
}

export function generateSteps(
  seed: number,
  stepCount: number,
  deviceCount: number,
): Step[] {
  const actions = Object.entries(ACTION_WEIGHTS).flatMap(([action, weight]) =>
    Array<Step['action']>(weight).fill(action as Step['action']),
  );
  const stepArbitrary = fc.record({
    action: fc.constantFrom(...actions),
    deviceIndex: fc.nat(deviceCount - 1),
    entity: fc.constantFrom<SimulatedEntity>(
      'client',
      'client',
      ...SIMULATED_ENTITIES,
    ),
    recordIndex: fc.nat(2),
    fault: fc.constantFrom(...FAULTS),
  });
  return fc.sample(stepArbitrary, { seed, numRuns: stepCount, unbiased: true });
}

export async function summarizeDevice({
  account,
}: TestDevice): Promise<AccountSummary> {
  const summary: AccountSummary = {};
  for (const entity of SIMULATED_ENTITIES) {
    for (const record of await account.recordStore.listRecords(entity)) {
      summary[record.id] = summarizeRecord(entity, record);
    }
  }
  return summary;
}

/** Plays steps on real devices, and tells the model what the users did. */
export class Simulation {
  readonly model = new ReferenceModel();
  private readonly delayedRequests: (() => Promise<unknown>)[] = [];
  private readonly createdIds = new Set<string>();
  private stepIndex = 0;

  constructor(
    private readonly devices: TestDevice[],
    clockSkewsMs: number[],
  ) {
    devices.forEach((device, index) => {
      device.environment.clock = () =>
        START_TIME +
        Math.floor(this.stepIndex / STEPS_PER_SECOND) * 1000 +
        (clockSkewsMs[index] ?? 0);
    });
  }

  /** Plays `steps`, then lets every device sync over a sound network. */
  async run(steps: Step[]): Promise<void> {
    for (const step of steps) {
      this.stepIndex++;
      await this.runStep(step, this.devices[step.deviceIndex] as TestDevice);
    }
    await Promise.all(this.delayedRequests.map(send => send()));
    await syncInOrder(...this.devices, ...this.devices);
  }

  private async runStep(step: Step, device: TestDevice): Promise<unknown> {
    switch (step.action) {
      case 'create':
        return this.createRecord(step, device);
      case 'edit':
        return this.editRecord(step, device);
      case 'remove':
        return this.removeRecord(step, device);
      case 'sync':
        return this.syncWithFault(step, device);
      case 'syncAll':
        return Promise.all(this.devices.map(each => each.sync()));
      case 'restart':
        return device.restart();
      case 'deliverDelayed':
        return this.delayedRequests.shift()?.();
    }
  }

  private getLabel(entity: SimulatedEntity): object {
    return {
      [LABEL_FIELDS[entity]]: `step ${String(this.stepIndex).padStart(4, '0')}`,
    };
  }

  /** Counts from the oldest record, because ids are random and a seed must select the same records. */
  private async selectRecordId(
    device: TestDevice,
    entity: SimulatedEntity,
    index: number,
  ): Promise<string | undefined> {
    const records = await device.account.recordStore.listRecords(entity);
    const ids = [...this.createdIds].filter(id =>
      records.some(record => record.id === id),
    );
    return ids[index % ids.length];
  }

  private async createRecord(step: Step, device: TestDevice): Promise<void> {
    const clientId = await this.selectRecordId(
      device,
      'client',
      step.recordIndex,
    );
    const entity = clientId ? step.entity : 'client';
    const draft = {
      ...buildDrafts(clientId ?? '')[entity],
      ...this.getLabel(entity),
    };
    for (const { record } of await device.account.recordStore.write({
      saves: [{ entity, draft } as RecordSave],
    })) {
      this.createdIds.add(record.id);
      this.model.recordSave(entity, record);
    }
  }

  private async editRecord(
    { entity, recordIndex }: Step,
    device: TestDevice,
  ): Promise<void> {
    const id = await this.selectRecordId(device, entity, recordIndex);
    const updates = id
      ? [{ entity, patch: { id, ...this.getLabel(entity) } } as RecordUpdate]
      : [];
    for (const { record } of await device.account.recordStore.write({
      updates,
    })) {
      this.model.recordSave(entity, record);
    }
  }

  private async removeRecord(
    { entity, recordIndex }: Step,
    device: TestDevice,
  ): Promise<void> {
    const id = await this.selectRecordId(device, entity, recordIndex);
    if (id) {
      await device.repositories[entity].remove(id);
      this.model.recordDeletion(id);
    }
  }

  private async syncWithFault(step: Step, device: TestDevice): Promise<void> {
    let restart: Promise<void> | undefined;
    const handlers: Record<Step['fault'], NetworkHandler> = {
      none: send => send(),
      lostRequest: (_send, request) =>
        Promise.reject(createNetworkError(request)),
      lostResponse: loseResponse,
      duplicate: async send => (await Promise.all([send(), send()]))[1],
      delayed: (send, request) => {
        this.delayedRequests.push(send);
        return Promise.reject(createNetworkError(request));
      },
      editInFlight: async send => {
        await this.editRecord(step, device);
        return send();
      },
      killInFlight: send => {
        restart = device.restart();
        return send();
      },
    };
    device.environment.interceptOnce('/sync', handlers[step.fault]);
    await device.trySync();
    await restart;
  }
}
