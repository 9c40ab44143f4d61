import { createOperationQueue } from '../utils/operationQueue';
import type { SqlDatabase, SqlExecutor, SqlValue } from './storage';

/** One SQLite connection, with no ordering guarantee between concurrent calls. */
interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

/**
 * Implements SqlDatabase on `connection` by running one statement or transaction at a time.
 * Without the queue, an unrelated statement would join an open transaction and roll back with it.
 */
export async function createSerialDatabase(
  connection: SqlConnection,
): Promise<SqlDatabase> {
  const enqueueOperation = createOperationQueue();

  async function runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    await connection.execute('BEGIN IMMEDIATE');
    try {
      const result = await operation(connection);
      await connection.execute('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on SQLITE_FULL, and ROLLBACK then fails.
      await connection.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  await connection.execute('PRAGMA foreign_keys = ON');

  return {
    execute: <Row>(sql: string, parameters?: SqlValue[]) =>
      enqueueOperation(() => connection.execute<Row>(sql, parameters)),
    runTransaction: operation =>
      enqueueOperation(() => runTransaction(operation)),
    close: () => enqueueOperation(() => connection.close()),
  };
}
