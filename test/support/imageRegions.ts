import sharp from 'sharp';

export interface Region {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** Above the difference between two JPEG decoders. */
const CHANNEL_TOLERANCE = 24;

async function decodePixels(
  image: Buffer,
): Promise<{ data: Buffer; width: number }> {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width };
}

function findRegion(
  pixelCount: number,
  width: number,
  isIncluded: (offset: number) => boolean,
): Region | null {
  let [left, top, right, bottom] = [Infinity, Infinity, -1, -1];
  for (let index = 0; index < pixelCount; index++) {
    if (isIncluded(index * 3)) {
      const [x, y] = [index % width, Math.floor(index / width)];
      [left, top, right, bottom] = [
        Math.min(left, x),
        Math.min(top, y),
        Math.max(right, x),
        Math.max(bottom, y),
      ];
    }
  }
  return right < 0
    ? null
    : { x: left, y: top, w: right - left + 1, h: bottom - top + 1 };
}

/** The bounding box of the pixels that differ between two images of one size, or null when none does. */
export async function findChangedRegion(
  firstImage: Buffer,
  secondImage: Buffer,
): Promise<Region | null> {
  const [first, second] = await Promise.all([
    decodePixels(firstImage),
    decodePixels(secondImage),
  ]);
  return findRegion(first.data.length / 3, first.width, offset =>
    [0, 1, 2].some(
      channel =>
        Math.abs(
          first.data.readUInt8(offset + channel) -
            second.data.readUInt8(offset + channel),
        ) > CHANNEL_TOLERANCE,
    ),
  );
}

export function isInside(inner: Region | null, outer: Region): boolean {
  return (
    inner !== null &&
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.w <= outer.x + outer.w &&
    inner.y + inner.h <= outer.y + outer.h
  );
}
