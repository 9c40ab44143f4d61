import { HttpError } from '../../http/problem.js';
import { openUploadedImage } from '../../http/uploadedImage.js';

/** A small compressed file can declare a huge canvas. */
const MAX_INPUT_PIXEL_COUNT = 25_000_000;
const MAX_OUTPUT_SIDE_PIXELS = 1200;

interface NormalizedImage {
  bytes: Buffer;
  extension: 'jpg' | 'png';
}

/** Decodes an upload and encodes it again: upright, in sRGB, without metadata, with its alpha. */
export async function normalizeImage(input: Buffer): Promise<NormalizedImage> {
  const { image, metadata, encode } = await openUploadedImage(
    'file',
    input,
    ['jpeg', 'png', 'webp'],
    { autoOrient: true },
  );
  const { format, width, height, hasAlpha } = metadata;
  if (width * height > MAX_INPUT_PIXEL_COUNT) {
    throw new HttpError(
      413,
      'file_too_large',
      `The image is ${width}x${height}; expected at most ${MAX_INPUT_PIXEL_COUNT} pixels`,
    );
  }

  image.resize(MAX_OUTPUT_SIDE_PIXELS, MAX_OUTPUT_SIDE_PIXELS, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  const isLossless = hasAlpha || format === 'png';
  return {
    bytes: await encode(isLossless ? image.png() : image.jpeg({ quality: 90 })),
    extension: isLossless ? 'png' : 'jpg',
  };
}
