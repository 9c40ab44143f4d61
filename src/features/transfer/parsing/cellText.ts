import {
  isIndianMobileNumber,
  normalizePhoneNumber,
} from '../../../utils/phoneNumber';
import { listGraphemes, replaceLoneSurrogates } from '../../../utils/text';

/** Control characters other than tab and newline, direction marks and the byte order mark. */
const UNSTORABLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex -- Control characters are what it removes.
  /[\0-\x08\x0B-\x1F\x7F\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g;
const FORMULA_OR_APOSTROPHE = /^[=+\-@']/;
/** Excel would drop the zeros of these, round them, or read them as a date. */
const NUMBER_LIKE_TEXT = /^(0\d+|\d{12,}|\d+(?:[./:Ee-]\d+)+)$/;

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula or convert to a number. */
export function protectCellText(text: string): string {
  return FORMULA_OR_APOSTROPHE.test(text) || NUMBER_LIKE_TEXT.test(text)
    ? `'${text}`
    : text;
}

/** Trims a cell, and removes the `'...` and `="..."` wrappers that keep it as text in a spreadsheet. */
export function cleanCellText(rawText: string): string {
  const text = replaceLoneSurrogates(
    rawText.replace(UNSTORABLE_CHARACTERS, ''),
  ).trim();
  if (
    text.startsWith("'") &&
    (FORMULA_OR_APOSTROPHE.test(text.slice(1)) ||
      /^'\d[\d\s./:Ee-]*$/.test(text))
  ) {
    return text.slice(1);
  }
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}

/** True for what people type into a date, amount or choice cell that has no value. */
export function isBlankMarker(text: string): boolean {
  return /^([-–—]*|n\/?a|n\.a\.?|#n\/a|nil|null|none|nan)$/i.test(text);
}

/** True for `9.87654E+09`, whose other digits a spreadsheet has discarded. */
export function isScientificNotation(text: string): boolean {
  return /^\d(?:[.,]\d+e\+?|e\+)\d+$/i.test(text);
}

/** Removes the `.0` that a number gains when a program exports it as a decimal. */
export function removeZeroFraction(text: string): string {
  return text.replace(/^(\d+)\.00?$/, '$1');
}

/** Returns the first Indian mobile number in a cell of one or more numbers, else the first valid number. */
export function findPhoneNumber(text: string): string | null {
  const numbers = text
    .split(/[/,;|\n&]|:::| or /)
    .flatMap(
      part => normalizePhoneNumber(removeZeroFraction(part.trim())) ?? [],
    );
  return numbers.find(isIndianMobileNumber) ?? numbers[0] ?? null;
}

export function formatTags(tags: readonly string[]): string {
  return tags
    .map(tag =>
      /[;,"]|:::|^\* /.test(tag) ? `"${tag.replace(/"/g, '""')}"` : tag,
    )
    .join('; ');
}

/** Reads `formatTags` output, comma-separated lists and Google's labels, without its `* myContacts`. */
export function parseTags(text: string): string[] {
  const tokens = text.match(/\s*"(?:[^"]|"")*"|(?:(?!:::)[^;,])+|:::/g) ?? [];
  const tags = tokens
    .map(token => token.trim())
    .filter(token => token !== ':::' && !token.startsWith('* '))
    .map(
      token =>
        /^"([^]*)"$/.exec(token)?.[1]?.replace(/""/g, '"').trim() ?? token,
    );
  return [...new Set(tags)].filter(Boolean);
}

const EXCERPT_LENGTH = 40;

/** The start of a cell on one line, for quoting it to the user. */
export function abbreviateText(text: string): string {
  const graphemes = listGraphemes(
    text.slice(0, 10 * EXCERPT_LENGTH).replace(/\s+/g, ' '),
  );
  return (
    graphemes.slice(0, EXCERPT_LENGTH).join('') +
    (graphemes.length > EXCERPT_LENGTH ? '…' : '')
  );
}
