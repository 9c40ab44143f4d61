import { defineFakeRoute, type FakeRoute } from '../fakeRoute';
import { getMediaUrl } from '../fixtures/addresses';

export function createMediaRoutes(): FakeRoute[] {
  let uploadCount = 0;
  return [
    defineFakeRoute('post', '/media', () => {
      uploadCount += 1;
      return { url: getMediaUrl(`uploads/${uploadCount}.png`) };
    }),
    // Static files are not in the OpenAPI file.
    {
      method: 'get',
      path: '/media/.+',
      handleRequest: () => new Blob(['media file']),
    },
  ];
}
