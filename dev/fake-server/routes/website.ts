import type { FakeRoute } from '../fakeRoute';

export function createWebsiteRoutes(): FakeRoute[] {
  return [];
}
