import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';

import { readDatabaseUrl } from '../../src/config.js';
import { withDatabase } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrate.js';

interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** Creates a database on the server of DATABASE_URL, as a copy of `templateName`. */
export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const serverUrl = readDatabaseUrl();
  const name = `pehchaan_temporary_${randomBytes(6).toString('hex')}`;
  await withDatabase(serverUrl, database =>
    sql`create database ${sql.id(name)} template ${sql.id(templateName)}`.execute(
      database,
    ),
  );
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: async () => {
      await withDatabase(serverUrl, database =>
        sql`drop database if exists ${sql.id(name)} with (force)`.execute(
          database,
        ),
      );
    },
  };
}

export async function createMigratedDatabase(): Promise<TemporaryDatabase> {
  const temporaryDatabase = await createTemporaryDatabase();
  try {
    await migrateDatabase(temporaryDatabase.url);
  } catch (error) {
    await temporaryDatabase.drop();
    throw error;
  }
  return temporaryDatabase;
}
