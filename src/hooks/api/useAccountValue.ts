import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  getAccountQueryKey,
  useAccount,
  useAccountGetter,
} from '../../services/account';

interface AccountValue<Value> {
  value: Value | null;
  isPending: boolean;
  /** Resolves when the value is stored. Null removes it. */
  setValue(value: Value | null): Promise<void>;
}

/** JSON that belongs to the account, stays on this phone and is erased at sign-out. */
export function useAccountValue<Value>(key: string): AccountValue<Value> {
  const account = useAccount();
  const getAccount = useAccountGetter();
  const queryClient = useQueryClient();
  const { data, isPending } = useQuery<Value | null>({
    queryKey: getAccountQueryKey(account, 'values', key),
    queryFn: async () => (account ? account.values.getValue<Value>(key) : null),
  });

  const setValue = useCallback(
    async (value: Value | null) => {
      const currentAccount = getAccount();
      await currentAccount.values.setValue(key, value);
      queryClient.setQueryData(
        getAccountQueryKey(currentAccount, 'values', key),
        value,
      );
    },
    [getAccount, key, queryClient],
  );

  return { value: data ?? null, isPending, setValue };
}
