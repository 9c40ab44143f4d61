import type { ApiAccount } from '../../dev/api/apiAccount';
import { createDeviceServices } from '../../dev/stand-ins/deviceServices';
import {
  createAccountManager,
  type AccountManager,
} from '../../src/services/account/accountManager';
import { getCreationDirectory } from '../../src/services/account/accountPaths';
import {
  createMemoryStorage,
  createMemoryTokenStorage,
} from '../support/memoryStorage';
import { buildDrafts, clientDraft } from '../support/recordDrafts';
import { setUpSyncServer } from './support/syncServer';
import { createNetworkError, DeviceEnvironment } from './support/testDevice';

const server = setUpSyncServer();

class Phone extends DeviceEnvironment {
  keyValueStorage = createMemoryStorage();
  readonly tokenStorage = createMemoryTokenStorage();
  readonly notifications = createDeviceServices(
    this.deviceStore,
    this.fileSystem,
  ).notifications;
  manager: AccountManager = createAccountManager(this, this.apiClient);

  get state() {
    return this.manager.stateStore.getState();
  }

  get account() {
    return this.state.account!;
  }

  async relaunch() {
    await this.manager.stop();
    this.manager = createAccountManager(this, this.apiClient);
    await this.manager.start();
  }
}

async function signInOnNewPhone(apiAccount: ApiAccount) {
  const phone = new Phone(server.apiUrl);
  await phone.manager.start();
  const { hasProfile } = await phone.manager.signIn(apiAccount);
  return { phone, hasProfile };
}

async function openPhoneWithQueuedClient() {
  const apiAccount = await server.createAccount();
  const { phone } = await signInOnNewPhone(apiAccount);
  await phone.account.repositories.client.save(clientDraft);
  await phone.fileSystem.writeText(
    `${phone.account.fileDirectory}/poster.png`,
    'PNG',
  );
  await phone.notifications.replaceSchedule(
    [{ id: '1', title: '', body: '', triggerTime: 0, link: '' }],
    '',
  );
  return { apiAccount, phone };
}

async function expectErased(phone: Phone) {
  expect({
    account: phone.state.account,
    databases: phone.sqlDriver.listDatabaseNames(),
    files: await phone.fileSystem.listFiles('documents/'),
    notifications: phone.deviceStore.getState().notifications,
    storageKeys: await phone.keyValueStorage.getAllKeys(),
    token: await phone.tokenStorage.getToken(),
  }).toEqual({
    account: null,
    databases: [],
    files: [],
    notifications: [],
    storageKeys: [],
    token: null,
  });
}

describe('signing in', () => {
  it('reports whether the account has a profile', async () => {
    const apiAccount = await server.createAccount();
    expect((await signInOnNewPhone(apiAccount)).hasProfile).toBe(false);

    await apiAccount.saveBrandKit();
    expect((await signInOnNewPhone(apiAccount)).hasProfile).toBe(true);
  });

  it('stays signed out when the profile cannot be fetched', async () => {
    const phone = new Phone(server.apiUrl);
    phone.interceptOnce('/profile', (_send, request) =>
      Promise.reject(createNetworkError(request)),
    );

    await expect(
      phone.manager.signIn(await server.createAccount()),
    ).rejects.toThrow('Network Error');
    await expectErased(phone);
  });

  it('restores the session and its records at the next launch', async () => {
    const { phone } = await openPhoneWithQueuedClient();

    await phone.relaunch();

    expect(await phone.account.repositories.client.list()).toHaveLength(1);
  });

  it('is signed out after a reinstall that the keychain survives', async () => {
    const { phone } = await openPhoneWithQueuedClient();
    phone.keyValueStorage = createMemoryStorage();

    await phone.relaunch();

    expect([phone.state.account, await phone.tokenStorage.getToken()]).toEqual([
      null,
      null,
    ]);
  });
});

