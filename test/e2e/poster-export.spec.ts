import sharp from 'sharp';
import { createSamplePhoto } from '../../dev/api/sampleImages';
import { expect, test } from '../support/e2e';
import { fetchArtwork, fetchTemplate, savePoster } from '../support/e2e/editor';
import { findChangedRegion, isInside } from '../support/imageRegions';

test('acceptance check 2: without a brand kit the editor asks to complete the profile', async ({
  page,
  phone,
  server,
}) => {
  await phone.open({
    account: await server.createAccount({ brandKit: null }),
    route: 'Posters',
  });

  await page.getByRole('button', { name: '· English' }).first().click();

  await expect(
    page.getByRole('heading', { name: 'Complete your profile' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Share', exact: true }),
  ).toBeHidden();
});

test('acceptance check 3: the PNG shows heading, name, phone, photo and logo inside the safe zone', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  const template = await fetchTemplate(account, 'diwali-hi');
  await phone.open({ account, route: 'Posters' });
  await page.getByRole('button', { name: 'Poster language' }).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await page.getByRole('radio', { name: 'Greetings' }).click();
  await page.getByRole('textbox', { name: 'Search posters' }).fill('diwali');
  // The grid reuses its cells, so a press before the results arrive could open another poster.
  await expect(
    page
      .getByRole('button', { name: /· हिन्दी$/ })
      .filter({ hasNotText: 'दीपावली' }),
  ).toHaveCount(0);
  await page
    .getByRole('button', { name: `${template.title} · हिन्दी`, exact: true })
    .click();
  await page.getByRole('textbox', { name: 'Heading' }).fill('Dear Asha');

  const poster = await savePoster(page, phone);

  expect(await sharp(poster).metadata()).toMatchObject({
    format: 'png',
    width: template.width,
    height: template.height,
  });
  expect(
    isInside(
      await findChangedRegion(poster, await fetchArtwork(account, template)),
      template.safeZone,
    ),
  ).toBe(true);
  // A part is in the PNG if removing it changes pixels.
  let previousPoster = poster;
  const removals = [
    () => page.getByRole('textbox', { name: 'Heading' }).clear(),
    ...['Logo', 'Phone', 'Name', 'Photo'].map(
      name => () => page.getByRole('checkbox', { name }).click(),
    ),
  ];
  for (const removePart of removals) {
    await removePart();
    const nextPoster = await savePoster(page, phone);
    expect(
      isInside(
        await findChangedRegion(previousPoster, nextPoster),
        template.safeZone,
      ),
    ).toBe(true);
    previousPoster = nextPoster;
  }
});

const longTexts = {
  en: {
    name: 'W'.repeat(50),
    heading: 'W'.repeat(40),
    message: 'Warmest wishes '.repeat(14).slice(0, 200),
  },
  hi: {
    name: 'श्रीमती '.repeat(12),
    heading: 'शुभकामनाएँ '.repeat(5),
    message: 'हार्दिक शुभकामनाएँ '.repeat(18),
  },
  gu: {
    name: 'આશાબેન '.repeat(10),
    heading: 'પ્રિય આશાબેન '.repeat(5),
    message: 'હાર્દિક શુભકામનાઓ '.repeat(18),
  },
};

for (const [language, { name, heading, message }] of Object.entries(
  longTexts,
)) {
  test(`the longest ${language} text stays inside the safe zone of the corner badge`, async ({
    page,
    phone,
    server,
  }) => {
    const account = await server.createAccount({ brandKit: { name } });
    const template = await fetchTemplate(account, `birthday-cake-${language}`);
    await phone.open({
      account,
      route: 'Editor',
      params: { template, heading },
    });
    await page.getByRole('radio', { name: 'Corner badge' }).click();
    await page.getByRole('button', { name: 'Add a message' }).click();
    await page.getByRole('textbox', { name: 'Message' }).fill(message);

    const poster = await savePoster(page, phone);

    expect(
      isInside(
        await findChangedRegion(poster, await fetchArtwork(account, template)),
        template.safeZone,
      ),
    ).toBe(true);
  });
}

for (const { deviceScaleFactor, fontScale } of [
  { deviceScaleFactor: 2, fontScale: 2 },
  { deviceScaleFactor: 2.75, fontScale: 1 },
  { deviceScaleFactor: 3, fontScale: 2 },
]) {
  test.describe(`at pixel ratio ${deviceScaleFactor} and font scale ${fontScale}`, () => {
    test.use({ deviceScaleFactor });

    test('the export has the template’s size and its artwork is not resampled', async ({
      page,
      phone,
      server,
    }) => {
      const account = await server.createAccount();
      const template = await fetchTemplate(account, 'diwali-en');
      await phone.open({
        account,
        fontScale,
        route: 'Editor',
        params: { template },
      });

      const poster = await savePoster(page, phone);

      expect(await sharp(poster).metadata()).toMatchObject({
        width: 1080,
        height: 1080,
      });
      expect(
        isInside(
          await findChangedRegion(
            poster,
            await fetchArtwork(account, template),
          ),
          { x: 35, y: 875, w: 1010, h: 170 },
        ),
      ).toBe(true);
    });
  });
}

test('a heading over 40 characters is kept and blocks the export', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await phone.open({
    account,
    route: 'Editor',
    params: { template: await fetchTemplate(account, 'diwali-en') },
  });

  await page.getByRole('textbox', { name: 'Heading' }).fill('a'.repeat(41));

  await expect(page.getByRole('alert')).toHaveText('Use at most 40 characters');
  await expect(
    page.getByRole('button', { name: 'Share', exact: true }),
  ).toBeDisabled();
});

test('a fund poster is not exported without an ARN', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount({ brandKit: { arn: null } });
  await phone.open({
    account,
    route: 'Editor',
    params: { template: await fetchTemplate(account, 'sip-garden-en') },
  });

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('must show your ARN')).toHaveCount(2);
  expect(await phone.countFiles('savedFiles')).toBe(0);
});

test('the agent’s own picture is branded', async ({ page, phone, server }) => {
  await phone.open({ account: await server.createAccount(), route: 'Posters' });
  await expect(page.getByText('Priya Shah').nth(3)).toBeAttached();
  const picture = await sharp(await createSamplePhoto())
    .resize(600, 800)
    .jpeg()
    .toBuffer();
  phone.supplyFile({
    name: 'picture.jpg',
    mimeType: 'image/jpeg',
    buffer: picture,
  });
  await page.getByRole('button', { name: 'Use my picture' }).click();

  const poster = await savePoster(page, phone);

  expect(await sharp(poster).metadata()).toMatchObject({
    width: 1080,
    height: 1440,
  });
});
