import { buildAgentSheet, encodeCsv } from '../support/agentSheet';
import { expect, test } from '../support/e2e';
import type { Phone } from '../support/e2e/phone';
import { getButton, pressButton } from '../support/e2e/pressButton';
import { buildWorkbook } from '../support/workbook';

async function chooseFile(
  phone: Phone,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  phone.supplyFile({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
  await pressButton(phone.page, /^Excel, CSV or vCard file/);
}

test('imports 800 clients with policies, syncs them, and finds nothing new the second time', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  const workbook = buildWorkbook({ Clients: buildAgentSheet(800) });
  await phone.open({ account, route: 'ClientImport' });

  await chooseFile(phone, 'clients.xlsx', workbook);
  await pressButton(page, 'Import 800 clients · 800 policies');
  await expect(page.getByText('Import complete')).toBeVisible();
  await expect
    .poll(async () => (await account.listRecords('policy')).length)
    .toBe(800);

  await pressButton(page, 'Import more');
  await chooseFile(phone, 'clients.xlsx', workbook);
  await expect(page.getByText('There is nothing new to import.')).toBeVisible();
  await expect(
    page.getByRole('radio', { name: 'Duplicates · 800' }),
  ).toBeVisible();
});

test('imports the selected phone contacts, and undoes that after a restart', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await phone.open({ account, route: 'ClientImport' });
  await pressButton(page, /^Phone contacts/);
  await page.getByRole('checkbox', { name: /^Asha Mehta/ }).click();
  await page.getByRole('checkbox', { name: /^જીજ્ઞેશ પટેલ/ }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Import 2 clients');
  await expect
    .poll(() => account.listRecords('client'))
    .toMatchObject([
      { name: 'Asha Mehta', phone: '+919876500001', dob: '1984-03-12' },
      { name: 'જીજ્ઞેશ પટેલ' },
    ]);

  await phone.restart();
  await phone.navigate('ClientImport');
  await pressButton(page, 'Undo import');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Undo import' })
    .click();

  await expect.poll(() => account.listRecords('client')).toEqual([]);
  await expect(page.getByText('Last import')).toBeHidden();
});

test('keeps the contact selection when going back from the preview', async ({
  page,
  phone,
  server,
}) => {
  await phone.open({
    account: await server.createAccount(),
    route: 'ClientImport',
  });
  await pressButton(page, /^Phone contacts/);
  await pressButton(page, 'Select all');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Check and import')).toBeVisible();

  await phone.pressBack();

  await expect(page.getByText('5 of 5 selected')).toBeVisible();
});

test('offers Settings when contacts are denied', async ({
  page,
  phone,
  server,
}) => {
  await phone.open({
    account: await server.createAccount(),
    route: 'ClientImport',
    switches: { isContactsAllowed: false },
  });

  await pressButton(page, /^Phone contacts/);
  await pressButton(page, 'Open Settings');

  await expect
    .poll(() => phone.readDevice('openedLinks'))
    .toEqual(['app-settings:']);
});

test('applies a corrected column and date order', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await phone.open({ account, route: 'ClientImport' });
  await chooseFile(
    phone,
    'clients.csv',
    Buffer.from('Name;Mobile;Janam\nAsha Patel;9876543210;05/06/1990'),
  );

  await pressButton(page, /^Match columns/);
  await pressButton(page, 'Janam · Not imported');
  await page.getByRole('radio', { name: 'Date of birth' }).click();
  await page.getByRole('radio', { name: 'May 6' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Import 1 client');

  await expect
    .poll(() => account.listRecords('client'))
    .toMatchObject([{ dob: '1990-05-06' }]);
});

test('imports once after a double tap', async ({ page, phone, server }) => {
  await phone.open({
    account: await server.createAccount(),
    route: 'ClientImport',
  });
  await chooseFile(
    phone,
    'clients.csv',
    Buffer.from('Name,Mobile\nAsha Patel,9876543210'),
  );

  await getButton(page, 'Import 1 client').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await pressButton(page, 'See my clients');

  await expect(page.getByText('1 person')).toBeVisible();
});

test('shows why a row cannot be imported', async ({ page, phone, server }) => {
  await phone.open({
    account: await server.createAccount(),
    route: 'ClientImport',
  });

  await chooseFile(
    phone,
    'clients.csv',
    Buffer.from('Name,Mobile\nAsha Patel,9876543210\nRohit Desai,9.87654E+09'),
  );
  await page.getByRole('radio', { name: 'Can’t import · 1' }).click();

  await expect(
    page.getByText('Excel shortened the number to 9.87654E+09'),
  ).toBeVisible();
});

test('refuses a file with too many rows and names the limit', async ({
  page,
  phone,
  server,
}) => {
  await phone.open({
    account: await server.createAccount(),
    route: 'ClientImport',
  });

  await chooseFile(phone, 'clients.csv', encodeCsv(buildAgentSheet(20_001)));

  await expect(page.getByText('There are more than 20,000 rows')).toBeVisible();
});

test('exports a file in which the import finds only duplicates', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await account.pushRecords('client', [
    { name: '=આશા, Patel', phone: '+919876543210' },
  ]);
  await phone.open({ account, route: 'ClientExport' });

  await pressButton(page, 'Save file');
  const file = await phone.waitForFile('savedFiles');
  await phone.navigate('ClientImport');
  await chooseFile(phone, file.fileName, file.bytes);

  await expect(page.getByText('Already in your clients')).toBeVisible();
});
