import type { Script } from '../../utils/text';
import glyphWidths from './glyph-widths.json';

/** An emoji or another character that the system draws from a fallback font. */
const FALLBACK_WIDTH_EM = 1.3;
/** Covers kerning that widens a pair and the rounding of advances to pixels. */
const SAFETY_FACTOR = 1.03;

function createWidthTable(script: Script): Map<string, number> {
  return new Map(
    Object.entries(glyphWidths[script]).flatMap(([width, characters]) =>
      [...characters].map(
        character => [character, Number(width) / 100] as const,
      ),
    ),
  );
}

const widthTables: Record<Script, Map<string, number>> = {
  latin: createWidthTable('latin'),
  devanagari: createWidthTable('devanagari'),
  gujarati: createWidthTable('gujarati'),
};

/**
 * Returns an upper estimate of the width of `text` in ems, in the script's bundled font at any
 * weight up to bold. Conjuncts are narrower than the sum of their letters.
 */
export function measureText(text: string, script: Script): number {
  let width = 0;
  for (const character of text) {
    width += widthTables[script].get(character) ?? FALLBACK_WIDTH_EM;
  }
  return width * SAFETY_FACTOR;
}
