import type { TextStyle } from 'react-native';
import { detectScript, type Script } from '../utils/text';

export type FontWeight = 400 | 500 | 600 | 700 | 800;

export const textVariants = {
  caption: { fontSize: 12, weight: 400 },
  label: { fontSize: 12, weight: 600 },
  small: { fontSize: 13, weight: 400 },
  smallStrong: { fontSize: 13, weight: 600 },
  body: { fontSize: 14, weight: 400 },
  bodyStrong: { fontSize: 14, weight: 600 },
  reading: { fontSize: 16, weight: 400 },
  subtitle: { fontSize: 16, weight: 700 },
  title: { fontSize: 18, weight: 700 },
  heading: { fontSize: 22, weight: 700 },
  display: { fontSize: 28, weight: 800 },
} as const satisfies Record<string, { fontSize: number; weight: FontWeight }>;

export type TextVariant = keyof typeof textVariants;

function createNotoFamilies(prefix: string): Record<FontWeight, string> {
  return {
    400: `${prefix}-Regular`,
    500: `${prefix}-Regular`,
    600: `${prefix}-SemiBold`,
    700: `${prefix}-Bold`,
    800: `${prefix}-Bold`,
  };
}

/** PostScript names of the bundled fonts. A phone selects a weight by family name, not by `fontWeight`. */
export const fontFamilies: Record<Script, Record<FontWeight, string>> = {
  latin: {
    400: 'Inter-Regular',
    500: 'Inter-Medium',
    600: 'Inter-SemiBold',
    700: 'Inter-Bold',
    800: 'Inter-ExtraBold',
  },
  devanagari: createNotoFamilies('NotoSansDevanagari'),
  gujarati: createNotoFamilies('NotoSansGujarati'),
};

/** Returns the family for the script of `text`, with a line height that clips no vowel sign. */
export function getFontStyle(
  text: string,
  fontSize: number,
  weight: FontWeight,
): Required<Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>> {
  const script = detectScript(text);
  return {
    fontFamily: fontFamilies[script][weight],
    fontSize,
    lineHeight: Math.round(fontSize * (script === 'latin' ? 1.4 : 1.6)),
  };
}
