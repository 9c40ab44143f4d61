import type { FakeRoute } from '../fakeRoute';

export function createBankRoutes(): FakeRoute[] {
  return [];
}
