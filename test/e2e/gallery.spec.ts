import { expect, test } from '../support/e2e';
import { fetchTemplate, setClockBeforeOccasion } from '../support/e2e/editor';

test('scrolling the gallery loads the next page', async ({ page, phone }) => {
  await phone.open({ route: 'Posters' });
  const nextPageRequest = page.waitForRequest(/\/templates\?.*page=2/);

  await page.getByRole('button', { name: '· English' }).first().hover();
  await page.mouse.wheel(0, 20_000);

  expect((await (await nextPageRequest).response())?.status()).toBe(200);
});

test('the type filter leaves only videos', async ({ page, phone }) => {
  await phone.open({ route: 'Posters' });

  await page.getByRole('checkbox', { name: 'Videos' }).click();

  await expect(
    page.getByRole('button', { name: '· English · Video' }).first(),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /· English$/ })).toHaveCount(0);
});

test('the gallery shows cached thumbnails and a banner offline', async ({
  page,
  phone,
}) => {
  const thumbnail = page
    .getByRole('button', { name: '· English' })
    .first()
    .locator('img')
    .first();
  await phone.open({ route: 'Posters' });
  await expect(thumbnail).toBeAttached();
  await phone.setSwitches({ isOnline: false });
  await phone.restart();

  await phone.navigate('Posters');

  await expect(thumbnail).toBeAttached();
  await expect(page.getByText('You’re offline').last()).toBeVisible();
});

test('the next occasion’s prefetched poster is shared offline in one tap', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  // Prefetching goes in order, and reaches the tagged posters after the occasions.
  const lastPrefetch = page.waitForRequest(/tag=birthday/);
  await setClockBeforeOccasion(page, account, 4);
  await phone.open({ account });
  await lastPrefetch;
  await expect(page.getByText('Your poster is ready')).toBeVisible();
  await phone.setSwitches({ isOnline: false });

  await page.getByRole('button', { name: 'Share now' }).click();

  expect((await phone.waitForFile('sharedFiles')).mimeType).toBe('image/png');
});

test('a favourite is listed after a restart', async ({
  page,
  phone,
  server,
}) => {
  const template = await fetchTemplate(await server.createAccount(), 'holi-en');
  await phone.open({ route: 'Editor', params: { template } });
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await phone.restart();

  await phone.navigate('Favourites');

  await expect(
    page.getByRole('button', { name: template.title }),
  ).toBeVisible();
});
