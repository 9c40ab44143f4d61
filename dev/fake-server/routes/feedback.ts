import type { FakeRoute } from '../fakeRoute';

export function createFeedbackRoutes(): FakeRoute[] {
  return [];
}
