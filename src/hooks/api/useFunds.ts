import {
  keepPreviousData,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from '../../api/client';
import {
  getFundFeed,
  searchFunds,
  type FundFeed,
  type FundPage,
} from '../../api/endpoints/funds';

/** Searches are not persisted: each typed prefix would be stored for good. */
export function useFundSearch(search: string): UseQueryResult<FundPage> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['fundSearch', search],
    queryFn: () => searchFunds(apiClient, search),
    placeholderData: keepPreviousData,
  });
}

/** One query per code. A fund that has been opened once stays available offline. */
export function useFundFeeds<Selected>(
  codes: string[],
  select: (feed: FundFeed) => Selected,
): UseQueryResult<Selected>[] {
  const apiClient = useApiClient();
  return useQueries({
    queries: codes.map(code => ({
      queryKey: ['content', 'fund', code],
      queryFn: () => getFundFeed(apiClient, code),
      select,
    })),
  });
}
