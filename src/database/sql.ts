import type { SqlExecutor, SqlValue } from '../platform/storage';
import type { RecordKey } from './records';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

/** A subquery of `(entity, id)` pairs. Its one parameter comes from `encodeKeys`. */
export const KEY_SUBQUERY =
  '(SELECT value ->> 0, value ->> 1 FROM json_each(?))';

export function encodeKeys(keys: readonly RecordKey[]): string {
  return JSON.stringify(keys.map(key => [key.entity, key.id]));
}

/** Runs `buildStatement('(?, ?), (?, ?), ...')` for each chunk of `rows`. */
export async function executeForRows(
  executor: SqlExecutor,
  rows: readonly SqlValue[][],
  buildStatement: (placeholders: string) => string,
): Promise<void> {
  const rowPlaceholders = `(${rows[0]?.map(() => '?').join(', ')})`;
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    const placeholders = chunk.map(() => rowPlaceholders).join(', ');
    await executor.execute(buildStatement(placeholders), chunk.flat());
  }
}
