import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { showSaveError } from '../../../components/common';
import {
  getAccountQueryKey,
  useAccount,
  useAccountGetter,
  type Account,
} from '../../../services/account';
import {
  advanceTime,
  finishMockSession,
  type MockSession,
} from '../mockSession';
import { createMonotonicClock } from '../monotonicClock';

const VALUE_KEY = 'mockSession';
const TICK_INTERVAL_MS = 1000;

type SessionUpdate = (session: MockSession) => MockSession;

function getSessionQueryKey(account: Account | null): QueryKey {
  return getAccountQueryKey(account, VALUE_KEY);
}

function createSessionQuery(
  account: Account | null,
): UseQueryOptions<MockSession | null> {
  return {
    queryKey: getSessionQueryKey(account),
    queryFn: async () =>
      account ? account.values.getValue<MockSession>(VALUE_KEY) : null,
  };
}

/** `data` is the account's mock test in progress, or null. It changes with every tick of the clock. */
export function useMockSession(): UseQueryResult<MockSession | null> {
  return useQuery(createSessionQuery(useAccount()));
}

export function useHasMockSession(): boolean {
  const { data = false } = useQuery({
    ...createSessionQuery(useAccount()),
    select: session => session !== null,
  });
  return data;
}

/** Applies `update` at the current time. It does nothing once the session has ended. */
function updateCachedSession(
  queryClient: QueryClient,
  account: Account,
  update: SessionUpdate,
): MockSession | null | undefined {
  return queryClient.setQueryData<MockSession | null>(
    getSessionQueryKey(account),
    session => session && update(advanceTime(session, Date.now())),
  );
}

/** Returns a function that shows the change at once and stores it in the background. */
export function useUpdateMockSession(): (update: SessionUpdate) => void {
  const getAccount = useAccountGetter();
  const queryClient = useQueryClient();
  return useCallback(
    update => {
      const account = getAccount();
      const session = updateCachedSession(queryClient, account, update);
      if (session) {
        account.values.setValue(VALUE_KEY, session).catch(showSaveError);
      }
    },
    [getAccount, queryClient],
  );
}

/**
 * Keeps the session's time current. It is stored when the app leaves the foreground,
 * where timers stop and the user can change the clock or close the app.
 */
export function useMockSessionClock({ currentTime }: MockSession): void {
  const account = useAccount();
  const queryClient = useQueryClient();
  const updateSession = useUpdateMockSession();
  const [getTime] = useState(() => createMonotonicClock(currentTime));
  useEffect(() => {
    if (!account) {
      return undefined;
    }
    const updateTime: SessionUpdate = session =>
      advanceTime(session, getTime());
    updateCachedSession(queryClient, account, updateTime);
    const timer = setInterval(
      () => updateCachedSession(queryClient, account, updateTime),
      TICK_INTERVAL_MS,
    );
    const subscription = AppState.addEventListener('change', () =>
      updateSession(updateTime),
    );
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [account, getTime, queryClient, updateSession]);
}

/** Runs one operation at a time on the current session, and stores the session that `getNextSession` resolves to. */
function useSessionMutation<Input>(
  getNextSession: (
    session: MockSession | null,
    account: Account,
    input: Input,
  ) => Promise<MockSession | null>,
): UseMutationResult<MockSession | null, Error, Input> {
  const getAccount = useAccountGetter();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: VALUE_KEY },
    async mutationFn(input: Input) {
      const account = getAccount();
      const session = await queryClient.ensureQueryData(
        createSessionQuery(account),
      );
      const nextSession = await getNextSession(session, account, input);
      await account.values.setValue(VALUE_KEY, nextSession);
      queryClient.setQueryData(getSessionQueryKey(account), nextSession);
      return nextSession;
    },
    onError: showSaveError,
  });
}

/** Keeps a session that is already in progress, such as one from before the user had to sign in again. */
export function useStartMockSession(): UseMutationResult<
  MockSession | null,
  Error,
  MockSession
> {
  return useSessionMutation(
    async (session, _account, newSession: MockSession) => session ?? newSession,
  );
}

export function useDiscardMockSession(): UseMutationResult<
  MockSession | null,
  Error,
  void
> {
  return useSessionMutation(async () => null);
}

/** Idempotent: a second call, or a restart between the two writes, saves no second attempt. */
export function useSubmitMockSession(): UseMutationResult<
  MockSession | null,
  Error,
  void
> {
  return useSessionMutation(async (session, { repositories }) => {
    if (session && !(await repositories.attempt.get(session.attemptId))) {
      await repositories.attempt.save(
        finishMockSession(advanceTime(session, Date.now())),
      );
    }
    return null;
  });
}
