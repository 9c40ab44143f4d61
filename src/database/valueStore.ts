import type { SqlExecutor } from '../platform/storage';

/** JSON by key in the account's database. It is never synced. */
export interface ValueStore {
  getValue<Value>(key: string): Promise<Value | null>;
  /** Null removes the key. */
  setValue<Value>(key: string, value: Value | null): Promise<void>;
}

/** `executor` is the database, or a transaction that the values are to commit with. */
export function createValueStore(executor: SqlExecutor): ValueStore {
  return {
    async getValue<Value>(key: string) {
      const [row] = await executor.execute<{ value: string }>(
        'SELECT value FROM account_values WHERE key = ?',
        [key],
      );
      return row ? (JSON.parse(row.value) as Value) : null;
    },
    async setValue(key, value) {
      if (value === null) {
        await executor.execute('DELETE FROM account_values WHERE key = ?', [
          key,
        ]);
      } else {
        await executor.execute(
          'INSERT OR REPLACE INTO account_values (key, value) VALUES (?, ?)',
          [key, JSON.stringify(value)],
        );
      }
    },
  };
}
