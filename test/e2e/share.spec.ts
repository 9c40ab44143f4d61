import type { Page } from '@playwright/test';
import type { ApiAccount } from '../../dev/api/apiAccount';
import type { DeviceSwitches } from '../../dev/stand-ins/deviceStore';
import { expect, test } from '../support/e2e';
import { fetchTemplate } from '../support/e2e/editor';
import type { Phone } from '../support/e2e/phone';

async function sendMessage(page: Page, phoneText: string) {
  await page.getByRole('button', { name: 'Message without saving' }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phoneText);
  await page.getByRole('textbox', { name: 'Message' }).fill('Happy Diwali!');
  await page.getByRole('button', { name: /Open (WhatsApp|the chat)/ }).click();
}

async function openShareScreen(
  phone: Phone,
  account: ApiAccount,
  switches?: Partial<DeviceSwitches>,
) {
  await phone.open({
    account,
    switches,
    route: 'Editor',
    params: { template: await fetchTemplate(account, 'diwali-en') },
  });
  await phone.page.getByRole('button', { name: 'Share', exact: true }).click();
  await expect(phone.page.getByText('Ready to share')).toBeVisible();
}

test('acceptance check 7: ten digits open the messenger with the text and log a ShareEvent', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await phone.open({ account });

  await sendMessage(page, '9876543210');

  await expect
    .poll(() => phone.readDevice('openedLinks'))
    .toEqual(['https://wa.me/919876543210?text=Happy%20Diwali!']);
  await expect
    .poll(() => account.listRecords('shareEvent'))
    .toMatchObject([{ channel: 'whatsapp', recipientPhone: '+919876543210' }]);
});

test('acceptance check 7: 12345 is rejected', async ({ page, phone }) => {
  await phone.open();

  await sendMessage(page, '12345');

  await expect(page.getByRole('alert')).toHaveText(
    'Enter a 10-digit phone number',
  );
  expect(await phone.readDevice('openedLinks')).toEqual([]);
});

test('without WhatsApp the message goes to the share sheet', async ({
  page,
  phone,
}) => {
  await phone.open({ switches: { isWhatsAppInstalled: false } });

  await sendMessage(page, '9876543210');

  await expect
    .poll(() => phone.readDevice('sharedTexts'))
    .toEqual(['Happy Diwali!']);
});

test('sharing a poster logs a ShareEvent for its Creation', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await openShareScreen(phone, account);

  await page.getByRole('button', { name: 'Share now' }).click();

  await expect.poll(() => account.listRecords('shareEvent')).toHaveLength(1);
  const [creation] = await account.listRecords('creation');
  expect(await account.listRecords('shareEvent')).toMatchObject([
    { channel: 'sheet', creationId: creation?.id },
  ]);
});

test('a poster reaches an unsaved number in two steps', async ({
  page,
  phone,
  server,
}) => {
  await openShareScreen(phone, await server.createAccount());

  await sendMessage(page, '9876543210');
  await page.getByRole('button', { name: 'Send the file' }).click();

  expect((await phone.waitForFile('sharedFiles')).mimeType).toBe('image/png');
  expect(await phone.readDevice('openedLinks')).toHaveLength(1);
});

test('the second step opens also when the share cannot be logged', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await openShareScreen(phone, account);
  await phone.expireSession(account);
  await page.getByText('Please sign in again').waitFor();

  await sendMessage(page, '9876543210');

  await expect(
    page.getByRole('button', { name: 'Send the file' }),
  ).toBeEnabled();
});

test('the second step keeps the recipient’s number on one line', async ({
  page,
  phone,
  server,
}) => {
  await openShareScreen(phone, await server.createAccount());

  await sendMessage(page, '9876543210');

  expect(await page.getByText('Now send the file').textContent()).toContain(
    '98765\u00A043210',
  );
});

test('where a caption would be dropped, the file goes alone and the caption is copied', async ({
  page,
  phone,
  server,
}) => {
  await openShareScreen(phone, await server.createAccount(), {
    supportsCaption: false,
  });
  await page.getByRole('textbox', { name: 'Caption' }).fill('Best wishes');

  await page.getByRole('button', { name: 'Share now' }).click();

  expect((await phone.waitForFile('sharedFiles')).caption).toBeFalsy();
  expect(await phone.readDevice('copiedTexts')).toEqual(['Best wishes']);
});

test('a denied gallery permission shares the file instead', async ({
  page,
  phone,
  server,
}) => {
  await openShareScreen(phone, await server.createAccount(), {
    isGallerySaveAllowed: false,
  });

  await page.getByRole('button', { name: 'Save to gallery' }).click();

  expect((await phone.waitForFile('sharedFiles')).mimeType).toBe('image/png');
});
