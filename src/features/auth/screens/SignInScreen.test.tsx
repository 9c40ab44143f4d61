import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { fakeSignInCode } from '../../../../dev/fake-server/fixtures/account';
import { renderScreen } from '../../../../test/support/renderScreen';
import { useSessionStore } from '../../../store/sessionStore';

async function requestCode(phoneText: string) {
  await userEvent.paste(
    await screen.findByLabelText('Mobile number'),
    phoneText,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

it('refuses a landline without calling the server', async () => {
  const platform = await renderScreen('SignIn');

  await requestCode('0261 2345678');

  expect(
    screen.getByText('Enter a 10-digit Indian mobile number'),
  ).toBeVisible();
  expect(JSON.stringify(platform.server.requests)).not.toContain(
    '/auth/request',
  );
});

it('keeps the number and asks for a retry when offline', async () => {
  await renderScreen('SignIn', { switches: { isOnline: false } });

  await requestCode('9876543210');

  expect(
    await screen.findByText(/Check your internet and try again/),
  ).toBeVisible();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(
    '9876543210',
  );
});

it('counts down before it offers a new code', async () => {
  await renderScreen('SignIn');

  await requestCode('9876543210');

  expect(await screen.findByText(/new code in \d+ s/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

it('opens the privacy notice before a number is given', async () => {
  await renderScreen('SignIn');

  await userEvent.press(
    await screen.findByRole('button', { name: 'How we protect your data' }),
  );

  expect(await screen.findByText('Privacy')).toBeVisible();
});

it('retries a failed profile request without spending the code again', async () => {
  const platform = await renderScreen('SignIn');
  const restoreProfileRoute = platform.server.failRoute('get', '/profile');
  await requestCode('9876543210');
  await userEvent.paste(
    await screen.findByLabelText('6-digit code'),
    fakeSignInCode,
  );
  await screen.findByText(/Our server has a problem/);
  restoreProfileRoute();
  platform.server.failRoute('post', '/auth/verify');

  await userEvent.press(screen.getByRole('button', { name: 'Verify' }));

  await waitFor(() =>
    expect(useSessionStore.getState().session).not.toBeNull(),
  );
});
