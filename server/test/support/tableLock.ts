import { sql } from 'kysely';

import type { Database } from '../../src/database/connection.js';
import { waitUntil } from './waitUntil.js';

interface TableLock {
  /** Resolves once `connectionCount` connections of this database are waiting for a lock. */
  waitUntilBlocked: (connectionCount?: number) => Promise<void>;
  release: () => Promise<void>;
}

/** Blocks writes to `tableName`, which holds a request or a job at a known point inside its transaction. */
export async function lockTable(
  database: Database,
  tableName: string,
): Promise<TableLock> {
  const transaction = await database.startTransaction().execute();
  await sql`lock table ${sql.id(tableName)} in exclusive mode`.execute(
    transaction,
  );
  const selectBlocked = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return {
    waitUntilBlocked: (connectionCount = 1) =>
      waitUntil(
        `${connectionCount} connections are blocked`,
        async () =>
          (await selectBlocked.execute(database)).rows.length >=
          connectionCount,
      ),
    release: () => transaction.rollback().execute(),
  };
}
