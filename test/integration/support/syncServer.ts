import { randomUUID } from 'node:crypto';
import { ApiAccount } from '../../../dev/api/apiAccount';
import {
  startTemporaryServer,
  type TemporaryServer,
} from '../../support/temporaryServer';
import { TestDevice } from './testDevice';

const START_TIMEOUT_MS = 120_000;

interface SyncServer {
  readonly apiUrl: string;
  readonly databaseUrl: string;
  /** Signs in to a new account, or again to the one with `identifier`. */
  createAccount(identifier?: string): Promise<ApiAccount>;
  openDevice(account: ApiAccount): Promise<TestDevice>;
  /** Two phones of a new account. */
  openDevicePair(): Promise<[TestDevice, TestDevice]>;
}

/** Runs the real server, on a database of its own, for the tests of one file. */
export function setUpSyncServer(): SyncServer {
  let server: TemporaryServer;
  beforeAll(async () => {
    server = await startTemporaryServer({ SEEDERS: 'none' });
  }, START_TIMEOUT_MS);
  afterAll(() => server.stop());

  const createAccount = (
    identifier = `${randomUUID()}@example.com`,
  ): Promise<ApiAccount> => ApiAccount.signIn(server.apiUrl, identifier);
  const openDevice = (account: ApiAccount): Promise<TestDevice> =>
    TestDevice.open(server.apiUrl, account);

  return {
    get apiUrl() {
      return server.apiUrl;
    },
    get databaseUrl() {
      return server.databaseUrl;
    },
    createAccount,
    openDevice,
    async openDevicePair() {
      const account = await createAccount();
      return [await openDevice(account), await openDevice(account)];
    },
  };
}
