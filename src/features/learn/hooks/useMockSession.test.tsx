import { act } from '@testing-library/react-native';
import { useEffect } from 'react';
import { buildQuestion } from '../../../../test/support/attemptBuilders';
import { renderWithProviders } from '../../../../test/support/renderScreen';
import { useAccountGetter } from '../../../services/account';
import { createMockSession } from '../mockSession';
import { useStartMockSession, useSubmitMockSession } from './useMockSession';

function useOperations() {
  return {
    getAccount: useAccountGetter(),
    startSession: useStartMockSession().mutateAsync,
    submitSession: useSubmitMockSession().mutateAsync,
  };
}

async function renderSession() {
  const handleRender = jest.fn<void, [ReturnType<typeof useOperations>]>();
  function Probe() {
    const operations = useOperations();
    useEffect(() => handleRender(operations));
    return null;
  }
  await renderWithProviders(<Probe />, { isSignedIn: true });
  const [operations] = handleRender.mock.lastCall ?? [];
  if (!operations) {
    throw new Error('Probe did not render');
  }
  const session = createMockSession('life', [buildQuestion('q0')], Date.now());
  await act(() => operations.startSession(session));
  return {
    ...operations,
    session,
    attempts: operations.getAccount().repositories.attempt,
  };
}

it('saves once when the user and the timeout submit together', async () => {
  const { submitSession, attempts } = await renderSession();
  const save = jest.spyOn(attempts, 'save');

  await act(() => Promise.all([submitSession(), submitSession()]));

  expect(save).toHaveBeenCalledTimes(1);
});

it('does not save again when the session outlived its saved attempt', async () => {
  const { submitSession, attempts, getAccount } = await renderSession();
  const save = jest.spyOn(attempts, 'save');
  jest
    .spyOn(getAccount().values, 'setValue')
    .mockRejectedValueOnce(new Error('Interrupted'));
  await act(() => expect(submitSession()).rejects.toThrow('Interrupted'));

  await act(() => submitSession());

  expect(save).toHaveBeenCalledTimes(1);
});

it('keeps the session for a retry when the attempt cannot be saved', async () => {
  const { submitSession, attempts, session } = await renderSession();
  jest
    .spyOn(attempts, 'save')
    .mockRejectedValueOnce(new Error('Storage is full'));
  await act(() => expect(submitSession()).rejects.toThrow('Storage is full'));

  await act(() => submitSession());

  expect(await attempts.list()).toMatchObject([{ id: session.attemptId }]);
});
