import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations as runJobMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';

import { MIGRATIONS_DIRECTORY } from '../paths.js';
import { withDatabase } from './connection.js';

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  for (const fileName of fileNames.filter(name => name.endsWith('.sql'))) {
    const statements = await readFile(
      path.join(MIGRATIONS_DIRECTORY, fileName),
      'utf8',
    );
    migrations[path.basename(fileName, '.sql')] = {
      up: async database => {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const { error, results = [] } = await withDatabase(databaseUrl, database =>
    new Migrator({
      db: database,
      provider: { getMigrations: readMigrations },
      allowUnorderedMigrations: true,
    }).migrateToLatest(),
  );
  if (error) {
    const failedMigration = results.find(result => result.status === 'Error');
    const subject = failedMigration
      ? `Migration ${failedMigration.migrationName}`
      : 'Migration';
    throw new Error(`${subject} failed`, { cause: error });
  }
  await runJobMigrations({ connectionString: databaseUrl });
  return results.map(result => result.migrationName);
}
