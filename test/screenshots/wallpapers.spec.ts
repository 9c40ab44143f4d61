import { expect, forEachVariant, takeScreenshot, test } from '../support/e2e';

forEachVariant(() => {
  test('wallpapers', async ({ page, phone, server }) => {
    await phone.open({ route: 'Wallpapers' });
    const firstWallpaper = page
      .getByRole('button')
      .filter({ has: page.locator('img') })
      .first();
    await expect(firstWallpaper).toBeVisible();
    await takeScreenshot(page, 'wallpapers');

    await firstWallpaper.click();
    await page.getByRole('radio', { name: '4K' }).click();
    await takeScreenshot(page, 'wallpaper');

    await page.route(`${server.apiUrl}/media/**`, () => undefined);
    const downloadButton = page.getByRole('button', {
      name: phone.translate('wallpapers:download', { resolution: '4K' }),
    });
    await downloadButton.click();
    await takeScreenshot(page, 'wallpaper-downloading');

    await page
      .getByRole('button', { name: phone.translate('common:actions.cancel') })
      .click();
    await page.route(`${server.apiUrl}/media/**`, route => route.abort());
    await downloadButton.click();
    await takeScreenshot(page, 'wallpaper-failed');

    await phone.setSwitches({ isOnline: false });
    await takeScreenshot(page, 'wallpaper-offline');
  });

  test('wallpapers while loading', async ({ page, phone, server }) => {
    await page.route(`${server.apiUrl}/content?*`, () => undefined);
    await phone.open({ route: 'Wallpapers' });
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await takeScreenshot(page, 'wallpapers-loading');
  });

  test('wallpapers offline on first use', async ({ page, phone }) => {
    await phone.open({ route: 'Wallpapers', switches: { isOnline: false } });
    await expect(
      page.getByRole('button', {
        name: phone.translate('common:actions.retry'),
      }),
    ).toBeVisible();
    await takeScreenshot(page, 'wallpapers-offline');
  });
});
