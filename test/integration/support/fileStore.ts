import Database from 'better-sqlite3';
import { migrateDatabase } from '../../../src/database/migrations';
import {
  createRecordStore,
  type RecordStore,
} from '../../../src/database/recordStore';
import { createSerialDatabase } from '../../../src/platform/serialDatabase';
import type { SqlDatabase, SqlValue } from '../../../src/platform/storage';
import { runStatement } from '../../support/memorySqlDriver';

/** An account database in a file, which outlives its process. */
export async function openFileStore(
  filePath: string,
): Promise<{ database: SqlDatabase; store: RecordStore }> {
  const connection = new Database(filePath);
  const database = await createSerialDatabase({
    execute: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      runStatement<Row>(connection, sql, parameters),
    async close() {
      connection.close();
    },
  });
  await migrateDatabase(database);
  return { database, store: createRecordStore(database) };
}
