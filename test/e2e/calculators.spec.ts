import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { sampleImageColors } from '../../dev/api/sampleImages';
import { lightChartColors } from '../../src/theme/chartColors';
import { expect, test } from '../support/e2e';
import { countPixels } from '../support/imageRegions';

async function openCalculator(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

function getResult(page: Page) {
  return page.getByTestId('calculator-result');
}

test.describe('a visitor who is offline on a fresh install', () => {
  test.beforeEach(({ phone }) =>
    phone.open({ route: 'Calculators', switches: { isOnline: false } }),
  );

  test('acceptance check 4: ₹5,00,000 at 9 % for 5 years has an EMI of ₹10,379', async ({
    page,
  }) => {
    await openCalculator(page, 'EMI');
    await fillFields(page, {
      'Loan amount': '500000',
      'Interest rate': '9',
      Period: '5',
    });
    await expect(getResult(page)).toContainText('Monthly EMI₹10,379');
  });

  test('acceptance check 5: the Rule of 72 shows 9 years at 8 %', async ({
    page,
  }) => {
    await openCalculator(page, 'Rule of 72');
    await fillFields(page, { 'Yearly rate': '8' });
    await expect(
      getResult(page).getByText('9 years', { exact: true }),
    ).toBeVisible();
  });

  test('acceptance check 6: a SIP rate of 45 % shows a field error and no result', async ({
    page,
  }) => {
    await openCalculator(page, 'SIP');
    await fillFields(page, { 'Expected return': '45' });
    await expect(
      page
        .getByRole('alert')
        .filter({ hasText: 'Enter a value from 0.1 to 30' }),
    ).toBeVisible();
    await expect(getResult(page)).toHaveCount(0);
    await expect(page.getByText('Year by year')).toHaveCount(0);
    await expect(
      page.getByRole('button', { name: 'Share as poster' }),
    ).toBeDisabled();
  });

  test('income tax works from the bundled slabs', async ({ page }) => {
    await openCalculator(page, 'Income tax');
    await page.getByRole('radio', { name: '2025-26' }).click();
    await fillFields(page, { 'Yearly salary or pension': '1285000' });
    await expect(getResult(page)).toContainText('New regime tax₹10,400');
  });

  test('a fund tool says that data is unavailable', async ({ page }) => {
    await openCalculator(page, 'NAV and dividends');
    await expect(
      page.getByText('Data unavailable', { exact: true }),
    ).toBeVisible();
  });
});

test('a typed amount is grouped as it is typed', async ({ page, phone }) => {
  await phone.open({
    route: 'Calculator',
    params: { calculatorId: 'lumpSum' },
  });
  const amount = page.getByRole('textbox', { name: 'Investment' });
  await amount.clear();
  await amount.pressSequentially('12345678');
  await expect(amount).toHaveValue('1,23,45,678');
  await expect(page.getByText('1.23 crore')).toBeVisible();
});

test('the caret stays in place when the first digit is replaced', async ({
  page,
  phone,
}) => {
  await phone.open({
    route: 'Calculator',
    params: { calculatorId: 'lumpSum' },
  });
  const amount = page.getByRole('textbox', { name: 'Investment' });
  await amount.focus();
  // Focus selects the text a moment later, which would undo an earlier caret move.
  await page.waitForFunction(() => getSelection()?.toString() === '1,00,000');
  await amount.press('Home');
  await amount.press('Delete');
  await amount.pressSequentially('25');
  await expect(amount).toHaveValue('25,00,000');
});

test('a fund that was opened once works offline after a restart', async ({
  page,
  phone,
}) => {
  await phone.open({
    route: 'Calculator',
    params: { calculatorId: 'pastSip' },
  });
  await page.getByRole('button', { name: 'Choose a fund' }).click();
  await fillFields(page, { 'Fund name or scheme code': 'sample liquid' });
  await page.getByText('Sample Liquid Fund').click();
  await expect(getResult(page)).toContainText(/Invested₹6,00,000.*XIRR6\.\d+%/);

  await phone.setSwitches({ isOnline: false });
  await phone.restart();
  await phone.navigate('Calculator', { calculatorId: 'pastSip' });
  await expect(getResult(page)).toContainText('Invested₹6,00,000');
});

test('the shared poster is a PNG with the chart and the logo', async ({
  page,
  phone,
  server,
}) => {
  await phone.open({
    account: await server.createAccount(),
    route: 'Calculator',
    params: { calculatorId: 'sip' },
    themeMode: 'dark',
  });
  await page.getByRole('button', { name: 'Share as poster' }).click();
  await page
    .getByRole('button', { name: phone.translate('share:shareNow') })
    .click();

  const { bytes } = await phone.waitForFile('sharedFiles');
  const { format, width, height } = await sharp(bytes).metadata();
  const wholeImage = { x: 0, y: 0, w: width, h: height };
  expect({ format, width }).toEqual({ format: 'png', width: 1080 });
  expect(
    await countPixels(bytes, wholeImage, lightChartColors.series.amber),
  ).toBeGreaterThan(20_000);
  expect(
    await countPixels(bytes, wholeImage, sampleImageColors.logo),
  ).toBeGreaterThan(500);
});

test('a calculation that is saved to a client syncs and reopens', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  const [client] = await account.pushRecords('client', [
    { name: 'Asha Patel', phone: '+919876500001' },
  ]);
  await phone.open({
    account,
    route: 'Calculator',
    params: { calculatorId: 'sip' },
  });
  await fillFields(page, { Period: '20' });
  await page.getByRole('button', { name: 'Save to client' }).click();
  await page.getByRole('button', { name: 'Asha Patel' }).click();
  await expect(page.getByText('Saved to Asha Patel').last()).toBeVisible();
  await phone.navigate('ClientDetail', { clientId: client?.id });

  await page
    .getByRole('button', { name: 'Estimated value in 20 years: ₹99,91,479' })
    .click();
  await expect(
    page.getByRole('button', { name: 'Save changes' }),
  ).toBeVisible();
  await expect(
    page.getByRole('textbox', { name: 'Period' }).last(),
  ).toHaveValue('20');
  await expect
    .poll(() => account.listRecords('calcRun'))
    .toMatchObject([{ calcType: 'sip', inputs: { years: 20 } }]);
});

test('a visitor who shares signs in and then gets the poster', async ({
  page,
  phone,
  server,
}) => {
  const { identifier } = await server.createAccount();
  await phone.open({
    route: 'Calculator',
    params: { calculatorId: 'humanLifeValue' },
  });
  await page.getByRole('button', { name: 'Share as poster' }).click();
  await phone.signIn(identifier);
  await expect.poll(() => phone.getRouteName()).toBe('Share');
});
