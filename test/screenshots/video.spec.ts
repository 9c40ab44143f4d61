import { buildVideo } from '../../dev/fake-server/routes/videos';
import { expect, forEachVariant, takeScreenshot, test } from '../support/e2e';
import { fetchTemplate } from '../support/e2e/editor';

forEachVariant(() => {
  test('video export', async ({ page, phone, phoneSettings, server }) => {
    const account = await server.createAccount();
    const template = await fetchTemplate(
      account,
      `lamps-video-${phoneSettings.language ?? 'en'}`,
    );
    let video = buildVideo({ state: 'rendering', progress: 0.6 });
    await page.route(`${server.apiUrl}/videos{,/*}`, route =>
      route.fulfill({
        json: video,
        headers: { 'Access-Control-Allow-Origin': '*' },
      }),
    );
    await phone.open({ account, route: 'Editor', params: { template } });
    await page
      .getByRole('button', {
        name: phone.translate('common:actions.share'),
        exact: true,
      })
      .click();
    await expect(page.getByText('59%')).toBeVisible();
    await takeScreenshot(page, 'video-rendering');

    await phone.setSwitches({ isOnline: false });
    await takeScreenshot(page, 'video-offline');

    video = buildVideo({ state: 'failed' });
    await phone.setSwitches({ isOnline: true });
    await expect(
      page.getByText(phone.translate('video:errors.render')),
    ).toBeVisible();
    await takeScreenshot(page, 'video-failed');

    await phone.restart();
    await expect(page.getByText(phone.translate('video:resume'))).toBeVisible();
    await takeScreenshot(page, 'video-unfinished');
  });
});
