import type { FakeRoute } from '../fakeRoute';

export function createQuestionRoutes(): FakeRoute[] {
  return [];
}
