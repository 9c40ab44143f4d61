import { createRequire } from 'node:module';
import { type Font, openSync } from 'fontkit';
import type { Localized } from './types.js';

export interface FontFace {
  family: string;
  weight: number;
  path: string;
}

const require = createRequire(import.meta.url);

function defineFace(
  family: string,
  weight: number,
  packageFile: string,
): FontFace {
  return {
    family,
    weight,
    path: require.resolve(`@expo-google-fonts/${packageFile}.ttf`),
  };
}

function defineSansFaces(
  weight: number,
  weightName: string,
): Localized<FontFace> {
  const style = `${weight}${weightName}`;
  return {
    en: defineFace('Inter', weight, `inter/${style}/Inter_${style}`),
    hi: defineFace(
      'Noto Sans Devanagari',
      weight,
      `noto-sans-devanagari/${style}/NotoSansDevanagari_${style}`,
    ),
    gu: defineFace(
      'Noto Sans Gujarati',
      weight,
      `noto-sans-gujarati/${style}/NotoSansGujarati_${style}`,
    ),
  };
}

function defineRoundedFaces(
  weight: number,
  weightName: string,
): Localized<FontFace> {
  const style = `${weight}${weightName}`;
  const baloo = defineFace(
    'Baloo 2',
    weight,
    `baloo-2/${style}/Baloo2_${style}`,
  );
  return {
    en: baloo,
    hi: baloo,
    gu: defineFace(
      'Baloo Bhai 2',
      weight,
      `baloo-bhai-2/${style}/BalooBhai2_${style}`,
    ),
  };
}

const shrikhand = defineFace(
  'Shrikhand',
  400,
  'shrikhand/400Regular/Shrikhand_400Regular',
);

/** Each font role names one face per script. */
export const FONT_FACES = {
  sans: defineSansFaces(500, 'Medium'),
  sansBold: defineSansFaces(700, 'Bold'),
  sansHeavy: defineSansFaces(800, 'ExtraBold'),
  roundedMedium: defineRoundedFaces(600, 'SemiBold'),
  rounded: defineRoundedFaces(800, 'ExtraBold'),
  serif: {
    en: defineFace(
      'Playfair Display',
      800,
      'playfair-display/800ExtraBold/PlayfairDisplay_800ExtraBold',
    ),
    hi: defineFace('Rozha One', 400, 'rozha-one/RozhaOne_400Regular'),
    gu: defineFace('Rasa', 700, 'rasa/Rasa_700Bold'),
  },
  festive: {
    en: shrikhand,
    hi: defineFace('Eczar', 800, 'eczar/Eczar_800ExtraBold'),
    gu: shrikhand,
  },
} satisfies Record<string, Localized<FontFace>>;

export type FontRole = keyof typeof FONT_FACES;

export const FONT_PATHS = [
  ...new Set(
    Object.values(FONT_FACES).flatMap(faces =>
      Object.values(faces).map(face => face.path),
    ),
  ),
];

/** Metrics of one line at font size 1, relative to its origin on the baseline. */
export interface LineMetrics {
  left: number;
  width: number;
  ascent: number;
  descent: number;
  hasMissingGlyph: boolean;
}

const fontsByPath = new Map<string, Font>();
export const lineMetricsCache = new Map<string, LineMetrics>();

function loadFont(path: string): Font {
  const font = fontsByPath.get(path) ?? openSync(path);
  if (!('layout' in font)) {
    throw new Error(`${path} is a font collection; expected a single font`);
  }
  fontsByPath.set(path, font);
  return font;
}

/** Shapes `line` and measures the bounding box of its glyph outlines. */
export function measureLine(line: string, face: FontFace): LineMetrics {
  const cacheKey = `${face.family} ${face.weight}:${line}`;
  const cachedMetrics = lineMetricsCache.get(cacheKey);
  if (cachedMetrics) {
    return cachedMetrics;
  }
  const font = loadFont(face.path);
  const { bbox, glyphs } = font.layout(line);
  const metrics = {
    left: bbox.minX / font.unitsPerEm,
    width: (bbox.maxX - bbox.minX) / font.unitsPerEm,
    ascent: bbox.maxY / font.unitsPerEm,
    descent: -bbox.minY / font.unitsPerEm,
    hasMissingGlyph: glyphs.some(glyph => glyph.id === 0),
  };
  lineMetricsCache.set(cacheKey, metrics);
  return metrics;
}
