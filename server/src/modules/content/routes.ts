import type { Dependencies } from '../../dependencies.js';
import { defineRoute, type Route } from '../../http/route.js';
import { loadContentPage } from './repository.js';
import { contentPageSchema, contentQuerySchema } from './schemas.js';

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
      handler: ({ query }) => loadContentPage(dependencies, query),
    }),
  ];
}
