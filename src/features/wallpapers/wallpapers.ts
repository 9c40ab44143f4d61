import type { ContentOfKind } from '../../api/endpoints/content';
import type { PixelSize, SharedFile } from '../../platform/types';

export type Wallpaper = ContentOfKind<'wallpaper'>;

/** Smallest first. */
export const RESOLUTIONS = ['hd', 'qhd', 'uhd'] as const;

export type Resolution = (typeof RESOLUTIONS)[number];

export const RESOLUTION_NAMES: Record<Resolution, string> = {
  hd: 'HD',
  qhd: 'QHD',
  uhd: '4K',
};

export const WALLPAPER_ASPECT_RATIO = 9 / 16;
export const DOWNLOAD_DIRECTORY = 'cache/wallpapers';

const TRANSLATED_CATEGORIES = [
  'nature',
  'heritage',
  'festive',
  'patterns',
  'abstract',
] as const;

/** The content editor may add other categories, which are shown as typed. */
export function isTranslatedCategory(
  category: string,
): category is (typeof TRANSLATED_CATEGORIES)[number] {
  return TRANSLATED_CATEGORIES.some(name => name === category);
}

/** Returns the smallest resolution that covers `screenSize` without being enlarged, or the largest. */
export function recommendResolution(
  { details: { files } }: Wallpaper,
  screenSize: PixelSize,
): Resolution {
  const shortSide = Math.min(screenSize.width, screenSize.height);
  const longSide = Math.max(screenSize.width, screenSize.height);
  return (
    RESOLUTIONS.find(
      resolution =>
        files[resolution].width >= shortSide &&
        files[resolution].height >= longSide,
    ) ?? 'uhd'
  );
}

/** The name of the file is what the gallery shows. Its type follows the URL, and is JPEG by default. */
export function getDownloadTarget(
  { id, details }: Wallpaper,
  resolution: Resolution,
): SharedFile {
  const extension = /\.(png|webp)(?:[?#]|$)/i
    .exec(details.files[resolution].url)?.[1]
    ?.toLowerCase();
  return {
    path: `${DOWNLOAD_DIRECTORY}/pehchaan-${id}-${resolution}.${extension ?? 'jpg'}`,
    mimeType: `image/${extension ?? 'jpeg'}`,
  };
}
