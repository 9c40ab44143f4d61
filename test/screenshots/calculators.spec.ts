import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { rootDirectory } from '../../dev/processes/childProcess';
import { CALCULATOR_IDS } from '../../src/features/calculators/catalog';
import { expect, forEachVariant, takeScreenshot, test } from '../support/e2e';

const SAMPLE_FUND = {
  code: 99_000_002,
  name: 'Sample Hybrid Fund - IDCW (not real data)',
};
const FULL_PAGE_HEIGHT = 1900;

async function showFullPage(page: Page) {
  const width = page.viewportSize()?.width ?? 390;
  await page.setViewportSize({ width, height: FULL_PAGE_HEIGHT });
}

function getPosterPath(calculatorId: string) {
  const variant = test
    .info()
    .annotations.find(({ type }) => type === 'variant');
  return path.join(
    rootDirectory,
    'screenshots',
    variant?.description ?? 'light',
    `calculator-${calculatorId}-poster.png`,
  );
}

forEachVariant(() => {
  test('calculator list', async ({ page, phone }) => {
    await phone.open({
      route: 'Calculators',
      preferences: { recentCalculators: ['sip', 'incomeTax', 'emi'] },
    });
    const search = page.getByRole('textbox', {
      name: phone.translate('calculators:list.search'),
    });
    await expect(search).toBeVisible();
    await takeScreenshot(page, 'calculators-list');
    await search.fill('sip');
    await takeScreenshot(page, 'calculators-search');
    await search.fill('zzz');
    await takeScreenshot(page, 'calculators-no-match');
  });

  test('calculator states', async ({ page, phone }) => {
    await phone.open({ route: 'Calculator', params: { calculatorId: 'sip' } });
    await expect(page.getByTestId('calculator-result')).toBeVisible();
    await takeScreenshot(page, 'calculator');
    const [amount, rate, period] = await page.getByRole('textbox').all();
    await rate?.fill('45');
    await takeScreenshot(page, 'calculator-invalid');
    await amount?.fill('10000000000');
    await rate?.fill('30');
    await period?.fill('40');
    await page.getByTestId('calculator-result').scrollIntoViewIfNeeded();
    await takeScreenshot(page, 'calculator-largest');
    await page
      .getByText(phone.translate('common:disclaimer'))
      .last()
      .scrollIntoViewIfNeeded();
    await takeScreenshot(page, 'calculator-scrolled');
    await page
      .getByRole('button', { name: phone.translate('calculators:screen.help') })
      .click();
    await takeScreenshot(page, 'calculator-help');
  });

  test('fund states', async ({ page, phone, server }) => {
    await phone.open({
      route: 'Calculator',
      params: { calculatorId: 'pastSip' },
    });
    const fundButton = page.getByRole('button', {
      name: phone.translate('calculators:funds.choose'),
    });
    await expect(fundButton).toBeVisible();
    await takeScreenshot(page, 'calculator-no-fund');
    await fundButton.click();
    await expect(page.getByText(SAMPLE_FUND.name)).toBeVisible();
    await takeScreenshot(page, 'calculator-fund-picker');

    await page.route(`${server.apiUrl}/funds?*`, route =>
      route.fulfill({ json: { items: [], nextPage: null } }),
    );
    await phone.restart();
    await phone.navigate('Calculator', { calculatorId: 'navViewer' });
    await expect(
      page.getByText(phone.translate('calculators:funds.emptyFeed')),
    ).toBeVisible();
    await takeScreenshot(page, 'calculator-data-unavailable');
  });

  test('every calculator and its poster', async ({ page, phone, server }) => {
    test.setTimeout(600_000);
    const account = await server.createAccount({
      brandKit: { arn: 'ARN-123456' },
    });
    await phone.open({ account, preferences: { recentFunds: [SAMPLE_FUND] } });
    await showFullPage(page);
    const shareButton = page.getByRole('button', {
      name: phone.translate('calculators:screen.sharePoster'),
    });
    for (const [index, calculatorId] of CALCULATOR_IDS.entries()) {
      await phone.navigate('Calculator', { calculatorId });
      if (calculatorId === 'pastStp') {
        await page
          .getByRole('button', {
            name: phone.translate('calculators:funds.choose'),
          })
          .click();
        await page.getByText('Sample Liquid Fund').click();
      }
      await expect(page.getByTestId('calculator-result')).toBeVisible();
      await takeScreenshot(page, `calculator-${calculatorId}`);
      await shareButton.click();
      await page
        .getByRole('button', { name: phone.translate('share:shareNow') })
        .click();
      const { bytes } = await phone.waitForFile('sharedFiles', index);
      await writeFile(getPosterPath(calculatorId), bytes);
      await phone.pressBack();
      await phone.pressBack();
    }
  });
});
