import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { Logger } from '../logger.js';
import type { DB } from './schema.js';

/** A connection pool or a transaction; repositories accept either. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 8000;

// The default parser returns local midnight, which shifts the calendar date in other time zones.
pg.types.setTypeParser(pg.types.builtins.DATE, value => value);

export function createPool(
  databaseUrl: string,
  poolSize = 4,
  logger?: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners, a PostgreSQL restart is an uncaught exception. A query in progress
  // rejects by itself, and the pool replaces the connection.
  const logConnectionError = (error: Error): void =>
    logger?.warn({ error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Runs `callback` on a short-lived pool, for commands. */
export async function withDatabase<Result>(
  databaseUrl: string,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(databaseUrl);
  try {
    return await callback(createDatabase(pool));
  } finally {
    await pool.end();
  }
}
