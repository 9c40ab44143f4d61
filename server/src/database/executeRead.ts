import type { RawBuilder } from 'kysely';
import type pg from 'pg';

import type { Database } from './connection.js';

interface Connections {
  database: Database;
  pool: pg.Pool;
}

const statementNamesByText = new Map<string, string>();

function getStatementName(text: string): string {
  const name =
    statementNamesByText.get(text) ?? `statement_${statementNamesByText.size}`;
  statementNamesByText.set(text, name);
  return name;
}

/**
 * Runs a read whose planning costs about as much as its execution. Column names are not converted to
 * camel case. With `isPlanReusable`, each connection keeps the plan as a prepared statement, so the
 * query must have few distinct texts, and one plan must suit all of its parameter values. That
 * requires a literal LIMIT and OFFSET.
 */
export async function executeRead<Row extends object>(
  { database, pool }: Connections,
  query: RawBuilder<Row>,
  { isPlanReusable }: { isPlanReusable: boolean },
): Promise<Row[]> {
  const { sql: text, parameters } = query.compile(database);
  const { rows } = await pool.query<Row>({
    name: isPlanReusable ? getStatementName(text) : undefined,
    text,
    values: [...parameters],
  });
  return rows;
}
