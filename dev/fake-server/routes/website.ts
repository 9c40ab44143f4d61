import type { Schemas } from '../../../src/api/types';
import { defineFakeRoute, requireFound, type FakeRoute } from '../fakeRoute';
import { fakeApiUrl } from '../fixtures/addresses';

export const fakeWebsite: Schemas['Website'] = {
  id: '5b0e7c1a-52f4-4c57-9d0b-6f1f6d1c2a90',
  slug: 'priya-shah',
  bio: 'Helping families in Surat since 2014.',
  planIds: [],
  language: 'en',
  design: 'classic',
  state: 'draft',
  publishedAt: null,
  publicUrl: null,
  hasUnpublishedChanges: true,
  visitCount: 0,
  enquiryCount: 0,
};

export function createWebsiteRoutes(
  initialWebsite: Schemas['Website'] | null = null,
): FakeRoute[] {
  let website = initialWebsite;

  function updateWebsite(
    changes: Partial<Schemas['Website']>,
  ): Schemas['Website'] {
    website = { ...(website ?? fakeWebsite), ...changes };
    return website;
  }

  return [
    defineFakeRoute('get', '/website', () => requireFound(website)),
    defineFakeRoute('put', '/website/{slug}', ({ params, body }) =>
      updateWebsite({ ...params, ...body, hasUnpublishedChanges: true }),
    ),
    defineFakeRoute('post', '/website/{slug}/publish', ({ params: { slug } }) =>
      updateWebsite({
        slug,
        state: 'published',
        publishedAt: new Date().toISOString(),
        publicUrl: `${fakeApiUrl}/site/${slug}`,
        hasUnpublishedChanges: false,
      }),
    ),
    defineFakeRoute('post', '/website/unpublish', () =>
      updateWebsite({
        state: 'draft',
        publishedAt: null,
        publicUrl: null,
        hasUnpublishedChanges: true,
      }),
    ),
    defineFakeRoute('post', '/website/preview', () => ({
      url: `${fakeApiUrl}/site-preview?token=fake`,
    })),
  ];
}
