import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/e2e';
import { publishWebsite } from '../support/e2e/website';

async function confirmDeletion(page: Page) {
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete forever' }).click();
}

/** What the phone holds for the account. Opening a deleted database creates an empty one. */
function readLocalData(page: Page, userId: string) {
  return page.evaluate(async id => {
    const { fileSystem, sqlDriver, tokenStorage } =
      window.phoneControls.platform;
    const database = await sqlDriver.openDatabase(`account-${id}.db`);
    return {
      token: await tokenStorage.getToken(),
      files: await fileSystem.listFiles(`documents/accounts/${id}`),
      tables: await database.execute('SELECT name FROM sqlite_master'),
    };
  }, userId);
}

test('the language and the theme apply at once and survive a restart', async ({
  page,
  phone,
}) => {
  await phone.open({ route: 'Settings' });

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'ગુજરાતી' }).click();

  await expect(page.getByRole('heading', { name: 'પસંદગીઓ' })).toBeVisible();
  await phone.restart();
  await phone.navigate('Settings');
  await expect(page.getByRole('radio', { name: 'ડાર્ક' })).toBeChecked();
});

test('Clear cache removes cached designs and keeps the brand photo', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await phone.open({ account, route: 'Calculators' });
  const listPaths = (directory: 'cache/media' | 'documents/accounts') =>
    page.evaluate(
      async path =>
        (await window.phoneControls.platform.fileSystem.listFiles(path)).map(
          file => file.path,
        ),
      directory,
    );
  await page.evaluate(() =>
    window.phoneControls.platform.fileSystem.writeText(
      'cache/media/old.webp',
      'image',
    ),
  );
  await expect.poll(() => listPaths('documents/accounts')).toHaveLength(2);
  await phone.navigate('Settings');

  await page.getByRole('button', { name: 'Clear cache' }).click();

  await expect(page.getByText('Cache cleared.')).toBeVisible();
  expect(await listPaths('cache/media')).not.toContain('cache/media/old.webp');
  expect(await listPaths('documents/accounts')).toHaveLength(2);
});

test('feedback written offline is sent once the phone is back online', async ({
  page,
  phone,
  server,
}) => {
  const text = `Please add Onam posters ${randomUUID()}`;
  const account = await server.createAccount();
  await phone.open({ account, route: 'Feedback' });
  await page.getByRole('textbox', { name: 'Your message' }).fill(text);
  await phone.setSwitches({ isOnline: false });
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(
    page.getByText('It will be sent when you’re back online.'),
  ).toBeVisible();
  await phone.restart();

  await phone.setSwitches({ isOnline: true });

  await expect
    .poll(() =>
      server.runSql('select account_id from feedback where text = $1', [text]),
    )
    .toEqual([{ account_id: account.userId }]);
});

test('the rating dialog appears by itself after the fifth share, and only once', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await publishWebsite(account);
  await page.clock.install();
  await phone.open({ account, route: 'Website' });

  const requestCounts = [];
  for (let shareCount = 1; shareCount <= 6; shareCount++) {
    await page.getByRole('button', { name: 'Share my website' }).click();
    await expect
      .poll(() => account.listRecords('shareEvent'))
      .toHaveLength(shareCount);
    await page.clock.runFor(2500);
    requestCounts.push(await phone.readDevice('reviewRequestCount'));
  }

  expect(requestCounts).toEqual([0, 0, 0, 0, 1, 1]);
});

test('deleting the account erases it on the server, on this phone and on another phone', async ({
  page,
  phone,
  server,
  createPhone,
  request,
}) => {
  const account = await server.createAccount();
  await account.pushRecords('client', [
    { name: 'Asha Patel', phone: '+919825012345' },
  ]);
  const publicUrl = await publishWebsite(account);
  const otherPhone = await createPhone();
  await otherPhone.open({
    account: await server.signIn(account.identifier),
    route: 'Clients',
  });
  await expect(otherPhone.page.getByText('Asha Patel')).toBeVisible();
  await phone.open({ account, route: 'DeleteAccount' });

  await confirmDeletion(page);

  const noData = { token: null, files: [], tables: [] };
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await readLocalData(page, account.userId)).toEqual(noData);
  expect(
    await server.runSql('select id from accounts where id = $1', [
      account.userId,
    ]),
  ).toEqual([]);
  expect((await request.get(publicUrl)).status()).toBe(404);

  await otherPhone.navigate('Website');
  await expect(
    otherPhone.page.getByRole('button', { name: 'Create my website' }),
  ).toBeVisible();
  await expect
    .poll(() => readLocalData(otherPhone.page, account.userId))
    .toEqual(noData);
});

test('nothing is erased when the server cannot be reached', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await account.pushRecords('client', [
    { name: 'Asha Patel', phone: '+919825012345' },
  ]);
  await page.route(`${server.apiUrl}/account`, route => route.abort());
  await phone.open({ account, route: 'DeleteAccount' });

  await confirmDeletion(page);

  await expect(page.getByText('so nothing was erased')).toBeVisible();
  await phone.restart();
  await phone.navigate('Clients');
  await expect(page.getByText('Asha Patel')).toBeVisible();
});
