import type { FakeRoute } from '../fakeRoute';

export function createContentRoutes(): FakeRoute[] {
  return [];
}
