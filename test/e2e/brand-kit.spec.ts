import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { createSamplePhoto } from '../../dev/api/sampleImages';
import { expect, test } from '../support/e2e';

test('acceptance check 12: a denied camera offers the gallery', async ({
  page,
  phone,
  server,
}) => {
  await phone.open({
    account: await server.createAccount({ brandKit: null }),
    route: 'BrandKit',
    switches: { isCameraAllowed: false },
  });
  await page.getByRole('button', { name: 'Add photo' }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(
    page.getByRole('dialog', { name: 'Camera access is off' }),
  ).toBeVisible();

  phone.supplyFile({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createSamplePhoto(),
  });
  await page.getByRole('button', { name: 'Choose from gallery' }).click();

  await expect(
    page.getByRole('button', { name: 'Change photo' }),
  ).toBeVisible();
});

test('a denied camera also offers the system Settings', async ({
  page,
  phone,
  server,
}) => {
  await phone.open({
    account: await server.createAccount({ brandKit: null }),
    route: 'BrandKit',
    switches: { isCameraAllowed: false },
  });
  await page.getByRole('button', { name: 'Add photo' }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();

  await page.getByRole('button', { name: 'Open Settings' }).click();

  await expect
    .poll(() => phone.readDevice('openedLinks'))
    .toEqual(['app-settings:']);
});

test('a wide transparent logo saved offline reaches the server whole', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount({ brandKit: null });
  const logo = sharp({
    create: {
      width: 600,
      height: 200,
      channels: 4,
      background: { r: 0, g: 0, b: 200, alpha: 0.5 },
    },
  });
  await phone.open({
    account,
    route: 'BrandKit',
    switches: { isOnline: false },
  });
  await page
    .getByRole('textbox', { name: 'Name', exact: true })
    .fill('Meera Shah');
  await page.getByRole('button', { name: 'Add logo' }).click();
  phone.supplyFile({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await logo.png().toBuffer(),
  });
  await page.getByRole('button', { name: 'Use a whole logo file' }).click();
  await page.getByRole('button', { name: 'Change logo' }).waitFor();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('button', { name: /^Good .*, Meera Shah$/ }),
  ).toBeVisible();

  await phone.setSwitches({ isOnline: true });

  await expect(async () => {
    const { logoUri } = (await account.apiClient.get('/profile')).data;
    const { data } = await account.apiClient.get(logoUri, {
      responseType: 'arraybuffer',
    });
    expect(await sharp(data).metadata()).toMatchObject({
      width: 600,
      height: 200,
      hasAlpha: true,
    });
  }).toPass();
});

test('a logo over 2 MB is refused with the limit named', async ({
  page,
  phone,
  server,
}) => {
  const noise = sharp(randomBytes(800 * 800 * 4), {
    raw: { width: 800, height: 800, channels: 4 },
  });
  await phone.open({
    account: await server.createAccount({ brandKit: null }),
    route: 'BrandKit',
  });
  await page.getByRole('button', { name: 'Add logo' }).click();

  phone.supplyFile({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await noise.png().toBuffer(),
  });
  await page.getByRole('button', { name: 'Use a whole logo file' }).click();

  await expect(page.getByRole('alert')).toContainText('larger than 2 MB');
});

test('a file that is not a picture is refused', async ({
  page,
  phone,
  server,
}) => {
  await phone.open({
    account: await server.createAccount({ brandKit: null }),
    route: 'BrandKit',
  });
  await page.getByRole('button', { name: 'Add logo' }).click();

  phone.supplyFile({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: Buffer.from('%PDF-1.7'),
  });
  await page.getByRole('button', { name: 'Use a whole logo file' }).click();

  await expect(page.getByText('Choose a JPEG or PNG')).toBeVisible();
});

test('leaving with unsaved input asks first and keeps it', async ({
  page,
  phone,
  server,
}) => {
  await phone.open({
    account: await server.createAccount({ brandKit: null }),
    route: 'BrandKit',
  });
  await page.getByRole('textbox', { name: 'City' }).fill('Vapi');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'City' })).toHaveValue('Vapi');
});

test('Back closes a sheet before the screen', async ({
  page,
  phone,
  server,
}) => {
  await phone.open({
    account: await server.createAccount(),
    route: 'BrandKit',
  });
  await page
    .getByRole('button', { name: phone.translate('brand:photo.change') })
    .click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await phone.pressBack();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await phone.getRouteName()).toBe('BrandKit');
});

test('a session that ends while the form is open keeps the input through sign-in', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await phone.open({ account, route: 'BrandKit' });
  const nameField = page.getByRole('textbox', { name: 'Name', exact: true });
  await nameField.fill('Priya Mehta');
  await phone.expireSession(account);

  await page.getByText('Please sign in again').waitFor();
  await page.getByRole('button', { name: 'Save' }).click();
  await phone.signIn(account.identifier);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Priya Mehta').first()).toBeVisible();
  await expect(nameField).toBeHidden();
});
