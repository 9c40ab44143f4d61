import { expect, forEachVariant, takeScreenshot, test } from '../support/e2e';

const KINDS = [
  'plan',
  'concept',
  'circular',
  'form',
  'message',
  'review',
  'article',
  'guide',
] as const;

const PAGES = [
  { kind: 'plan', itemId: 'lic-715' },
  { kind: 'concept', itemId: 'human-life-value' },
  { kind: 'circular', itemId: 'claim-time-limits' },
  { kind: 'form', itemId: 'form-kyc' },
  { kind: 'form', itemId: 'lic-form-3825' },
  { kind: 'message', itemId: 'protection-income' },
  { kind: 'review', itemId: 'review-family-floater' },
  { kind: 'article', itemId: 'gst-exemption' },
  { kind: 'guide', itemId: 'link-pan-aadhaar' },
  { kind: 'article', itemId: 'withdrawn' },
] as const;

forEachVariant(() => {
  test('reference lists', async ({ page, phone }) => {
    await phone.open({ route: 'Reference' });
    await expect(
      page.getByText(phone.translate('reference:latestNews')),
    ).toBeVisible();
    await takeScreenshot(page, 'reference');

    const searchField = page.getByLabel(phone.translate('reference:search'), {
      exact: true,
    });
    await searchField.fill('claim');
    await takeScreenshot(page, 'reference-search');
    await searchField.fill('zzz');
    await takeScreenshot(page, 'reference-no-match');

    for (const kind of KINDS) {
      await phone.navigate('ReferenceList', { kind });
      await takeScreenshot(page, `reference-list-${kind}`);
      await phone.pressBack();
    }
    await phone.navigate('ReferenceBookmarks');
    await takeScreenshot(page, 'reference-bookmarks-empty');
  });

  test('reference pages', async ({ page, phone, server }) => {
    await phone.open({
      route: 'Reference',
      account: await server.createAccount(),
    });
    await expect(
      page.getByText(phone.translate('reference:latestNews')),
    ).toBeVisible();
    for (const params of PAGES) {
      await phone.navigate('ReferenceDetail', params);
      await takeScreenshot(page, `reference-page-${params.itemId}`);
      await phone.pressBack();
    }

    await phone.navigate('ReferenceDetail', {
      kind: 'form',
      itemId: 'form-kyc',
    });
    await page
      .getByRole('button', {
        name: phone.translate('reference:file.open'),
      })
      .click();
    await expect(page.getByTestId('pdf-page')).toBeVisible();
    await takeScreenshot(page, 'reference-pdf');
  });

  test('reference bookmarks', async ({ page, phone }) => {
    await phone.open({
      route: 'ReferenceBookmarks',
      preferences: {
        'reference.bookmarks': ['lic-715', 'form-kyc', 'riders'],
      },
    });
    await expect(page.getByText(/715/)).toBeVisible();
    await takeScreenshot(page, 'reference-bookmarks');
  });

  test('reference without a connection', async ({ page, phone }) => {
    await phone.open({ route: 'Reference', switches: { isOnline: false } });
    await expect(
      page.getByText(phone.translate('common:errors.offlineTitle')).last(),
    ).toBeVisible();
    await takeScreenshot(page, 'reference-error');
  });

  test('banking', async ({ page, phone }) => {
    await phone.open({
      route: 'Banking',
      preferences: { 'banking.favourites': ['sbi'] },
    });
    await expect(page.getByText('Axis Bank')).toBeAttached();
    await takeScreenshot(page, 'banking');

    for (const bankId of ['sbi', 'pnb']) {
      await phone.navigate('BankDetail', { bankId });
      await takeScreenshot(page, `banking-${bankId}`);
      await phone.pressBack();
    }
    await page
      .getByLabel(phone.translate('banking:search'), { exact: true })
      .fill('zzz');
    await takeScreenshot(page, 'banking-no-match');
  });
});
