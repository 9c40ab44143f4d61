import { defineFakeRoute, type FakeRoute } from '../fakeRoute';

export function createFeedbackRoutes(): FakeRoute[] {
  return [defineFakeRoute('post', '/feedback', () => undefined)];
}