describe('signing out', () => {
  it('names what exists only on this phone', async () => {
    const { phone } = await openPhoneWithQueuedClient();
    await phone.account.repositories.creation.save({
      ...buildDrafts('').creation,
      templateId: null,
    });

    expect(await phone.manager.getUnsyncedSummary()).toMatchObject({
      recordCounts: { client: 1 },
      localCreationCount: 1,
    });
  });

  it('erases the database, files, notifications and token', async () => {
    const { phone } = await openPhoneWithQueuedClient();

    await phone.manager.signOut();

    await expectErased(phone);
  });

  it('erases picked and partly written files', async () => {
    const { phone } = await openPhoneWithQueuedClient();
    await phone.fileSystem.writeText('cache/picked/clients.csv', 'Asha');
    await phone.fileSystem.writeText('cache/partial/export.csv', 'Asha');

    await phone.manager.signOut();

    expect(await phone.fileSystem.listFiles('cache/')).toEqual([]);
  });

  it('revokes the session', async () => {
    const { apiAccount, phone } = await openPhoneWithQueuedClient();
    const logout = new Promise(resolve =>
      phone.interceptOnce('/auth/logout', send =>
        send().finally(() => resolve(null)),
      ),
    );

    await phone.manager.signOut();
    await logout;

    await expect(apiAccount.listRecords('client')).rejects.toMatchObject({
      status: 401,
    });
  });

  it('finishes an interrupted erasure at the next launch', async () => {
    const { phone } = await openPhoneWithQueuedClient();
    jest
      .spyOn(phone.sqlDriver, 'deleteDatabase')
      .mockRejectedValueOnce(new Error('killed'));
    await expect(phone.manager.signOut()).rejects.toThrow('killed');

    await phone.relaunch();

    await expectErased(phone);
  });

  it("gives the next account nothing of the previous one's, even from a late response", async () => {
    const { phone } = await openPhoneWithQueuedClient();
    const nextAccount = await server.createAccount();
    const accountSwitch = new Promise(resolve =>
      phone.interceptOnce('/sync', async send => {
        const response = await send();
        resolve(
          phone.manager.signOut().then(() => phone.manager.signIn(nextAccount)),
        );
        await new Promise(resume => setTimeout(resume, 50));
        return response;
      }),
    );
    await Promise.all([phone.account.syncEngine.syncNow(), accountSwitch]);

    await phone.account.syncEngine.syncNow();

    expect(await phone.account.repositories.client.list()).toEqual([]);
    expect(await nextAccount.listRecords('client')).toEqual([]);
  });
});

describe('a refused token', () => {
  it('keeps the outbox after a 401 and sends it when that account signs in again', async () => {
    const { apiAccount, phone } = await openPhoneWithQueuedClient();
    await apiAccount.apiClient.post('/auth/logout');
    await phone.account.syncEngine.syncNow();
    expect(phone.state).toMatchObject({
      account: null,
      signOutReason: 'sessionExpired',
    });

    const newSession = await server.createAccount(apiAccount.identifier);
    await phone.manager.signIn(newSession);
    await phone.account.syncEngine.syncNow();

    expect(await newSession.listRecords('client')).toHaveLength(1);
  });

  it('does not send the kept outbox to another account', async () => {
    const { apiAccount, phone } = await openPhoneWithQueuedClient();
    await apiAccount.apiClient.post('/auth/logout');
    await phone.account.syncEngine.syncNow();

    const otherAccount = await server.createAccount();
    await phone.manager.signIn(otherAccount);
    await phone.account.syncEngine.syncNow();

    expect(await otherAccount.listRecords('client')).toEqual([]);
  });

  it("ignores a 401 for another session's token", async () => {
    const { phone } = await openPhoneWithQueuedClient();

    await expect(
      phone.apiClient.get('/profile', {
        headers: { Authorization: 'Bearer earlier' },
      }),
    ).rejects.toThrow('401');
    await phone.relaunch();

    expect(phone.state.account).not.toBeNull();
  });

  it('erases the account after a 410', async () => {
    const { apiAccount, phone } = await openPhoneWithQueuedClient();
    await apiAccount.apiClient.delete('/account');

    await phone.account.syncEngine.syncNow();
    // Stopping waits for the erasure that the response started.
    await phone.manager.stop();

    await expectErased(phone);
  });
});

it("removes a creation's files when it is deleted", async () => {
  const { phone } = await signInOnNewPhone(await server.createAccount());
  const { fileDirectory, repositories } = phone.account;
  const { id } = await repositories.creation.save(buildDrafts('').creation);
  await phone.fileSystem.writeText(
    `${getCreationDirectory(fileDirectory, id)}/poster.png`,
    'PNG',
  );

  await repositories.creation.remove(id);

  expect(await phone.fileSystem.listFiles(fileDirectory)).toEqual([]);
});
