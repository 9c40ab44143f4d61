import { QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../platform/types';

/** Prefix of the storage keys that hold persisted `['content', ...]` queries. */
const CONTENT_STORAGE_PREFIX = 'content-query';

const CONTENT_STALE_TIME_MS = 5 * 60_000;

/**
 * Queries keyed `['content', ...]` are persisted and served from storage when the server is
 * unreachable. Queries keyed `['account', ...]` read SQLite and change only through invalidation.
 */
export function createQueryClient(storage: KeyValueStorage): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // An offline request fails at once instead of pausing, so that screens can say why.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always' },
    },
  });
  const { persisterFn } = experimental_createQueryPersister({
    storage,
    prefix: CONTENT_STORAGE_PREFIX,
    maxAge: Infinity,
  });
  queryClient.setQueryDefaults(['content'], {
    persister: persisterFn,
    staleTime: CONTENT_STALE_TIME_MS,
  });
  queryClient.setQueryDefaults(['account'], { staleTime: Infinity });
  return queryClient;
}
