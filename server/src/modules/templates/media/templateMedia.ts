import path from 'node:path';
import type { Sharp } from 'sharp';

import { hasFile, writeFileAtomically } from '../../../utils/files.js';
import { computeSha256 } from '../../../utils/hashing.js';
import type { SafeZoneTone } from './safeZoneTone.js';

/** Full chroma resolution keeps coloured text sharp. */
export const POSTER_JPEG_OPTIONS = { quality: 92, chromaSubsampling: '4:4:4' };

export interface TemplateMedia {
  mediaType: 'image' | 'video';
  /** A JPEG or an MP4. */
  bytes: Buffer;
  thumbnail: Buffer;
  safeZoneTone: SafeZoneTone;
  durationSeconds: number | null;
}

type TemplateMediaColumns = Omit<TemplateMedia, 'bytes' | 'thumbnail'> & {
  mediaPath: string;
  thumbPath: string;
};

export function encodePoster(image: Sharp): Promise<Buffer> {
  return image
    .clone()
    .flatten({ background: '#FFFFFF' })
    .jpeg(POSTER_JPEG_OPTIONS)
    .toBuffer();
}

/**
 * Writes the files of `media` and returns the columns that describe them. Each file name is
 * `pathPrefix` plus a content hash, so changed artwork gets a URL that no phone has cached.
 */
export async function storeTemplateMedia(
  mediaDirectory: string,
  pathPrefix: string,
  { bytes, thumbnail, ...columns }: TemplateMedia,
): Promise<TemplateMediaColumns> {
  const storeFile = async (
    content: Buffer,
    extension: string,
  ): Promise<string> => {
    const hash = computeSha256(content).toString('hex').slice(0, 12);
    const relativePath = `${pathPrefix}-${hash}.${extension}`;
    const absolutePath = path.join(mediaDirectory, relativePath);
    if (!(await hasFile(absolutePath))) {
      await writeFileAtomically(absolutePath, content);
    }
    return relativePath;
  };
  return {
    ...columns,
    mediaPath: await storeFile(
      bytes,
      columns.mediaType === 'video' ? 'mp4' : 'jpg',
    ),
    thumbPath: await storeFile(thumbnail, 'webp'),
  };
}
