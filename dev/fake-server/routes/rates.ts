import type { FakeRoute } from '../fakeRoute';

export function createRateRoutes(): FakeRoute[] {
  return [];
}
