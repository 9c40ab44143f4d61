import sharp, { type Sharp } from 'sharp';

import { HttpError } from '../../http/problem.js';
import { openUploadedImage } from '../../http/uploadedImage.js';

export interface FrameSize {
  width: number;
  height: number;
}

export interface VideoUploads {
  overlay: Buffer;
  endFrame: Buffer;
}

/** The files are read once and then removed, so speed matters more than size. */
const PNG_OPTIONS = { compressionLevel: 1 };

/** Decodes an upload and encodes it again, so that ffmpeg reads only files that this server wrote. */
async function normalizePng(
  field: keyof VideoUploads,
  upload: Buffer,
  expectedSize: FrameSize,
  convertImage: (image: Sharp) => Sharp,
): Promise<Buffer> {
  const { image, metadata, encode } = await openUploadedImage(field, upload, [
    'png',
  ]);
  const { width, height } = metadata;
  if (width !== expectedSize.width || height !== expectedSize.height) {
    throw new HttpError(
      422,
      'wrong_image_size',
      `"${field}" is ${width}x${height}; expected the template's ${expectedSize.width}x${expectedSize.height}`,
    );
  }
  return encode(convertImage(image).png(PNG_OPTIONS));
}

export async function normalizeUploads(
  uploads: VideoUploads,
  expectedSize: FrameSize,
): Promise<VideoUploads> {
  const overlay = await normalizePng(
    'overlay',
    uploads.overlay,
    expectedSize,
    image => image.ensureAlpha(),
  );
  if ((await sharp(overlay).stats()).isOpaque) {
    throw new HttpError(
      422,
      'opaque_overlay',
      '"overlay" has no transparent pixel, so it would hide the template',
    );
  }
  const endFrame = await normalizePng(
    'endFrame',
    uploads.endFrame,
    expectedSize,
    image => image.flatten({ background: '#FFFFFF' }),
  );
  return { overlay, endFrame };
}
