import { createHash } from 'node:crypto';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import type { Sharp } from 'sharp';

import { rasterizeSvg } from '../../../content/artwork/pipeline/rasterize.js';
import { createSvgDocument } from '../../../content/artwork/pipeline/svg.js';
import {
  type Wallpaper,
  WALLPAPER_HEIGHT,
  WALLPAPER_WIDTH,
} from '../../../content/artwork/wallpapers/types.js';
import { writeCachedRender } from '../../seed/renderCache.js';
import type { SeedContext } from '../../seed/types.js';
import { hasFile } from '../../utils/files.js';
import type { ContentOfKind } from '../content/schemas.js';
import {
  createThumbnail,
  THUMBNAIL_SETTINGS,
} from '../templates/media/thumbnail.js';

type WallpaperMedia = Pick<
  ContentOfKind<'wallpaper'>['details'],
  'thumbUrl' | 'files'
>;
type Resolution = keyof WallpaperMedia['files'];

const RESOLUTIONS = {
  hd: { width: 1080, height: 1920 },
  qhd: { width: 1440, height: 2560 },
  uhd: { width: 2160, height: 3840 },
} satisfies Record<Resolution, object>;

/** Lower settings show bands in the skies and colour fringes on thin lines. */
const JPEG_OPTIONS = { quality: 93, chromaSubsampling: '4:4:4' };

/**
 * Writes the three resolutions and the thumbnail of `wallpaper`, and returns their paths
 * relative to the media directory. The SVG is rasterised at most once, at the largest size.
 */
export async function renderWallpaper(
  context: Pick<SeedContext, 'mediaDirectory' | 'cacheDirectory'>,
  wallpaper: Wallpaper,
): Promise<WallpaperMedia> {
  const document = createSvgDocument(
    WALLPAPER_WIDTH,
    WALLPAPER_HEIGHT,
    wallpaper.draw(),
  );
  const hash = createHash('sha256')
    .update(JSON.stringify([RESOLUTIONS, JPEG_OPTIONS, THUMBNAIL_SETTINGS]))
    .update(document)
    .digest('hex')
    .slice(0, 12);
  let raster: Sharp | undefined;

  const storeFile = async (
    suffix: string,
    encode: (image: Sharp) => Promise<Buffer>,
  ): Promise<{ url: string; byteCount: number }> => {
    const relativePath = `wallpapers/${wallpaper.id}-${hash}-${suffix}`;
    const absolutePath = path.join(context.mediaDirectory, relativePath);
    if (!(await hasFile(absolutePath))) {
      await writeCachedRender(context, relativePath, relativePath, async () => {
        raster ??= await rasterizeSvg(
          document,
          RESOLUTIONS.uhd.width / WALLPAPER_WIDTH,
        );
        return encode(raster);
      });
    }
    return { url: relativePath, byteCount: (await stat(absolutePath)).size };
  };

  const storeResolution = async (
    resolution: Resolution,
  ): Promise<WallpaperMedia['files'][Resolution]> => {
    const size = RESOLUTIONS[resolution];
    const file = await storeFile(`${resolution}.jpg`, image =>
      image.clone().resize(size).jpeg(JPEG_OPTIONS).toBuffer(),
    );
    return { ...file, ...size };
  };

  return {
    thumbUrl: (await storeFile('thumbnail.webp', createThumbnail)).url,
    files: {
      hd: await storeResolution('hd'),
      qhd: await storeResolution('qhd'),
      uhd: await storeResolution('uhd'),
    },
  };
}
