import type { Dependencies } from '../../dependencies.js';
import { loadPage, type Page } from '../../http/paging.js';
import { createNotFoundError } from '../../http/problem.js';
import { defineRoute, type Route } from '../../http/route.js';
import {
  listAmounts,
  listFunds,
  type DatedAmount,
  type SeriesTable,
} from './repository.js';
import {
  dividendPageSchema,
  fundPageSchema,
  fundParamsSchema,
  fundQuerySchema,
  fundSchema,
  navPageSchema,
  pageQuerySchema,
  type Fund,
} from './schemas.js';

const FUND_PAGE_SIZE = 30;
/** About twenty years of trading days. */
const HISTORY_PAGE_SIZE = 5000;
const NOT_FOUND_ERRORS = { 404: 'The fund is unknown or has no NAV' };

export function createFundsRoutes({ database }: Dependencies): Route[] {
  async function getFund(code: number): Promise<Fund> {
    const [fund] = await listFunds(database, { code }, { limit: 1, offset: 0 });
    if (!fund) {
      throw createNotFoundError(`No NAV data for the fund with code ${code}`);
    }
    return fund;
  }

  async function loadHistoryPage(
    table: SeriesTable,
    code: number,
    pageNumber: number,
  ): Promise<Page<DatedAmount>> {
    await getFund(code);
    return loadPage(pageNumber, HISTORY_PAGE_SIZE, range =>
      listAmounts(database, table, code, range),
    );
  }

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
      handler: ({ params }) => getFund(params.code),
    }),
    defineRoute({
      ...historyOptions,
      path: '/funds/:code/navs',
      operationId: 'listFundNavs',
      summary: 'List the published NAVs of a fund, oldest first',
      response: navPageSchema,
      handler: async ({ params, query }) => {
        const page = await loadHistoryPage('fundNavs', params.code, query.page);
        return {
          ...page,
          items: page.items.map(({ date, amount }) => ({ date, nav: amount })),
        };
      },
    }),
    defineRoute({
      ...historyOptions,
      path: '/funds/:code/dividends',
      operationId: 'listFundDividends',
      summary: 'List the dividends of a fund, oldest first',
      response: dividendPageSchema,
      handler: ({ params, query }) =>
        loadHistoryPage('fundDividends', params.code, query.page),
    }),
  ];
}
