import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import type { ApiAccount } from '../../dev/api/apiAccount';
import { sampleImageColors } from '../../dev/api/sampleImages';
import { expect, test } from '../support/e2e';
import { fetchArtwork, fetchTemplate } from '../support/e2e/editor';
import type { Phone } from '../support/e2e/phone';
import { countPixels, measureMeanDifference } from '../support/imageRegions';

const TEMPLATE_ID = 'kites-video-en';
const END_FRAME_SECONDS = 3;
const RENDER_TIMEOUT_MS = 90_000;
const BRAND_COLOR = '#9F1239';
const WHOLE_FRAME = { x: 0, y: 0, w: 1080, h: 1080 };

test.slow();

async function openEditor(phone: Phone, account: ApiAccount): Promise<void> {
  await phone.open({
    account,
    route: 'Editor',
    params: { template: await fetchTemplate(account, TEMPLATE_ID) },
  });
}

function pressShare(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Share', exact: true }).click();
}

/** Leaves the first poll unanswered, which keeps the screen open however fast the render is. */
async function startStalledExport(page: Page, apiUrl: string): Promise<void> {
  const pollUrl = `${apiUrl}/videos/*`;
  await page.route(pollUrl, route =>
    route.request().method() === 'GET' ? undefined : route.continue(),
  );
  const firstPoll = page.waitForRequest(pollUrl);
  await pressShare(page);
  await firstPoll;
}

function waitForShareScreen(phone: Phone): Promise<void> {
  return expect
    .poll(() => phone.getRouteName(), { timeout: RENDER_TIMEOUT_MS })
    .toBe('Share');
}

function writeVideo(name: string, bytes: Buffer): string {
  const filePath = test.info().outputPath(name);
  writeFileSync(filePath, bytes);
  return filePath;
}

function extractFrame(filePath: string, seekArguments: string[]): Buffer {
  return execFileSync(
    'ffmpeg',
    [
      '-v',
      'error',
      ...seekArguments,
      '-i',
      filePath,
      '-frames:v',
      '1',
      '-c:v',
      'png',
      '-f',
      'image2pipe',
      '-',
    ],
    { maxBuffer: Infinity },
  );
}

test('Save exports an MP4 with the brand over the template and the branded end frame', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount({
    brandKit: { brandColor: BRAND_COLOR },
  });
  const template = await fetchTemplate(account, TEMPLATE_ID);
  await openEditor(phone, account);

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await waitForShareScreen(phone);
  const { bytes, mimeType } = await phone.waitForFile('savedFiles');
  const videoPath = writeVideo('video.mp4', bytes);

  await test.step('ffprobe reads H.264 and AAC with the index first', () => {
    const { streams, format } = JSON.parse(
      execFileSync('ffprobe', [
        '-v',
        'error',
        '-show_streams',
        '-show_format',
        '-of',
        'json',
        videoPath,
      ]).toString(),
    );
    expect(mimeType).toBe('video/mp4');
    expect(streams).toMatchObject([
      {
        codec_name: 'h264',
        pix_fmt: 'yuv420p',
        color_space: 'bt709',
        width: 1080,
        height: 1080,
      },
      { codec_name: 'aac' },
    ]);
    expect(Number(format.duration)).toBeCloseTo(
      Number(template.durationSeconds) + END_FRAME_SECONDS,
      0,
    );
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });

  await test.step('a middle frame shows the template, with the photo and logo in the safe zone', async () => {
    const frame = extractFrame(videoPath, ['-ss', '4']);
    const templateFrame = extractFrame(
      writeVideo('template.mp4', await fetchArtwork(account, template)),
      ['-ss', '4'],
    );
    const { safeZone } = template;
    expect(
      await measureMeanDifference(frame, templateFrame, {
        ...WHOLE_FRAME,
        h: safeZone.y,
      }),
    ).toBeLessThan(3);
    expect(
      await countPixels(frame, safeZone, sampleImageColors.photo),
    ).toBeGreaterThan(1500);
    expect(
      await countPixels(frame, safeZone, sampleImageColors.logo),
    ).toBeGreaterThan(1500);
  });

  await test.step('the last frame shows the brand color, a large photo and the logo', async () => {
    const frame = extractFrame(videoPath, ['-sseof', '-0.1']);
    const upperPart = { ...WHOLE_FRAME, h: 540 };
    expect(
      await countPixels(frame, { x: 0, y: 0, w: 20, h: 20 }, BRAND_COLOR),
    ).toBe(400);
    expect(
      await countPixels(frame, upperPart, sampleImageColors.photo),
    ).toBeGreaterThan(15_000);
    expect(
      await countPixels(frame, upperPart, sampleImageColors.logo),
    ).toBeGreaterThan(1500);
  });
});

