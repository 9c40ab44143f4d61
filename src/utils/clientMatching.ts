import { normalizeDigits, removeInvisibleCharacters } from './text';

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
