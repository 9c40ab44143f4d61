// Writes the advance widths with which posters fit text. Run it after changing a bundled font.
import { writeFileSync } from 'node:fs';
import type { Script } from '../../src/utils/text';
import { openBoldFont } from './fontFiles';

const OUTPUT_FILE = 'src/components/capture/glyph-widths.json';

const MEASURED_CHARACTERS =
  /[\u0020-\u007E\u00A0-\u00FF\u0900-\u097F\u0A80-\u0AFF\u200C\u200D\u2013-\u2026\u20B9]/;

/** Groups the font's characters by advance width, in hundredths of an em, rounded up. */
function groupCharactersByWidth(script: Script): Record<number, string> {
  const font = openBoldFont(script);
  const charactersByWidth: Record<number, string> = {};
  for (const codePoint of font.characterSet) {
    const character = String.fromCodePoint(codePoint);
    if (MEASURED_CHARACTERS.test(character)) {
      const width = Math.ceil(
        (100 * font.glyphForCodePoint(codePoint).advanceWidth) /
          font.unitsPerEm,
      );
      charactersByWidth[width] = (charactersByWidth[width] ?? '') + character;
    }
  }
  return charactersByWidth;
}

const glyphWidths = {
  latin: groupCharactersByWidth('latin'),
  devanagari: groupCharactersByWidth('devanagari'),
  gujarati: groupCharactersByWidth('gujarati'),
};

writeFileSync(OUTPUT_FILE, `${JSON.stringify(glyphWidths, null, 2)}\n`);
