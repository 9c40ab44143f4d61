import { migrateDatabase } from '../../src/database/migrations';
import {
  createRecordStore,
  type RecordStore,
} from '../../src/database/recordStore';
import {
  createRepositories,
  type Repositories,
} from '../../src/database/repositories';
import type { SqlDatabase } from '../../src/platform/storage';
import { createMemorySqlDriver } from './memorySqlDriver';

type MemoryStore = Repositories & {
  database: SqlDatabase;
  store: RecordStore;
};

/** An empty account database without a sync engine. */
export async function openMemoryStore(
  getCurrentTime?: () => number,
): Promise<MemoryStore> {
  const database = await createMemorySqlDriver().openDatabase('test');
  await migrateDatabase(database);
  const store = createRecordStore(database, getCurrentTime);
  return { database, store, ...createRepositories(store) };
}
