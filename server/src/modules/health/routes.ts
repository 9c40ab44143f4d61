import { sql } from 'kysely';
import { z } from 'zod';

import type { Dependencies } from '../../dependencies.js';
import { defineRoute, type Route } from '../../http/route.js';

export function createHealthRoutes({ database }: Dependencies): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Check that the database answers',
      auth: 'none',
      response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
      errors: { 503: 'The database is unavailable' },
      handler: async () => {
        await sql`select 1`.execute(database);
        return { status: 'ok' as const };
      },
    }),
  ];
}
