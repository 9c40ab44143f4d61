import type { Route } from '@playwright/test';
import {
  getTemplatePage,
  type TemplateFilter,
} from '../../src/api/endpoints/templates';
import { expect, forEachVariant, takeScreenshot, test } from '../support/e2e';
import { setClockBeforeOccasion } from '../support/e2e/editor';

const TEMPLATE_FILTERS: Record<string, TemplateFilter> = {
  dp: { category: 'dp' },
  cover: { category: 'cover' },
  plan: { category: 'plan' },
  fund: { designId: 'sip-garden' },
  video: { type: 'video' },
};

forEachVariant(() => {
  test('gallery', async ({ page, phone, server }) => {
    const { translate } = phone;
    await phone.open({
      account: await server.createAccount(),
      route: 'Posters',
    });
    await expect(page.getByText('Priya Shah').nth(3)).toBeAttached();
    await takeScreenshot(page, 'gallery');
    await page
      .getByRole('button', { name: translate('posters:language') })
      .click();
    await takeScreenshot(page, 'gallery-language');
    await page.getByRole('radio', { name: 'ગુજરાતી' }).click();
    for (const category of ['dp', 'cover', 'marketing']) {
      await page
        .getByRole('radio', {
          name: translate(`posters:categories.${category}`),
          exact: true,
        })
        .click();
      await page.waitForLoadState('networkidle');
      await takeScreenshot(page, `gallery-${category}`);
    }
    await page.getByRole('textbox').fill('zzzz');
    await expect(
      page.getByText(translate('posters:gallery.emptyTitle')),
    ).toBeVisible();
    await takeScreenshot(page, 'gallery-empty');
    await phone.setSwitches({ isOnline: false });
    await page.getByRole('textbox').fill('SIP');
    await expect(
      page.getByText(translate('errors.offlineTitle')),
    ).toBeVisible();
    await takeScreenshot(page, 'gallery-offline');
  });

  test('gallery while loading and after a failure', async ({
    page,
    phone,
    server,
  }) => {
    const heldRequests: Route[] = [];
    await page.route(`${server.apiUrl}/templates*`, route =>
      heldRequests.push(route),
    );
    await phone.open({ route: 'Posters' });
    await expect(
      page.getByText(phone.translate('posters:gallery.ready')),
    ).toBeVisible();
    await takeScreenshot(page, 'gallery-loading');
    await Promise.all(
      heldRequests.map(route => route.fulfill({ status: 500 })),
    );
    await expect(page.getByText(phone.translate('errors.title'))).toBeVisible();
    await takeScreenshot(page, 'gallery-error');
  });

  test('calendar and favourites', async ({ page, phone, server }) => {
    await setClockBeforeOccasion(page, await server.createAccount(), 4);
    await phone.open({ route: 'OccasionCalendar' });
    await expect(
      page.getByText(phone.translate('posters:occasions.dateNote')),
    ).toBeAttached();
    await takeScreenshot(page, 'calendar');
    await page
      .getByRole('button', {
        name: phone.translate('posters:occasions.inDays', { dayCount: 4 }),
      })
      .first()
      .click();
    await page.getByRole('button', { name: 'English' }).first().waitFor();
    await takeScreenshot(page, 'occasion-posters');
    await page.getByRole('button', { name: 'English' }).first().click();
    await page
      .getByRole('button', { name: phone.translate('posters:favourites.add') })
      .click();
    await takeScreenshot(page, 'editor-visitor');
    await page
      .getByRole('button', {
        name: phone.translate('posters:favourites.remove'),
      })
      .click();
    await phone.navigate('Favourites');
    await takeScreenshot(page, 'favourites-empty');
  });

  test('editor for each kind of template', async ({ page, phone, server }) => {
    const account = await server.createAccount({ brandKit: { arn: null } });
    await phone.open({ account });
    for (const [kind, filter] of Object.entries(TEMPLATE_FILTERS)) {
      const [template] = (await getTemplatePage(account.apiClient, filter))
        .items;
      await phone.navigate('Editor', { template });
      await page
        .getByRole('textbox', {
          name: phone.translate('posters:editor.heading'),
        })
        .waitFor();
      await takeScreenshot(page, `editor-${kind}`);
      await phone.pressBack();
    }
  });

  test('editor, share and creations', async ({ page, phone, server }) => {
    const { translate } = phone;
    const account = await server.createAccount();
    const { data: template } = await account.apiClient.get(
      '/templates/diwali-hi',
    );
    await phone.open({ account, route: 'Creations' });
    await takeScreenshot(page, 'creations-empty');
    await phone.navigate('Editor', { template });
    await page
      .getByRole('textbox', { name: translate('posters:editor.heading') })
      .fill('Dear Asha');
    await takeScreenshot(page, 'editor');
    await page.getByRole('radio', { name: 'English' }).scrollIntoViewIfNeeded();
    await takeScreenshot(page, 'editor-options');
    await page
      .getByRole('button', { name: translate('actions.share'), exact: true })
      .click();
    await expect(page.getByText(translate('share:title'))).toBeVisible();
    await takeScreenshot(page, 'share');
    await page
      .getByRole('button', { name: translate('share:direct.title') })
      .click();
    await page
      .getByRole('textbox', { name: translate('share:direct.number') })
      .fill('12345');
    await page
      .getByRole('button', { name: translate('share:direct.openChatFirst') })
      .click();
    await takeScreenshot(page, 'direct-message-invalid');
    await phone.navigate('Creations');
    await page.getByRole('button', { name: 'Dear Asha' }).waitFor();
    await takeScreenshot(page, 'creations');
    await page.getByRole('button', { name: 'Dear Asha' }).click();
    await takeScreenshot(page, 'creations-actions');
  });
});
