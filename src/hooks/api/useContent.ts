import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useApiClient } from '../../api/client';
import {
  getContentPage,
  type ContentKind,
  type ContentOfKind,
} from '../../api/endpoints/content';
import {
  updateContentFeed,
  type ContentFeed,
} from '../../services/contentFeed';

export interface CombinedContent<Kind extends ContentKind> {
  /** Undefined until every kind has loaded or failed, and when all of them failed. */
  data: ContentOfKind<Kind>[] | undefined;
  /** The error of a kind that has no cached copy. */
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** The server returns only the requested kind. */
function selectItems<Kind extends ContentKind>(
  feed: ContentFeed,
): ContentOfKind<Kind>[] {
  return feed.items as ContentOfKind<Kind>[];
}

function createContentQuery<Kind extends ContentKind>(
  apiClient: AxiosInstance,
  kind: Kind,
): UseQueryOptions<ContentFeed, Error, ContentOfKind<Kind>[]> {
  return {
    queryKey: ['content', 'feed', kind],
    queryFn: ({ client, queryKey }) =>
      updateContentFeed(
        client.getQueryData<ContentFeed>(queryKey),
        since => getContentPage(apiClient, { kind, since }),
        Date.now(),
      ),
    select: selectItems<Kind>,
    // A request transfers only changes, so each screen that opens makes one.
    staleTime: 0,
  };
}

function combineResults<Kind extends ContentKind>(
  results: UseQueryResult<ContentOfKind<Kind>[]>[],
): CombinedContent<Kind> {
  const hasData =
    results.some(result => result.data) &&
    !results.some(result => result.isPending);
  return {
    data: hasData ? results.flatMap(result => result.data ?? []) : undefined,
    error: results.find(result => !result.data && result.error)?.error ?? null,
    refetch: () => Promise.all(results.map(result => result.refetch())),
  };
}

/** All languages of one kind, newest first. The last loaded copy stays available offline. */
export function useContent<Kind extends ContentKind>(
  kind: Kind,
): UseQueryResult<ContentOfKind<Kind>[]> {
  return useQuery(createContentQuery(useApiClient(), kind));
}

export function useCombinedContent<Kind extends ContentKind>(
  kinds: readonly Kind[],
): CombinedContent<Kind> {
  const apiClient = useApiClient();
  return useQueries({
    queries: kinds.map(kind => createContentQuery(apiClient, kind)),
    combine: combineResults<Kind>,
  });
}
