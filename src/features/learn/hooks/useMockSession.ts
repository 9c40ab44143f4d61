import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { showSaveError } from '../../../components/common';
import {
  getAccountQueryKey,
  useAccount,
  useAccountGetter,
  type Account,
} from '../../../services/account';
import { finishMockSession, type MockSession } from '../mockSession';

const VALUE_KEY = 'mockSession';

function getSessionQueryKey(account: Account | null): QueryKey {
  return getAccountQueryKey(account, VALUE_KEY);
}

/** `data` is the account's mock test in progress, or null. */
export function useMockSession(): UseQueryResult<MockSession | null> {
  const account = useAccount();
  return useQuery({
    queryKey: getSessionQueryKey(account),
    queryFn: async () =>
      account ? account.values.getValue<MockSession>(VALUE_KEY) : null,
  });
}

/** Returns a function that shows the change at once and stores it in the background. It does nothing once the session has ended. */
export function useUpdateMockSession(): (
  update: (session: MockSession) => MockSession,
) => void {
  const getAccount = useAccountGetter();
  const queryClient = useQueryClient();
  return update => {
    const account = getAccount();
    const session = queryClient.setQueryData<MockSession | null>(
      getSessionQueryKey(account),
      current => current && update(current),
    );
    if (session) {
      account.values.setValue(VALUE_KEY, session).catch(showSaveError);
    }
  };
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
      const queryKey = getSessionQueryKey(account);
      const session = await queryClient.ensureQueryData({
        queryKey,
        queryFn: () => account.values.getValue<MockSession>(VALUE_KEY),
      });
      const nextSession = await getNextSession(session, account, input);
      await account.values.setValue(VALUE_KEY, nextSession);
      queryClient.setQueryData(queryKey, nextSession);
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
      await repositories.attempt.save(finishMockSession(session, Date.now()));
    }
    return null;
  });
}
