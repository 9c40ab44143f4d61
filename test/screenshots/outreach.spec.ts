import { seedClientBook } from '../../dev/demo/clients';
import { expect, forEachVariant, takeScreenshot, test } from '../support/e2e';

forEachVariant(() => {
  test('today', async ({ page, phone, server }) => {
    const account = await server.createAccount();
    await seedClientBook(account);
    await phone.open({ account, switches: { isNotificationsAllowed: false } });
    const getButton = (name: string) => page.getByRole('button', { name });
    await getButton(
      `${phone.translate('outreach:actions.wish')}: Asha Patel`,
    ).click();
    await expect(
      getButton(phone.translate('outreach:composer.sharePoster')),
    ).toBeVisible();
    await takeScreenshot(page, 'outreach-wish');
    await page
      .getByRole('dialog')
      .getByRole('button', {
        name: phone.translate('outreach:composer.sendMessage'),
      })
      .click();
    await expect(
      page.getByText(phone.translate('outreach:row.contacted'), {
        exact: true,
      }),
    ).toBeVisible();
    await takeScreenshot(page, 'outreach-home');

    await phone.navigate('Today');
    await page
      .getByRole('radio', {
        name: phone.translate('outreach:today.nextDays', { dayCount: 7 }),
      })
      .click();
    await takeScreenshot(page, 'outreach-today');
    await getButton(
      `${phone.translate('outreach:actions.remind')}: Imran Vora`,
    ).click();
    await takeScreenshot(page, 'outreach-remind');
    await getButton(phone.translate('common:actions.close')).click();

    await phone.navigate('Reminders');
    await expect(
      page.getByText(phone.translate('outreach:reminders.privacy')),
    ).toBeVisible();
    await takeScreenshot(page, 'outreach-reminders');
  });

  test('send to many', async ({ page, phone, server }) => {
    const account = await server.createAccount();
    await seedClientBook(account);
    const { data } = await account.apiClient.get('/templates', {
      params: { occasionId: 'diwali', language: 'en', type: 'image' },
    });
    await phone.open({
      account,
      route: 'SendToMany',
      params: { template: data.items[0] },
    });
    await page
      .getByRole('button', {
        name: phone.translate('outreach:campaign.chooseMessage'),
      })
      .click();
    const firstMessage = page.getByRole('dialog').getByRole('button').nth(1);
    await expect(firstMessage).toBeVisible();
    await takeScreenshot(page, 'outreach-message-picker');
    await firstMessage.click();
    await takeScreenshot(page, 'outreach-campaign-content');
    await page.getByRole('checkbox', { name: 'VIP' }).click();
    await page.getByRole('switch').scrollIntoViewIfNeeded();
    await takeScreenshot(page, 'outreach-campaign-recipients');

    await page
      .getByRole('button', {
        name: phone.translate('outreach:campaign.start', { count: 2 }),
      })
      .click();
    const skipButton = page.getByRole('button', {
      name: phone.translate('outreach:campaign.skip'),
    });
    await skipButton.click();
    await takeScreenshot(page, 'outreach-campaign-queue');
    await skipButton.click();
    await takeScreenshot(page, 'outreach-campaign-finished');
  });

  test('client report', async ({ page, phone, server }) => {
    const account = await server.createAccount();
    const { asha } = await seedClientBook(account);
    await phone.open({
      account,
      route: 'ClientReport',
      params: { clientId: asha },
    });
    await expect(page.getByTestId('pdf-page').first()).toBeVisible({
      timeout: 60_000,
    });
    await takeScreenshot(page, 'outreach-report');
  });
});
