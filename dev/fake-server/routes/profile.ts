import type { Schemas } from '../../../src/api/types';
import { defineFakeRoute, requireFound, type FakeRoute } from '../fakeRoute';
import { fakeProfile } from '../fixtures/account';

export function createProfileRoutes(
  initialProfile: Schemas['Profile'] | null,
): FakeRoute[] {
  let profile = initialProfile;
  return [
    defineFakeRoute('get', '/profile', () => requireFound(profile)),
    defineFakeRoute('put', '/profile', ({ body }) => {
      profile = {
        ...fakeProfile,
        ...body,
        whatsapp: body.whatsapp ?? body.phone,
      };
      return profile;
    }),
  ];
}
