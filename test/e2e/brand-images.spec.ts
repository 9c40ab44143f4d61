import type { Route } from '@playwright/test';
import { expect, test, type Phone, type TestServer } from '../support/e2e';
import { fetchTemplate, savePoster } from '../support/e2e/editor';

/** Opens the editor on a new phone, whose request for the logo goes to `handleLogoRequest`. */
async function openEditor(
  phone: Phone,
  server: TestServer,
  handleLogoRequest: (route: Route) => Promise<void>,
): Promise<void> {
  const account = await server.createAccount();
  const { data: profile } = await account.apiClient.get('/profile');
  await phone.page.route(profile.logoUri, handleLogoRequest);
  await phone.open({
    account,
    route: 'Editor',
    params: { template: await fetchTemplate(account, 'diwali-en') },
  });
}

test('an export waits for a logo that is still downloading', async ({
  page,
  phone,
  server,
}) => {
  let resumeDownload = () => {};
  const resumed = new Promise<void>(resolve => {
    resumeDownload = resolve;
  });
  await openEditor(phone, server, route =>
    resumed.then(() => route.continue()),
  );

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  resumeDownload();
  const { bytes } = await phone.waitForFile('savedFiles');

  await page.getByRole('checkbox', { name: 'Logo', checked: true }).waitFor();
  expect(bytes.equals(await savePoster(page, phone))).toBe(true);
});

test('an export fails when the logo cannot be downloaded', async ({
  page,
  phone,
  server,
}) => {
  await openEditor(phone, server, route => route.abort());

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(
    page.getByText(phone.translate('posters:exportErrors.image')),
  ).toBeVisible();
  expect(await phone.countFiles('savedFiles')).toBe(0);
});
