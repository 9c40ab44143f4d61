import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export { countGraphemes };

export type Script = 'latin' | 'devanagari' | 'gujarati';

const DEVANAGARI_ZERO = 0x0966;
const GUJARATI_ZERO = 0x0ae6;
/** The Gujarati block repeats the Devanagari block's layout at this distance. */
const GUJARATI_OFFSET = GUJARATI_ZERO - DEVANAGARI_ZERO;

/** Gujarati is tested first because Gujarati text may use the Devanagari danda. */
export function detectScript(text: string): Script {
  if (/[\u0A80-\u0AFF]/.test(text)) {
    return 'gujarati';
  }
  return /[\u0900-\u097F]/.test(text) ? 'devanagari' : 'latin';
}

export function listGraphemes(text: string): string[] {
  return [...splitGraphemes(text)];
}

/** Replaces Devanagari and Gujarati digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0966-\u096F\u0AE6-\u0AEF]/g, digit => {
    const codePoint = digit.charCodeAt(0);
    const zero = codePoint >= GUJARATI_ZERO ? GUJARATI_ZERO : DEVANAGARI_ZERO;
    return String(codePoint - zero);
  });
}

/** Replaces each Gujarati letter with the Devanagari letter of the same sound. */
export function convertToDevanagari(text: string): string {
  return text.replace(/[\u0A80-\u0AFF]/g, letter =>
    String.fromCharCode(letter.charCodeAt(0) - GUJARATI_OFFSET),
  );
}

/** Removes the direction marks and zero-width characters that pasted numbers carry. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '');
}

/** Latin accents and the Devanagari and Gujarati nukta, which keyboards type inconsistently. */
const OPTIONAL_MARKS = /[\u0300-\u036F\u093C\u0ABC]/g;
const SEPARATORS = /[\s.,'’"()/_-]+/g;

/** Returns lower-case words separated by single spaces, without accents or punctuation. */
export function normalizeName(name: string): string {
  return normalizeDigits(removeInvisibleCharacters(name))
    .normalize('NFD')
    .replace(OPTIONAL_MARKS, '')
    .toLowerCase()
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Replaces each unpaired surrogate with U+FFFD, so that the text can be encoded as UTF-8. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(
    /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g,
    match => (match.length === 2 ? match : '\uFFFD'),
  );
}

/** Returns the first grapheme of the first and last words; one grapheme for Indic scripts. */
export function getInitials(name: string): string {
  const initials = name
    .split(/\s+/)
    .filter(Boolean)
    .map(word => splitGraphemes(word).next().value ?? '');
  const hasTwoInitials = initials.length > 1 && detectScript(name) === 'latin';
  const [firstInitial = ''] = initials;
  return (
    hasTwoInitials ? firstInitial + initials.at(-1) : firstInitial
  ).toUpperCase();
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(
  parts: (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces spaces with no-break spaces, so that a phone number in a sentence stays on one line. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}
