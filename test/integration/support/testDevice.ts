import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {
  createBlobFileSystem,
  type BlobFileSystem,
} from '../../../dev/stand-ins/blobFileSystem';
import { createDeviceStore } from '../../../dev/stand-ins/deviceStore';
import type { Repositories } from '../../../src/database/repositories';
import {
  openAccount,
  type Account,
} from '../../../src/services/account/openAccount';
import type { SyncStatus } from '../../../src/services/sync/syncStatus';
import type { Session } from '../../../src/store/sessionStore';
import { createMemorySqlDriver } from '../../support/memorySqlDriver';

/** Stands between a device and the server. `send` delivers the request, and may be called any number of times. */
export type NetworkHandler = (
  send: () => Promise<AxiosResponse>,
  request: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>;

export function createNetworkError(
  request: InternalAxiosRequestConfig,
): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
}

export const loseResponse: NetworkHandler = async (send, request) => {
  await send();
  throw createNetworkError(request);
};

/** A phone's storage, clock and network, around the app's real database and sync code. */
export class DeviceEnvironment {
  readonly sqlDriver = createMemorySqlDriver();
  readonly deviceStore = createDeviceStore();
  readonly fileSystem: BlobFileSystem = createBlobFileSystem({
    store: this.deviceStore,
    createUri: path => `file:///${path}`,
    fetchUrl: fetch,
  });
  readonly apiClient: AxiosInstance;
  /** Handlers by request path. Other requests are delivered unchanged. */
  readonly networkHandlers = new Map<string, NetworkHandler>();
  clock = (): number => Date.now();
  readonly getCurrentTime = (): number => this.clock();

  constructor(apiUrl: string) {
    const httpAdapter = axios.getAdapter('http');
    this.apiClient = axios.create({
      baseURL: apiUrl,
      proxy: false,
      adapter: request => {
        const handler = this.networkHandlers.get(request.url ?? '');
        // A request that has left the phone reaches the server even if the app aborts it.
        const send = (): Promise<AxiosResponse> =>
          httpAdapter({ ...request, signal: undefined });
        return handler ? handler(send, request) : send();
      },
    });
  }

  interceptOnce(path: string, handler: NetworkHandler): void {
    this.networkHandlers.set(path, (send, request) => {
      this.networkHandlers.delete(path);
      return handler(send, request);
    });
  }
}

/** A signed-in phone that syncs only when told to. */
export class TestDevice {
  private constructor(
    readonly environment: DeviceEnvironment,
    private readonly session: Session,
    public account: Account,
  ) {}

  static async open(apiUrl: string, session: Session): Promise<TestDevice> {
    const environment = new DeviceEnvironment(apiUrl);
    return new TestDevice(
      environment,
      session,
      await openAccount(session, environment),
    );
  }

  get repositories(): Repositories {
    return this.account.repositories;
  }

  get status(): SyncStatus {
    return this.account.syncEngine.statusStore.getState();
  }

  trySync(): Promise<boolean> {
    return this.account.syncEngine.syncNow();
  }

  async sync(): Promise<void> {
    if (!(await this.trySync())) {
      throw new Error(
        `Sync failed with status.failure = ${this.status.failure}`,
      );
    }
  }

  /** Abandons any request in progress, and keeps only what SQLite committed. */
  async restart(): Promise<void> {
    await this.account.close();
    this.account = await openAccount(this.session, this.environment);
  }
}

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) {
    await device.sync();
  }
}
