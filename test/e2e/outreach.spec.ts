import { seedClientBook } from '../../dev/demo/clients';
import { buildAgentSheet, encodeCsv } from '../support/agentSheet';
import { expect, test } from '../support/e2e';
import { fetchTemplate } from '../support/e2e/editor';
import { getButton } from '../support/e2e/pressButton';

async function readPdfText(bytes: Buffer): Promise<string> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const { items } = await (await pdf.getPage(1)).getTextContent();
  return items.map(item => ('str' in item ? item.str : '')).join('');
}

test('imports 800 clients, and shares the birthday poster of one from Home in two taps', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  // The generated rows have no birthday after the 28th of a month.
  await page.clock.setSystemTime(new Date('2026-12-30T09:00:00+05:30'));
  const sheet = [
    ...buildAgentSheet(798),
    ['Nirali Gandhi', '9000000001', '30/12/1985'],
    ['Tejas Modi', '9000000002', '30/12/1990'],
  ];
  await phone.open({ account, route: 'ClientImport' });
  phone.supplyFile({
    name: 'clients.csv',
    mimeType: 'text/csv',
    buffer: encodeCsv(sheet),
  });
  await getButton(page, /^Excel, CSV or vCard file/).click();
  await getButton(page, 'Import 800 clients · 798 policies').click();
  await expect(page.getByText('Import complete')).toBeVisible();
  await phone.navigate('Home');

  await getButton(page, 'Wish: Nirali Gandhi').click();
  await expect(
    page.getByText('pick Nirali Gandhi in the share sheet'),
  ).toBeVisible();
  await getButton(page, 'Share poster').click();

  const poster = await phone.waitForFile('sharedFiles');
  expect(poster).toMatchObject({
    mimeType: 'image/png',
    caption: expect.stringMatching(
      /^Dear Nirali Gandhi, a very happy birthday/,
    ),
  });
  await expect(getButton(page, 'Undo: Nirali Gandhi')).toBeVisible();

  // The same design for another client differs only by the name drawn on it.
  await getButton(page, 'Wish: Tejas Modi').click();
  await getButton(page, 'Share poster').click();
  expect(
    (await phone.waitForFile('sharedFiles', 1)).bytes.equals(poster.bytes),
  ).toBe(false);

  await getButton(page, /^Nirali Gandhi · Birthday today/).click();
  await expect(page.getByText('Birthday wish')).toBeVisible();
});

test('does not call the day empty while a new phone fetches its records', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  let releaseSync = (): void => undefined;
  const syncRelease = new Promise<void>(resolve => {
    releaseSync = resolve;
  });
  await page.route(`${server.apiUrl}/sync`, route =>
    syncRelease.then(() => route.continue()),
  );
  const syncRequest = page.waitForRequest(`${server.apiUrl}/sync`);
  await phone.open({ account });
  await syncRequest;
  await expect(page.getByText('Nothing for today')).toBeHidden();

  releaseSync();

  await expect(page.getByText('Nothing for today')).toBeVisible();
});

test('sends a reminder as the agent edited it', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await seedClientBook(account);
  await phone.open({ account, route: 'Today' });
  await getButton(page, 'Remind: Rohit Desai').click();

  const messageBox = page.getByRole('textbox', { name: 'Message' });
  await messageBox.press('Control+Home');
  await messageBox.pressSequentially('Hello! ');
  await getButton(page, 'Message').click();

  await expect
    .poll(() => phone.readDevice('openedLinks'))
    .toEqual([expect.stringContaining('?text=Hello!%20Dear%20Rohit%20Desai')]);
});

test('resumes the queue of Send to many after a restart', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await account.pushRecords('client', [
    { name: 'Asha Patel', phone: '+919000000001' },
    { name: 'Bina Shah', phone: '+919000000002' },
    { name: 'Chirag Vora', phone: '+919000000003', isMessagingOptedOut: true },
    {
      name: 'Dev Joshi',
      phone: '+919000000004',
      language: 'hi',
      salutation: 'देव जी',
    },
  ]);
  await phone.open({
    account,
    route: 'SendToMany',
    params: { template: await fetchTemplate(account, 'diwali-en') },
  });
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Happy Diwali, {name}!');
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('{name}, शुभ दीपावली!');
  await getButton(page, 'Start with 3 people').click();
  await getButton(page, 'Message').click();
  await expect(page.getByText('2 of 3')).toBeVisible();
  expect(await phone.readDevice('openedLinks')).toEqual([
    'https://wa.me/919000000001?text=Happy%20Diwali%2C%20Asha%20Patel!',
  ]);
  await getButton(page, 'Skip').click();
  await expect(page.getByText('3 of 3')).toBeVisible();

  await phone.restart();
  await getButton(page, 'Continue sending · 1 person to go').click();
  await getButton(page, 'Share poster').click();

  expect((await phone.waitForFile('sharedFiles')).caption).toBe(
    'देव जी, शुभ दीपावली!',
  );
  await expect(page.getByText('2 opened · 1 skipped')).toBeVisible();
});

test('makes the family report offline, with policy numbers masked', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  const { asha } = await seedClientBook(account);
  await phone.open({
    account,
    route: 'ClientDetail',
    params: { clientId: asha },
  });
  await expect(page.getByText('Discuss extra term cover')).toBeAttached();
  await phone.setSwitches({ isOnline: false });

  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'English' }).click();
  await getButton(page, 'Share PDF').click();

  const text = await readPdfText(
    (await phone.waitForFile('sharedFiles')).bytes,
  );
  for (const expectedText of [
    'Priya Shah',
    'Asha Patel and family',
    'Family floater',
    '2019',
    'Extra cover needed',
    'Monthly SIP needed ₹12,282',
  ]) {
    expect(text).toContain(expectedText);
  }
  expect(text).not.toContain('086802019');
});

for (const [languageName, expectedWord] of [
  ['हिन्दी', 'लाख'],
  ['ગુજરાતી', 'લાખ'],
] as const) {
  test(`prints the report in ${languageName} without a missing glyph`, async ({
    page,
    phone,
    server,
  }) => {
    const account = await server.createAccount();
    const { sunita } = await seedClientBook(account);
    await phone.open({
      account,
      route: 'ClientReport',
      params: { clientId: sunita },
    });

    await page.getByRole('radio', { name: languageName }).click();
    await getButton(page, 'Share PDF').click();

    // A missing glyph has no character in the PDF, so the word could not be read back.
    expect(
      await readPdfText((await phone.waitForFile('sharedFiles')).bytes),
    ).toContain(expectedWord);
  });
}
