import type { QueryResult } from '../../hooks/api/useRecordViews';
import { useIsRestoring } from '../../hooks/api/useSyncStatus';

/** Reports `query` as loading while a new phone is still fetching the account's records and `isIncomplete` holds. */
export function useRestoredQuery<Data>(
  { data, error, refetch }: QueryResult<Data>,
  isIncomplete: (data: Data) => boolean,
): QueryResult<Data> {
  const isLoading =
    useIsRestoring() && data !== undefined && isIncomplete(data);
  return { data: isLoading ? undefined : data, error, refetch };
}
