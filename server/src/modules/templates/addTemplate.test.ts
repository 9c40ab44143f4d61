import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/testServer.js';
import { runFfmpeg } from '../../utils/ffmpeg.js';
import { addTemplate } from './addTemplate.js';
import { parseAddTemplateArguments } from './addTemplateOptions.js';

const REQUIRED_FLAGS = [
  '--design-id',
  'offer',
  '--title',
  'नया प्लान',
  '--category',
  'marketing',
  '--language',
  'hi',
];

const server = await startTestServer();
const { database } = server;
const { mediaStorage } = server.dependencies;
const inputDirectory = mediaStorage.getAbsolutePath('input');
await mkdir(inputDirectory);

function createImage(width: number, height: number, background = '#102040') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function writeInput(
  content: Sharp | Buffer | string,
  name = 'input file',
) {
  const filePath = path.join(inputDirectory, name);
  await writeFile(
    filePath,
    typeof content === 'string' || Buffer.isBuffer(content)
      ? content
      : await content.toBuffer(),
  );
  return filePath;
}

async function writeVideo(
  name: string,
  size: string,
  seconds: number,
  outputArguments: string[] = [],
) {
  const filePath = path.join(inputDirectory, name);
  await runFfmpeg([
    '-f',
    'lavfi',
    '-i',
    `testsrc=s=${size}:r=5:d=${seconds}`,
    '-f',
    'lavfi',
    '-i',
    `sine=d=${seconds}`,
    ...outputArguments,
    filePath,
  ]);
  return filePath;
}

async function runAddTemplate(filePath: string, ...flags: string[]) {
  const options = parseAddTemplateArguments([
    filePath,
    ...REQUIRED_FLAGS,
    ...flags,
  ]);
  await addTemplate(database, server.seedContext.mediaDirectory, options);
  return database.selectFrom('templates').selectAll().executeTakeFirstOrThrow();
}

beforeEach(async () => {
  await database.deleteFrom('templates').execute();
  await mediaStorage.removePath('templates');
});

describe('addTemplate with an image', () => {
  it('publishes it with the default safe zone and its tone', async () => {
    await runAddTemplate(
      await writeInput(createImage(1080, 1080).png()),
      '--tags',
      'Term, बीमा',
    );

    const response = await server.request.get('/templates/offer-hi');

    expect(response.body).toMatchObject({
      title: 'नया प्लान',
      mediaType: 'image',
      tags: ['term', 'बीमा'],
      safeZone: { x: 36, y: 720, w: 1008, h: 324 },
      safeZoneTone: 'dark',
    });
  });

  it('makes a thumbnail', async () => {
    const { thumbPath } = await runAddTemplate(
      await writeInput(createImage(1080, 1080).jpeg()),
    );

    expect(
      await sharp(mediaStorage.getAbsolutePath(thumbPath)).metadata(),
    ).toMatchObject({ format: 'webp', width: 480 });
  });

  it('reduces a large image together with its safe zone', async () => {
    const row = await runAddTemplate(
      await writeInput(createImage(4320, 2160).jpeg()),
      '--safe-zone',
      '100,1000,4220,1160',
    );

    expect(row).toMatchObject({
      width: 2160,
      height: 1080,
      safeZone: { x: 50, y: 500, w: 2110, h: 580 },
    });
  });

  it('applies the EXIF orientation, and tags a 9:16 result with status', async () => {
    const row = await runAddTemplate(
      await writeInput(
        createImage(1280, 720).withMetadata({ orientation: 6 }).jpeg(),
      ),
    );

    expect(row).toMatchObject({ width: 720, height: 1280, tags: ['status'] });
  });

  it('makes transparent areas white', async () => {
    const row = await runAddTemplate(
      await writeInput(createImage(400, 400, '#00000000').png()),
    );

    expect(row.safeZoneTone).toBe('light');
  });
});

