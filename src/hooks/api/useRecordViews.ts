import { useMemo } from 'react';
import type { Client, Entity, RecordOf } from '../../database/records';
import { indexById } from '../../utils/collections';
import { useRecords } from './useRecords';

export interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

type ClientEntity = Exclude<Entity, 'client' | 'attempt' | 'creation'>;

/** Joins queries into one whose data exists once all of them have loaded. */
export function combineQueries<Data extends object>(queries: {
  [Name in keyof Data]: QueryResult<Data[Name]>;
}): QueryResult<Data> {
  const entries = Object.entries<QueryResult<unknown>>(queries);
  const isLoaded = entries.every(([, query]) => query.data !== undefined);
  return {
    data: isLoaded
      ? (Object.fromEntries(
          entries.map(([name, query]) => [name, query.data]),
        ) as Data)
      : undefined,
    error: entries.find(([, query]) => query.error)?.[1].error,
    refetch: () => entries.forEach(([, query]) => query.refetch()),
  };
}

/** The records of `entity` that are linked to `clientId`, unsorted. */
export function useClientRecords<E extends ClientEntity>(
  entity: E,
  clientId: string,
): QueryResult<RecordOf<E>[]> {
  const { data: records, error, refetch } = useRecords(entity);
  const data = useMemo(
    () => records?.filter(record => record.clientId === clientId),
    [records, clientId],
  );
  return { data, error, refetch };
}

/** Empty until the clients have loaded. */
export function useClientsById(): Map<string, Client> {
  const clients = useRecords('client').data;
  return useMemo(() => indexById(clients ?? []), [clients]);
}
