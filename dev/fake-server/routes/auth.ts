import { defineFakeRoute, FakeProblem, type FakeRoute } from '../fakeRoute';
import { fakeSession, fakeSignInCode } from '../fixtures/account';

export function createAuthRoutes(): FakeRoute[] {
  return [
    defineFakeRoute('post', '/auth/request', () => undefined),
    defineFakeRoute('post', '/auth/verify', ({ body }) => {
      if (body.code !== fakeSignInCode) {
        throw new FakeProblem(400, 'invalid_code', {
          remainingAttemptCount: 4,
        });
      }
      return { token: fakeSession.token, userId: fakeSession.userId };
    }),
    defineFakeRoute('post', '/auth/logout', () => undefined),
    defineFakeRoute('delete', '/account', () => undefined),
  ];
}
