import type { FundFeed } from '../../../src/api/endpoints/funds';
import { defineFakeRoute, requireFound, type FakeRoute } from '../fakeRoute';
import { fakeFundFeed } from '../fixtures/funds';

function getFeed({ code }: { code: number }): FundFeed {
  return requireFound(
    Number(code) === fakeFundFeed.fund.code ? fakeFundFeed : null,
  );
}

export function createFundRoutes(): FakeRoute[] {
  return [
    defineFakeRoute('get', '/funds', ({ query: { search = '' } }) => ({
      items: [fakeFundFeed.fund].filter(({ name }) =>
        name.toLowerCase().includes(search.toLowerCase()),
      ),
      nextPage: null,
    })),
    defineFakeRoute(
      'get',
      '/funds/{code}',
      ({ params }) => getFeed(params).fund,
    ),
    defineFakeRoute('get', '/funds/{code}/navs', ({ params }) => ({
      items: getFeed(params).navs,
      nextPage: null,
    })),
    defineFakeRoute('get', '/funds/{code}/dividends', ({ params }) => ({
      items: getFeed(params).dividends,
      nextPage: null,
    })),
  ];
}
