import type { FakeRoute } from '../fakeRoute';

export function createFundRoutes(): FakeRoute[] {
  return [];
}
