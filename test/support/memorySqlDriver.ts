import Database from 'better-sqlite3';
import { createSerialDatabase } from '../../src/platform/serialDatabase';
import type { SqlDriver, SqlValue } from '../../src/platform/storage';

interface MemorySqlDriver extends SqlDriver {
  listDatabaseNames(): string[];
}

// better-sqlite3 binds every number as REAL, whereas the phone binds integers as INTEGER.
function convertParameter(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' && Number.isSafeInteger(value)
    ? BigInt(value)
    : value;
}

export function runStatement<Row>(
  database: Database.Database,
  sql: string,
  parameters: SqlValue[],
): Row[] {
  try {
    const statement = database.prepare<unknown[], Row>(sql);
    const values = parameters.map(convertParameter);
    if (statement.reader) {
      return statement.all(...values).map(row => ({ ...row }));
    }
    statement.run(...values);
    return [];
  } catch (error) {
    // The addon's errors belong to another Jest realm and fail `instanceof Error`.
    throw new Error(`${String(error)} in: ${sql}`);
  }
}

/** Real SQLite in memory. A database keeps its rows across close and open, until it is deleted. */
export function createMemorySqlDriver(): MemorySqlDriver {
  const databases = new Map<string, Database.Database>();

  return {
    openDatabase(name) {
      const database = databases.get(name) ?? new Database(':memory:');
      databases.set(name, database);
      let isClosed = false;

      return createSerialDatabase({
        async execute<Row>(sql: string, parameters: SqlValue[] = []) {
          if (isClosed) {
            throw new Error(`Database ${name} is closed`);
          }
          return runStatement<Row>(database, sql, parameters);
        },
        async close() {
          isClosed = true;
        },
      });
    },
    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
    listDatabaseNames: () => [...databases.keys()],
  };
}
