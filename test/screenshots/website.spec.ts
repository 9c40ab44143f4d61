import path from 'node:path';
import { rootDirectory } from '../../dev/processes/childProcess';
import { expect, forEachVariant, takeScreenshot, test } from '../support/e2e';
import {
  createSlug,
  publishWebsite,
  saveWebsiteDraft,
} from '../support/e2e/website';

forEachVariant(() => {
  test('website introduction and form', async ({ page, phone, server }) => {
    await phone.open({
      account: await server.createAccount(),
      route: 'Website',
    });
    const createButton = page.getByRole('button', {
      name: phone.translate('website:introduction.action'),
    });
    await createButton.waitFor();
    await takeScreenshot(page, 'website-empty');

    await createButton.click();
    const addButton = page.getByRole('button', {
      name: phone.translate('website:plans.add'),
    });
    await addButton.waitFor();
    await takeScreenshot(page, 'website-form');
    await addButton.click();
    await takeScreenshot(page, 'website-plan-picker');
  });

  test('website draft and conflict', async ({ page, phone, server }) => {
    const slug = createSlug();
    await publishWebsite(await server.createAccount(), slug);
    const account = await server.createAccount();
    await saveWebsiteDraft(account, slug, { design: 'modern' });
    await phone.open({ account, route: 'Website' });
    const publishButton = page.getByRole('button', {
      name: phone.translate('website:publish.draft'),
      exact: true,
    });
    await publishButton.waitFor();
    await takeScreenshot(page, 'website-draft');

    await publishButton.click();
    await page.getByText(phone.translate('website:conflict.title')).waitFor();
    await takeScreenshot(page, 'website-conflict');
  });

  test('published website', async ({ page, phone, server }) => {
    const account = await server.createAccount();
    await publishWebsite(account, createSlug(), { design: 'elegant' });
    await phone.open({ account, route: 'Website' });
    await page.getByText(phone.translate('website:visits')).waitFor();
    await takeScreenshot(page, 'website-published');

    await page
      .getByText(phone.translate('website:unpublish.action'))
      .scrollIntoViewIfNeeded();
    await takeScreenshot(page, 'website-published-end');

    await phone.navigate('WebsiteForm');
    const addButton = page.getByRole('button', {
      name: phone.translate('website:plans.add'),
    });
    await addButton.waitFor();
    await phone.setSwitches({ isOnline: false });
    await addButton.scrollIntoViewIfNeeded();
    await takeScreenshot(page, 'website-form-offline');
  });

  test('website loading and error', async ({ page, phone, server }) => {
    const pendingRequest = new Promise<() => Promise<void>>(resolve => {
      page.route(`${server.apiUrl}/website`, route =>
        resolve(() => route.abort()),
      );
    });
    await phone.open({
      account: await server.createAccount(),
      route: 'Website',
    });
    const abortRequest = await pendingRequest;
    await takeScreenshot(page, 'website-loading');

    await abortRequest();
    await page
      .getByRole('button', {
        name: phone.translate('common:actions.retry'),
      })
      .waitFor();
    await takeScreenshot(page, 'website-error');
  });
});

for (const [design, language, brandColor] of [
  ['classic', 'en', '#047857'],
  ['elegant', 'hi', '#9F1239'],
  ['elegant', 'en', '#1E3A8A'],
  ['modern', 'en', '#1D4ED8'],
  ['modern', 'gu', '#C2410C'],
] as const) {
  test(`public page: ${design}, ${language}`, async ({ page, server }) => {
    const account = await server.createAccount({
      brandKit: {
        brandColor,
        arn: 'ARN-123456',
        agentCode: '0123486C',
        email: 'priya@example.com',
      },
    });
    const planIds = ['term-plan', 'lic-715', 'lic-774'].map(id =>
      language === 'en' ? id : `${id}-${language}`,
    );
    await page.goto(
      await publishWebsite(account, createSlug(), {
        design,
        language,
        planIds,
      }),
    );
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    for (const [deviceName, width, height] of [
      ['phone', 390, 844],
      ['desktop', 1366, 820],
    ] as const) {
      await page.setViewportSize({ width, height });
      await page.screenshot({
        path: path.join(
          rootDirectory,
          'screenshots',
          'site',
          `${design}-${language}-${deviceName}.png`,
        ),
        fullPage: true,
      });
    }
  });
}
