import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { showSaveError } from '../../../components/common';
import { useRecords } from '../../../hooks/api/useRecords';
import { usePlatform } from '../../../platform/context';
import { useAccount, type Account } from '../../../services/account';
import { compareText, indexById } from '../../../utils/collections';
import type { ScoredAttempt } from '../attempts';
import {
  loadVisitorAttempts,
  moveVisitorAttempts,
  saveVisitorAttempt,
} from '../visitorAttempts';

const VISITOR_QUERY_KEY = ['visitor', 'attempts'];

interface AttemptsQuery {
  data: ScoredAttempt[] | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** The account's attempts and those made on this phone before signing in, newest first. */
export function useAttempts(): AttemptsQuery {
  const { keyValueStorage } = usePlatform();
  const accountQuery = useRecords('attempt');
  const visitorQuery = useQuery({
    queryKey: VISITOR_QUERY_KEY,
    queryFn: () => loadVisitorAttempts(keyValueStorage),
    staleTime: Infinity,
  });
  const data = useMemo(
    () =>
      accountQuery.data &&
      visitorQuery.data &&
      [
        ...indexById([...visitorQuery.data, ...accountQuery.data]).values(),
      ].sort((first, second) =>
        compareText(second.finishedAt, first.finishedAt),
      ),
    [accountQuery.data, visitorQuery.data],
  );
  return {
    data,
    error: accountQuery.error ?? visitorQuery.error,
    isFetching: accountQuery.isFetching || visitorQuery.isFetching,
    refetch: () =>
      Promise.all([accountQuery.refetch(), visitorQuery.refetch()]),
  };
}

/** Runs one write at a time, so that a later state of an attempt is never overwritten by an earlier one. */
function useAttemptMutation<Input>(
  write: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: write,
    scope: { id: 'attempts' },
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: VISITOR_QUERY_KEY }),
    onError: showSaveError,
  });
}

/** Saves to the account, or to the phone for a visitor. */
export function useSaveAttempt(): UseMutationResult<
  unknown,
  Error,
  ScoredAttempt
> {
  const { keyValueStorage } = usePlatform();
  const account = useAccount();
  return useAttemptMutation((attempt: ScoredAttempt) =>
    account
      ? account.repositories.attempt.save(attempt)
      : saveVisitorAttempt(keyValueStorage, attempt),
  );
}

export function useMoveVisitorAttempts(): UseMutationResult<
  unknown,
  Error,
  Account
> {
  const { keyValueStorage } = usePlatform();
  return useAttemptMutation((account: Account) =>
    moveVisitorAttempts(keyValueStorage, account),
  );
}
