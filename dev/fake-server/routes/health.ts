import { defineFakeRoute, type FakeRoute } from '../fakeRoute';

export function createHealthRoutes(): FakeRoute[] {
  return [defineFakeRoute('get', '/health', () => ({ status: 'ok' as const }))];
}
