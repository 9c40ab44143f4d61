import type { SqlDatabase } from '../platform/storage';

/** Append only. SQLite's `user_version` holds the number of migrations that have run. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE records (
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      client_id TEXT,
      is_deleted INTEGER NOT NULL,
      data TEXT NOT NULL,
      PRIMARY KEY (entity, id)
    )`,
    `CREATE INDEX records_client_id ON records (client_id) WHERE client_id IS NOT NULL`,
    // One row per record with an unacknowledged change. server_data is the last
    // version known to be on the server, which discarding a rejected change restores.
    `CREATE TABLE outbox (
      sequence INTEGER PRIMARY KEY,
      entity TEXT NOT NULL,
      record_id TEXT NOT NULL,
      mutation_id TEXT NOT NULL UNIQUE,
      server_data TEXT,
      rejection TEXT,
      UNIQUE (entity, record_id)
    )`,
    `CREATE INDEX outbox_rejected ON outbox (sequence) WHERE rejection IS NOT NULL`,
    `CREATE TABLE account_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)`,
  ],
];

export function migrateDatabase(database: SqlDatabase): Promise<void> {
  return database.runTransaction(async transaction => {
    const [row] = await transaction.execute<{ user_version: number }>(
      'PRAGMA user_version',
    );
    const pendingMigrations = MIGRATIONS.slice(row?.user_version ?? 0);
    if (pendingMigrations.length === 0) {
      return;
    }
    for (const statement of pendingMigrations.flat()) {
      await transaction.execute(statement);
    }
    await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
