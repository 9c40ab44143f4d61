import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Account } from './openAccount';

export function getAccountQueryKey(
  account: Account | null,
  ...parts: unknown[]
): QueryKey {
  return ['account', account?.userId ?? null, ...parts];
}

async function refreshQueries(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  // Only observed queries are refetched, and a form would take its initial values from an outdated one.
  queryClient.removeQueries({
    queryKey,
    predicate: query => query.getObserversCount() === 0,
  });
  // Invalidation alone lets a first read that began before the write finish as fresh.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Keeps the account's queries current. The returned function stops that and drops their data. */
export function connectAccountQueries(
  account: Account,
  queryClient: QueryClient,
): () => void {
  const unsubscribers = [
    account.recordStore.subscribe(({ entities }) => {
      for (const entity of entities) {
        refreshQueries(
          queryClient,
          getAccountQueryKey(account, 'records', entity),
        );
      }
    }),
    account.profileStore.subscribe(() => {
      refreshQueries(queryClient, getAccountQueryKey(account, 'profile'));
    }),
  ];
  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    queryClient.removeQueries({ queryKey: getAccountQueryKey(account) });
  };
}
