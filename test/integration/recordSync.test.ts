import { ENTITIES } from '../../src/database/records';
import type { RecordSave } from '../../src/database/recordWriter';
import { buildDrafts, clientDraft } from '../support/recordDrafts';
import { setUpSyncServer } from './support/syncServer';
import {
  createNetworkError,
  loseResponse,
  syncInOrder,
} from './support/testDevice';

const HOUR_MS = 3_600_000;
const server = setUpSyncServer();

/** Two phones that both have one synced client. */
async function openSharedClient() {
  const [phoneA, phoneB] = await server.openDevicePair();
  const { id } = await phoneA.repositories.client.save(clientDraft);
  await syncInOrder(phoneA, phoneB);
  return { phoneA, phoneB, id, drafts: buildDrafts(id) };
}

describe('restoring', () => {
  it.each(ENTITIES)(
    'restores a %s unchanged on another phone',
    async entity => {
      const { phoneA, phoneB, drafts } = await openSharedClient();
      const [saved] = await phoneA.account.recordStore.write({
        saves: [{ entity, draft: drafts[entity] } as RecordSave],
      });

      await syncInOrder(phoneA, phoneB);

      expect(await phoneB.repositories[entity].get(saved!.record.id)).toEqual(
        saved!.record,
      );
    },
  );

  it('pulls 1,800 records that share one timestamp', async () => {
    const [phoneA, phoneB] = await server.openDevicePair();
    await phoneA.repositories.client.saveMany(Array(1800).fill(clientDraft));

    await syncInOrder(phoneA, phoneB);

    expect(await phoneB.repositories.client.list()).toHaveLength(1800);
  });

  it('splits large attempts over several requests', async () => {
    const { phoneA, phoneB, drafts } = await openSharedClient();
    const question = {
      ...drafts.attempt.questions![0]!,
      explanation: 'बीमा '.repeat(200),
    };
    await phoneA.repositories.attempt.saveMany(
      Array(40).fill({
        ...drafts.attempt,
        questions: Array(50).fill(question),
      }),
    );

    await syncInOrder(phoneA, phoneB);

    expect(await phoneB.repositories.attempt.list()).toHaveLength(40);
  });

  it("keeps a creation made from the agent's own picture on its phone", async () => {
    const { phoneA, phoneB, drafts } = await openSharedClient();
    await phoneA.repositories.creation.save({
      ...drafts.creation,
      templateId: null,
    });

    await syncInOrder(phoneA, phoneB);

    expect(await phoneA.repositories.creation.list()).toHaveLength(1);
    expect(await phoneB.repositories.creation.list()).toEqual([]);
  });
});

describe('conflicts', () => {
  it('gives the later edit to the phone whose edit lost', async () => {
    const { phoneA, phoneB, id } = await openSharedClient();
    await phoneA.repositories.client.update({ id, city: 'Earlier' });
    phoneB.environment.clock = () => Date.now() + 1000;
    await phoneB.repositories.client.update({ id, city: 'Later' });

    await syncInOrder(phoneB, phoneA);

    expect(await phoneA.repositories.client.get(id)).toMatchObject({
      city: 'Later',
    });
  });

  it('keeps the edit of a phone that is one hour slow', async () => {
    const { phoneA, phoneB, id } = await openSharedClient();
    phoneB.environment.clock = () => Date.now() - HOUR_MS;
    await phoneB.repositories.client.update({ id, city: 'Surat' });

    await syncInOrder(phoneB, phoneA);

    expect(await phoneA.repositories.client.get(id)).toMatchObject({
      city: 'Surat',
    });
  });

  it('adopts the clamped time on a phone set to the future', async () => {
    const { phoneA, id } = await openSharedClient();
    phoneA.environment.clock = () => Date.now() + 30_000 * HOUR_MS;
    await phoneA.repositories.client.update({ id, city: 'Future' });

    await phoneA.sync();

    const client = await phoneA.repositories.client.get(id);
    expect(Date.parse(client!.updatedAt)).toBeLessThan(Date.now() + HOUR_MS);
  });

  it('does not let a phone set to the future block later edits', async () => {
    const { phoneA, phoneB, id } = await openSharedClient();
    phoneA.environment.clock = () => Date.now() + 30_000 * HOUR_MS;
    await phoneA.repositories.client.update({ id, city: 'Future' });
    await phoneA.sync();
    phoneB.environment.clock = () => Date.now() + 1000;
    await phoneB.repositories.client.update({ id, city: 'Surat' });

    await syncInOrder(phoneB, phoneA);

    expect(await phoneA.repositories.client.get(id)).toMatchObject({
      city: 'Surat',
    });
  });

  it.each(['deletion', 'edit'])(
    'keeps a client deleted, without an orphan policy, when the %s arrives first',
    async first => {
      const { phoneA, phoneB, id, drafts } = await openSharedClient();
      await phoneA.repositories.client.remove(id);
      await phoneB.repositories.client.update({ id, city: 'Surat' });
      await phoneB.repositories.policy.save(drafts.policy);

      await syncInOrder(first === 'deletion' ? phoneA : phoneB, phoneA, phoneB);

      for (const phone of [phoneA, phoneB]) {
        expect(await phone.repositories.client.list()).toEqual([]);
        expect(await phone.repositories.policy.list()).toEqual([]);
      }
    },
  );

  it('keeps a concurrent edit of a task whose client was deleted', async () => {
    const { phoneA, phoneB, id, drafts } = await openSharedClient();
    const task = await phoneA.repositories.task.save(drafts.task);
    await syncInOrder(phoneA, phoneB);
    await phoneB.repositories.task.update({ id: task.id, done: true });
    await phoneA.repositories.client.remove(id);

    await syncInOrder(phoneA, phoneB, phoneA);

    expect(await phoneA.repositories.task.get(task.id)).toMatchObject({
      done: true,
      clientId: null,
    });
  });
});

