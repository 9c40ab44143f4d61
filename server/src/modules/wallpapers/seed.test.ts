import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import type { Wallpaper } from '../../../content/artwork/wallpapers/types.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { contentPageSchema } from '../content/schemas.js';
import { renderWallpaper } from './render.js';
import { seedWallpaperDesigns } from './seed.js';

const server = await startTestServer();
const { mediaDirectory } = server.seedContext;
const cacheDirectory = path.join(mediaDirectory, 'cache');
const context = { ...server.seedContext, cacheDirectory };

/** Stripes half a unit wide, which only a raster at twice the design size can separate. */
const wallpaper: Wallpaper = {
  id: 'stripes',
  category: 'abstract',
  titles: { en: 'Stripes', hi: 'धारियाँ', gu: 'પટ્ટા' },
  draw: () =>
    '<rect width="1080" height="1920" fill="#FFFFFF"/><path d="M0 0h.5v1920H0ZM1 0h.5v1920H1Z"/>',
};

async function listWallpapers() {
  const response = await server.request.get('/content?kind=wallpaper');
  return contentPageSchema
    .parse(response.body)
    .items.filter(item => item.kind === 'wallpaper');
}

async function downloadFile(url: string) {
  const response = await server.request.get(new URL(url).pathname).expect(200);
  return response.body as Buffer;
}

async function getCacheModificationTimes() {
  const directory = path.join(cacheDirectory, 'renders');
  const names = await readdir(directory);
  return Promise.all(
    names.map(async name => (await stat(path.join(directory, name))).mtimeMs),
  );
}

describe('wallpaper seeder', () => {
  beforeAll(() => seedWallpaperDesigns(context, [wallpaper]));

  it('publishes the category and the title in every language', async () => {
    expect(await listWallpapers()).toMatchObject([
      {
        id: 'wallpaper-stripes',
        details: { category: 'abstract', titles: wallpaper.titles },
      },
    ]);
  });

  it.each([
    ['hd', 1080, 1920],
    ['qhd', 1440, 2560],
    ['uhd', 2160, 3840],
  ] as const)(
    'serves the %s file as a JPEG of the stated size',
    async (resolution, width, height) => {
      const file = (await listWallpapers())[0]?.details.files[resolution];
      const bytes = await downloadFile(file?.url ?? '');

      expect(file).toMatchObject({ width, height, byteCount: bytes.length });
      expect(await sharp(bytes).metadata()).toMatchObject({
        format: 'jpeg',
        width,
        height,
      });
    },
  );

  it('serves a 9:16 thumbnail', async () => {
    const bytes = await downloadFile(
      (await listWallpapers())[0]?.details.thumbUrl ?? '',
    );

    expect(await sharp(bytes).metadata()).toMatchObject({
      width: 360,
      height: 640,
    });
  });

  it('renders 4K detail that an enlarged HD image would lose', async () => {
    const { files } = await renderWallpaper(context, wallpaper);
    const pixels = await sharp(path.join(mediaDirectory, files.uhd.url))
      .extract({ left: 0, top: 0, width: 4, height: 1 })
      .greyscale()
      .raw()
      .toBuffer();

    expect([...pixels].map(value => Math.round(value / 25.5))).toEqual([
      0, 10, 0, 10,
    ]);
  });

  it('restores a missing file from the cache without rendering again', async () => {
    const { files } = await renderWallpaper(context, wallpaper);
    const filePath = path.join(mediaDirectory, files.hd.url);
    const expectedTimes = await getCacheModificationTimes();
    await rm(filePath);

    await seedWallpaperDesigns(context, [wallpaper]);

    expect((await stat(filePath)).size).toBe(files.hd.byteCount);
    expect(await getCacheModificationTimes()).toEqual(expectedTimes);
  });

  it('gives changed artwork a new path', async () => {
    const original = await renderWallpaper(context, wallpaper);
    const redrawn = await renderWallpaper(context, {
      ...wallpaper,
      draw: () => '<rect width="1080" height="1920"/>',
    });

    expect(redrawn.files.hd.url).not.toBe(original.files.hd.url);
  });

  it('keeps a title that the editor changed', async () => {
    await server.database
      .updateTable('content')
      .set({ title: 'Edited' })
      .execute();

    await seedWallpaperDesigns(context, [wallpaper]);

    expect(await listWallpapers()).toMatchObject([{ title: 'Edited' }]);
  });
});