test('an exported video is shared again offline after a restart', async ({
  page,
  phone,
  server,
}) => {
  await openEditor(phone, await server.createAccount());
  await page.getByRole('textbox', { name: 'Heading' }).fill('Dear Asha');
  await pressShare(page);
  await waitForShareScreen(phone);
  await phone.setSwitches({ isOnline: false });
  await phone.restart();
  await phone.navigate('Creations');

  await page.getByRole('button', { name: 'Dear Asha' }).click();
  await page.getByRole('button', { name: 'Share again' }).click();
  await page
    .getByRole('button', { name: phone.translate('share:shareNow') })
    .click();

  expect(
    (await phone.waitForFile('sharedFiles')).bytes.toString('latin1', 4, 8),
  ).toBe('ftyp');
});

test('"Share again" on a new phone renders the video', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await account.pushRecords('creation', [
    { templateId: TEMPLATE_ID, heading: 'Dear Asha', layout: 'corner' },
  ]);
  await phone.open({ account, route: 'Creations' });

  await page.getByRole('button', { name: 'Dear Asha' }).click();
  await page.getByRole('button', { name: 'Share again' }).click();
  await waitForShareScreen(phone);
  await page
    .getByRole('button', { name: phone.translate('share:shareNow') })
    .click();

  expect(await phone.waitForFile('sharedFiles')).toMatchObject({
    mimeType: 'video/mp4',
  });
});

test('offline, the export says why it waits and continues once online', async ({
  page,
  phone,
  server,
}) => {
  await openEditor(phone, await server.createAccount());
  await expect(
    page.getByRole('button', { name: 'Share', exact: true }),
  ).toBeVisible();
  await phone.setSwitches({ isOnline: false });

  await pressShare(page);
  await expect(
    page.getByText('Videos are made on our server, so they need a connection.'),
  ).toBeVisible();
  await phone.setSwitches({ isOnline: true });

  await waitForShareScreen(phone);
});

test('Cancel deletes the job and returns to the editor with its text', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await openEditor(phone, account);
  await page.getByRole('textbox', { name: 'Heading' }).fill('Dear Asha');
  await startStalledExport(page, server.apiUrl);

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect
    .poll(() =>
      server.runSql('select id from videos where account_id = $1', [
        account.userId,
      ]),
    )
    .toEqual([]);
  await expect(page.getByRole('textbox', { name: 'Heading' })).toHaveValue(
    'Dear Asha',
  );
});

test('an export that a kill interrupted resumes from Home without a second upload', async ({
  page,
  phone,
  server,
}) => {
  let uploadCount = 0;
  page.on('request', request => {
    if (request.method() === 'POST' && request.url().endsWith('/videos')) {
      uploadCount += 1;
    }
  });
  await openEditor(phone, await server.createAccount());
  await startStalledExport(page, server.apiUrl);
  await phone.restart();
  await page.unrouteAll();
  const resumeButton = page.getByRole('button', { name: 'Finish your video' });

  await resumeButton.click();

  await waitForShareScreen(phone);
  expect(uploadCount).toBe(1);
  await phone.pressBack();
  await expect.poll(() => phone.getRouteName()).toBe('Home');
  await expect(resumeButton).toBeHidden();
});
