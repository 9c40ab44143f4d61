import { mixColors } from '../../../content/artwork/pipeline/paint.js';

const WHITE = '#FFFFFF';
const SHADE_COLOR = '#04070D';
const DEFAULT_BRAND_COLOR = '#047857';
/** Above WCAG's 4.5, so that the colour also passes on its own tint and under `pale` text. */
const MIN_CONTRAST_WITH_WHITE = 5.4;

export type Palette = Record<
  'brand' | 'deep' | 'night' | 'bright' | 'pale' | 'tint',
  string
>;

function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(
  firstColor: string,
  secondColor: string,
): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Derives legible shades from any `#RRGGBB` brand colour. */
export function createPalette(brandColor: string | null): Palette {
  let brand = brandColor ?? DEFAULT_BRAND_COLOR;
  while (getContrastRatio(brand, WHITE) < MIN_CONTRAST_WITH_WHITE) {
    brand = mixColors(brand, SHADE_COLOR, 0.05);
  }
  return {
    brand,
    deep: mixColors(brand, SHADE_COLOR, 0.42),
    night: mixColors(brand, SHADE_COLOR, 0.8),
    bright: mixColors(brand, WHITE, 0.62),
    pale: mixColors(brand, WHITE, 0.9),
    tint: mixColors(brand, WHITE, 0.95),
  };
}
