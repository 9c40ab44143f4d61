import type { Dependencies } from '../../dependencies.js';
import { defineRoute, type Route } from '../../http/route.js';
import { contentPageSchema, contentQuerySchema } from './schemas.js';
import { listContentChanges } from './service.js';

export function createContentRoutes(dependencies: Dependencies): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/content',
      operationId: 'listContent',
      summary:
        'List content, or its additions, edits and withdrawals after a time',
      auth: 'none',
      query: contentQuerySchema,
      response: contentPageSchema,
      handler: ({ query }) => listContentChanges(dependencies, query),
    }),
  ];
}
