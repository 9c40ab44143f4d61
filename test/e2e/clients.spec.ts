import type { Page } from '@playwright/test';
import { expect, test } from '../support/e2e';
import { getButton } from '../support/e2e/pressButton';

const asha = { name: 'Asha Patel', phone: '+919876543210' };
const policy = {
  insurer: 'LIC',
  policyNo: '012345678',
  sumAssured: 1_000_000,
  premium: 18_400,
  mode: 'yearly',
  startDate: '2020-01-15',
  status: 'active',
} as const;

async function addClient(page: Page): Promise<void> {
  await getButton(page, 'Add client').click();
  await page.getByLabel('Full name').fill(asha.name);
  await page.getByLabel('Phone number').fill('98765 43210');
}

test('acceptance check 1: an empty install invites the first client', async ({
  page,
  phone,
}) => {
  await phone.open();
  await page.getByRole('tab', { name: 'Clients' }).click();
  await expect(page.getByText('Add your first client')).toBeVisible();
});

test('acceptance check 8: a client added offline appears, and syncs once back online', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await phone.open({ account, route: 'Clients' });
  await phone.setSwitches({ isOnline: false });
  await addClient(page);
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await expect(
    page.getByRole('button', { name: /^Asha Patel · 98765 43210/ }),
  ).toBeVisible();
  expect(await account.listRecords('client')).toEqual([]);

  await phone.setSwitches({ isOnline: true });
  await expect.poll(() => account.listRecords('client')).toMatchObject([asha]);
});

test('acceptance check 10: deleting a client removes her two policies after confirmation', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  const [client] = await account.pushRecords('client', [asha]);
  await account.pushRecords(
    'policy',
    ['Jeevan Anand', 'Jeevan Labh'].map(planName => ({
      ...policy,
      planName,
      clientId: client!.id,
    })),
  );
  await phone.open({ account, route: 'Clients' });
  await page.getByRole('button', { name: /^Asha Patel/ }).click();
  await getButton(page, 'Delete client').click();
  await expect(page.getByText('This also deletes 2 policies.')).toBeVisible();
  expect(await account.listRecords('policy')).toHaveLength(2);

  await getButton(page, 'Delete').click();
  await expect(page.getByText('Add your first client')).toBeVisible();
  await expect.poll(() => account.listRecords('client')).toEqual([]);
  expect(await account.listRecords('policy')).toEqual([]);
});

test('a date picked at 02:06 in India is the same day on the phone, in the API and in the database', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await page.clock.setSystemTime(new Date('2027-01-10T02:06:00+05:30'));
  await phone.open({ account, route: 'Clients' });
  await addClient(page);
  await page.getByRole('button', { name: /^Date of birth/ }).click();
  await phone.pickDate('2023-02-16');
  await getButton(page, 'Save').click();

  await expect(page.getByText('16 Feb 2023 · Age 3')).toBeVisible();
  await expect
    .poll(() => account.listRecords('client'))
    .toMatchObject([{ dob: '2023-02-16' }]);
  expect(
    await server.runSql(
      `select data->>'dob' as dob from sync_records where account_id = $1`,
      [account.userId],
    ),
  ).toEqual([{ dob: '2023-02-16' }]);
});

test('a policy, a goal and a needs analysis reach a second phone', async ({
  page,
  phone,
  server,
  createPhone,
}) => {
  const account = await server.createAccount();
  const [client] = await account.pushRecords('client', [
    { ...asha, dob: '1990-01-01' },
  ]);
  const detailRoute = {
    account,
    route: 'ClientDetail',
    params: { clientId: client!.id },
  };
  await phone.open(detailRoute);

  await page.getByRole('button', { name: /^Add policy/ }).click();
  await page.getByLabel('Insurer').fill('LIC');
  await page.getByLabel('Plan name').fill('Jeevan Anand');
  await page.getByLabel('Sum assured').fill('10,00,000');
  await page.getByLabel('Premium').fill('18400.50');
  await page.getByRole('button', { name: /^Start date/ }).click();
  await phone.pickDate('2020-01-15');
  await getButton(page, 'Save').click();

  await page.getByRole('button', { name: /^Add goal/ }).click();
  await page.getByLabel('Cost today').fill('2500000');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await page.getByRole('button', { name: /^Start a needs analysis/ }).click();
  await page.getByLabel('Yearly income').fill('1200000');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Show result').click();
  await expect
    .poll(() => account.listRecords('needsAnalysis'))
    .toMatchObject([{ existingCover: 1_000_000 }]);

  const secondPhone = await createPhone();
  await secondPhone.open(detailRoute);
  await expect(
    secondPhone.page.getByText('₹10 lakh cover · ₹18,400.50 yearly'),
  ).toBeVisible();
  await expect(
    secondPhone.page.getByText('₹62.95 lakh in 12 years'),
  ).toBeVisible();
  await expect(secondPhone.page.getByText(/more needed$/)).toBeVisible();
});

test('a book of 2,000 clients renders only the rows near the screen', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await account.pushRecords(
    'client',
    Array.from({ length: 2000 }, (_, index) => ({
      name: `Client ${index}`,
      phone: `+91${9_000_000_000 + index}`,
    })),
  );
  await phone.open({ account, route: 'Clients' });
  await expect(page.getByText('2,000 people')).toBeVisible({ timeout: 60_000 });
  expect(
    await page.getByRole('button', { name: /^Call Client/ }).count(),
  ).toBeLessThan(60);

  await page.getByLabel('Search clients').fill('90000 01999');
  await expect(getButton(page, 'Call Client 1999')).toBeVisible();
});
