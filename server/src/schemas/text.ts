import { z } from 'zod';

/** Bounds the stored size, because one grapheme can hold any number of combining marks. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

/** Shortens `text` to at most `maxGraphemeCount` graphemes, of which the last is an ellipsis. */
export function truncateText(text: string, maxGraphemeCount: number): string {
  return isWithinGraphemeLimit(text, maxGraphemeCount)
    ? text
    : `${splitGraphemes(text)
        .slice(0, maxGraphemeCount - 1)
        .join('')}…`;
}

function isWithinGraphemeLimit(
  text: string,
  maxGraphemeCount: number,
): boolean {
  if (text.length <= maxGraphemeCount) {
    return true;
  }
  return (
    text.length <= maxGraphemeCount * MAX_CODE_UNITS_PER_GRAPHEME &&
    splitGraphemes(text).length <= maxGraphemeCount
  );
}

/** Trimmed user text, possibly empty, that PostgreSQL can store. Add `.min(1)` to require it. */
export function createTextSchema(maxGraphemeCount: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => text.isWellFormed() && !text.includes('\0'),
      'Expected text without NUL or unpaired surrogates',
    )
    .refine(
      text => isWithinGraphemeLimit(text, maxGraphemeCount),
      `Expected at most ${maxGraphemeCount} characters`,
    )
    .meta({ description: `At most ${maxGraphemeCount} graphemes` });
}
