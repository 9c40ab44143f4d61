import type { Schemas } from '../../../src/api/types';
import { defineFakeRoute, type FakeRoute } from '../fakeRoute';

export function buildVideo(
  changes: Partial<Schemas['Video']> = {},
): Schemas['Video'] {
  return {
    id: '6f1d2c3b-4a5e-4f60-8b71-92a3b4c5d6e7',
    state: 'ready',
    progress: 1,
    expiresAt: '2030-01-01T00:00:00.000Z',
    ...changes,
  };
}

/** A video is ready at the first poll. */
export function createVideoRoutes(): FakeRoute[] {
  return [
    defineFakeRoute('post', '/videos', () =>
      buildVideo({ state: 'queued', progress: 0 }),
    ),
    defineFakeRoute('get', '/videos/{id}', () => buildVideo()),
    defineFakeRoute('get', '/videos/{id}/file', () => new Blob(['video file'])),
    defineFakeRoute('delete', '/videos/{id}', () => undefined),
  ];
}
