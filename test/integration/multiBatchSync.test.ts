import { clientDraft } from '../support/recordDrafts';
import { setUpSyncServer } from './support/syncServer';
import { loseResponse, syncInOrder } from './support/testDevice';

const server = setUpSyncServer();

async function queueClients() {
  const [phoneA, phoneB] = await server.openDevicePair();
  const clients = await phoneA.repositories.client.saveMany(
    Array(1200).fill(clientDraft),
  );
  return { phoneA, phoneB, clients };
}

it('sends edits to records of the batch in flight and of the one read ahead', async () => {
  const { phoneA, phoneB, clients } = await queueClients();
  const editedIds = [clients[0]!.id, clients[700]!.id];
  phoneA.environment.interceptOnce('/sync', async send => {
    const response = await send();
    for (const id of editedIds) {
      await phoneA.repositories.client.update({ id, city: 'Vapi' });
    }
    return response;
  });

  await syncInOrder(phoneA, phoneB);

  const restoredClients = await phoneB.repositories.client.list();
  expect(
    restoredClients
      .filter(({ city }) => city === 'Vapi')
      .map(({ id }) => id)
      .sort(),
  ).toEqual(editedIds.sort());
});

it('keeps the batches after a lost response queued', async () => {
  const { phoneA } = await queueClients();
  phoneA.environment.interceptOnce('/sync', send => {
    phoneA.environment.interceptOnce('/sync', loseResponse);
    return send();
  });

  await phoneA.account.syncEngine.syncNow();

  expect(await phoneA.account.syncEngine.refreshStatus()).toMatchObject({
    pendingCount: 700,
  });
});
