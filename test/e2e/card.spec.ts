import jsQR from 'jsqr';
import sharp from 'sharp';
import VCard from 'vcf';
import { expect, test } from '../support/e2e';
import { CARD_DESIGN_IDS, longBrandKits, shareCard } from '../support/e2e/card';
import { publishWebsite } from '../support/e2e/website';

/** Approximates what WhatsApp does to a photo. */
function compressLikeMessenger(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .resize(1600, 1600, { fit: 'inside' })
    .jpeg({ quality: 70 })
    .toBuffer();
}

async function decodeQrCode(image: Buffer): Promise<string> {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return (
    jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data ??
    'no QR code'
  );
}

/** Returns each property's values by its lower-case name. */
function parseVCard(text: string): Record<string, string[]> {
  return Object.fromEntries(
    Object.entries(new VCard().parse(text).data).map(([name, properties]) => [
      name,
      [properties].flat().map(property => property.valueOf()),
    ]),
  );
}

test('the QR code and the .vcf file hold the same complete contact', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount({ brandKit: longBrandKits.en });
  const websiteUrl = await publishWebsite(account);
  await phone.open({ account, route: 'VisitingCard' });
  await expect(page.getByText('/site/').first()).toBeAttached();

  const qrText = await decodeQrCode(await shareCard(page, phone, 'classic'));
  await page.getByRole('button', { name: 'Share contact' }).click();
  const contactFile = await phone.waitForFile('sharedFiles', 1);

  expect(contactFile).toMatchObject({
    mimeType: 'text/x-vcard',
    fileName: expect.stringMatching(/\.vcf$/),
  });
  expect(contactFile.bytes.toString()).toBe(qrText);
  expect(parseVCard(qrText)).toMatchObject({
    fn: [longBrandKits.en.name],
    title: [longBrandKits.en.designation],
    tel: ['+919876543210', longBrandKits.en.whatsapp],
    email: [longBrandKits.en.email],
    url: [websiteUrl],
    note: [
      expect.stringContaining(
        'AMFI-registered Mutual Fund Distributor ARN-123456',
      ),
    ],
  });
});

for (const language of ['en', 'hi', 'gu'] as const) {
  test(`every design’s QR code survives a messenger’s compression with a long ${language} name`, async ({
    page,
    phone,
    server,
  }) => {
    const brandKit = longBrandKits[language];
    await phone.open({
      account: await server.createAccount({ brandKit }),
      route: 'VisitingCard',
      language,
    });

    for (const designId of CARD_DESIGN_IDS) {
      const image = await shareCard(page, phone, designId);
      await test
        .info()
        .attach(designId, { body: image, contentType: 'image/png' });
      const qrText = await decodeQrCode(await compressLikeMessenger(image));
      expect(qrText, designId).toContain('BEGIN:VCARD');
      expect(parseVCard(qrText).fn).toEqual([brandKit.name]);
    }
  });
}

test('the card is saved to the gallery at its full size, also offline', async ({
  page,
  phone,
  server,
}) => {
  await phone.open({
    account: await server.createAccount(),
    route: 'VisitingCard',
  });
  await expect(
    page
      .getByRole('img', { name: 'Visiting card of Priya Shah' })
      .locator('img'),
  ).toHaveCount(2);
  await phone.setSwitches({ isOnline: false });

  await page.getByRole('button', { name: 'Save to gallery' }).click();

  const { bytes } = await phone.waitForFile('savedFiles');
  expect(await sharp(bytes).metadata()).toMatchObject({
    format: 'png',
    width: 1750,
    height: 1000,
  });
});

test('a fund distributor’s card grows by a band for the tagline', async ({
  page,
  phone,
  server,
}) => {
  await phone.open({
    account: await server.createAccount({ brandKit: { arn: 'ARN-123456' } }),
    route: 'VisitingCard',
  });

  const image = await shareCard(page, phone, 'classic');

  expect(await sharp(image).metadata()).toMatchObject({
    width: 1750,
    height: 1144,
  });
});

test('the design is remembered after a restart', async ({
  page,
  phone,
  server,
}) => {
  await phone.open({
    account: await server.createAccount(),
    route: 'VisitingCard',
  });
  await page.getByRole('radio', { name: 'Royal' }).click();
  await expect(page.getByRole('radio', { name: 'Royal' })).toBeChecked();

  await phone.restart();
  await phone.navigate('VisitingCard');

  await expect(page.getByRole('radio', { name: 'Royal' })).toBeChecked();
});
