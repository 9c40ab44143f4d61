import { expect, forEachVariant, takeScreenshot, test } from '../support/e2e';
import { longBrandKits } from '../support/e2e/card';
import { publishWebsite } from '../support/e2e/website';

forEachVariant(() => {
  test('visiting card', async ({ page, phone, server }) => {
    const account = await server.createAccount();
    await publishWebsite(account);
    await phone.open({ account, route: 'VisitingCard' });
    await expect(page.getByText('/site/').first()).toBeAttached();
    await takeScreenshot(page, 'card');

    await page
      .getByRole('radio', { name: phone.translate('card:designs.arch') })
      .click();
    await takeScreenshot(page, 'card-portrait');

    await page
      .getByRole('button', { name: phone.translate('card:qrCode.show') })
      .click();
    await takeScreenshot(page, 'card-qr-code');
  });

  test('visiting card of a fund distributor', async ({
    page,
    phone,
    phoneSettings,
    server,
  }) => {
    const brandKit = longBrandKits[phoneSettings.language ?? 'en'];
    await phone.open({
      account: await server.createAccount({ brandKit }),
      route: 'VisitingCard',
    });
    await expect(page.getByText(brandKit.arn).first()).toBeAttached();
    await takeScreenshot(page, 'card-distributor');
  });

  test('visiting card of a visitor', async ({ page, phone }) => {
    await phone.open({ route: 'VisitingCard' });
    await expect(
      page.getByText(phone.translate('brand:prompt.title')),
    ).toBeVisible();
    await takeScreenshot(page, 'card-visitor');
  });
});
