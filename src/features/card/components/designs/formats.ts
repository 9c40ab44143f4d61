import type { PixelSize } from '../../../../platform/types';

export const PIXELS_PER_INCH = 500;

/** A 3.5 x 2 inch card. */
export const LANDSCAPE: PixelSize = { width: 1750, height: 1000 };
export const PORTRAIT: PixelSize = { width: 1000, height: 1750 };
