import type { Content } from '../../../src/api/endpoints/content';
import { defineFakeRoute, type FakeRoute } from '../fakeRoute';
import { fakeContent } from '../fixtures/content';

export function createContentRoute(
  items: Content[],
  withdrawnIds: string[] = [],
): FakeRoute {
  return defineFakeRoute('get', '/content', ({ query }) => ({
    items: items.filter(item => item.kind === query.kind),
    withdrawnIds,
    nextSince: '2027-01-01T06:00:00.000Z',
    nextPage: null,
  }));
}

export function createContentRoutes(): FakeRoute[] {
  return [createContentRoute(fakeContent)];
}