describe('addTemplate with a video', () => {
  it('converts it to H.264 and AAC, with the index first', async () => {
    const { mediaPath } = await runAddTemplate(
      await writeVideo('clip.avi', '400x400', 2),
    );

    const bytes = await readFile(mediaStorage.getAbsolutePath(mediaPath));

    expect(bytes.subarray(0, bytes.indexOf('mdat')).toString('latin1')).toMatch(
      /moov.*avc1.*mp4a/s,
    );
  });

  it('records its duration and even dimensions', async () => {
    const row = await runAddTemplate(
      await writeVideo('odd.mkv', '401x333', 2, ['-c:v', 'ffv1']),
    );

    expect(row).toMatchObject({
      mediaType: 'video',
      width: 402,
      height: 334,
      durationSeconds: expect.closeTo(2, 0) as number,
    });
  });

  it('reduces it to full HD', async () => {
    const row = await runAddTemplate(
      await writeVideo('large.avi', '1440x1440', 1),
    );

    expect(row).toMatchObject({ width: 1080, height: 1080 });
  });

  it('refuses a video that is too long', async () => {
    const filePath = await writeVideo('long.avi', '320x320', 61);

    await expect(runAddTemplate(filePath)).rejects.toThrow(
      'expected 1 to 60 s',
    );
  });

  it('refuses a truncated video', async () => {
    const bytes = await readFile(
      await writeVideo('whole.mp4', '400x400', 8, ['-movflags', '+faststart']),
    );

    await expect(
      runAddTemplate(await writeInput(bytes.subarray(0, bytes.length / 2))),
    ).rejects.toThrow('is a damaged video');
  });

  it('refuses a fund video', async () => {
    const filePath = await writeVideo('fund.avi', '320x320', 1);

    await expect(
      runAddTemplate(filePath, '--regulatory-category', 'fund'),
    ).rejects.toThrow('spoken risk warning');
  });
});

describe('addTemplate with invalid input', () => {
  it.each([
    [['--language', 'ta'], '--language'],
    [['--title', ' '], '--title'],
    [['--design-id', 'My Offer'], '--design-id'],
    [['--safe-zone', '1,2,3'], '--safe-zone: Expected X,Y,W,H'],
    [['--safe-zone', '0,300,400,101'], 'is outside the 400x400 picture'],
    [['--category', 'dp'], '--photo-zone: Required'],
    [['--published-at', 'tomorrow'], '--published-at'],
    [['--occasion', 'diwaali'], 'Unknown --occasion "diwaali"'],
    [['--colour', 'red'], "Unknown option '--colour'"],
  ])('refuses %j and writes no file', async (flags, expectedMessage) => {
    const filePath = await writeInput(createImage(400, 400).png());

    await expect(runAddTemplate(filePath, ...flags)).rejects.toThrow(
      expectedMessage,
    );
    expect(existsSync(mediaStorage.getAbsolutePath('templates'))).toBe(false);
  });

  it.each([
    ['an empty file', ''],
    ['text', 'not a picture'],
    ['an SVG', '<svg width="400" height="400"/>'],
  ])('refuses %s', async (_, content) => {
    await expect(
      runAddTemplate(await writeInput(content, 'poster.png')),
    ).rejects.toThrow('is not a JPEG, PNG or WebP image');
  });

  it('refuses a missing file', async () => {
    await expect(
      runAddTemplate(path.join(inputDirectory, 'missing.png')),
    ).rejects.toThrow('is not a file');
  });

  it('refuses a truncated image', async () => {
    const bytes = await createImage(800, 800).jpeg().toBuffer();

    await expect(
      runAddTemplate(await writeInput(bytes.subarray(0, bytes.length / 2))),
    ).rejects.toThrow('is a damaged image');
  });

  it('refuses a small image', async () => {
    await expect(
      runAddTemplate(await writeInput(createImage(100, 400).png())),
    ).rejects.toThrow('at least 320 pixels');
  });

  it('refuses an id that exists', async () => {
    const filePath = await writeInput(createImage(400, 400).png());
    await runAddTemplate(filePath);

    await expect(runAddTemplate(filePath)).rejects.toThrow(
      'Template "offer-hi" exists',
    );
  });
});
