import type { Dependencies } from '../../dependencies.js';
import { loadPage } from '../../http/paging.js';
import { createNotFoundError } from '../../http/problem.js';
import { defineRoute, type Route } from '../../http/route.js';
import { findSeriesPage, listFunds } from './repository.js';
import {
  dividendPageSchema,
  fundPageSchema,
  fundParamsSchema,
  fundQuerySchema,
  fundSchema,
  navPageSchema,
  pageQuerySchema,
} from './schemas.js';

const FUND_PAGE_SIZE = 30;
const NOT_FOUND_ERRORS = { 404: 'The fund is unknown or has no NAV' };

function requireFundData<Data>(code: number, data: Data | undefined): Data {
  if (data === undefined) {
    throw createNotFoundError(`No NAV data for the fund with code ${code}`);
  }
  return data;
}

export function createFundsRoutes(dependencies: Dependencies): Route[] {
  const { database } = dependencies;
  const historyOptions = {
    method: 'get',
    auth: 'none',
    params: fundParamsSchema,
    query: pageQuerySchema,
    errors: NOT_FOUND_ERRORS,
  } as const;

  return [
    defineRoute({
      method: 'get',
      path: '/funds',
      operationId: 'listFunds',
      summary: 'Search funds by the words of their name, or by scheme code',
      auth: 'none',
      query: fundQuerySchema,
      response: fundPageSchema,
      handler: ({ query: { search, page } }) => {
        const filter = /^\d{6,9}$/.test(search)
          ? { code: Number(search) }
          : { search };
        return loadPage(page, FUND_PAGE_SIZE, range =>
          listFunds(database, filter, range),
        );
      },
    }),
    defineRoute({
      method: 'get',
      path: '/funds/:code',
      operationId: 'getFund',
      summary: 'Get a fund with its latest NAV',
      auth: 'none',
      params: fundParamsSchema,
      response: fundSchema,
      errors: NOT_FOUND_ERRORS,
      handler: async ({ params: { code } }) => {
        const [fund] = await listFunds(
          database,
          { code },
          { limit: 1, offset: 0 },
        );
        return requireFundData(code, fund);
      },
    }),
    defineRoute({
      ...historyOptions,
      path: '/funds/:code/navs',
      operationId: 'listFundNavs',
      summary: 'List the published NAVs of a fund, oldest first',
      response: navPageSchema,
      handler: async ({ params: { code }, query }) =>
        requireFundData(
          code,
          await findSeriesPage(dependencies, 'fundNavs', code, query.page),
        ),
    }),
    defineRoute({
      ...historyOptions,
      path: '/funds/:code/dividends',
      operationId: 'listFundDividends',
      summary: 'List the dividends of a fund, oldest first',
      response: dividendPageSchema,
      handler: async ({ params: { code }, query }) =>
        requireFundData(
          code,
          await findSeriesPage(dependencies, 'fundDividends', code, query.page),
        ),
    }),
  ];
}
