import type { Dependencies } from '../../dependencies.js';
import { defineRoute, type Route } from '../../http/route.js';
import { listSchemeRates, listTaxSlabs } from './repository.js';
import { schemeRatePageSchema, taxSlabPageSchema } from './schemas.js';

export function createRatesRoutes({ database }: Dependencies): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/taxslabs',
      operationId: 'listTaxSlabs',
      summary: 'List the income tax rules of every published year and regime',
      auth: 'none',
      response: taxSlabPageSchema,
      handler: async () => ({
        items: await listTaxSlabs(database),
        nextPage: null,
      }),
    }),
    defineRoute({
      method: 'get',
      path: '/schemerates',
      operationId: 'listSchemeRates',
      summary: 'List small-savings rates and deposit limits',
      auth: 'none',
      response: schemeRatePageSchema,
      handler: async () => ({
        items: await listSchemeRates(database),
        nextPage: null,
      }),
    }),
  ];
}
