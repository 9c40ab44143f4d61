import sharp, { type Sharp } from 'sharp';
import { z } from 'zod';

import type { Rectangle } from '../../../../content/artwork/pipeline/types.js';
import { getLuminance, getLuminanceContrast } from '../../../utils/contrast.js';

export const safeZoneToneSchema = z.enum(['light', 'dark', 'mixed']);
export type SafeZoneTone = z.infer<typeof safeZoneToneSchema>;

const MIN_CONTRAST_RATIO = 4.5;
/** Pixels are averaged over cells of about one stroke of text, so that a hairline does not decide the tone. */
const CELL_SIZE = 8;

const LIGHT_TEXT_LUMINANCE = getLuminance([0xff, 0xff, 0xff]);
const DARK_TEXT_LUMINANCE = getLuminance([0x1e, 0x29, 0x3b]);

/** `dark`: white text has 4.5:1 throughout `safeZone`. `light`: #1E293B has. Otherwise `mixed`. */
export async function measureSafeZoneTone(
  image: Sharp,
  { x, y, w, h }: Rectangle,
): Promise<SafeZoneTone> {
  const pixels = await image
    .clone()
    .extract({ left: x, top: y, width: w, height: h })
    .resize(Math.ceil(w / CELL_SIZE), Math.ceil(h / CELL_SIZE), {
      fit: 'fill',
      kernel: 'linear',
    })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  const luminances = Array.from({ length: pixels.length / 3 }, (_, index) =>
    getLuminance(pixels.subarray(index * 3, index * 3 + 3)),
  );
  const isLegible = (textLuminance: number): boolean =>
    luminances.every(
      luminance =>
        getLuminanceContrast(luminance, textLuminance) >= MIN_CONTRAST_RATIO,
    );
  if (isLegible(LIGHT_TEXT_LUMINANCE)) {
    return 'dark';
  }
  return isLegible(DARK_TEXT_LUMINANCE) ? 'light' : 'mixed';
}

/** The tone that holds for every one of `frames`, which are encoded images. */
export async function measureFramesTone(
  frames: Buffer[],
  safeZone: Rectangle,
): Promise<SafeZoneTone> {
  const tones = await Promise.all(
    frames.map(frame => measureSafeZoneTone(sharp(frame), safeZone)),
  );
  const [firstTone = 'mixed'] = tones;
  return tones.every(tone => tone === firstTone) ? firstTone : 'mixed';
}
