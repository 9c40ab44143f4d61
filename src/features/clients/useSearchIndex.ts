import { useMemo } from 'react';
import { useRecords } from '../../hooks/api/useRecords';
import {
  combineQueries,
  type QueryResult,
} from '../../hooks/api/useRecordViews';
import { createSearchIndex, type SearchIndex } from './clientSearch';

export function useSearchIndex(): QueryResult<SearchIndex> {
  const query = combineQueries({
    clients: useRecords('client'),
    policies: useRecords('policy'),
  });
  const { clients, policies } = query.data ?? {};
  const data = useMemo(
    () => clients && policies && createSearchIndex(clients, policies),
    [clients, policies],
  );
  return { ...query, data };
}
