import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { startTestServer } from '../../test/support/testServer.js';
import { executeRead } from './executeRead.js';

const { dependencies } = await startTestServer();

it.each([
  [true, 1],
  [false, 0],
])(
  'with isPlanReusable %s, two runs of a query leave %i prepared statements',
  async (isPlanReusable, expectedCount) => {
    const query = sql<{ count: number }>`
      select count(*)::integer, ${sql.lit(isPlanReusable)} from pg_prepared_statements where statement = current_query()
    `;
    await executeRead(dependencies, query, { isPlanReusable });

    const [row] = await executeRead(dependencies, query, { isPlanReusable });

    expect(row?.count).toBe(expectedCount);
  },
);
