import { expect, test } from '../support/e2e';

test('an article is inserted, edited and withdrawn by SQL', async ({
  page,
  phone,
  server,
}) => {
  const findRow = (title: string) => page.getByRole('button', { name: title });
  /** Retries, because a list that opens during an earlier request gets that request's response. */
  const reopenNewsUntilListed = (title: string) =>
    expect(async () => {
      await phone.pressBack();
      await page.getByRole('button', { name: 'News', exact: true }).click();
      await expect(findRow(title)).toBeInViewport({ timeout: 5000 });
    }).toPass();
  await phone.open({ route: 'Reference' });
  await page.getByRole('button', { name: 'News', exact: true }).click();
  await expect(findRow('Small savings rates')).toBeVisible();

  await server.runSql(
    `insert into content (id, kind, title, body) values ('branch-hours', 'article', 'Branches open on Saturday', 'From 10 am.')`,
  );
  await reopenNewsUntilListed('Branches open on Saturday');

  await server.runSql(
    `update content set title = 'Branches open on Sunday' where id = 'branch-hours'`,
  );
  await reopenNewsUntilListed('Branches open on Sunday');
  await expect(findRow('Branches open on Saturday')).toHaveCount(0);

  await server.runSql(
    `update content set is_hidden = true where id = 'branch-hours'`,
  );
  await findRow('Branches open on Sunday').click();
  await expect(page.getByText('This page was withdrawn')).toBeVisible();
  await page.getByRole('button', { name: 'Back to the list' }).click();
  await expect(findRow('Small savings rates')).toBeVisible();
  await expect(findRow('Branches open on Sunday')).toHaveCount(0);
});

test('a malformed row is refused and does not break its list', async ({
  page,
  phone,
  server,
}) => {
  await expect(
    server.runSql(
      `insert into content (id, kind, title, details) values ('malformed-guide', 'guide', 'Malformed guide', '{"steps": "none"}')`,
    ),
  ).rejects.toThrow('steps_have_title_and_text');

  await phone.open({ route: 'ReferenceList', params: { kind: 'guide' } });

  await expect(page.getByText('Link PAN with Aadhaar')).toBeVisible();
  await expect(page.getByText('Malformed guide')).toHaveCount(0);
});

test('a bookmarked plan opens offline after a restart', async ({
  page,
  phone,
}) => {
  await phone.open({ route: 'Reference' });
  await page.getByLabel('Search', { exact: true }).fill('715');
  await page.getByRole('button', { name: 'New Jeevan Anand' }).click();
  await page.getByRole('button', { name: 'Add bookmark' }).click();

  await phone.setSwitches({ isOnline: false });
  await phone.restart();
  await phone.navigate('ReferenceBookmarks');
  await page.getByRole('button', { name: 'New Jeevan Anand' }).click();

  await expect(page.getByText('512N279V03')).toBeVisible();
});

test('the language filter shows Hindi plans', async ({ page, phone }) => {
  await phone.open({ route: 'ReferenceList', params: { kind: 'plan' } });
  await expect(page.getByText('New Endowment', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Language: English' }).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();

  await expect(page.getByText('न्यू एंडोमेंट')).toBeVisible();
});

test('a saved form opens and prints offline after a restart', async ({
  page,
  phone,
}) => {
  await phone.open({
    route: 'ReferenceDetail',
    params: { kind: 'form', itemId: 'form-nomination' },
  });
  await page.getByRole('button', { name: 'Open PDF' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  const savedFile = await phone.waitForFile('savedFiles');

  await phone.setSwitches({ isOnline: false });
  await phone.restart();
  await phone.navigate('ReferenceList', { kind: 'form' });
  await page.getByRole('radio', { name: 'Available offline' }).click();
  await page.getByRole('button', { name: 'Nomination worksheet' }).click();
  await page.getByRole('button', { name: 'Open PDF' }).click();
  await expect(page.getByTestId('pdf-page')).toBeVisible();
  await page.getByRole('button', { name: 'Print' }).click();

  expect(savedFile.fileName).toBe('form-nomination.pdf');
  expect((await phone.waitForFile('printedFiles')).bytes).toEqual(
    savedFile.bytes,
  );
});

test('a message with both names goes to an unsaved number', async ({
  page,
  phone,
  server,
}) => {
  await phone.open({
    account: await server.createAccount(),
    route: 'ReferenceDetail',
    params: { kind: 'message', itemId: 'birthday-warm' },
  });
  await page.getByLabel('Recipient’s name').fill('Asha');
  await expect(page.getByText(/– Priya Shah/)).toBeVisible();

  await page.getByRole('button', { name: 'Send without saving' }).click();
  await page.getByLabel('Phone number').fill('9876543210');
  await page.getByRole('button', { name: 'Open WhatsApp' }).click();

  await expect
    .poll(async () =>
      (await phone.readDevice('openedLinks')).map(decodeURIComponent),
    )
    .toEqual([
      expect.stringMatching(
        /^https:\/\/wa\.me\/919876543210\?text=Happy birthday, Asha!.*\n– Priya Shah$/,
      ),
    ]);
});

test('banking actions open the phone’s own apps', async ({ page, phone }) => {
  await phone.open({ route: 'Banking' });
  await page.getByLabel('Search banks').fill('sbi');
  await page.getByRole('button', { name: /^State Bank of India/ }).click();
  await page.getByLabel('Area or city').fill('Surat');

  for (const name of [
    'Give a missed call',
    /^SMS/,
    'Dial *99#',
    /^Net banking/,
    /^Mobile banking/,
    'Find ATM',
    'Find branch',
  ]) {
    await page.getByRole('button', { name }).click();
  }

  await expect
    .poll(() => phone.readDevice('openedLinks'))
    .toEqual([
      'tel:09223766666',
      'sms:09223766666?body=BAL',
      'tel:*99%23',
      'https://onlinesbi.sbi.bank.in',
      'https://play.google.com/store/search?q=State%20Bank%20of%20India&c=apps',
      'geo:0,0?q=State%20Bank%20of%20India%20ATM%20Surat',
      'geo:0,0?q=State%20Bank%20of%20India%20branch%20Surat',
    ]);
});
