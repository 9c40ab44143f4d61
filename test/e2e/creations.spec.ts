import type { Page } from '@playwright/test';
import type { ApiAccount } from '../../dev/api/apiAccount';
import { expect, test } from '../support/e2e';
import { fetchTemplate, savePoster } from '../support/e2e/editor';
import type { Phone } from '../support/e2e/phone';
import { findChangedRegion } from '../support/imageRegions';

async function createPoster(page: Page, phone: Phone, account: ApiAccount) {
  const template = await fetchTemplate(account, 'diwali-en');
  await phone.open({
    account,
    route: 'Editor',
    params: { template, heading: 'Dear Asha' },
  });
  await page.getByRole('radio', { name: 'Corner badge' }).click();
  return savePoster(page, phone);
}

async function chooseAction(page: Page, phone: Phone, actionName: string) {
  await phone.navigate('Creations');
  await page.getByRole('button', { name: 'Dear Asha' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: actionName })
    .click();
}

test('a creation is shared again offline after a restart', async ({
  page,
  phone,
  server,
}) => {
  const poster = await createPoster(page, phone, await server.createAccount());
  await phone.setSwitches({ isOnline: false });
  await phone.restart();

  await chooseAction(page, phone, 'Share again');
  await page.getByRole('button', { name: 'Share now' }).click();

  expect((await phone.waitForFile('sharedFiles')).bytes.equals(poster)).toBe(
    true,
  );
});

test('a new phone renders a creation again from its settings', async ({
  page,
  phone,
  server,
  createPhone,
}) => {
  const account = await server.createAccount();
  const poster = await createPoster(page, phone, account);
  await expect.poll(() => account.listRecords('creation')).toHaveLength(1);
  const newPhone = await createPhone();
  await newPhone.open({ account });

  await chooseAction(newPhone.page, newPhone, 'Share again');
  await newPhone.page.getByRole('button', { name: 'Share now' }).click();

  expect(
    await findChangedRegion(
      (await newPhone.waitForFile('sharedFiles')).bytes,
      poster,
    ),
  ).toBeNull();
});

test('editing a creation changes it rather than adding one', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await createPoster(page, phone, account);

  await chooseAction(page, phone, 'Edit');
  await page.getByRole('textbox', { name: 'Heading' }).fill('Dear Rohit');
  await savePoster(page, phone);

  await expect
    .poll(() => account.listRecords('creation'))
    .toMatchObject([{ heading: 'Dear Rohit', layout: 'corner' }]);
});

test('a creation is deleted after confirmation', async ({
  page,
  phone,
  server,
}) => {
  await createPoster(page, phone, await server.createAccount());

  await chooseAction(page, phone, 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete this creation?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText('Nothing here yet')).toBeVisible();
});

test('the editor remembers the last layout', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await createPoster(page, phone, account);
  await phone.restart();

  await phone.navigate('Editor', {
    template: await fetchTemplate(account, 'holi-en'),
  });

  await expect(page.getByRole('radio', { name: 'Corner badge' })).toBeChecked();
});
