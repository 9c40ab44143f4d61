import type { AxiosInstance } from 'axios';
import { migrateDatabase } from '../../database/migrations';
import { selectQueuedKeys } from '../../database/outboxTable';
import {
  createProfileStore,
  type ProfileStore,
} from '../../database/profileStore';
import {
  createRecordStore,
  type RecordStore,
} from '../../database/recordStore';
import type { RecordKey } from '../../database/records';
import {
  createRepositories,
  type Repositories,
} from '../../database/repositories';
import { createValueStore, type ValueStore } from '../../database/valueStore';
import type { FilePath, FileSystem } from '../../platform/fileSystem';
import type { SqlDatabase, SqlDriver } from '../../platform/storage';
import type { Session } from '../../store/sessionStore';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';
import {
  getCreationDirectory,
  getDatabaseName,
  getFileDirectory,
} from './accountPaths';

/** Everything that belongs to one signed-in account on this phone. */
export interface Account {
  userId: string;
  identifier: string;
  /** Erased with the account. */
  fileDirectory: FilePath;
  repositories: Repositories;
  recordStore: RecordStore;
  profileStore: ProfileStore;
  values: ValueStore;
  syncEngine: SyncEngine;
  hasUnsyncedChange(key: RecordKey): Promise<boolean>;
  close(): Promise<void>;
}

interface AccountServices {
  sqlDriver: SqlDriver;
  fileSystem: FileSystem;
  apiClient: AxiosInstance;
  /** The clock that stamps records. */
  getCurrentTime?: () => number;
}

async function createAccount(
  database: SqlDatabase,
  { userId, identifier, token }: Session,
  { apiClient, fileSystem, getCurrentTime }: AccountServices,
): Promise<Account> {
  await migrateDatabase(database);
  const fileDirectory = getFileDirectory(userId);
  const recordStore = createRecordStore(database, getCurrentTime);
  const profileStore = createProfileStore(database, fileSystem, fileDirectory);
  const syncEngine = await createSyncEngine({
    database,
    recordStore,
    profileStore,
    fileSystem,
    apiClient,
    token,
  });

  recordStore.subscribe(({ changes }) => {
    const deletedCreations = changes.filter(
      ({ entity, record }) => entity === 'creation' && record.deleted,
    );
    // A directory that cannot be removed only occupies space until the account is erased.
    Promise.allSettled(
      deletedCreations.map(({ record }) =>
        fileSystem.removePath(getCreationDirectory(fileDirectory, record.id)),
      ),
    );
  });

  return {
    userId,
    identifier,
    fileDirectory,
    repositories: createRepositories(recordStore),
    recordStore,
    profileStore,
    values: createValueStore(database),
    syncEngine,
    hasUnsyncedChange: async key =>
      (await selectQueuedKeys(database, [key])).length > 0,
    async close() {
      await syncEngine.stop();
      await database.close();
    },
  };
}

/** The account's sync engine stays idle until `setOnline(true)` or `syncNow()`. */
export async function openAccount(
  session: Session,
  services: AccountServices,
): Promise<Account> {
  const database = await services.sqlDriver.openDatabase(
    getDatabaseName(session.userId),
  );
  try {
    return await createAccount(database, session, services);
  } catch (error) {
    await database.close();
    throw error;
  }
}
