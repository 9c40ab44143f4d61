import { forEachVariant, takeScreenshot, test } from '../support/e2e';

forEachVariant(() => {
  test('settings of a visitor', async ({ page, phone }) => {
    await phone.open({ route: 'Settings' });
    await page
      .getByText(phone.translate('settings:account.visitorHint'))
      .waitFor();
    await takeScreenshot(page, 'settings-visitor');
  });

  test('settings of an agent', async ({ page, phone, server }) => {
    await phone.open({
      account: await server.createAccount(),
      route: 'Settings',
    });
    await page
      .getByText(phone.translate('settings:account.signedInWith'))
      .waitFor();
    await takeScreenshot(page, 'settings');
    await page
      .getByText(phone.translate('settings:version'), { exact: true })
      .scrollIntoViewIfNeeded();
    await takeScreenshot(page, 'settings-end');

    for (const notice of ['disclaimer', 'privacy'] as const) {
      await phone.navigate('LegalNotice', { notice });
      await takeScreenshot(page, `settings-${notice}`);
    }
    await phone.navigate('Licenses');
    await page.getByRole('button', { name: /^@hookform/ }).waitFor();
    await takeScreenshot(page, 'settings-licenses');
  });

  test('feedback', async ({ page, phone }) => {
    await phone.open({ route: 'Feedback' });
    await page.getByRole('textbox').waitFor();
    await takeScreenshot(page, 'settings-feedback');
  });

  test('account deletion', async ({ page, phone, server }) => {
    await page.route(`${server.apiUrl}/account`, route => route.abort());
    await phone.open({
      account: await server.createAccount(),
      route: 'DeleteAccount',
    });
    const deleteButton = page.getByRole('button', {
      name: phone.translate('settings:deletion.action'),
    });
    await deleteButton.waitFor();
    await takeScreenshot(page, 'settings-deletion');

    await deleteButton.click();
    await takeScreenshot(page, 'settings-deletion-confirmation');
    await page
      .getByRole('button', {
        name: phone.translate('settings:deletion.confirm'),
      })
      .click();
    await page.getByText(phone.translate('settings:deletion.failed')).waitFor();
    await takeScreenshot(page, 'settings-deletion-error');
  });
});
