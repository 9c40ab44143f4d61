import sharp from 'sharp';

import { HttpError } from '../../http/problem.js';

const ACCEPTED_FORMATS = new Set(['jpeg', 'png', 'webp']);
/** A small compressed file can declare a huge canvas. */
const MAX_INPUT_PIXEL_COUNT = 25_000_000;
const MAX_OUTPUT_SIDE_PIXELS = 1200;

interface NormalizedImage {
  bytes: Buffer;
  extension: 'jpg' | 'png';
}

function throwUnsupportedImage(): never {
  throw new HttpError(
    415,
    'unsupported_image',
    'Expected a complete JPEG, PNG or WebP image',
  );
}

/** Decodes an upload and encodes it again: upright, in sRGB, without metadata, with its alpha. */
export async function normalizeImage(input: Buffer): Promise<NormalizedImage> {
  if (input.length === 0) {
    throwUnsupportedImage();
  }
  const image = sharp(input, {
    autoOrient: true,
    failOn: 'truncated',
    limitInputPixels: false,
  });
  const { format, width, height, hasAlpha } = await image
    .metadata()
    .catch(throwUnsupportedImage);
  if (!ACCEPTED_FORMATS.has(format)) {
    throwUnsupportedImage();
  }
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
  const encoder = isLossless ? image.png() : image.jpeg({ quality: 90 });
  return {
    bytes: await encoder.toBuffer().catch(throwUnsupportedImage),
    extension: isLossless ? 'png' : 'jpg',
  };
}
