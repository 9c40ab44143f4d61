import sharp from 'sharp';

export interface Region {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** Above the difference between two JPEG decoders. */
const CHANNEL_TOLERANCE = 24;
/** Above the error that video encoding adds to a flat colour. */
const COLOR_TOLERANCE = 10;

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

function readPixels(image: Buffer, { x, y, w, h }: Region): Promise<Buffer> {
  return sharp(image)
    .extract({ left: x, top: y, width: w, height: h })
    .removeAlpha()
    .raw()
    .toBuffer();
}

export async function countPixels(
  image: Buffer,
  region: Region,
  color: string,
): Promise<number> {
  const pixels = await readPixels(image, region);
  const channels = [...Buffer.from(color.slice(1), 'hex')];
  let pixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    if (
      channels.every(
        (value, index) =>
          Math.abs(pixels.readUInt8(offset + index) - value) <= COLOR_TOLERANCE,
      )
    ) {
      pixelCount += 1;
    }
  }
  return pixelCount;
}

export async function measureMeanDifference(
  first: Buffer,
  second: Buffer,
  region: Region,
): Promise<number> {
  const [firstPixels, secondPixels] = await Promise.all([
    readPixels(first, region),
    readPixels(second, region),
  ]);
  return (
    firstPixels.reduce(
      (sum, value, index) =>
        sum + Math.abs(value - secondPixels.readUInt8(index)),
      0,
    ) / firstPixels.length
  );
}
