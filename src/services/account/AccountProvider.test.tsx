import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { FakeProblem } from '../../../dev/fake-server/fakeRoute';
import { setSwitches } from '../../../dev/stand-ins/deviceStore';
import type { FakePlatform } from '../../../test/support/fakePlatform';
import { buildClient } from '../../../test/support/recordBuilders';
import { clientDraft } from '../../../test/support/recordDrafts';
import { renderWithProviders } from '../../../test/support/renderScreen';
import { useRecords, useSaveRecord } from '../../hooks/api/useRecords';
import { useSyncStatus } from '../../hooks/api/useSyncStatus';

function ClientCounter() {
  const clients = useRecords('client').data;
  const { mutate } = useSaveRecord('client');
  const pendingCount = useSyncStatus(status => status.pendingCount);
  return (
    <Text
      onPress={() => mutate(clientDraft)}
    >{`${clients?.length} saved, ${pendingCount} pending`}</Text>
  );
}

async function renderWithOneClient() {
  const platform = await renderWithProviders(<ClientCounter />, {
    isSignedIn: true,
    records: { client: [buildClient()] },
  });
  return { platform, counter: await screen.findByText('1 saved, 0 pending') };
}

function returnToForeground() {
  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('active')),
  );
}

const countSyncRequests = ({ server }: FakePlatform) =>
  server.requests.filter(request => request.path === '/sync').length;

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it('gives a visitor an empty list', async () => {
  await renderWithProviders(<ClientCounter />);

  expect(await screen.findByText('0 saved, 0 pending')).toBeOnTheScreen();
});

it('syncs after a write', async () => {
  const { counter } = await renderWithOneClient();

  fireEvent.press(counter);

  await screen.findByText('2 saved, 1 pending');
  expect(
    await screen.findByText('2 saved, 0 pending', {}, { timeout: 10_000 }),
  ).toBeOnTheScreen();
});

it('syncs on reconnection', async () => {
  const { platform, counter } = await renderWithOneClient();
  act(() => setSwitches(platform.store, { isOnline: false }));
  fireEvent.press(counter);
  await screen.findByText('2 saved, 1 pending');

  act(() => setSwitches(platform.store, { isOnline: true }));

  expect(await screen.findByText('2 saved, 0 pending')).toBeOnTheScreen();
});

it('syncs on return to the foreground', async () => {
  const { platform } = await renderWithOneClient();

  returnToForeground();

  await waitFor(() => expect(countSyncRequests(platform)).toBe(2));
});

it("stops showing the account's records after a 401", async () => {
  const { platform } = await renderWithOneClient();
  platform.server.failRoute(
    'post',
    '/sync',
    new FakeProblem(401, 'unauthorized'),
  );

  returnToForeground();

  expect(await screen.findByText('0 saved, 0 pending')).toBeOnTheScreen();
});
