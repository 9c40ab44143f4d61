import type { Dependencies } from '../../dependencies.js';
import { defineRoute, type Route } from '../../http/route.js';
import { listBanks } from './repository.js';
import { bankPageSchema } from './schemas.js';

export function createBanksRoutes({ database }: Dependencies): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/banks',
      operationId: 'listBanks',
      summary: 'List all banks with their balance enquiry numbers, on one page',
      auth: 'none',
      response: bankPageSchema,
      handler: async () => ({
        items: await listBanks(database),
        nextPage: null,
      }),
    }),
  ];
}
