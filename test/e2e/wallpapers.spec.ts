import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, test } from '../support/e2e';

function getWallpapers(page: Page) {
  return page.getByRole('button').filter({ has: page.locator('img') });
}

async function chooseResolution(page: Page, name: string): Promise<void> {
  await getWallpapers(page).first().click();
  await page.getByRole('radio', { name: new RegExp(`^${name} `) }).click();
}

for (const [name, width, height] of [
  ['HD', 1080, 1920],
  ['QHD', 1440, 2560],
  ['4K', 2160, 3840],
] as const) {
  test(`a visitor saves a wallpaper in true ${name}`, async ({
    page,
    phone,
  }) => {
    await phone.open({ route: 'Wallpapers' });
    await chooseResolution(page, name);

    await page.getByRole('button', { name: `Download ${name}` }).click();

    const { bytes } = await phone.waitForFile('savedFiles');
    expect(await sharp(bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width,
      height,
    });
  });
}

test('a category shows only its own wallpapers', async ({
  page,
  phone,
  server,
}) => {
  const rows = await server.runSql(
    "select title from content where kind = 'wallpaper' and details ->> 'category' = 'festive' order by published_at desc",
  );
  await phone.open({ route: 'Wallpapers' });

  await page.getByRole('radio', { name: 'Festive' }).click();

  await expect(getWallpapers(page)).toHaveText(
    rows.map(row => String(row.title)),
  );
});

test('the file is shared when the gallery is denied', async ({
  page,
  phone,
}) => {
  await phone.open({
    route: 'Wallpapers',
    switches: { isGallerySaveAllowed: false },
  });
  await chooseResolution(page, 'QHD');

  await page.getByRole('button', { name: 'Download QHD' }).click();

  expect(await phone.waitForFile('sharedFiles')).toMatchObject({
    mimeType: 'image/jpeg',
  });
});

test('cancelling aborts the request', async ({ page, phone, server }) => {
  await phone.open({ route: 'Wallpapers' });
  await chooseResolution(page, '4K');
  await page.route(`${server.apiUrl}/media/**`, () => undefined);
  const download = page.waitForRequest(/-uhd\.jpg$/);
  await page.getByRole('button', { name: 'Download 4K' }).click();
  const request = await download;

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect
    .poll(() => request.failure()?.errorText)
    .toBe('net::ERR_ABORTED');
  await expect(page.getByRole('button', { name: 'Download 4K' })).toBeEnabled();
});

test('a failed download can be tried again', async ({ page, phone }) => {
  await phone.open({ route: 'Wallpapers' });
  await chooseResolution(page, '4K');
  await phone.setSwitches({ isStorageFull: true });
  await page.getByRole('button', { name: 'Download 4K' }).click();
  await expect(page.getByRole('alert')).toContainText('Couldn’t download');

  await phone.setSwitches({ isStorageFull: false });
  await page.getByRole('button', { name: 'Try again' }).click();

  expect(await phone.waitForFile('savedFiles')).toMatchObject({
    mimeType: 'image/jpeg',
  });
});

test('offline, seen wallpapers open and the download says why it waits', async ({
  page,
  phone,
}) => {
  await phone.open({ route: 'Wallpapers' });
  await expect(getWallpapers(page).first()).toBeVisible();
  await phone.setSwitches({ isOnline: false });
  await phone.restart();
  await phone.navigate('Wallpapers');

  await chooseResolution(page, 'HD');

  await expect(
    page.getByText('Connect to the internet to download.'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Download HD' }),
  ).toBeDisabled();
});