describe('network faults', () => {
  it('sends an edit that was made while its record was in flight', async () => {
    const { phoneA, phoneB, id } = await openSharedClient();
    await phoneA.repositories.client.update({ id, city: 'First' });
    phoneA.environment.interceptOnce('/sync', async send => {
      await phoneA.repositories.client.update({ id, city: 'Second' });
      return send();
    });

    await syncInOrder(phoneA, phoneB);

    expect(await phoneB.repositories.client.get(id)).toMatchObject({
      city: 'Second',
    });
  });

  it('keeps a change queued across a lost response and a restart', async () => {
    const { phoneA, id } = await openSharedClient();
    await phoneA.repositories.client.update({ id, city: 'Surat' });
    phoneA.environment.interceptOnce('/sync', loseResponse);

    await phoneA.trySync();
    expect(phoneA.status).toMatchObject({
      failure: 'network',
      pendingCount: 1,
    });
    await phoneA.restart();
    expect(phoneA.status.pendingCount).toBe(1);
    await phoneA.sync();
    expect(phoneA.status).toMatchObject({ failure: null, pendingCount: 0 });
  });

  it('empties the outbox over a network that only carries small requests', async () => {
    const [phone] = await server.openDevicePair();
    await phone.repositories.client.saveMany(Array(300).fill(clientDraft));
    phone.environment.networkHandlers.set('/sync', (send, request) =>
      request.data.length > 40_000
        ? Promise.reject(createNetworkError(request))
        : send(),
    );

    expect(await phone.trySync()).toBe(false);
    await phone.sync();

    expect(phone.status.pendingCount).toBe(0);
  });
});

describe('rejected changes', () => {
  it('applies the valid changes of a batch and keeps the invalid one with its reason', async () => {
    const [phoneA, phoneB] = await server.openDevicePair();
    await phoneA.repositories.client.saveMany([
      clientDraft,
      { ...clientDraft, phone: '12345' },
      clientDraft,
    ]);

    await syncInOrder(phoneA, phoneB);

    expect(await phoneB.repositories.client.list()).toHaveLength(2);
    expect(await phoneA.repositories.client.list()).toHaveLength(3);
    expect(phoneA.status).toMatchObject({
      pendingCount: 0,
      rejectedMutations: [{ rejection: { field: 'phone' } }],
    });
  });

  it('sends a rejected record once it is corrected', async () => {
    const { phoneA, phoneB, id } = await openSharedClient();
    await phoneA.repositories.client.update({
      id,
      phone: '12345',
      city: 'Surat',
    });
    await phoneA.sync();
    await phoneA.repositories.client.update({ id, phone: '+919160912345' });

    await syncInOrder(phoneA, phoneB);

    expect(phoneA.status.rejectedMutations).toEqual([]);
    expect(await phoneB.repositories.client.get(id)).toMatchObject({
      city: 'Surat',
    });
  });

  it("restores the server's latest version when a rejected edit is discarded", async () => {
    const { phoneA, phoneB, id } = await openSharedClient();
    await phoneA.repositories.client.update({ id, phone: '12345' });
    await phoneB.repositories.client.update({ id, city: 'Surat' });
    await syncInOrder(phoneB, phoneA);

    await phoneA.account.syncEngine.discardRejected(
      phoneA.status.rejectedMutations[0]!.id,
    );

    expect(await phoneA.repositories.client.get(id)).toMatchObject({
      phone: clientDraft.phone,
      city: 'Surat',
    });
  });

  it('removes a rejected new record when it is discarded', async () => {
    const [phone] = await server.openDevicePair();
    await phone.repositories.client.save({ ...clientDraft, phone: '12345' });
    await phone.sync();

    await phone.account.syncEngine.discardRejected(
      phone.status.rejectedMutations[0]!.id,
    );

    expect(await phone.repositories.client.list()).toEqual([]);
  });

  it('removes a rejected policy when another phone deletes its client', async () => {
    const { phoneA, phoneB, id, drafts } = await openSharedClient();
    await phoneA.repositories.policy.save({ ...drafts.policy, premium: -1 });
    await phoneB.repositories.client.remove(id);

    await syncInOrder(phoneA, phoneB, phoneA);

    expect(await phoneA.repositories.policy.list()).toEqual([]);
    expect(phoneA.status.rejectedMutations).toEqual([]);
  });
});
