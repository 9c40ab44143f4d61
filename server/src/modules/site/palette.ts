import { mixColors } from '../../../content/artwork/pipeline/paint.js';
import { getLuminance, getLuminanceContrast } from '../../utils/contrast.js';

const WHITE = '#FFFFFF';
const SHADE_COLOR = '#04070D';
const DEFAULT_BRAND_COLOR = '#047857';
/** Above WCAG's 4.5, so that the colour also passes on its own tint and under `pale` text. */
const MIN_CONTRAST_WITH_WHITE = 5.4;

export type Palette = Record<
  'brand' | 'deep' | 'night' | 'bright' | 'pale' | 'tint',
  string
>;

function getColorLuminance(color: string): number {
  return getLuminance(Buffer.from(color.slice(1), 'hex'));
}

export function getContrastRatio(
  firstColor: string,
  secondColor: string,
): number {
  return getLuminanceContrast(
    getColorLuminance(firstColor),
    getColorLuminance(secondColor),
  );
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
