import { z } from 'zod';

import type { Dependencies } from '../../dependencies.js';
import { loadPage, pageNumberSchema } from '../../http/paging.js';
import { defineRoute, type Route } from '../../http/route.js';
import { listOccasions } from './repository.js';
import { occasionPageSchema } from './schemas.js';

const PAGE_SIZE = 200;

export function createOccasionsRoutes({ database }: Dependencies): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/occasions',
      operationId: 'listOccasions',
      summary: 'List dated festivals and observances from a week ago onwards',
      auth: 'none',
      query: z.object({ page: pageNumberSchema }),
      response: occasionPageSchema,
      handler: ({ query }) =>
        loadPage(query.page, PAGE_SIZE, range =>
          listOccasions(database, range),
        ),
    }),
  ];
}
