import { createStore, del, get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createSerialDatabase } from '../../../src/platform/serialDatabase';
import type {
  SqlDatabase,
  SqlDriver,
  SqlValue,
} from '../../../src/platform/types';

const databaseStore = createStore('databases', 'databases');

const openDatabases = new Set<SqlDatabase>();

function runStatement<Row>(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): Row[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

async function saveDatabase(name: string, database: Database): Promise<void> {
  const bytes = database.export();
  // export() reopens the connection, which resets its pragmas.
  database.run('PRAGMA foreign_keys = ON');
  await set(name, bytes, databaseStore);
}

/** SQLite in WebAssembly. A write resolves once IndexedDB has stored it. */
export const wasmSqlDriver: SqlDriver = {
  async openDatabase(name) {
    const sqlite = await initSqlJs({ locateFile: () => wasmUrl });
    const database = new sqlite.Database(
      await get<Uint8Array>(name, databaseStore),
    );
    let isInTransaction = false;

    const serialDatabase: SqlDatabase = await createSerialDatabase({
      async execute<Row>(sql: string, parameters: SqlValue[] = []) {
        if (/^(BEGIN|COMMIT|ROLLBACK$)/.test(sql)) {
          isInTransaction = sql.startsWith('BEGIN');
        }
        const rows = runStatement<Row>(database, sql, parameters);
        if (!isInTransaction && !/^\s*SELECT/i.test(sql)) {
          await saveDatabase(name, database);
        }
        return rows;
      },
      async close() {
        openDatabases.delete(serialDatabase);
        database.close();
      },
    });
    openDatabases.add(serialDatabase);
    return serialDatabase;
  },
  deleteDatabase: name => del(name, databaseStore),
};

/** Resolves when every statement that is already queued has been stored. */
export async function flushDatabases(): Promise<void> {
  await Promise.allSettled(
    [...openDatabases].map(database => database.execute('SELECT 1')),
  );
}
