import { createStore, del, get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createSerialDatabase } from '../../../src/platform/serialDatabase';
import type { SqlDriver, SqlValue } from '../../../src/platform/types';

const databaseStore = createStore('databases', 'databases');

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

    return createSerialDatabase({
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
      close: async () => database.close(),
    });
  },
  deleteDatabase: name => del(name, databaseStore),
};
