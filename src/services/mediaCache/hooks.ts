import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useMemo } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { usePlatform } from '../../platform/context';
import type { FilePath } from '../../platform/types';
import type { MediaCache } from './mediaCache';

const MEDIA_QUERY_KEY = 'media';

export const MediaCacheContext = createContext<MediaCache | null>(null);

export function useMediaCache(): MediaCache {
  const mediaCache = useRequiredContext(MediaCacheContext, 'MediaCacheContext');
  const queryClient = useQueryClient();
  return useMemo(
    () => ({
      ...mediaCache,
      async clear() {
        await mediaCache.clear();
        queryClient.resetQueries({ queryKey: [MEDIA_QUERY_KEY] });
      },
    }),
    [mediaCache, queryClient],
  );
}

interface CachedFile {
  path: FilePath | undefined;
  uri: string | undefined;
  error: Error | null;
  refetch: () => void;
}

/** Each mount checks the file again, because the cache or the system may have removed it. */
export function useCachedFile(url: string | null): CachedFile {
  const mediaCache = useMediaCache();
  const { fileSystem } = usePlatform();
  const { data, error, refetch } = useQuery({
    queryKey: [MEDIA_QUERY_KEY, url],
    queryFn: url
      ? async () => {
          const path = await mediaCache.getFile(url);
          return { path, uri: fileSystem.getUri(path) };
        }
      : skipToken,
  });
  return { path: data?.path, uri: data?.uri, error, refetch };
}
