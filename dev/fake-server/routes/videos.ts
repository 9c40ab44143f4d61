import type { FakeRoute } from '../fakeRoute';

export function createVideoRoutes(): FakeRoute[] {
  return [];
}
