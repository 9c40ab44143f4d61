import type { Schemas } from '../../../src/api/types';
import { defineFakeRoute, type FakeRoute } from '../fakeRoute';

/** Applies every mutation, and sends `changes` to a phone that has not pulled yet. */
export function createSyncRoutes(
  changes: Schemas['SyncChange'][],
): FakeRoute[] {
  return [
    defineFakeRoute('post', '/sync', ({ body }) => ({
      results: body.mutations.map(({ id }) => ({
        id,
        status: 'applied' as const,
      })),
      changes: changes.slice(body.cursor),
      cursor: changes.length,
      hasMore: false,
      syncEpoch: 'fake-epoch',
    })),
  ];
}
