import { runSql } from '../../dev/processes/postgres';
import { clientDraft } from '../support/recordDrafts';
import { setUpSyncServer } from './support/syncServer';
import { syncInOrder } from './support/testDevice';

const TABLES = ['sync_records', 'sync_revisions'];
const server = setUpSyncServer();

/** Returns the function that restores the sync tables and changes the epoch. */
async function createBackup() {
  const runForTables = (buildSql: (table: string) => string) =>
    runSql(server.databaseUrl, TABLES.map(buildSql).join(';'));
  await runForTables(table => `create table backup_${table} as table ${table}`);
  return async () => {
    await runForTables(
      table =>
        `delete from ${table}; insert into ${table} table backup_${table}; drop table backup_${table}`,
    );
    await runSql(
      server.databaseUrl,
      'update sync_epoch set epoch = gen_random_uuid()',
    );
  };
}

it('recovers the creations, edits and deletions made after a backup', async () => {
  const account = await server.createAccount();
  const phone = await server.openDevice(account);
  const clients = phone.repositories.client;
  const edited = await clients.save({
    ...clientDraft,
    name: 'Before the backup',
  });
  const deleted = await clients.save({ ...clientDraft, name: 'Deleted' });
  await phone.sync();
  const restoreBackup = await createBackup();
  await clients.update({ id: edited.id, name: 'Edited' });
  await clients.remove(deleted.id);
  await clients.save({ ...clientDraft, name: 'Created' });
  await phone.sync();

  await restoreBackup();
  await phone.sync();

  const serverClients = await account.listRecords('client');
  expect(serverClients.map(client => client.name).sort()).toEqual([
    'Created',
    'Edited',
  ]);
});

it('pulls a record whose revision is below the cursor from before the restore', async () => {
  const [phoneA, phoneB] = await server.openDevicePair();
  const restoreBackup = await createBackup();
  await phoneA.repositories.client.saveMany(Array(5).fill(clientDraft));
  await phoneA.sync();
  await restoreBackup();
  const { id } = await phoneB.repositories.client.save(clientDraft);

  await syncInOrder(phoneB, phoneA);

  expect(await phoneA.repositories.client.get(id)).not.toBeNull();
});

it('prefers the newest version when an outdated phone pushes again', async () => {
  const [currentPhone, outdatedPhone] = await server.openDevicePair();
  const { id } = await currentPhone.repositories.client.save(clientDraft);
  await syncInOrder(currentPhone, outdatedPhone);
  const restoreBackup = await createBackup();
  await currentPhone.repositories.client.update({ id, city: 'Surat' });
  await currentPhone.sync();

  await restoreBackup();
  await syncInOrder(currentPhone, outdatedPhone);

  expect(await outdatedPhone.repositories.client.get(id)).toMatchObject({
    city: 'Surat',
  });
});
