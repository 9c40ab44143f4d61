import { expect, test } from '../support/e2e';

test('saving scrolls to an invalid date below the fold', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  const [client] = await account.pushRecords('client', [
    { name: 'Asha Patel', phone: '+915550110000' },
  ]);
  await phone.open({
    account,
    route: 'PolicyForm',
    params: { clientId: client?.id },
  });
  await page.getByRole('textbox', { name: 'Insurer' }).fill('LIC');
  await page.getByRole('textbox', { name: 'Plan name' }).fill('Jeevan Labh');
  await page.getByRole('textbox', { name: 'Sum assured' }).fill('500000');
  await page.getByRole('textbox', { name: 'Premium' }).fill('24000');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByRole('button', {
      name: phone.translate('clients:policy.startDate'),
    }),
  ).toBeInViewport({ ratio: 1 });
});
