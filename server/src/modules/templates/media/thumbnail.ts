import type { Sharp } from 'sharp';

export const THUMBNAIL_SETTINGS = {
  maxWidth: 480,
  maxHeight: 640,
  quality: 68,
};

/** Returns a WebP thumbnail with the aspect ratio of `image`. */
export function createThumbnail(image: Sharp): Promise<Buffer> {
  const { maxWidth, maxHeight, quality } = THUMBNAIL_SETTINGS;
  return image
    .clone()
    .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality, smartSubsample: true })
    .toBuffer();
}
