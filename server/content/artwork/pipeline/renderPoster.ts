import sharp from 'sharp';
import {
  measureSafeZoneTone,
  safeZoneToneSchema,
} from '../../../src/modules/templates/media/safeZoneTone.js';
import {
  encodePoster,
  POSTER_JPEG_OPTIONS,
  type TemplateMedia,
} from '../../../src/modules/templates/media/templateMedia.js';
import {
  createThumbnail,
  THUMBNAIL_SETTINGS,
} from '../../../src/modules/templates/media/thumbnail.js';
import { readCachedRender } from '../../../src/seed/renderCache.js';
import type { Composition } from './design.js';
import { rasterizeSvg } from './rasterize.js';

/** Renders a poster, or reads the result of an earlier render of the same SVG and settings. */
export async function renderPoster(
  { document, safeZone }: Composition,
  cacheDirectory: string,
): Promise<TemplateMedia> {
  const readOutput = (
    settings: object,
    render: () => Promise<Buffer>,
  ): Promise<Buffer> =>
    readCachedRender(
      cacheDirectory,
      JSON.stringify(settings) + document,
      render,
    );

  const bytes = await readOutput(POSTER_JPEG_OPTIONS, async () =>
    encodePoster(await rasterizeSvg(document)),
  );
  const thumbnail = await readOutput(THUMBNAIL_SETTINGS, () =>
    createThumbnail(sharp(bytes)),
  );
  const tone = await readOutput(safeZone, async () =>
    Buffer.from(await measureSafeZoneTone(sharp(bytes), safeZone)),
  );
  return {
    mediaType: 'image',
    bytes,
    thumbnail,
    safeZoneTone: safeZoneToneSchema.parse(tone.toString()),
    durationSeconds: null,
  };
}
