import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  type Design,
  defineDesign,
  STATUS,
  svg,
} from '../../../content/artwork/pipeline/index.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { extractFrame, probeVideo } from '../../utils/ffmpeg.js';
import { seedDesigns } from './seed.js';

const server = await startTestServer();
const { database } = server;
const { mediaStorage } = server.dependencies;
const context = {
  ...server.seedContext,
  cacheDirectory: mediaStorage.getAbsolutePath('cache'),
};

function createDesign(color: string, overrides: Partial<Design> = {}): Design {
  const design = defineDesign({
    id: 'sample',
    category: 'greeting',
    format: {
      width: 400,
      height: 400,
      safeZone: { x: 20, y: 280, w: 360, h: 100 },
    },
    tags: ['Birthday'],
    copy: {
      en: { title: 'Hello' },
      hi: { title: 'नमस्ते' },
      gu: { title: 'નમસ્તે' },
    },
    draw: ({ copy, drawText, width, height }) => [
      svg`<rect width="${width}" height="${height}" fill="${color}"/>`,
      drawText(copy.title, {
        box: [40, 40, 320, 100],
        font: 'rounded',
        fill: '#FFFFFF',
      }),
    ],
  });
  return { ...design, ...overrides };
}

function readRow() {
  return database
    .selectFrom('templates')
    .selectAll()
    .where('id', '=', 'sample-hi')
    .executeTakeFirstOrThrow();
}

beforeEach(async () => {
  await database.deleteFrom('templates').execute();
});

describe('seedDesigns', () => {
  it('serves a poster of the size that its row declares', async () => {
    await seedDesigns(context, [createDesign('#000000')]);

    const response = await server.request.get(
      `/media/${(await readRow()).mediaPath}`,
    );

    expect(await sharp(response.body as Buffer).metadata()).toMatchObject({
      format: 'jpeg',
      width: 400,
      height: 400,
    });
  });

  it('tags a row with its title in every language, and a 9:16 design with status', async () => {
    await seedDesigns(context, [createDesign('#000000', { format: STATUS })]);

    expect((await readRow()).tags).toEqual([
      'birthday',
      'status',
      'hello',
      'नमस्ते',
      'નમસ્તે',
    ]);
  });

  it('moves the safe zone above a regulatory band', async () => {
    await seedDesigns(context, [
      createDesign('#000000', { regulation: { category: 'insurance' } }),
    ]);

    expect(await readRow()).toMatchObject({
      safeZone: { y: 232, h: 100 },
      safeZoneTone: 'dark',
      regulatoryCategory: 'insurance',
    });
  });

  it('changes nothing when it is repeated', async () => {
    await seedDesigns(context, [createDesign('#000000')]);
    const expectedRow = await readRow();

    await seedDesigns(context, [createDesign('#000000')]);

    expect(await readRow()).toEqual(expectedRow);
  });

  it('allows concurrent seeds with an empty cache', async () => {
    await Promise.all(
      [1, 2, 3].map(() => seedDesigns(context, [createDesign('#112233')])),
    );

    expect(
      await database.selectFrom('templates').select('id').execute(),
    ).toHaveLength(3);
  });

  it("replaces redrawn artwork and keeps the editor's title", async () => {
    await seedDesigns(context, [createDesign('#000000')]);
    await database.updateTable('templates').set({ title: 'Edited' }).execute();

    await seedDesigns(context, [createDesign('#FFEEDD')]);

    expect(await readRow()).toMatchObject({
      title: 'Edited',
      safeZoneTone: 'light',
    });
  });

  it('keeps media that an editor replaced', async () => {
    await seedDesigns(context, [createDesign('#000000')]);
    await database
      .updateTable('templates')
      .set({ mediaPath: 'templates/own.jpg' })
      .execute();

    await seedDesigns(context, [createDesign('#FFEEDD')]);

    expect((await readRow()).mediaPath).toBe('templates/own.jpg');
  });
});

describe('seedDesigns with an animation', () => {
  const video = createDesign('none', {
    animation: {
      drawBackdrop: () => '<rect width="400" height="400" fill="#102040"/>',
      drawFrame: phase =>
        svg`<circle cx="${400 * phase}" cy="220" r="20" fill="#FF8800"/>`,
    },
  });

  async function seedVideo() {
    await seedDesigns(context, [video]);
    return mediaStorage.getAbsolutePath((await readRow()).mediaPath);
  }

  it('writes a video of the duration that its row declares', async () => {
    const properties = await probeVideo(await seedVideo());

    expect(await readRow()).toMatchObject({
      mediaType: 'video',
      ...properties,
    });
  });

  it('puts the index before the media data', async () => {
    const bytes = await readFile(await seedVideo());

    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });

  it('shows the text after its entrance and until the end', async () => {
    const videoPath = await seedVideo();
    const hasText = async (timeSeconds: number) => {
      const frame = await extractFrame(videoPath, timeSeconds);
      const blueChannel = await sharp(frame)
        .extractChannel('blue')
        .raw()
        .toBuffer();
      return blueChannel.some(value => value > 220);
    };

    expect(await Promise.all([0, 2, 9.9].map(hasText))).toEqual([
      false,
      true,
      true,
    ]);
  });
});
