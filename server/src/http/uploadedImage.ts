import sharp, { type Metadata, type Sharp, type SharpOptions } from 'sharp';

import { HttpError } from './problem.js';

interface UploadedImage {
  image: Sharp;
  metadata: Metadata;
  /** Runs a pipeline of `image`, which is when a truncated file is detected. */
  encode: (pipeline: Sharp) => Promise<Buffer>;
}

/**
 * Reads only the header, so that the caller can check the size before any pixel is decoded.
 * A file that is not a complete image in one of `formats` gives a 415 error.
 */
export async function openUploadedImage(
  field: string,
  bytes: Buffer,
  formats: Metadata['format'][],
  options: SharpOptions = {},
): Promise<UploadedImage> {
  function throwUnsupportedImage(): never {
    throw new HttpError(
      415,
      'unsupported_image',
      `Expected a complete image in "${field}", in one of the formats: ${formats.join(', ')}`,
    );
  }

  if (bytes.length === 0) {
    throwUnsupportedImage();
  }
  const image = sharp(bytes, {
    failOn: 'truncated',
    limitInputPixels: false,
    ...options,
  });
  const metadata = await image.metadata().catch(throwUnsupportedImage);
  if (!formats.includes(metadata.format)) {
    throwUnsupportedImage();
  }
  return {
    image,
    metadata,
    encode: pipeline => pipeline.toBuffer().catch(throwUnsupportedImage),
  };
}
