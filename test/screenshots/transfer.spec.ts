import { buildAgentSheet, encodeCsv } from '../support/agentSheet';
import { expect, forEachVariant, takeScreenshot, test } from '../support/e2e';
import type { Phone } from '../support/e2e/phone';
import { corruptPushedPhoneNumbers } from '../support/e2e/rejectMutations';

const untidySheet = [
  ...buildAgentSheet(120),
  ['Asha Patel', '9825000000'],
  ['Kamlesh Joshi', '9.82501E+09'],
  ['', '98250'],
  [
    'Pooja Mehta',
    '9825099999',
    '12/25/1990',
    'Vapi',
    '',
    'Umang',
    '5 lakh',
    'ask',
  ],
];

/** Presses the last control whose name starts with the text of `key`. */
function pressControl(
  phone: Phone,
  key: string,
  role: 'button' | 'radio' = 'button',
): Promise<void> {
  const name = phone.translate(key, { number: '', counts: '' }).trim();
  return phone.page.getByRole(role, { name }).last().click();
}

async function chooseFile(phone: Phone, buffer: Buffer): Promise<void> {
  phone.supplyFile({ name: 'Surat clients.csv', mimeType: 'text/csv', buffer });
  await pressControl(phone, 'transfer:source.file');
}

forEachVariant(() => {
  test('import and export', async ({ page, phone, server }) => {
    await phone.open({
      account: await server.createAccount(),
      route: 'ClientExport',
    });
    await takeScreenshot(page, 'export-empty');
    await phone.navigate('ClientImport');
    await takeScreenshot(page, 'import-source');
    await chooseFile(phone, Buffer.from('%PDF-1.7'));
    await takeScreenshot(page, 'import-error');

    await chooseFile(phone, encodeCsv(untidySheet));
    await takeScreenshot(page, 'import-preview');
    await pressControl(phone, 'transfer:preview.filters.invalid', 'radio');
    await takeScreenshot(page, 'import-preview-invalid');
    await pressControl(phone, 'transfer:columns.title');
    await takeScreenshot(page, 'import-columns');
    await page.getByRole('button', { name: /^DOB/ }).click();
    await takeScreenshot(page, 'import-column-field');
    await pressControl(phone, 'actions.close');
    await pressControl(phone, 'actions.continue');
    await page.getByRole('button', { name: /121/ }).click();
    await takeScreenshot(page, 'import-done');

    await pressControl(phone, 'transfer:done.importMore');
    await takeScreenshot(page, 'import-source-undo');
    await pressControl(phone, 'transfer:source.contacts');
    await page.getByRole('checkbox').first().click();
    await takeScreenshot(page, 'import-contacts');
    await phone.navigate('ClientExport');
    await takeScreenshot(page, 'export');
  });

  test('sync status and sign-out', async ({ page, phone, server }) => {
    await phone.open({
      account: await server.createAccount(),
      route: 'SyncStatus',
    });
    await expect(
      page.getByText(phone.translate('sync:states.synced')),
    ).toBeVisible();
    await takeScreenshot(page, 'sync-synced');

    await phone.setSwitches({ isOnline: false });
    await phone.navigate('ClientImport');
    await chooseFile(phone, encodeCsv(buildAgentSheet(2)));
    await page.getByRole('button', { name: /2 .* · 2 / }).click();
    await pressControl(phone, 'transfer:done.seeClients');
    await takeScreenshot(page, 'sync-row-marker');
    await phone.navigate('Profile');
    await pressControl(phone, 'sync:signOut.action');
    await takeScreenshot(page, 'sync-sign-out');
    await pressControl(phone, 'actions.cancel');
    await phone.navigate('SyncStatus');
    await takeScreenshot(page, 'sync-offline');

    await corruptPushedPhoneNumbers(page, server.apiUrl);
    await phone.setSwitches({ isOnline: true });
    await expect(
      page.getByText(phone.translate('sync:rejectedHint')),
    ).toBeVisible();
    await takeScreenshot(page, 'sync-rejected');
  });

  test('transfer and sync for a visitor', async ({ page, phone }) => {
    await phone.open({ route: 'ClientImport' });
    await takeScreenshot(page, 'import-visitor');
    await phone.navigate('SyncStatus');
    await takeScreenshot(page, 'sync-visitor');
  });
});
