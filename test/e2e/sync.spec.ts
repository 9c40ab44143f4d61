import { expect, test } from '../support/e2e';
import type { Phone } from '../support/e2e/phone';
import { pressButton } from '../support/e2e/pressButton';
import { corruptPushedPhoneNumbers } from '../support/e2e/rejectMutations';

async function addClient(phone: Phone): Promise<void> {
  const { page } = phone;
  await phone.navigate('Clients');
  await pressButton(page, 'Add client');
  await page.getByLabel('Full name').fill('Asha Patel');
  await page.getByLabel('Phone number').fill('98765 43210');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
}

test('marks an offline change as waiting until it is backed up', async ({
  page,
  phone,
  server,
}) => {
  await phone.open({
    account: await server.createAccount(),
    switches: { isOnline: false },
  });
  await addClient(phone);
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  await phone.navigate('SyncStatus');
  await expect(page.getByText('Will sync when you’re online')).toBeVisible();
  await phone.setSwitches({ isOnline: true });

  await expect(page.getByText('Everything is backed up')).toBeVisible();
});

test('shows a rejected change with its reason, and discards it on request', async ({
  page,
  phone,
  server,
}) => {
  await corruptPushedPhoneNumbers(page, server.apiUrl);
  await phone.open({ account: await server.createAccount() });
  await addClient(phone);
  await expect(page.getByText('Not backed up')).toBeVisible();

  await phone.navigate('SyncStatus');
  await expect(page.getByText('The phone number isn’t valid.')).toBeVisible();
  await pressButton(page, 'Discard the change to Asha Patel');
  await pressButton(page, 'Discard');

  await expect(page.getByText('Everything is backed up')).toBeVisible();
});

test('opens the form of a rejected change', async ({ page, phone, server }) => {
  await corruptPushedPhoneNumbers(page, server.apiUrl);
  await phone.open({ account: await server.createAccount() });
  await addClient(phone);
  await phone.navigate('SyncStatus');

  await pressButton(
    page,
    phone.translate('sync:fixLabel', { title: 'Asha Patel' }),
  );

  await expect(page.getByLabel('Phone number')).toHaveValue('98765 43210');
});

test('names an unsynced client at sign-out, and signs out only after syncing it', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await page.route(`${server.apiUrl}/sync`, route => route.abort());
  await phone.open({ account });
  await addClient(phone);
  await phone.navigate('Profile');
  await pressButton(page, 'Sign out');
  await expect(
    page.getByRole('dialog').getByText('Client', { exact: true }),
  ).toBeVisible();

  await pressButton(page, 'Sync, then sign out');
  await expect(page.getByText('The server couldn’t be reached.')).toBeVisible();
  await page.unroute(`${server.apiUrl}/sync`);
  await pressButton(page, 'Sync, then sign out');

  await expect(page.getByText('You’re signed out')).toBeVisible();
  const newSession = await server.signIn(account.identifier);
  expect(await newSession.listRecords('client')).toMatchObject([
    { name: 'Asha Patel' },
  ]);
});

test('tells another phone that the account was deleted', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await phone.open({ account, route: 'SyncStatus' });
  await expect(page.getByText('Everything is backed up')).toBeVisible();
  await account.apiClient.delete('/account');

  await pressButton(page, 'Sync now');

  await expect(page.getByText('This account was deleted')).toBeVisible();
  await expect(page.getByText('Keep your work safe')).toBeVisible();
});
