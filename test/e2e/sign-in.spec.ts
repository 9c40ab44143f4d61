import type { Page } from '@playwright/test';
import { createPhoneNumber, expect, test } from '../support/e2e';

async function requestCode(page: Page, phoneNumber: string) {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phoneNumber);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(
    page.getByRole('textbox', { name: '6-digit code' }),
  ).toBeVisible();
}

function enterCode(page: Page, code: string) {
  return page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

function getWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

test('the first launch asks for a language and lands on Home in it', async ({
  page,
  phone,
}) => {
  await phone.open({ language: null });

  await page.getByRole('radio', { name: 'ગુજરાતી' }).click();
  await page.getByRole('button', { name: 'આગળ વધો' }).click();

  await expect(page.getByText('પહેચાનમાં સ્વાગત છે')).toBeVisible();
});

test('a visitor signs in, sets up a brand kit and resumes sharing the poster', async ({
  page,
  phone,
  server,
}) => {
  const phoneNumber = createPhoneNumber();
  await page.clock.setFixedTime('2027-01-10T09:00:00+05:30');
  await phone.open();

  await page.getByRole('button', { name: 'Share now' }).click();
  await requestCode(page, phoneNumber);
  await enterCode(page, await server.readSignInCode(phoneNumber));
  await page
    .getByRole('textbox', { name: 'Name', exact: true })
    .fill('Meera Shah');
  await page.getByRole('button', { name: 'Save' }).click();

  expect((await phone.waitForFile('sharedFiles')).mimeType).toBe('image/png');
});

test('an e-mail address signs in and leads to Profile setup', async ({
  page,
  phone,
  server,
}) => {
  const address = `agent${createPhoneNumber().slice(-10)}@example.com`;
  await phone.open({ route: 'SignIn' });

  await page.getByRole('button', { name: 'Use e-mail instead' }).click();
  await page
    .getByRole('textbox', { name: 'E-mail address' })
    .fill(` ${address.toUpperCase()}`);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Enter your code')).toBeVisible();
  await enterCode(page, await server.readSignInCode(address));

  await expect(
    page.getByRole('textbox', { name: 'E-mail', exact: true }),
  ).toHaveValue(address);
});

test('a returning agent lands on Home and stays signed in after a restart', async ({
  page,
  phone,
  server,
}) => {
  const { identifier } = await server.createAccount();
  await phone.open({ route: 'Profile' });
  await page.getByRole('button', { name: 'Sign in' }).click();

  await requestCode(page, identifier);
  await enterCode(page, await server.readSignInCode(identifier));
  await expect.poll(() => phone.getRouteName()).toBe('Home');
  await phone.restart();

  await expect(
    page.getByRole('button', { name: /^Good .*, Priya Shah$/ }),
  ).toBeVisible();
});

test('five wrong codes lock the number for 15 minutes', async ({
  page,
  phone,
  server,
}) => {
  const phoneNumber = createPhoneNumber();
  await phone.open({ route: 'SignIn' });
  await requestCode(page, phoneNumber);
  const wrongCode = getWrongCode(await server.readSignInCode(phoneNumber));

  for (const remainingCount of [4, 3, 2, 1]) {
    await enterCode(page, wrongCode);
    await expect(page.getByRole('alert')).toContainText(`${remainingCount} tr`);
  }
  await enterCode(page, wrongCode);

  await expect(page.getByRole('alert')).toContainText(
    'Try again in 15 minutes',
  );
});

test('a new code clears the wrong-code message and signs in', async ({
  page,
  phone,
  server,
}) => {
  const phoneNumber = createPhoneNumber();
  await page.clock.install();
  await phone.open({ route: 'SignIn' });
  await requestCode(page, phoneNumber);
  await enterCode(page, getWrongCode(await server.readSignInCode(phoneNumber)));
  const errorMessage = page.getByText('That code isn’t right');
  await expect(errorMessage).toBeVisible();
  await page.clock.fastForward(30_000);

  await page.getByRole('button', { name: 'Send a new code' }).click();

  await expect(errorMessage).toBeHidden();
  await enterCode(page, await server.readSignInCode(phoneNumber));
  await expect(page.getByText('Set up your profile')).toBeVisible();
});

test('a request that gets no answer times out with a retry message', async ({
  page,
  phone,
  server,
}) => {
  await page.route(`${server.apiUrl}/auth/request`, () => {});
  await phone.open({ route: 'SignIn' });

  await page
    .getByRole('textbox', { name: 'Mobile number' })
    .fill(createPhoneNumber());
  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByRole('alert')).toContainText('try again', {
    timeout: 20_000,
  });
});

test('a revoked session signs the phone out', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await account.apiClient.post('/auth/logout');

  await phone.open({ account, route: 'Profile' });

  await expect(page.getByText('Make Pehchaan yours')).toBeVisible();
});
